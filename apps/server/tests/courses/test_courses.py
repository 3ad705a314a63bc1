import pytest

from tests.builders import (
    RESOURCE_TYPES,
    build_body,
    create_assignment,
    create_course,
    create_event,
    create_module,
    create_row,
    patch_row,
    pull_changes,
)

CHILD_TYPES = [resource_type for resource_type in RESOURCE_TYPES if resource_type != "courses"]


@pytest.mark.parametrize("name", ["Biology 101", "biology 101", "  BIOLOGY 101 "])
def test_duplicate_name_is_a_conflict_on_the_name_field(client, name):
    create_course(client, name="Biology 101")

    response = client.post("/courses", json=build_body("courses", name=name))

    assert (response.status_code, response.json()["code"]) == (409, "course_name_taken")
    assert [error["field"] for error in response.json()["fieldErrors"]] == ["name"]


def test_rename_to_the_name_of_another_course_is_a_conflict(client):
    create_course(client, name="Biology 101")
    course = create_course(client, name="Chemistry")

    assert patch_row(client, "courses", course, name="biology 101").status_code == 409


def test_rename_may_change_only_the_case(client):
    course = create_course(client, name="biology")

    assert patch_row(client, "courses", course, name="Biology").json()["name"] == "Biology"


def test_two_users_may_use_the_same_name(client, other_client):
    create_course(other_client, name="Biology 101")

    assert client.post("/courses", json=build_body("courses", name="Biology 101")).is_success


def test_deletion_frees_the_name(client, course):
    client.delete(f"/courses/{course['id']}")

    assert client.post("/courses", json=build_body("courses", name=course["name"])).is_success


def test_course_rejected_as_a_duplicate_keeps_its_assignments_after_a_rename(client):
    create_course(client, name="Biology 101")
    queued_course = build_body("courses", name="Biology 101")
    queued_assignment = build_body("assignments", queued_course)
    client.post("/courses", json=queued_course)

    client.post("/courses", json=queued_course | {"name": "Biology 101 lab"})
    client.post("/assignments", json=queued_assignment)

    [assignment] = pull_changes(client)["assignments"]
    assert assignment["courseId"] == queued_course["id"]


def test_deletion_removes_every_item_of_the_course(client, course):
    for resource_type in CHILD_TYPES:
        create_row(client, resource_type, course)

    client.delete(f"/courses/{course['id']}")

    snapshot = pull_changes(client)
    assert [row for resource_type in RESOURCE_TYPES for row in snapshot[resource_type]] == []


def test_deletion_leaves_a_tombstone_for_every_item(client, course):
    rows = [(type_, create_row(client, type_, course)) for type_ in CHILD_TYPES]
    cursor = pull_changes(client)["cursor"]

    client.delete(f"/courses/{course['id']}")

    deletions = {(item["type"], item["id"]) for item in pull_changes(client, cursor)["deletions"]}
    assert deletions == {(type_, row["id"]) for type_, row in [("courses", course), *rows]}


def test_deletion_keeps_rows_outside_the_course(client, course):
    assignment = create_assignment(client, create_course(client, name="Chemistry"))
    event = create_event(client)

    client.delete(f"/courses/{course['id']}")

    snapshot = pull_changes(client)
    assert (snapshot["assignments"], snapshot["events"]) == ([assignment], [event])


def test_edit_of_an_assignment_whose_course_was_deleted_is_gone(client, course):
    assignment = create_assignment(client, course, moduleId=create_module(client, course)["id"])
    client.delete(f"/courses/{course['id']}")

    response = patch_row(client, "assignments", assignment, notes="Edited offline")

    assert (response.status_code, response.json()["code"]) == (410, "row_deleted")
    assert client.get("/courses").json() == []


@pytest.mark.parametrize("resource_type", ["sessions", "assignments", "modules", "resources"])
def test_new_item_of_a_deleted_course_is_gone(client, course, resource_type):
    client.delete(f"/courses/{course['id']}")

    response = client.post(f"/{resource_type}", json=build_body(resource_type, course))

    assert response.status_code == 410
