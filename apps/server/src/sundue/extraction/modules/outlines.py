"""Ways to divide a course: by its named units, by week, by lesson, or by a list of topics."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date

from sundue.extraction.modules.lessons import Lesson
from sundue.extraction.modules.topics import parse_topic
from sundue.extraction.schedule.segment import Segment
from sundue.extraction.vocabulary import FINITE_VERB_PATTERN, NUMBER_WORD, ROMAN_NUMERAL

MAX_UNIT_TITLE_WORD_COUNT = 12

UNIT_NUMBER = rf"\d\d?|[a-f]|{ROMAN_NUMERAL}|{NUMBER_WORD}"
UNIT_HEADING_PATTERN = re.compile(
    rf"\W*(?P<name>unit|module|part|theme|block) #?(?P<number>{UNIT_NUMBER})"
    r"(?:\s*[-:.\u2013\u2014]\s*|\t)(?=\D)",
    re.IGNORECASE,
)
TOPIC_LIST_HEADING_PATTERN = re.compile(
    r"[\W\d]*(?:(?:course|tentative|lecture|list|outline|of|main|major) )*"
    r"(?:topics(?: covered| to be covered)?|(?:course|topical) (?:outline|contents?))\W*",
    re.IGNORECASE,
)
SUBTOPIC_PATTERN = re.compile(r"[^:;\u2022]+")
LIST_NUMBER_PATTERN = re.compile(r"(?:chapter )?\d\d?[.):]\s", re.IGNORECASE)


@dataclass
class ModuleOutline:
    title: str
    source: Segment
    topics: list[str] = field(default_factory=list)
    start_date: date | None = None

    def add_lesson(self, lesson: Lesson) -> None:
        self.start_date = self.start_date or lesson.start_date
        self.topics += lesson.topics


def outline_by_unit(segments: Sequence[Segment], lessons: Sequence[Lesson]) -> list[ModuleOutline]:
    """Return a module for each "Unit 2: Genetics", with the lessons that follow it."""
    lessons_by_source = {id(lesson.source): lesson for lesson in lessons}
    units: dict[str, ModuleOutline] = {}
    unit = None
    for segment in segments:
        heading = UNIT_HEADING_PATTERN.match(segment.text.masked)
        topic = parse_topic(segment.text.get_slice(heading.end())) if heading else None
        if heading and topic and len(topic.split()) <= MAX_UNIT_TITLE_WORD_COUNT:
            name = f"{heading['name'].capitalize()} {heading['number']}"
            unit = units.setdefault(name.lower(), ModuleOutline(f"{name}: {topic}", segment))
        if unit and (lesson := lessons_by_source.get(id(segment))):
            unit.add_lesson(lesson)
    # An essay or an exam has parts too, but no lessons follow those.
    return [
        unit
        for name, unit in units.items()
        if unit.topics or not (lessons or name.startswith("part"))
    ]


def outline_by_week(lessons: Sequence[Lesson]) -> list[ModuleOutline]:
    """Return a module for each week, named after its first topic."""
    weeks: list[list[Lesson]] = []
    for lesson in lessons:
        if not weeks or not _are_in_same_week(weeks[-1][-1], lesson):
            weeks.append([])
        weeks[-1].append(lesson)
    are_numbered = all(week[0].week_number is not None for week in weeks)
    return [
        _outline_lessons(week, f"Week {week[0].week_number}: " if are_numbered else "")
        for week in weeks
    ]


def outline_by_lesson(lessons: Sequence[Lesson]) -> list[ModuleOutline]:
    return [_outline_lessons([lesson]) for lesson in lessons]


def outline_by_topic_list(segments: Sequence[Segment]) -> list[ModuleOutline]:
    """Return a module for each item under a heading such as "Topics covered"."""
    for index, segment in enumerate(segments):
        if TOPIC_LIST_HEADING_PATTERN.fullmatch(segment.text.masked):
            items = [item for item in segments[index + 1 :] if item.heading is segment.heading]
            numbered_items = [item for item in items if LIST_NUMBER_PATTERN.match(item.text.masked)]
            is_topics_heading = "topic" in segment.text.masked.lower()
            selected = numbered_items or (items if is_topics_heading else [])
            if outlines := list(filter(None, map(_outline_list_item, selected))):
                return outlines
    return []


def _outline_lessons(lessons: list[Lesson], title_prefix: str = "") -> ModuleOutline:
    outline = ModuleOutline(title_prefix + lessons[0].topics[0], lessons[0].source)
    for lesson in lessons:
        outline.add_lesson(lesson)
    return outline


def _outline_list_item(item: Segment) -> ModuleOutline | None:
    parts = (
        item.text.get_slice(*part.span()) for part in SUBTOPIC_PATTERN.finditer(item.text.masked)
    )
    topics = list(filter(None, map(parse_topic, parts)))
    if not topics or FINITE_VERB_PATTERN.search(topics[0]):
        return None
    return ModuleOutline(topics[0], item, topics[1:])


def _are_in_same_week(first: Lesson, second: Lesson) -> bool:
    if first.week_number is not None and second.week_number is not None:
        return first.week_number == second.week_number
    if first.start_date and second.start_date:
        return first.start_date.isocalendar().week == second.start_date.isocalendar().week
    return False
