from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from sundue.tutor.quota import DAILY_MESSAGE_LIMIT
from tests.builders import format_current_time
from tests.chat_completions_server import ScriptedResponse
from tests.tutor.builders import (
    create_conversation,
    get_message_count,
    list_messages,
    post_message,
    send_message,
    set_message_count,
)

# Daylight saving ends in America/New_York on this day, so it has 25 hours.
MORNING = "2026-11-01T04:30:00Z"
NEXT_MIDNIGHT = "2026-11-02T05:00:00Z"


@pytest.fixture(autouse=True)
def _freeze_clock(time_machine):
    time_machine.move_to(MORNING, tick=False)


@pytest.fixture
def exhaust_quota(client, conversation, database, user):
    def send_last_message():
        send_message(client, conversation)
        set_message_count(database, user, DAILY_MESSAGE_LIMIT)

    return send_last_message


def change_time_zone(client, time_zone):
    response = client.patch("/me", json={"updatedAt": format_current_time(), "timeZone": time_zone})
    assert response.json()["timeZone"] == time_zone


def test_exactly_100_of_110_concurrent_messages_are_accepted(socket_client):
    conversations = [create_conversation(socket_client) for _ in range(10)] * 11

    with ThreadPoolExecutor(max_workers=len(conversations)) as executor:
        responses = executor.map(lambda row: post_message(socket_client, row), conversations)

    assert Counter(response.status_code for response in responses) == {200: 100, 429: 10}


def test_limit_response_has_next_local_midnight(client, conversation, exhaust_quota):
    exhaust_quota()

    response = post_message(client, conversation)

    assert (response.status_code, response.json()["code"]) == (429, "tutor_limit_reached")
    assert response.json()["resetsAt"] == NEXT_MIDNIGHT
    assert int(response.headers["Retry-After"]) == 24.5 * 3600


def test_refused_message_is_not_stored(client, conversation, exhaust_quota):
    exhaust_quota()
    expected_messages = list_messages(client, conversation)

    post_message(client, conversation)

    assert list_messages(client, conversation) == expected_messages


@pytest.mark.parametrize(
    ("now", "expected_status_code"), [("2026-11-02T04:59:59Z", 429), (NEXT_MIDNIGHT, 200)]
)
def test_limit_resets_at_local_midnight(
    client, conversation, exhaust_quota, time_machine, now, expected_status_code
):
    exhaust_quota()

    time_machine.move_to(now)

    assert post_message(client, conversation).status_code == expected_status_code


def test_deleting_conversation_does_not_reset_limit(client, conversation, exhaust_quota):
    exhaust_quota()

    client.delete(f"/conversations/{conversation['id']}")

    assert post_message(client, create_conversation(client)).status_code == 429


def test_changing_time_zone_does_not_reset_limit(client, conversation, exhaust_quota, time_machine):
    exhaust_quota()
    time_machine.move_to("2026-11-02T00:30:00+09:00")

    change_time_zone(client, "Asia/Tokyo")

    assert post_message(client, conversation).status_code == 429


def test_moving_west_after_reset_gives_no_extra_day(
    client, conversation, exhaust_quota, time_machine
):
    exhaust_quota()
    time_machine.move_to(NEXT_MIDNIGHT)
    change_time_zone(client, "America/Chicago")
    exhaust_quota()

    assert post_message(client, conversation).json()["resetsAt"] == "2026-11-03T06:00:00Z"


def test_limit_is_per_user(other_client, exhaust_quota):
    exhaust_quota()

    assert post_message(other_client, create_conversation(other_client)).status_code == 200


def test_model_failure_is_not_counted(client, conversation, database, user, model_server):
    model_server.responses.append(ScriptedResponse(status_code=500))

    send_message(client, conversation)

    assert get_message_count(database, user) == 0


def test_invalid_message_is_not_counted(client, conversation, database, user):
    send_message(client, conversation)

    post_message(client, conversation, text="x" * 4001)

    assert get_message_count(database, user) == 1
