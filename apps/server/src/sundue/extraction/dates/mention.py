from dataclasses import dataclass
from datetime import date


@dataclass(frozen=True, slots=True)
class DateMention:
    """A date or a date range at `text[start:end]`."""

    start: int
    end: int
    text: str
    first_date: date
    last_date: date
    has_weekday_mismatch: bool = False
    has_ambiguous_order: bool = False

    @property
    def is_range(self) -> bool:
        return self.first_date != self.last_date
