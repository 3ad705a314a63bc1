"""A general rule such as "Homework is due on Fridays at 5 pm", and the work that it covers."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import time
from enum import Enum, IntEnum, auto
from functools import cached_property

from sundue.extraction.assignments.candidate import Evidence, TitleMention
from sundue.extraction.assignments.due_times import DueTime
from sundue.extraction.assignments.kinds import classify_kind
from sundue.extraction.assignments.title_keys import (
    STAGE_WORDS,
    TitleKey,
    build_title_key,
)
from sundue.extraction.schedule.masking import MaskedText
from sundue.extraction.schedule.segment import Segment
from sundue.kinds import AssignmentKind

ALL_WORK = "work"
NEUTRAL_WORDS = frozenset(
    {"written", "writing", "graded", "online", "course", "major", "other", "individual", "short"}
    | {"brief", "submitting", "late", "required", "assigned", "completed"}
)
SHARED_MODIFIERS = NEUTRAL_WORDS | {"weekly", "daily", "reading", "final", "team", "group"}


class Relevance(IntEnum):
    NONE = 0
    GENERAL = auto()
    SAME_NOUN = auto()
    SAME_NAME = auto()


class ClassOffset(Enum):
    """When work is due, relative to the class beside which it is listed."""

    DAY_BEFORE = auto()
    NEXT_CLASS = auto()
    NEXT_WEEK = auto()


@dataclass(frozen=True, eq=False)
class DueRule:
    subject: str
    sentence: MaskedText
    segment: Segment
    weekday: int | None
    class_offset: ClassOffset | None
    due_time: DueTime | None

    @cached_property
    def key(self) -> TitleKey:
        return build_title_key(self.subject)

    @cached_property
    def kind(self) -> AssignmentKind:
        return classify_kind(self.subject)

    def measure_relevance(self, mention: TitleMention) -> Relevance:
        key = mention.key
        is_narrower = (self.key.words - key.words) & (STAGE_WORDS | {"final"})
        if not self.key.words or is_narrower or not self.key.numbers <= key.numbers:
            return Relevance.NONE
        if self.key.words - {"other"} <= key.words or self.key.initials in key.words:
            return Relevance.SAME_NAME
        if self._shares_noun(mention) or self.key.is_synonym(key):
            is_other_exam = "midterm" in self.key.words and "final" in key.words
            return Relevance.NONE if is_other_exam else Relevance.SAME_NOUN
        return Relevance.GENERAL if self._covers_kind(mention) else Relevance.NONE

    def _shares_noun(self, mention: TitleMention) -> bool:
        shared_words = self.key.words & mention.key.words - SHARED_MODIFIERS
        if shared_words == {"assignment"}:
            # "Lab assignments" may be listed as "Assignment 1", but not as "Writing assignment 1".
            return mention.key.words == shared_words and "reading" not in self.key.words
        return bool(shared_words) and mention.kind is self.kind

    def _covers_kind(self, mention: TitleMention) -> bool:
        subject_words = self.key.words - NEUTRAL_WORDS
        if subject_words in ({ALL_WORK}, {"assignment"}, {"assessment"}, {"deliverable"}):
            is_online = subject_words == {ALL_WORK} or mention.evidence >= Evidence.DUE_COLUMN
            return not mention.is_event or (mention.kind is AssignmentKind.QUIZ and is_online)
        if subject_words == {"project"}:
            return mention.kind is AssignmentKind.PROJECT and not mention.is_event
        is_essay = bool(mention.key.words & {"paper", "essay"})
        if subject_words in ({"paper"}, {"essay"}):
            return is_essay
        is_about_homework = "homework" in subject_words or subject_words == {"weekly", "assignment"}
        return is_about_homework and mention.kind is AssignmentKind.HOMEWORK and not is_essay


def select_rules(rules: Sequence[DueRule], mention: TitleMention) -> list[DueRule]:
    """Return the rules that apply to `mention`, the most specific first."""
    ranked_rules = [(rule.measure_relevance(mention), rule) for rule in rules]
    ranked_rules.sort(key=lambda pair: (-pair[0], not isinstance(pair[1].due_time, time)))
    return [rule for relevance, rule in ranked_rules if relevance]
