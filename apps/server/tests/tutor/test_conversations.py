from uuid import uuid4

import pytest

from sundue.tutor import service
from tests.builders import create_assignment, create_course
from tests.tutor.builders import (
    build_message_body,
    create_conversation,
    get_conversation,
    send_message,
)


def list_titles(page):
    return [conversation["title"] for conversation in page["conversations"]]


def get_context(conversation):
    return conversation["courseId"], conversation["assignmentId"]


def test_repeated_create_returns_stored_conversation(client, conversation):
    assert create_conversation(client, id=conversation["id"], title="Other") == conversation


def test_step_mode_defaults_to_on_with_assignment(client, course):
    assignment = create_assignment(client, course)

    assert create_conversation(client, assignmentId=assignment["id"])["stepMode"] is True


def test_step_mode_defaults_to_off_without_assignment(conversation):
    assert conversation["stepMode"] is False


def test_assignment_implies_its_course(client, course):
    assignment = create_assignment(client, course)

    assert create_conversation(client, assignmentId=assignment["id"])["courseId"] == course["id"]


def test_rename_changes_only_title(client, course):
    conversation = create_conversation(client, courseId=course["id"], stepMode=True)

    client.patch(f"/conversations/{conversation['id']}", json={"title": " Limits "})

    assert get_conversation(client, conversation) == conversation | {"title": "Limits"}


def test_update_removes_context(client, course):
    conversation = create_conversation(client, assignmentId=create_assignment(client, course)["id"])

    response = client.patch(
        f"/conversations/{conversation['id']}", json={"courseId": None, "assignmentId": None}
    )

    assert get_context(response.json()) == (None, None)


def test_message_updates_step_mode_and_context(client, conversation, course):
    send_message(client, conversation, stepMode=True, courseId=course["id"])

    stored = get_conversation(client, conversation)
    assert (stored["stepMode"], stored["courseId"]) == (True, course["id"])


def test_course_deletion_keeps_conversation_without_context(client, course):
    conversation = create_conversation(client, assignmentId=create_assignment(client, course)["id"])

    client.delete(f"/courses/{course['id']}")

    assert get_context(get_conversation(client, conversation)) == (None, None)


def test_reference_to_deleted_course_becomes_null(client, course):
    client.delete(f"/courses/{course['id']}")

    assert create_conversation(client, courseId=course["id"])["courseId"] is None


def test_delete_removes_conversation(client, conversation):
    send_message(client, conversation)

    client.delete(f"/conversations/{conversation['id']}")

    assert list_titles(client.get("/conversations").json()) == []


def test_list_starts_with_most_recently_active(client):
    older = create_conversation(client, title="Older")
    create_conversation(client, title="Newer")

    send_message(client, older)

    assert list_titles(client.get("/conversations").json()) == ["Older", "Newer"]


def test_conversation_cursor_continues_list(client, monkeypatch):
    monkeypatch.setattr(service, "CONVERSATION_PAGE_SIZE", 2)
    for title in "ABC":
        create_conversation(client, title=title)
    cursor = client.get("/conversations").json()["nextCursor"]

    page = client.get("/conversations", params={"cursor": cursor}).json()

    assert (list_titles(page), page["nextCursor"]) == (["A"], None)


def test_message_cursor_continues_with_older_messages(client, conversation, monkeypatch):
    monkeypatch.setattr(service, "MESSAGE_PAGE_SIZE", 4)
    for _ in range(3):
        send_message(client, conversation)
    path = f"/conversations/{conversation['id']}/messages"
    cursor = client.get(path).json()["nextCursor"]

    page = client.get(path, params={"cursor": cursor}).json()

    assert [message["position"] for message in page["messages"]] == [1, 0]


def test_list_omits_other_users_conversations(other_client, conversation):
    assert list_titles(other_client.get("/conversations").json()) == []


@pytest.mark.parametrize(
    ("method", "path_suffix"),
    [("GET", ""), ("PATCH", ""), ("DELETE", ""), ("GET", "/messages"), ("POST", "/messages")],
)
def test_other_users_conversation_is_not_found(other_client, conversation, method, path_suffix):
    path = f"/conversations/{conversation['id']}{path_suffix}"

    response = other_client.request(method, path, json=build_message_body(conversation))

    assert response.status_code == 404


@pytest.mark.parametrize("field", ["id", "courseId", "assignmentId"])
def test_other_users_row_in_body_is_not_found(client, other_client, field):
    course = create_course(other_client)
    rows = {
        "id": create_conversation(other_client),
        "courseId": course,
        "assignmentId": create_assignment(other_client, course),
    }

    response = client.post(
        "/conversations", json={"id": str(uuid4()), "title": "Help", field: rows[field]["id"]}
    )

    assert response.status_code == 404
