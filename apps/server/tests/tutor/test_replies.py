from uuid import uuid4

import pytest
import time_machine

from dev.live_api import wait_until
from sundue.clock import get_current_time
from sundue.database import DatabaseUnavailableError
from sundue.tutor import attempts, replies
from sundue.tutor.schemas import MAX_MESSAGE_LENGTH
from sundue.tutor.service import MAX_ATTEMPT_AGE
from sundue.tutor.step_markers import FALLBACK_QUESTION
from tests.chat_completions_server import (
    DEFAULT_REPLY,
    FINISH_EVENTS,
    STALL,
    ScriptedResponse,
    build_chunk,
)
from tests.tutor.builders import (
    QUESTION,
    create_conversation,
    get_message_count,
    list_messages,
    list_transcript,
    open_stream,
    post_message,
    read_until,
    send_message,
)

MESSAGE_ID = str(uuid4())
ANSWERED_TRANSCRIPT = [(QUESTION, "sent"), (DEFAULT_REPLY, "sent")]
FIRST_CHUNK = build_chunk("Subtract")
STALLED_EVENTS = [FIRST_CHUNK, STALL, build_chunk(" 3."), *FINISH_EVENTS]

MODEL_FAILURES = {
    "429": ScriptedResponse(status_code=429),
    "500": ScriptedResponse(status_code=500),
    "stall before first chunk": ScriptedResponse(events=[STALL]),
    "stall after first chunk": ScriptedResponse(events=STALLED_EVENTS),
    "truncated stream": ScriptedResponse(events=[FIRST_CHUNK]),
    "broken connection": ScriptedResponse(events=[FIRST_CHUNK], headers={"Content-Length": 999}),
    "invalid HTTP body": ScriptedResponse(events=["x"], headers={"Transfer-Encoding": "chunked"}),
    "invalid HTTP header": ScriptedResponse(headers={"Content-Length": "x"}),
    "malformed chunk": ScriptedResponse(events=[FIRST_CHUNK, "{not json", *FINISH_EVENTS]),
    "chunk of wrong type": ScriptedResponse(events=[FIRST_CHUNK, "[1]", *FINISH_EVENTS]),
    "error event": ScriptedResponse(events=[FIRST_CHUNK, {"error": {"code": 1}}, *FINISH_EVENTS]),
    "empty reply": ScriptedResponse(events=[build_chunk(" "), *FINISH_EVENTS]),
}


def wait_for_outcome(client, conversation):
    wait_until(lambda: list_messages(client, conversation)[0]["status"] != "sending")


def test_stream_is_accepted_then_deltas_then_completed(client, conversation):
    accepted, *deltas, completed = send_message(client, conversation)

    assert accepted["message"]["status"] == "sending"
    assert "".join(delta["text"] for delta in deltas) == completed["reply"]["text"] == DEFAULT_REPLY


def test_question_and_reply_are_stored(client, conversation):
    send_message(client, conversation)

    assert list_transcript(client, conversation) == ANSWERED_TRANSCRIPT


@pytest.mark.parametrize(
    "empty_chunk",
    [
        {"choices": []},
        {"choices": None},
        {"choices": [{"index": 0, "delta": None}]},
        {"choices": [{"index": 0, "delta": {"role": "assistant"}}]},
        build_chunk(None),
        build_chunk(""),
    ],
)
def test_empty_chunk_is_skipped(client, conversation, model_server, empty_chunk):
    model_server.enqueue_events(empty_chunk, build_chunk("Hello"), *FINISH_EVENTS)

    events = send_message(client, conversation)

    assert [event["type"] for event in events] == ["accepted", "delta", "completed"]


def test_unstorable_characters_are_dropped_from_reply(client, conversation, model_server):
    model_server.enqueue_reply("a\x00b \N{SUNRISE}")

    assert send_message(client, conversation)[-1]["reply"]["text"] == "ab \N{SUNRISE}"


def test_step_mode_stores_only_first_step(client, conversation, model_server):
    model_server.enqueue_reply("Step 1: Subtract 3.\n\nSt", "ep 2: Divide.\n\nStep 3: x = 4.")

    send_message(client, conversation, stepMode=True)

    reply = list_messages(client, conversation)[-1]
    assert reply["text"] == f"Step 1: Subtract 3.\n\n{FALLBACK_QUESTION}"


@pytest.mark.parametrize(
    ("text", "expected_status_code"),
    [
        pytest.param("\N{SUNRISE}" * MAX_MESSAGE_LENGTH, 200, id="at limit"),
        pytest.param("x" * (MAX_MESSAGE_LENGTH + 1), 422, id="over limit"),
        pytest.param(" \n", 422, id="blank"),
    ],
)
def test_message_length_is_validated(client, conversation, text, expected_status_code):
    assert post_message(client, conversation, text=text).status_code == expected_status_code


