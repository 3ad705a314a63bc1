from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from sundue.database import Base


class AccountPurge(Base):
    """A deleted account whose purge is still being repeated. It outlives the user's row."""

    __tablename__ = "account_purges"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    repeat_until: Mapped[datetime]
