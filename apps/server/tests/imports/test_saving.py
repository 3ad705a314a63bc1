import pytest
from sqlalchemy import event

from tests.builders import (
    build_body,
    complete_assignment,
    create_assignment,
    create_course,
    pull_changes,
    reopen_assignment,
)
from tests.imports.builders import build_save_body, create_import, save_import

MOVED_DUE_AT = "2026-10-16T21:00:00Z"
PAST_DUE_AT = "2020-01-10T22:00:00Z"


def build_move(assignment):
    return {"id": assignment["id"], "dueAt": MOVED_DUE_AT}


@pytest.mark.parametrize("resource_type", ["sessions", "assignments", "modules", "resources"])
def test_save_creates_exactly_the_sent_items(client, ready_import, resource_type):
    item = build_body(resource_type)

    course = save_import(client, ready_import, build_save_body(**{resource_type: [item]})).json()

    [row] = pull_changes(client)[resource_type]
    assert row.items() >= {**item, "courseId": course["id"]}.items()


def test_new_course_has_the_import_source(client, ready_import):
    assert save_import(client, ready_import, build_save_body()).json()["source"] == "import"


def test_save_changes_only_the_sent_details_of_an_existing_course(client, ready_import):
    course = create_course(client, code="BIO 101")

    save_import(client, ready_import, build_save_body(course, courseDetails={"term": "Fall 2026"}))

    [row] = pull_changes(client)["courses"]
    assert (row["code"], row["term"]) == ("BIO 101", "Fall 2026")


def test_save_removes_the_import_and_its_files(client, ready_import, file_storage):
    save_import(client, ready_import, build_save_body())

    assert client.get("/imports").json() == file_storage.list_keys() == []


def test_repeated_save_succeeds_and_creates_nothing_more(client, ready_import):
    body = build_save_body(assignments=[build_body("assignments")])
    course = save_import(client, ready_import, body).json()

    response = save_import(client, ready_import, body)

    assert response.json() == course
    assert len(pull_changes(client)["assignments"]) == 1


def test_failed_save_changes_nothing(client, ready_import):
    assignments_with_one_id = [build_body("assignments")] * 2

    response = save_import(
        client, ready_import, build_save_body(assignments=assignments_with_one_id)
    )

    assert response.status_code == 422
    assert pull_changes(client)["courses"] == []
    assert len(client.get("/imports").json()) == 1


def test_taken_course_name_is_a_conflict(client, ready_import, course):
    assert (
        save_import(client, ready_import, build_save_body()).json()["code"] == "course_name_taken"
    )


def test_queued_import_cannot_be_saved(client, queued_import):
    assert (
        save_import(client, queued_import, build_save_body()).json()["code"] == "import_not_ready"
    )


def test_move_changes_only_the_due_time(client, ready_import, course):
    assignment = create_assignment(client, course, notes="Bring goggles")
    complete_assignment(client, assignment)
    body = build_save_body(course, movedAssignments=[build_move(assignment)])

    save_import(client, ready_import, body)

    [row] = pull_changes(client)["assignments"]
    assert (row["dueAt"], row["notes"], row["status"]) == (MOVED_DUE_AT, "Bring goggles", "done")


def test_move_of_a_deleted_assignment_is_skipped(client, ready_import, course):
    assignment = create_assignment(client, course)
    client.delete(f"/assignments/{assignment['id']}")
    body = build_save_body(course, movedAssignments=[build_move(assignment)])

    assert save_import(client, ready_import, body).status_code == 200


def test_another_users_assignment_cannot_be_moved(client, other_client, ready_import):
    assignment = create_assignment(other_client, create_course(other_client))
    body = build_save_body(movedAssignments=[build_move(assignment)])

    assert save_import(client, ready_import, body).status_code == 404


def test_another_users_course_cannot_be_the_target(client, other_client, ready_import):
    body = build_save_body(create_course(other_client))

    assert save_import(client, ready_import, body).status_code == 404


def test_past_item_is_saved_as_done_without_sunsets(client, ready_import):
    item = build_body("assignments", dueAt=PAST_DUE_AT, isDone=True)

    save_import(client, ready_import, build_save_body(assignments=[item]))

    changes = pull_changes(client)
    assert changes["assignments"][0]["completedAt"] == PAST_DUE_AT
    assert (changes["sunsetEntries"], changes["user"]["completionCount"]) == ([], 0)


def test_reopening_an_item_saved_as_done_subtracts_no_sunsets(client, ready_import):
    item = build_body("assignments", dueAt=PAST_DUE_AT, isDone=True)
    save_import(client, ready_import, build_save_body(assignments=[item]))

    response = reopen_assignment(client, item)

    assert (response.json()["status"], pull_changes(client)["sunsetEntries"]) == ("open", [])


def test_statement_count_is_independent_of_the_item_count(
    client, course, database, run_pending_tasks
):
    def count_statements(item_count):
        syllabus_import = create_import(client)
        run_pending_tasks()
        body = build_save_body(
            course,
            assignments=[
                build_body("assignments", isDone=index % 2 == 0, weightPct=index % 3 or None)
                for index in range(item_count)
            ],
            movedAssignments=[
                build_move(create_assignment(client, course)) for _ in range(item_count)
            ],
        )
        statements = []

        def record_statement(*arguments):
            statements.append(arguments)

        event.listen(database.engine, "before_cursor_execute", record_statement)
        save_import(client, syllabus_import, body).raise_for_status()
        event.remove(database.engine, "before_cursor_execute", record_statement)
        return len(statements)

    assert count_statements(2) == count_statements(20)
