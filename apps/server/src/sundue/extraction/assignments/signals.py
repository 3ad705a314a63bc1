"""What speaks for or against an assignment, apart from the wording in which it was found."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from datetime import date
from enum import Enum, auto

from sundue.extraction.assignments.candidate import Candidate, Evidence
from sundue.extraction.assignments.merging import are_in_one_list
from sundue.extraction.assignments.title_keys import TitleKey, build_title_key
from sundue.extraction.assignments.titles import SUBTITLE_SEPARATOR_PATTERN
from sundue.extraction.schedule.segment import Segment
from sundue.extraction.vocabulary import DUE_CUE_PATTERN, NOUN_PATTERN

MIN_UNNUMBERED_SERIES_LENGTH = 3
# The date beside such work may be the day on which it is handed out.
LISTING_EVIDENCE = (Evidence.NAME_ONLY, Evidence.COURSEWORK_COLUMN)


class Signal(Enum):
    SECOND_MENTION = auto()  # Another passage gives the same date.
    WEIGHT = auto()  # The grading breakdown has a weight for it.
    DESCRIBED = auto()  # Its name occurs outside its own list.
    DAY_STATED = auto()  # Work that is only listed has a day of its own, or one from a rule.
    SERIES = auto()  # "Quiz 2" beside "Quiz 1"
    UNIQUE_NAME = auto()  # "Midterm", "Essay 2"
    UNKNOWN_NOUN = auto()  # "Field sketch"
    EXCERPT = auto()  # "Exam" out of "Exam viewing"
    REPEATED = auto()  # "Midterm" on two dates
    DUPLICATE = auto()  # "Paper outline" on the day of "Research paper"


def collect_signals(
    candidates: Sequence[Candidate], segments: Sequence[Segment]
) -> dict[Candidate, set[Signal]]:
    texts = [(segment, segment.text.original.lower()) for segment in segments]
    signals = {}
    for name, namesakes in _group_by_name(candidates).items():
        naming_segments = _find_naming_segments(name, texts)
        key_counts = Counter(item.key for item in namesakes if item.due_date)
        for candidate in namesakes:
            signals[candidate] = _list_signals(candidate, key_counts, naming_segments)
    for candidate in _find_duplicates(candidates):
        signals[candidate].add(Signal.DUPLICATE)
    return signals


def _list_signals(
    candidate: Candidate, key_counts: Counter[TitleKey], naming_segments: Sequence[Segment]
) -> set[Signal]:
    key, mention = candidate.key, candidate.mention
    # A single word such as "test" or "report" occurs in any syllabus.
    is_distinctive = len(key.words | key.numbers) > 1
    is_numbered_series = bool(key.numbers) and len(key_counts) > 1
    findings = {
        Signal.SECOND_MENTION: bool(candidate.other_keys),
        Signal.WEIGHT: candidate.weight_pct is not None,
        Signal.DESCRIBED: is_distinctive and _is_named_elsewhere(mention.segment, naming_segments),
        Signal.DAY_STATED: candidate.evidence in LISTING_EVIDENCE and _is_day_stated(candidate),
        Signal.SERIES: is_numbered_series or key_counts.total() >= MIN_UNNUMBERED_SERIES_LENGTH,
        Signal.UNIQUE_NAME: key.is_unique,
        Signal.UNKNOWN_NOUN: not NOUN_PATTERN.search(" ".join([candidate.title, *key.words])),
        Signal.EXCERPT: mention.is_excerpt,
        Signal.REPEATED: key.is_unique and key_counts[key] > 1,
    }
    return {signal for signal, is_present in findings.items() if is_present}


def _is_day_stated(candidate: Candidate) -> bool:
    is_entry_date = candidate.due_date is not None and candidate.due_date.is_entry_date
    return not is_entry_date or bool(DUE_CUE_PATTERN.search(candidate.mention.segment.label.masked))


def _group_by_name(candidates: Sequence[Candidate]) -> dict[frozenset[str], list[Candidate]]:
    """Group by the title's words, without its number and subtitle."""
    groups = defaultdict(list)
    for candidate in candidates:
        head = SUBTITLE_SEPARATOR_PATTERN.split(candidate.title)[0]
        groups[build_title_key(head).words].append(candidate)
    return groups


def _find_naming_segments(
    name: frozenset[str], texts: Sequence[tuple[Segment, str]]
) -> list[Segment]:
    for word in name:
        stem = word.removesuffix("y")
        texts = [(segment, text) for segment, text in texts if stem in text]
    return [segment for segment, _ in texts]


def _is_named_elsewhere(own: Segment, naming_segments: Sequence[Segment]) -> bool:
    return any(
        segment is not own and not (segment.anchor and segment.list_index == own.list_index)
        for segment in naming_segments
    )


def _find_duplicates(candidates: Sequence[Candidate]) -> Iterator[Candidate]:
    """Yield the weaker of two assignments on one day that may be one under two names."""
    earlier_by_date: dict[date, list[Candidate]] = defaultdict(list)
    for candidate in sorted(candidates, key=lambda item: (not item.other_keys, -item.evidence)):
        if candidate.due_date:
            earlier = earlier_by_date[candidate.due_date.value]
            if any(_may_be_same(other, candidate) for other in earlier):
                yield candidate
            earlier.append(candidate)


def _may_be_same(first: Candidate, second: Candidate) -> bool:
    if first.key.has_other_number(second.key) or first.mention.is_event != second.mention.is_event:
        return False
    if are_in_one_list(first, second):
        return first.key.is_similar(second.key)
    return not (first.key.numbers and second.key.numbers) and not second.other_keys
