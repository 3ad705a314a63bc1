from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from sundue.database import Base


class RateLimitCounter(Base):
    """The requests that one subject has made in the current window of one limit."""

    __tablename__ = "rate_limit_counters"

    # A keyed hash, so that the table holds no email address, IP address or user id.
    key: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
