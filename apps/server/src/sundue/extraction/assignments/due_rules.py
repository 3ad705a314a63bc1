"""A general rule such as "Homework is due on Fridays at 5 pm", and the work that it covers."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import time
from enum import IntEnum
from functools import cached_property

from sundue.extraction.assignments.kinds import classify_kind
from sundue.extraction.assignments.title_keys import TitleKey, build_title_key
from sundue.extraction.schedule.masking import MaskedText
from sundue.extraction.schedule.segment import Segment
from sundue.kinds import AssignmentKind

ALL_WORK = "work"
NEUTRAL_WORDS = frozenset(
    {"weekly", "daily", "written", "writing", "graded", "online", "course", "brief", "short"}
)


class Relevance(IntEnum):
    NONE = 0
    GENERAL = 1
    SAME_NOUN = 2
    SAME_NAME = 3


@dataclass(frozen=True)
class DueRule:
    subject: str
    sentence: MaskedText
    segment: Segment
    weekday: int | None
    day_offset: int
    """Days from the class at which the work is listed: -1 for "the night before class"."""
    due_time: time | None
    is_in_class: bool

    @cached_property
    def key(self) -> TitleKey:
        return build_title_key(self.subject)

    def measure_relevance(self, key: TitleKey, kind: AssignmentKind) -> Relevance:
        subject_words, title_words = self.key.words - NEUTRAL_WORDS, key.words - NEUTRAL_WORDS
        if not subject_words or not self.key.numbers <= key.numbers:
            return Relevance.NONE
        if self.key.words <= key.words or self.key.initials in key.words:
            return Relevance.SAME_NAME
        is_event = kind in (AssignmentKind.EXAM, AssignmentKind.QUIZ) or "presentation" in key.words
        is_nested = subject_words <= title_words or (title_words and title_words <= subject_words)
        if self.key.is_synonym(key) or (is_nested and kind is classify_kind(self.subject)):
            return Relevance.SAME_NOUN
        if subject_words == {ALL_WORK}:
            is_covered = not is_event or kind is AssignmentKind.QUIZ
        else:
            is_covered = not is_event and self.key.words - {"written", "writing"} == {"assignment"}
        return Relevance.GENERAL if is_covered else Relevance.NONE


def select_rules(rules: Sequence[DueRule], key: TitleKey, kind: AssignmentKind) -> list[DueRule]:
    """Return the rules that apply to the title with `key`, the most specific first."""
    ranked_rules = [(rule.measure_relevance(key, kind), rule) for rule in rules]
    ranked_rules.sort(key=lambda pair: -pair[0])
    return [rule for relevance, rule in ranked_rules if relevance]
