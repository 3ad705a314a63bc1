"""The rules that all six planner resources share."""

from uuid import uuid4

import pytest

from tests.builders import RESOURCE_TYPES, build_body, create_course, patch_row, pull_changes

EDITS = {
    "courses": {"instructor": "Dr. Okafor"},
    "sessions": {"location": "Hale 204"},
    "assignments": {"notes": "Include both graphs."},
    "modules": {"topics": ["Diffusion", "Osmosis"]},
    "resources": {"note": "Chapters 1 to 3"},
    "events": {"title": "Review session"},
}

pytestmark = pytest.mark.parametrize("resource_type", RESOURCE_TYPES)


@pytest.fixture
def body(client, resource_type):
    course = None if resource_type == "courses" else create_course(client)
    return build_body(resource_type, course)


@pytest.fixture
def row(client, resource_type, body):
    return client.post(f"/{resource_type}", json=body).json()


def test_create_returns_the_fields_that_were_sent(client, resource_type, body):
    response = client.post(f"/{resource_type}", json=body)

    assert response.status_code == 201
    assert {name: response.json()[name] for name in body} == body


def test_list_returns_the_created_row(client, resource_type, row):
    assert client.get(f"/{resource_type}").json() == [row]


def test_repeated_create_returns_the_stored_row_unchanged(client, resource_type, body, row):
    edited_row = patch_row(client, resource_type, row, **EDITS[resource_type]).json()

    response = client.post(f"/{resource_type}", json=body)

    assert response.json() == edited_row
    assert client.get(f"/{resource_type}").json() == [edited_row]


def test_update_changes_only_the_fields_that_were_sent(client, resource_type, row):
    edited_row = patch_row(client, resource_type, row, **EDITS[resource_type]).json()

    assert edited_row == row | EDITS[resource_type] | {"updatedAt": edited_row["updatedAt"]}


def test_update_reaches_the_next_pull(client, resource_type, row):
    cursor = pull_changes(client)["cursor"]

    edited_row = patch_row(client, resource_type, row, **EDITS[resource_type]).json()

    assert pull_changes(client, cursor)[resource_type] == [edited_row]


def test_update_rejects_an_unknown_field(client, resource_type, row):
    response = patch_row(client, resource_type, row, revision=99)

    assert response.status_code == 422


def test_update_of_an_unknown_id_is_not_found(client, resource_type):
    response = patch_row(client, resource_type, {"id": uuid4()}, **EDITS[resource_type])

    assert response.status_code == 404


def test_delete_reaches_the_next_pull(client, resource_type, row):
    cursor = pull_changes(client)["cursor"]

    client.delete(f"/{resource_type}/{row['id']}")

    assert pull_changes(client, cursor)["deletions"] == [{"type": resource_type, "id": row["id"]}]


def test_repeated_delete_succeeds(client, resource_type, row):
    client.delete(f"/{resource_type}/{row['id']}")

    response = client.delete(f"/{resource_type}/{row['id']}")

    assert response.status_code == 204


def test_deletion_wins_over_a_newer_update(client, resource_type, row):
    client.delete(f"/{resource_type}/{row['id']}")

    response = patch_row(client, resource_type, row, **EDITS[resource_type])

    assert (response.status_code, response.json()["code"]) == (410, "row_deleted")


def test_repeated_create_does_not_restore_a_deleted_row(client, resource_type, body, row):
    client.delete(f"/{resource_type}/{row['id']}")

    response = client.post(f"/{resource_type}", json=body)

    assert response.status_code == 410
    assert client.get(f"/{resource_type}").json() == []


def test_each_write_reports_the_next_revision(client, resource_type, body):
    cursor = pull_changes(client)["cursor"]

    responses = [
        client.post(f"/{resource_type}", json=body),
        patch_row(client, resource_type, body, **EDITS[resource_type]),
        client.delete(f"/{resource_type}/{body['id']}"),
    ]

    revisions = [int(response.headers["Sync-Revision"]) for response in responses]
    assert revisions == [cursor + 1, cursor + 2, cursor + 3]
