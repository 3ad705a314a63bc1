"""Finds the course name: a labelled one, or else the most prominent title near the code."""

import re
from dataclasses import dataclass

from sundue.extraction.course.codes import CourseCode, find_code_spans
from sundue.extraction.course.name_text import clean_course_name
from sundue.extraction.course.title_block import TitleBlock, get_font_size
from sundue.extraction.labels import SpanCursor, compile_label_pattern, find_labelled_values

LABELLED_CONFIDENCE = 0.95
PROMINENT_CONFIDENCE = 0.85
WEAK_CONFIDENCE = 0.5
TITLE_LINE_COUNT = 8
WITH_CODE_SCORE = 4
NEAR_CODE_SCORE = 1.5
SENTENCE_PENALTY = 4
MIN_SCORE = -1.5
MIN_PROMINENT_SCORE = 0
FONT_SIZE_TOLERANCE = 0.1
MAX_WRAPPED_LINE_GAP_FONT_SIZES = 0.7
FULL_LINE_WIDTH_SHARE = 0.8

NAME_LABEL_PATTERN = compile_label_pattern(
    r"(?:course|unit|module|subject|class) (?:\w+ ?(?:and|&|/) ?)?(?:title|name)(?: (?:and|&) \w+)?"
    r"|(?:name|title) of (?:the )?course"
)
# Further down, "Title" labels a textbook and "Course" starts a wrapped heading.
SHORT_LABEL_PATTERN = compile_label_pattern(r"(?:title|course)(?= ?:)")
UNFINISHED_TITLE_PATTERN = re.compile(
    r"(?:\b(?:to|of|and|in|for|the|with|on)|[&,])$", re.IGNORECASE
)
TITLE_CONTINUATION_PATTERN = re.compile(r"(?:to|of|and|in|for|with|&) ", re.IGNORECASE)
SENTENCE_PATTERN = re.compile(r"(?:\b[a-z]+[,.]? ){6}|^[a-z]+ .*[A-Z]")
NUMBER_PATTERN = re.compile(r"\d+")


@dataclass(frozen=True)
class CourseName:
    text: str
    cursor: SpanCursor
    confidence: float


def find_course_name(
    title_block: TitleBlock, code: CourseCode | None, instructor: str | None
) -> CourseName | None:
    name = _find_labelled_name(title_block) or _find_prominent_name(title_block, code, instructor)
    if name is None and code is not None:
        return CourseName(code.longest_text, code.cursor, WEAK_CONFIDENCE)
    return name


def _find_labelled_name(title_block: TitleBlock) -> CourseName | None:
    for value in (
        *find_labelled_values(title_block.lines, NAME_LABEL_PATTERN),
        *find_labelled_values(title_block.lines[:TITLE_LINE_COUNT], SHORT_LABEL_PATTERN),
    ):
        if name := clean_course_name(value.text):
            return CourseName(name, value.cursor, LABELLED_CONFIDENCE)
    return None


def _find_prominent_name(
    title_block: TitleBlock, code: CourseCode | None, instructor: str | None
) -> CourseName | None:
    best_score, best_name = MIN_SCORE, None
    for cursor in title_block.cursors:
        proximity_score = _score_code_proximity(cursor, code)
        is_field = len(cursor.line.spans) > 1 and cursor.line.spans[0].text.endswith(":")
        if (cursor.line_index >= TITLE_LINE_COUNT or is_field) and not proximity_score:
            continue
        score = title_block.score_prominence(cursor) + proximity_score
        score -= SENTENCE_PENALTY * bool(SENTENCE_PATTERN.search(cursor.text))
        if score <= best_score:
            continue
        name = clean_course_name(_join_wrapped_title(cursor, title_block))
        if name and name.lower() not in (instructor or "").lower():
            confidence = PROMINENT_CONFIDENCE if score >= MIN_PROMINENT_SCORE else WEAK_CONFIDENCE
            best_score, best_name = score, CourseName(name, cursor, confidence)
    return best_name


def _score_code_proximity(cursor: SpanCursor, code: CourseCode | None) -> float:
    if code is None:
        return 0
    catalog_number = NUMBER_PATTERN.findall(code.text)[0]
    if any(catalog_number in cursor.text[start:end] for start, end in find_code_spans(cursor.text)):
        return WITH_CODE_SCORE
    return NEAR_CODE_SCORE if abs(cursor.line_index - code.cursor.line_index) <= 1 else 0


def _join_wrapped_title(cursor: SpanCursor, title_block: TitleBlock) -> str:
    text_width = max(line.box.right - line.box.left for line in title_block.lines)
    is_full_line = cursor.span.right - cursor.span.left > FULL_LINE_WIDTH_SHARE * text_width
    for below in cursor.list_below(1):
        if _has_same_style(cursor, below) and (
            is_full_line
            or UNFINISHED_TITLE_PATTERN.search(cursor.text)
            or TITLE_CONTINUATION_PATTERN.match(below.text)
        ):
            return f"{cursor.text} {below.text}"
    return cursor.text


def _has_same_style(upper: SpanCursor, lower: SpanCursor) -> bool:
    font_size = get_font_size(upper)
    line_gap = lower.line.box.top - upper.line.box.bottom
    return (
        abs(font_size - get_font_size(lower)) <= FONT_SIZE_TOLERANCE * font_size
        and upper.span.words[-1].is_bold == lower.span.words[-1].is_bold
        and line_gap <= MAX_WRAPPED_LINE_GAP_FONT_SIZES * font_size
    )
