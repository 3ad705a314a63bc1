from datetime import date, datetime

import pytest

from sundue.clock import get_local_date


@pytest.mark.parametrize(
    ("instant", "time_zone", "expected_date"),
    [
        ("2025-02-25T04:59Z", "America/New_York", date(2025, 2, 24)),
        ("2026-10-26T06:59Z", "America/Phoenix", date(2026, 10, 25)),
        ("2026-11-09T06:59Z", "America/Phoenix", date(2026, 11, 8)),
        ("2024-09-29T21:00Z", "Pacific/Auckland", date(2024, 9, 30)),
    ],
)
def test_local_date_follows_the_time_zone(instant, time_zone, expected_date):
    assert get_local_date(datetime.fromisoformat(instant), time_zone) == expected_date


def test_locked_time_zone_database_keeps_vancouver_on_summer_time():
    instant = datetime.fromisoformat("2027-01-21T07:00Z")

    assert get_local_date(instant, "America/Vancouver") == date(2027, 1, 21)
