"""The intermediate forms of an assignment."""

from dataclasses import dataclass
from datetime import date
from enum import IntEnum, auto
from functools import cached_property

from sundue.extraction.assignments.due_times import DueTime
from sundue.extraction.assignments.kinds import classify_kind
from sundue.extraction.assignments.title_keys import TitleKey, build_title_key
from sundue.extraction.dates.arithmetic import list_days
from sundue.extraction.dates.mention import DateMention
from sundue.extraction.schedule.masking import MaskedText
from sundue.extraction.schedule.segment import Segment
from sundue.extraction.schemas import ConflictingDate, FlagReason
from sundue.kinds import AssignmentKind


class Evidence(IntEnum):
    """Why a title counts as an assignment, from the weakest reason to the strongest."""

    RECURRENCE_RULE = auto()  # "A quiz every Friday"
    UNKNOWN_NAME = auto()  # "Field sketch" under "Assignments"
    NAME_ONLY = auto()  # "Essay 1" beside a date
    COURSEWORK_COLUMN = auto()  # "Essay 1" under "Assignments"
    SENTENCE = auto()  # "The essay is due on October 9."
    SUBMIT_VERB = auto()  # "Submit essay 1"
    EVENT = auto()  # "Exam 1" beside a date
    DUE_COLUMN = auto()  # "Essay 1" under "Due"
    DUE_WORD = auto()  # "Essay 1 due"


@dataclass(frozen=True)
class TitleMention:
    """A clause that names an assignment."""

    title: str
    evidence: Evidence
    clause: MaskedText
    segment: Segment
    own_date: DateMention | None = None
    """A date in the clause, which overrides the segment's anchor."""
    is_excerpt: bool = False
    """Whether other words run on from the title, as in "Exam 2 formula sheet"."""

    @cached_property
    def key(self) -> TitleKey:
        return build_title_key(self.title)

    @cached_property
    def kind(self) -> AssignmentKind:
        return classify_kind(self.title)

    @property
    def is_event(self) -> bool:
        is_test = self.kind in (AssignmentKind.EXAM, AssignmentKind.QUIZ)
        return is_test or "presentation" in self.key.words

    @property
    def details(self) -> MaskedText:
        return self.clause.append_text(self.segment.row_details)


@dataclass(frozen=True)
class DueDate:
    value: date
    source: DateMention | None = None
    window: tuple[date, date] | None = None
    """The range that the syllabus gives, if it does not name the day."""
    doubt: FlagReason | None = None
    is_entry_date: bool = False
    """Whether nothing but the row or heading under which the work is listed gives this date."""

    def list_days(self) -> list[date]:
        return list_days(*self.window) if self.window else [self.value]


@dataclass(frozen=True, eq=False)
class Candidate:
    mention: TitleMention
    title: str
    due_date: DueDate | None
    due_time: DueTime | None = None
    weight_pct: float | None = None
    other_keys: tuple[TitleKey, ...] = ()
    """The titles of the other mentions that were merged into this one."""
    conflicting_date: ConflictingDate | None = None

    @cached_property
    def key(self) -> TitleKey:
        return build_title_key(self.title)

    @property
    def keys(self) -> tuple[TitleKey, ...]:
        return (self.key, *self.other_keys)

    @property
    def evidence(self) -> Evidence:
        return self.mention.evidence

    @property
    def kind(self) -> AssignmentKind:
        return self.mention.kind
