"""The lessons of a schedule: its entries in order, each with its topics."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import groupby

from sundue.extraction.modules.topics import CONTENT_WORD_PATTERN, parse_topic
from sundue.extraction.schedule.segment import Role, Segment

MIN_LESSON_COUNT = 3
MIN_HEADING_COUNT = 6
# A misprinted date may step back a little; a second schedule starts over.
MAX_STEP_BACK = timedelta(weeks=5)


@dataclass(frozen=True)
class Lesson:
    topics: tuple[str, ...]
    start_date: date | None
    week_number: int | None
    source: Segment


def find_lessons(segments: Sequence[Segment]) -> list[Lesson]:
    """Read the topic column or, if there is none, the text that starts each dated entry."""
    in_topic_column = _read_topic_column(segments)
    in_headings = _read_entry_headings(segments)
    lessons = in_topic_column if 2 * len(in_topic_column) >= len(in_headings) else in_headings
    return lessons if len(lessons) >= MIN_LESSON_COUNT else []


def _read_topic_column(segments: Sequence[Segment]) -> list[Lesson]:
    entries: list[list[Segment]] = []
    for first, *others in _group_by_anchor(item for item in segments if item.role is Role.TOPIC):
        column = [first, *(other for other in others if _is_further_topic(other, first))]
        entries += [column] if first.anchor else [[segment] for segment in column]
    return _select_longest_run(entries)


def _is_further_topic(segment: Segment, first: Segment) -> bool:
    """A lowercase start under a capitalized topic is the remainder of a wrapped line."""
    is_fragment = segment.text.original[:1].islower() and not first.text.original[:1].islower()
    return segment.label == first.label and not is_fragment


def _read_entry_headings(segments: Sequence[Segment]) -> list[Lesson]:
    entries = _group_by_anchor(
        item for item in segments if item.anchor and CONTENT_WORD_PATTERN.search(item.text.masked)
    )
    headings = (entry[:1] for entry in entries if entry[0].role in (Role.NONE, Role.TOPIC))
    lessons = _select_longest_run(headings)
    # A few dated lines are a list of important dates, not a schedule.
    return lessons if len({lesson.topics for lesson in lessons}) >= MIN_HEADING_COUNT else []


def _group_by_anchor(segments: Iterable[Segment]) -> list[list[Segment]]:
    return [list(group) for _, group in groupby(segments, key=lambda segment: segment.anchor)]


def _build_lesson(entry: list[Segment]) -> Lesson | None:
    sources = {topic: segment for segment in entry if (topic := parse_topic(segment.text))}
    if not sources:
        return None
    anchor = entry[0].anchor
    return Lesson(
        topics=tuple(sources),
        start_date=anchor.first_date if anchor and anchor.mentions else None,
        week_number=anchor.week_number if anchor else None,
        source=next(iter(sources.values())),
    )


def _select_longest_run(entries: Iterable[list[Segment]]) -> list[Lesson]:
    """Separate the main schedule from a lab schedule or a list of important dates."""
    runs: list[list[Lesson]] = []
    for lesson in filter(None, map(_build_lesson, entries)):
        if not runs or _starts_over(runs[-1][-1], lesson):
            runs.append([])
        runs[-1].append(lesson)
    return max(runs, key=len, default=[])


def _starts_over(previous: Lesson, lesson: Lesson) -> bool:
    if previous.start_date and lesson.start_date:
        return previous.start_date - lesson.start_date > MAX_STEP_BACK
    if previous.week_number and lesson.week_number:
        return lesson.week_number < previous.week_number
    return bool(previous.source.anchor) != bool(lesson.source.anchor)
