from collections.abc import Container
from dataclasses import dataclass
from datetime import date, timedelta

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Streak:
    """A maximal run of consecutive days that each have a completion."""

    first_date: date
    last_date: date

    @property
    def day_count(self) -> int:
        return (self.last_date - self.first_date).days + 1


def find_streak(active_dates: Container[date], member_date: date) -> Streak:
    """Return the streak that contains `member_date`, which is one of `active_dates`."""
    first_date = last_date = member_date
    while first_date - ONE_DAY in active_dates:
        first_date -= ONE_DAY
    while last_date + ONE_DAY in active_dates:
        last_date += ONE_DAY
    return Streak(first_date, last_date)
