from datetime import datetime
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.logins import EMPTY_EMAIL, LARGE_EMAIL, STUDENT_EMAIL, get_dev_password_hash
from dev.seed.conversations import seed_conversations
from dev.seed.generated import AccountSize, seed_generated_courses
from dev.seed.semester import seed_semester
from sundue.clock import get_current_time
from sundue.database import Database
from sundue.revisions.transaction import WriteTransaction
from sundue.users.models import User

DEFAULT_TIME_ZONE = "America/New_York"
LARGE_ACCOUNT_SIZE = AccountSize(course_count=60, assignment_count=3000, completion_count=120)


class AccountContent(StrEnum):
    EMPTY = "empty"
    SEMESTER = "semester"
    LARGE = "large"


CONTENT_BY_EMAIL = {
    STUDENT_EMAIL: AccountContent.SEMESTER,
    EMPTY_EMAIL: AccountContent.EMPTY,
    LARGE_EMAIL: AccountContent.LARGE,
}


def seed_missing_logins(database: Database) -> None:
    with database.begin() as session:
        for email, content in CONTENT_BY_EMAIL.items():
            if session.scalar(select(User.id).filter_by(email=email)) is None:
                create_account(session, email=email, content=content)


def create_account(
    session: Session,
    *,
    email: str,
    content: AccountContent,
    time_zone: str = DEFAULT_TIME_ZONE,
    seeded_at: datetime | None = None,
) -> User:
    user = User(
        email=email,
        password_hash=get_dev_password_hash(),
        display_name="Sam",
        school="Example University",
        time_zone=time_zone,
    )
    session.add(user)
    session.flush()

    write = WriteTransaction(session, user, seeded_at or get_current_time())
    if content is AccountContent.SEMESTER:
        seed_semester(write)
        seed_conversations(write)
    elif content is AccountContent.LARGE:
        seed_generated_courses(write, LARGE_ACCOUNT_SIZE, random_seed=0)
    return user
