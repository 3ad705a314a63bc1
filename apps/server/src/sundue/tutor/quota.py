"""The daily message limit."""

from datetime import UTC, datetime, time, timedelta
from http import HTTPStatus
from math import ceil
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import update
from sqlalchemy.orm import Session

from sundue.clock import get_current_time, get_local_date
from sundue.errors import ApiError, ErrorCode
from sundue.tutor.models import TutorQuota
from sundue.users.models import User

DAILY_MESSAGE_LIMIT = 100
# Without a minimum, moving one time zone west after each reset would start a new day every hour.
MIN_RESET_INTERVAL = timedelta(hours=12)


class TutorLimitError(ApiError):
    def __init__(self, resets_at: datetime) -> None:
        super().__init__(
            HTTPStatus.TOO_MANY_REQUESTS,
            ErrorCode.TUTOR_LIMIT_REACHED,
            f"message_count reached DAILY_MESSAGE_LIMIT={DAILY_MESSAGE_LIMIT}",
            headers={"Retry-After": str(ceil((resets_at - get_current_time()).total_seconds()))},
        )
        self.body.resets_at = resets_at


def consume_quota(session: Session, locked_user: User) -> datetime:
    """Count one message, and return the time at which the count resets. Raises TutorLimitError."""
    now = get_current_time()
    quota = session.get(TutorQuota, locked_user.id)
    if quota is None:
        resets_at = _find_next_midnight(now, locked_user.time_zone)
        quota = TutorQuota(user_id=locked_user.id, message_count=0, resets_at=resets_at)
        session.add(quota)
    elif quota.resets_at <= now:
        earliest_reset = max(now, quota.resets_at + MIN_RESET_INTERVAL)
        quota.resets_at = _find_next_midnight(earliest_reset, locked_user.time_zone)
        quota.message_count = 0

    if quota.message_count >= DAILY_MESSAGE_LIMIT:
        raise TutorLimitError(quota.resets_at)
    quota.message_count += 1
    return quota.resets_at


def refund_quota(session: Session, *, user_id: UUID, resets_at: datetime) -> None:
    """Undo the `consume_quota` that returned `resets_at`, unless the count has reset since."""
    session.execute(
        update(TutorQuota)
        .where(TutorQuota.user_id == user_id, TutorQuota.resets_at == resets_at)
        .values(message_count=TutorQuota.message_count - 1)
    )


def _find_next_midnight(instant: datetime, time_zone: str) -> datetime:
    next_date = get_local_date(instant, time_zone) + timedelta(days=1)
    return datetime.combine(next_date, time.min, ZoneInfo(time_zone)).astimezone(UTC)
