from tests.builders import create_event, patch_row


def test_event_needs_no_course(client):
    assert create_event(client)["courseId"] is None


def test_event_may_span_days(client):
    event = create_event(client, startAt="2026-10-09T22:00:00Z", endAt="2026-10-12T02:00:00Z")

    assert event["endAt"] == "2026-10-12T02:00:00Z"


def test_new_event_drops_its_link_to_a_deleted_course(client, course):
    client.delete(f"/courses/{course['id']}")

    assert create_event(client, course)["courseId"] is None


def test_edit_drops_its_link_to_a_deleted_course(client, course):
    event = create_event(client)
    client.delete(f"/courses/{course['id']}")

    edited = patch_row(client, "events", event, courseId=course["id"], title="Kept").json()

    assert (edited["courseId"], edited["title"]) == (None, "Kept")
