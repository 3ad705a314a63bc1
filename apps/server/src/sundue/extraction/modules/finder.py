"""Finds the modules of a syllabus."""

from collections.abc import Sequence

from sundue import limits
from sundue.extraction.modules.lessons import find_lessons
from sundue.extraction.modules.outlines import (
    UNIT_HEADING_PATTERN,
    ModuleOutline,
    outline_by_lesson,
    outline_by_topic_list,
    outline_by_unit,
    outline_by_week,
)
from sundue.extraction.schedule.segment import Role, Segment
from sundue.extraction.schemas import ExtractedCourseModule
from sundue.extraction.text import build_quote, truncate_text

MIN_MODULE_COUNT = 3
MAX_MODULE_COUNT = 60
LABELLED_CONFIDENCE = 0.9
UNLABELLED_CONFIDENCE = 0.7


def find_modules(segments: Sequence[Segment]) -> list[ExtractedCourseModule]:
    lessons = find_lessons(segments)
    for outlines in (
        outline_by_unit(segments, lessons),
        outline_by_week(lessons),
        outline_by_lesson(lessons),
        outline_by_topic_list(segments),
    ):
        if len(outlines) >= MIN_MODULE_COUNT:
            return list(map(_build_module, outlines[:MAX_MODULE_COUNT]))
    return []


def _build_module(outline: ModuleOutline) -> ExtractedCourseModule:
    topics = [
        topic for topic in dict.fromkeys(outline.topics) if not UNIT_HEADING_PATTERN.match(topic)
    ]
    repeats_title = len(topics) == 1 and outline.title.endswith(topics[0])
    is_labelled = outline.source.role is Role.TOPIC or UNIT_HEADING_PATTERN.match(outline.title)
    return ExtractedCourseModule(
        title=truncate_text(outline.title, limits.MAX_TITLE_LENGTH),
        topics=[] if repeats_title else topics[: limits.MAX_TOPIC_COUNT],
        start_date=outline.start_date,
        confidence=LABELLED_CONFIDENCE if is_labelled else UNLABELLED_CONFIDENCE,
        source_page=outline.source.page_number,
        source_text=build_quote(outline.source.text.original),
    )
