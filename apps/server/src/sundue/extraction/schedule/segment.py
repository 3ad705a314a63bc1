"""A piece of text together with everything that its position in the document says about it."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from enum import Enum, auto

from sundue.extraction.dates.arithmetic import ONE_DAY, ONE_WEEK
from sundue.extraction.dates.mention import DateMention
from sundue.extraction.schedule.masking import MaskedText

EMPTY_TEXT = MaskedText("", "")


class Role(Enum):
    """What a column header or a list label says about the text under it."""

    NONE = auto()
    TOPIC = auto()
    READING = auto()
    RELEASED = auto()
    COURSEWORK = auto()
    DUE = auto()


@dataclass(frozen=True)
class Anchor:
    """The dates of a schedule row or heading."""

    mentions: tuple[DateMention, ...]
    week_number: int | None = None
    is_week_start: bool = False
    """Whether a single date stands for seven days: "Week of Sep 8"."""
    is_estimated: bool = False
    """Whether the date was chosen from several by the position of the text alone."""
    weekday: int | None = None
    """The day of a week that has only a number so far."""

    @property
    def first_date(self) -> date:
        return self.mentions[0].first_date

    @property
    def last_date(self) -> date:
        last_date = max(mention.last_date for mention in self.mentions)
        if self.is_week_start and last_date == self.first_date:
            return last_date + ONE_WEEK - ONE_DAY
        return last_date

    @property
    def is_one_day(self) -> bool:
        return self.first_date == self.last_date


@dataclass(frozen=True)
class Segment:
    text: MaskedText
    page_number: int
    anchor: Anchor | None = None
    role: Role = Role.NONE
    label: MaskedText = EMPTY_TEXT
    """The column header or list label that gives the role."""
    row_details: MaskedText = EMPTY_TEXT
    """The due date, time and weight cells of the same table row."""
    heading: MaskedText = EMPTY_TEXT
    """The nearest heading above."""
    subject: MaskedText = EMPTY_TEXT
    """The nearest heading, run-in heading or list introduction."""
    previous_text: str = ""
    """The masked paragraph above, if it belongs to the same cell or entry."""
    is_list_item: bool = False
    is_in_weekly_list: bool = False
    """Whether the list has one entry per week, so that a date may stand for its whole week."""
    list_index: int = 0
    """Shared by the segments of one table or one dated list."""


def group_dates_by_list(segments: Iterable[Segment]) -> dict[int, set[date]]:
    """Return the entry dates for each `list_index`."""
    dates_by_list: dict[int, set[date]] = {}
    for segment in segments:
        if segment.anchor:
            dates = dates_by_list.setdefault(segment.list_index, set())
            dates.update(mention.first_date for mention in segment.anchor.mentions)
    return dates_by_list
