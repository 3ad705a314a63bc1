import zoneinfo
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

# An empty search path selects the locked tzdata package over the system's older database.
zoneinfo.reset_tzpath([])

TIME_ZONE_NAMES = frozenset(zoneinfo.available_timezones()) - {"Factory"}


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()
