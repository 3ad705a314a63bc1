from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from sundue.database import Database
from sundue.rate_limits.service import (
    RateLimit,
    RateLimitExceededError,
    enforce_rate_limits,
    reset_rate_limit,
)

LIMIT = RateLimit("requests", max_count=3, window=timedelta(minutes=10))


def is_allowed(services, subject, limit=LIMIT):
    try:
        enforce_rate_limits(services, {limit: subject})
    except RateLimitExceededError:
        return False
    return True


def exhaust_limit(services, subject):
    for _ in range(LIMIT.max_count):
        enforce_rate_limits(services, {LIMIT: subject})


def test_requests_above_max_count_are_refused(services):
    results = [is_allowed(services, "robin") for _ in range(4)]

    assert results == [True, True, True, False]


def test_refusal_reports_the_rest_of_the_window(services, time_machine):
    time_machine.move_to(datetime.now(UTC), tick=False)
    exhaust_limit(services, "robin")
    time_machine.shift(timedelta(minutes=4))

    with pytest.raises(RateLimitExceededError) as refusal:
        enforce_rate_limits(services, {LIMIT: "robin"})

    assert refusal.value.headers == {"Retry-After": "360"}


def test_count_restarts_after_the_window(services, time_machine):
    exhaust_limit(services, "robin")
    time_machine.move_to(datetime.now(UTC) + LIMIT.window)

    results = [is_allowed(services, "robin") for _ in range(4)]

    assert results == [True, True, True, False]


def test_subjects_are_counted_separately(services):
    exhaust_limit(services, "robin")

    assert is_allowed(services, "alex")


def test_limits_are_counted_separately(services):
    exhaust_limit(services, "robin")

    assert is_allowed(services, "robin", replace(LIMIT, name="uploads"))


def test_reset_clears_the_count(services):
    exhaust_limit(services, "robin")

    reset_rate_limit(services, LIMIT, "robin")

    assert is_allowed(services, "robin")


def test_limit_holds_for_concurrent_requests_on_separate_connection_pools(services, database_url):
    second_services = replace(services, database=Database(database_url, pool_size=3))

    with ThreadPoolExecutor(6) as executor:
        results = list(executor.map(is_allowed, [services, second_services] * 6, ["robin"] * 12))

    second_services.database.engine.dispose()
    assert results.count(True) == LIMIT.max_count
