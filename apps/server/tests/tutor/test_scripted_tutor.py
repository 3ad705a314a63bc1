from uuid import uuid4

import pytest

from dev.settings import DevSettings
from dev.tutor.chat_model import create_dev_chat_model
from dev.tutor.scripted_tutor import SCRIPTED_NOTICE, ScriptedTutor
from sundue.integrations.chat_model import OpenAiChatModel
from tests.tutor.builders import post_message, send_message


@pytest.fixture
def chat_model(database):
    return ScriptedTutor(database, chunk_interval_seconds=0)


def test_first_reply_says_that_it_is_scripted(client, conversation):
    assert send_message(client, conversation)[-1]["reply"]["text"].startswith(SCRIPTED_NOTICE)


def test_answer_in_step_mode_leads_to_next_step(client, conversation):
    send_message(client, conversation, stepMode=True, text="Solve 5x - 2 = 13")

    events = send_message(client, conversation, stepMode=True, text="Add 2")

    assert events[-1]["reply"]["text"].startswith("### Step 2\n\nThat leaves $5x = 15$.")


def test_fail_command_fails_only_first_attempt(client, conversation):
    message = {"id": str(uuid4()), "text": "/fail"}

    outcomes = [send_message(client, conversation, **message)[-1]["type"] for _ in range(2)]

    assert outcomes == ["failed", "completed"]


def test_limit_command_exhausts_quota(client, conversation):
    send_message(client, conversation, text="/limit")

    assert post_message(client, conversation).status_code == 429


def test_settings_select_real_adapter(database):
    settings = DevSettings(
        chat_model_url="http://127.0.0.1:1/v1", chat_model_name="model", chat_model_api_key="key"
    )

    assert isinstance(create_dev_chat_model(settings, database), OpenAiChatModel)