@pytest.mark.parametrize("idle_timeout_seconds", [2])
@pytest.mark.parametrize("failure", MODEL_FAILURES.values(), ids=list(MODEL_FAILURES))
class TestModelFailure:
    def test_leaves_failed_message(self, client, conversation, model_server, failure):
        model_server.responses.append(failure)

        events = send_message(client, conversation)

        assert events[-1] == {"type": "failed"}
        assert list_transcript(client, conversation) == [(QUESTION, "failed")]

    def test_retry_completes_without_duplicate(self, client, conversation, model_server, failure):
        model_server.responses.append(failure)
        send_message(client, conversation, id=MESSAGE_ID)

        send_message(client, conversation, id=MESSAGE_ID)

        assert list_transcript(client, conversation) == ANSWERED_TRANSCRIPT


def test_reply_fails_after_overall_timeout(client, conversation, model_server, monkeypatch):
    monkeypatch.setattr(replies, "REPLY_TIMEOUT_SECONDS", 0.2)
    model_server.enqueue_events(*STALLED_EVENTS)

    assert send_message(client, conversation)[-1] == {"type": "failed"}


def test_database_outage_at_end_of_stream_sends_failed(client, conversation, monkeypatch):
    def raise_unavailable(*_arguments):
        raise DatabaseUnavailableError

    monkeypatch.setattr(attempts, "finish_attempt", raise_unavailable)

    assert send_message(client, conversation)[-1] == {"type": "failed"}


def test_failure_log_omits_message_text(client, conversation, model_server, caplog):
    model_server.enqueue_events({"error": {"message": f"cannot answer {QUESTION}"}})

    send_message(client, conversation, id=MESSAGE_ID)

    assert MESSAGE_ID in caplog.text
    assert QUESTION not in caplog.text


def test_retry_of_answered_message_returns_stored_reply(client, conversation):
    first_events = send_message(client, conversation, id=MESSAGE_ID)

    assert send_message(client, conversation, id=MESSAGE_ID)[-1] == first_events[-1]


def test_late_retry_puts_reply_after_its_question(client, conversation, model_server):
    model_server.responses.append(MODEL_FAILURES["500"])
    send_message(client, conversation, id=MESSAGE_ID, text="Earlier")
    send_message(client, conversation)
    model_server.enqueue_reply("Late reply")

    send_message(client, conversation, id=MESSAGE_ID, text="Earlier")

    expected_transcript = [("Earlier", "sent"), ("Late reply", "sent"), *ANSWERED_TRANSCRIPT]
    assert list_transcript(client, conversation) == expected_transcript


def test_other_users_message_id_is_not_found(client, other_client, conversation):
    send_message(client, conversation, id=MESSAGE_ID)

    response = post_message(other_client, create_conversation(other_client), id=MESSAGE_ID)

    assert response.status_code == 404


class TestOpenStream:
    @pytest.fixture
    def events(self, socket_client, conversation, model_server):
        """The rest of a stream whose model has stalled after its first chunk."""
        model_server.enqueue_events(*STALLED_EVENTS)
        with open_stream(socket_client, conversation, id=MESSAGE_ID) as events:
            read_until(events, "delta")
            yield events

    def test_holds_no_database_connection(self, events, database):
        assert database.engine.pool.checkedout() == 0

    def test_retry_supersedes_it(self, events, client, conversation, model_server):
        send_message(client, conversation, id=MESSAGE_ID)

        model_server.resume()

        assert list(events)[-1] == {"type": "failed"}
        assert list_transcript(client, conversation) == ANSWERED_TRANSCRIPT

    def test_fails_after_conversation_is_deleted(self, events, client, conversation, model_server):
        client.delete(f"/conversations/{conversation['id']}")

        model_server.resume()

        assert list(events)[-1] == {"type": "failed"}

    def test_message_expires_if_it_never_finishes(self, events, client, conversation):
        with time_machine.travel(get_current_time() + MAX_ATTEMPT_AGE):
            assert list_transcript(client, conversation) == [(QUESTION, "failed")]


class TestDisconnectionAfterFirstChunk:
    @pytest.fixture(autouse=True)
    def _disconnect(self, socket_client, conversation, model_server):
        model_server.enqueue_events(*STALLED_EVENTS)
        with open_stream(socket_client, conversation, id=MESSAGE_ID) as events:
            read_until(events, "delta")
        wait_for_outcome(socket_client, conversation)

    def test_keeps_partial_reply(self, client, conversation):
        reply = list_messages(client, conversation)[-1]

        assert (reply["text"], reply["isInterrupted"]) == ("Subtract", True)

    def test_counts_message(self, database, user):
        assert get_message_count(database, user) == 1

    def test_retry_replaces_partial_reply(self, client, conversation):
        send_message(client, conversation, id=MESSAGE_ID)

        assert list_transcript(client, conversation) == ANSWERED_TRANSCRIPT


def test_disconnection_before_first_chunk_fails_message(socket_client, conversation, model_server):
    model_server.enqueue_events(STALL)

    with open_stream(socket_client, conversation) as events:
        read_until(events, "accepted")

    wait_for_outcome(socket_client, conversation)
    assert list_transcript(socket_client, conversation) == [(QUESTION, "failed")]
