import asyncio
import re
from collections.abc import AsyncGenerator, Sequence
from datetime import timedelta

from sqlalchemy import select, update

from dev.tutor.script import choose_reply
from sundue.clock import get_current_time
from sundue.database import Database
from sundue.integrations.chat_model import ChatMessage, ChatModelError
from sundue.tutor.models import Message, MessageStatus, TutorQuota
from sundue.tutor.quota import DAILY_MESSAGE_LIMIT

SCRIPTED_NOTICE = "> No model is connected, so these replies are scripted."
FAIL_COMMAND = "/fail"
SLOW_COMMAND = "/slow"
LIMIT_COMMAND = "/limit"
LIMIT_DURATION = timedelta(minutes=1)
SLOW_FACTOR = 10
CHUNK_PATTERN = re.compile(r"\s*\S+")


class ScriptedTutor:
    """A ChatModel that streams a script word by word.

    A message that contains `/fail` fails halfway once, and its retry succeeds. `/slow` streams
    slowly. `/limit` exhausts the sender's daily quota for LIMIT_DURATION.
    """

    def __init__(self, database: Database, *, chunk_interval_seconds: float = 0.04) -> None:
        self._database = database
        self._chunk_interval_seconds = chunk_interval_seconds
        self._failed_questions: set[str] = set()

    async def stream_reply(self, messages: Sequence[ChatMessage]) -> AsyncGenerator[str]:
        question = messages[-1].text
        if LIMIT_COMMAND in question:
            await asyncio.to_thread(self._exhaust_quota, question)
        should_fail = FAIL_COMMAND in question and question not in self._failed_questions
        self._failed_questions.discard(question)
        delay_factor = SLOW_FACTOR if SLOW_COMMAND in question else 1

        reply = choose_reply(messages)
        if not any(message.role == "assistant" for message in messages):
            reply = f"{SCRIPTED_NOTICE}\n\n{reply}"
        chunks = CHUNK_PATTERN.findall(reply)
        for index, chunk in enumerate(chunks):
            if should_fail and index == len(chunks) // 2:
                self._failed_questions.add(question)
                raise ChatModelError(f"the message contains {FAIL_COMMAND}")
            await asyncio.sleep(self._chunk_interval_seconds * delay_factor)
            yield chunk

    async def aclose(self) -> None:
        """There are no connections to close."""

    def _exhaust_quota(self, question: str) -> None:
        # A ChatModel is not told who is asking, so the sender is found by the message.
        sender_ids = select(Message.user_id).where(
            Message.status == MessageStatus.SENDING, Message.text == question
        )
        with self._database.begin() as session:
            session.execute(
                update(TutorQuota)
                .where(TutorQuota.user_id.in_(sender_ids))
                .values(
                    message_count=DAILY_MESSAGE_LIMIT, resets_at=get_current_time() + LIMIT_DURATION
                )
            )
