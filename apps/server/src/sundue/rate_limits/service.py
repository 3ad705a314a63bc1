"""Fixed-window rate limits. The counters are in PostgreSQL, so all processes share them."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sundue.clock import get_current_time
from sundue.errors import ApiError, ErrorCode
from sundue.keyed_hash import compute_keyed_hash
from sundue.rate_limits.models import RateLimitCounter
from sundue.services import Services


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


class RateLimitExceededError(ApiError):
    def __init__(self, limit: RateLimit, retry_after: timedelta) -> None:
        super().__init__(
            HTTPStatus.TOO_MANY_REQUESTS,
            ErrorCode.RATE_LIMITED,
            f"{limit.name} exceeds max_count={limit.max_count} in window={limit.window}",
            headers={"Retry-After": str(math.ceil(retry_after.total_seconds()))},
        )


def enforce_rate_limits(
    services: Services, subjects_by_limit: Mapping[RateLimit, str | UUID]
) -> None:
    """Count one request against every limit, or raise RateLimitExceededError and count nothing.

    Call it outside any transaction: it commits its own, so a request that then fails still counts.
    """
    with services.database.begin() as session:
        for limit, subject in subjects_by_limit.items():
            _count_request(session, limit, _build_key(services, limit, subject))


def reset_rate_limit(services: Services, limit: RateLimit, subject: str | UUID) -> None:
    key = _build_key(services, limit, subject)
    with services.database.begin() as session:
        session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))


def delete_expired_counters(session: Session) -> None:
    # A request locks several counters, so waiting for one of them could deadlock.
    expired_keys = (
        select(RateLimitCounter.key)
        .where(RateLimitCounter.expires_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.key.in_(expired_keys)))


def _count_request(session: Session, limit: RateLimit, key: bytes) -> None:
    now = get_current_time()
    window_end = now + limit.window
    is_expired = RateLimitCounter.expires_at <= now
    request_count, expires_at = session.execute(
        insert(RateLimitCounter)
        .values(key=key, request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    ).one()
    if request_count > limit.max_count:
        raise RateLimitExceededError(limit, retry_after=expires_at - now)


def _build_key(services: Services, limit: RateLimit, subject: str | UUID) -> bytes:
    return compute_keyed_hash(
        services.token_secret, context=f"rate_limit.{limit.name}", value=str(subject)
    )
