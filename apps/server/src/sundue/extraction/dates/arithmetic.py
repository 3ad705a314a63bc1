from datetime import date, timedelta

MONDAY = 1
DAYS_PER_WEEK = 7
ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(weeks=1)


def find_next_weekday(start_date: date, weekday: int) -> date:
    """Return the first date on or after `start_date` with the ISO `weekday`."""
    return start_date + ONE_DAY * ((weekday - start_date.isoweekday()) % DAYS_PER_WEEK)


def find_monday(day: date) -> date:
    return day - ONE_DAY * day.weekday()


def list_days(first_date: date, last_date: date) -> list[date]:
    return [first_date + ONE_DAY * index for index in range((last_date - first_date).days + 1)]
