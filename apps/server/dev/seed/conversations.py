from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.tutor.script import build_reply
from sundue.assignments.models import Assignment
from sundue.clock import get_current_time
from sundue.revisions.transaction import WriteTransaction
from sundue.tutor.models import Conversation, Message, MessageRole, MessageStatus


def seed_conversations(write: WriteTransaction) -> None:
    """Add conversations about assignments of `semester.toml`."""

    def get_assignment(title: str) -> Assignment:
        statement = select(Assignment).filter_by(user_id=write.user.id, title=title)
        return write.session.scalars(statement).one()

    insert_conversation(
        write.session,
        get_assignment("Problem set 4"),
        title="Solving for x",
        questions=["Can you help me solve 2x + 3 = 11?", "2x = 8"],
        created_at=write.now - timedelta(minutes=12),
        step_mode=True,
    )
    for assignment_title, title, question, age_hours in [
        ("Linked lists", "Reversing a linked list", "How do I reverse a linked list?", 1.5),
        ("Midterm 1", "Midterm study plan", "How should I study for this?", 24.3),
        ("Problem set 4", "What a derivative means", "Can you explain derivatives?", 75.1),
    ]:
        insert_conversation(
            write.session,
            get_assignment(assignment_title),
            title=title,
            questions=[question],
            created_at=write.now - timedelta(hours=age_hours),
        )


def insert_conversation(
    session: Session,
    assignment: Assignment,
    *,
    title: str,
    questions: Sequence[str],
    created_at: datetime | None = None,
    step_mode: bool = False,
) -> Conversation:
    """Insert a conversation in which the scripted tutor has answered each of `questions`."""
    created_at = created_at or get_current_time()
    conversation = Conversation(
        id=uuid4(),
        user_id=assignment.user_id,
        title=title,
        course_id=assignment.course_id,
        assignment_id=assignment.id,
        step_mode=step_mode,
        created_at=created_at,
        last_message_at=created_at,
    )
    session.add(conversation)
    session.flush()

    texts = []
    for index, question in enumerate(questions):
        texts += [question, build_reply(questions[: index + 1], is_step_mode=step_mode)]
    session.add_all(
        Message(
            user_id=conversation.user_id,
            conversation_id=conversation.id,
            position=position,
            role=MessageRole.USER if position % 2 == 0 else MessageRole.ASSISTANT,
            text=text,
            status=MessageStatus.SENT,
            created_at=created_at,
        )
        for position, text in enumerate(texts)
    )
    return conversation
