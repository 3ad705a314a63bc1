"""Finds the course code: "BIO 101", "MATH/STAT 394", "Political Science 12" or "15-213"."""

import re
from dataclasses import dataclass

from sundue.extraction.clock_times import CLOCK_TIME_PATTERN
from sundue.extraction.course.title_block import TitleBlock
from sundue.extraction.dates.patterns import MONTH
from sundue.extraction.labels import SpanCursor, compile_label_pattern, find_labelled_values

MAX_CANDIDATE_COUNT = 100
LABEL_SCORE = 6
ABBREVIATION_SCORE = 1.5
SPAN_START_SCORE = 1
REPETITION_SCORE = 1
OTHER_FIELD_PENALTY = 5
MIN_SCORE = -1

NOT_A_SUBJECT = (
    r"fall|spring|summer|winter|autumn|[fs][ap]?|\w+mester|quarter|term|session|year|ay|week"
    rf"|{MONTH}"
    r"|room|rm|hall|building|cent(?:er|re)|suite|office|box|ext|phone|crn|sec|sections?|page"
    r"|syllabus|outline|course|class|number|no|version|chapter|unit|welcome"
    r"|(?:the|to|of|for|in|at|on|and|or|is|by)(?= )"
)
SUBJECT_WORD = rf"(?!(?:{NOT_A_SUBJECT})(?![a-z]))[a-z][a-z&]{{1,15}}"
SUBJECT = rf"{SUBJECT_WORD}(?:(?: ?/ ?|[ -]){SUBJECT_WORD}){{0,2}}"
CATALOG_NUMBER = (
    r"[a-z]?\d{2,5}(?:[a-z]\d[a-z]?|[a-z]{1,2})?|\d[a-z]{1,2}|\d(?=:)|(?<=(?-i:[A-Z]{2}) )\d"
)
SUBJECT_CODE = rf"(?P<subject>{SUBJECT})(?:\.? |[-*_])?(?P<number>{CATALOG_NUMBER})"
CROSS_LISTING = rf" ?/ ?(?:{SUBJECT_WORD} ?\d{{2,5}}|[1-9]\d{{2,3}})[a-z]?\b"
NUMERIC_CODE = r"\d\d-\d{3}|\d\d?\.\d{3,4}|(?:[a-z]{2}|\d\d)[.:]\d{3}[.:]\d{3}"

CODE_PATTERN = re.compile(
    rf"(?<![\w@./-])(?:{NUMERIC_CODE}|{SUBJECT_CODE}(?:{CROSS_LISTING})*)"
    r"(?<!\d[ap]m)(?<!\d(?:st|nd|rd|th))(?![\w@%]|:\d|[-.]\d{4})",
    re.IGNORECASE,
)
CODE_LABEL_PATTERN = compile_label_pattern(
    r"(?:course|unit|module|subject|catalog)(?: (?:code|number|no\.?|#|id|prefix|/)[^:]{0,25})?"
    r"|number|code"
)
OTHER_FIELD_PATTERN = re.compile(
    r"\b(?:office|(?:class)?room|location|place|venue|phone|\w*-?requisites?|previous\w*|formerly)\b",
    re.IGNORECASE,
)
YEAR_PATTERN = re.compile(r"(?:19|20)\d\d")
ABBREVIATION_PATTERN = re.compile(r"[A-Z&/ -]{2,9}|[A-Za-z]{2,4}")
LEADING_WORDS_PATTERN = re.compile(
    r"^(?:\w*[a-z] )+(?=[A-Z]{2})|^(?:\w+ )?[A-Z]{5,} (?=[A-Z]{2,4}(?![A-Z]))"
)


@dataclass(frozen=True)
class CourseCode:
    text: str
    longest_text: str
    """The variant with the subject spelled out, if the syllabus has one."""
    cursor: SpanCursor


def find_code_spans(text: str) -> list[tuple[int, int]]:
    """Return the (start, end) of everything in `text` that has the form of a code."""
    return [
        (match.end() - len(_get_code_text(match)), match.end()) for match in _find_matches(text)
    ]


def find_course_code(title_block: TitleBlock) -> CourseCode | None:
    labelled_spans = [
        value.cursor.span for value in find_labelled_values(title_block.lines, CODE_LABEL_PATTERN)
    ]
    candidates = [
        (match, cursor) for cursor in title_block.cursors for match in _find_matches(cursor.text)
    ][:MAX_CANDIDATE_COUNT]
    matches = [match for match, _ in candidates]
    best_score, best_code = float(MIN_SCORE), None
    for match, cursor in candidates:
        score = (
            title_block.score_prominence(cursor)
            + LABEL_SCORE * (cursor.span in labelled_spans)
            + ABBREVIATION_SCORE * _is_abbreviated(match)
            + SPAN_START_SCORE * (match.start() == 0)
            + REPETITION_SCORE * (len(_list_variants(match, matches)) > 1)
            - OTHER_FIELD_PENALTY * _belongs_to_other_field(match, cursor)
        )
        if score > best_score:
            best_score, best_code = score, _build_code(match, matches, cursor)
    return best_code


def _build_code(
    match: re.Match[str], matches: list[re.Match[str]], cursor: SpanCursor
) -> CourseCode:
    variants = _list_variants(match, matches)
    shortest = min([match, *variants], key=lambda variant: len(_get_subject(variant)))
    longest = max([match, *variants], key=lambda variant: len(_get_subject(variant)))
    return CourseCode(_get_code_text(shortest), _get_code_text(longest), cursor)


def _find_matches(text: str) -> list[re.Match[str]]:
    return [
        match
        for match in CODE_PATTERN.finditer(text)
        if _is_abbreviated(match) or not YEAR_PATTERN.fullmatch(match["number"] or "")
    ]


def _get_code_text(match: re.Match[str]) -> str:
    """In "Cell Biology BIO 210" the words before the abbreviation are the course's name."""
    return LEADING_WORDS_PATTERN.sub("", match[0])


def _get_subject(match: re.Match[str]) -> str:
    return LEADING_WORDS_PATTERN.sub("", match["subject"] or "")


def _is_abbreviated(match: re.Match[str]) -> bool:
    return ABBREVIATION_PATTERN.fullmatch(_get_subject(match)) is not None


def _list_variants(match: re.Match[str], matches: list[re.Match[str]]) -> list[re.Match[str]]:
    """Return the mentions of the same course, such as "CHEM 12" for "Chemistry 12L"."""
    return [other for other in matches if _abbreviates(other, match) or _abbreviates(match, other)]


def _abbreviates(short: re.Match[str], long: re.Match[str]) -> bool:
    has_same_number = (long["number"] or long[0]).startswith(short["number"] or short[0])
    return has_same_number and _get_subject(long).lower().startswith(_get_subject(short).lower())


def _belongs_to_other_field(match: re.Match[str], cursor: SpanCursor) -> bool:
    """Rooms and prerequisites have the form of a code."""
    left_texts = [left.text for left in cursor.list_left()[:1]]
    text_before = " ".join([*left_texts, cursor.text[: match.start()]])
    return bool(OTHER_FIELD_PATTERN.search(text_before) or CLOCK_TIME_PATTERN.search(text_before))
