"""Splits a segment into clauses: sentences of prose, and the single items of terse text."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise

from sundue.extraction.assignments.title_phrases import select_title_phrase
from sundue.extraction.schedule.masking import DATE_MARK, WEEKDAY_MARK, MaskedText
from sundue.extraction.schedule.segment import Segment
from sundue.extraction.vocabulary import (
    DUE_WORD,
    FINITE_VERB,
    NOUN_PATTERN,
    NUMBERED_NOUN,
    RELEASE_CUE,
)

MAX_TERSE_WORD_COUNT = 24
MAX_TITLE_WORD_COUNT = 7
MIN_SENTENCE_WORD_COUNT = 6

DAY_MARK = f"[{DATE_MARK}{WEEKDAY_MARK}]"
NOT_AN_ABBREVIATION = r"(?<!\b[A-HJ-Za-z]\.)(?<!\b(?i:ch|pp|dr|vs|no|wk|st)\.)(?<!\b(?i:chs|sec)\.)"
SENTENCE_START = rf"[A-Z\u201c*]|(?<!{DAY_MARK}. ){DATE_MARK}"
SENTENCE_END = rf"[.!?](?<!\.\.){NOT_AN_ABBREVIATION}[\"\u201d)]? +(?={SENTENCE_START})"
DAY_LABEL_START = rf"(?<=[\w),]) (?={DAY_MARK}+[. ]?: ?[A-Za-z])"
DUE_LABEL_START = rf"(?<=[\w).]) (?=(?i:due: ?{NUMBERED_NOUN}))"
# The first alternative consumes parentheses, within which no clause ends.
CLAUSE_END_PATTERN = re.compile(
    rf"\([^()]*\)|(?P<end>{SENTENCE_END}|[;\t|\u2022\u25cf]+| // | \*+(?=\w)"
    rf"|{DAY_LABEL_START}|{DUE_LABEL_START})"
)
DUE_HINT_PATTERN = re.compile(
    r"due|submit|tb[adc]|to be |exam|quiz|test|midterm|ed in\b|before|prior to|start of"
)
HEAD_END_PATTERN = re.compile(r"\([^()]*\)|(?P<end>: | [-\u2013\u2014] )")
PARENTHESES_PATTERN = re.compile(r"\([^()]*\)")
PROSE_VERB_PATTERN = re.compile(rf"{FINITE_VERB}(?! due\b[^{DATE_MARK}]*$)", re.IGNORECASE)
TIMING_PATTERN = re.compile(rf"{DAY_MARK}+|{DUE_WORD}(?!:)|{RELEASE_CUE}", re.IGNORECASE)
ITEM_SEPARATOR_PATTERN = re.compile(r"(?:[,&+/.]|\band\b) *|(?<=[^:] )(?=[A-Z])")
LEADING_DAY_PATTERN = re.compile(rf"[^\w{DATE_MARK}{WEEKDAY_MARK}]*{DAY_MARK}")
ENCLOSED_ITEM_PATTERN = re.compile(
    rf"\((?={NUMBERED_NOUN}[^)]*(?:due|{RELEASE_CUE}))", re.IGNORECASE
)


@dataclass(frozen=True)
class Clause:
    text: MaskedText
    segment: Segment
    earlier_text: str
    """The masked text of the segment before this clause."""
    is_prose: bool


def split_clauses(segment: Segment) -> Iterator[Clause]:
    if not _may_state_timing(segment):
        return
    ends = _find_ends(CLAUSE_END_PATTERN, segment.text)
    parts = [part for sentence in _split_at(segment.text, ends) for part in _split_head(sentence)]
    position = 0
    for part in _join_details(parts):
        is_prose = _is_prose(part) or (not segment.anchor and _is_full_sentence(part))
        item_starts = [] if is_prose else sorted(_find_item_starts(part.masked))
        for text in _split_at(part, item_starts):
            yield Clause(text, segment, segment.text.masked[:position], is_prose)
            position += len(text.masked)


def _may_state_timing(segment: Segment) -> bool:
    """Most of a syllabus is policy text, which this test skips cheaply."""
    if segment.anchor or segment.text.marks or segment.row_details.masked or segment.label.masked:
        return True
    text = segment.text.masked.lower()
    return DUE_HINT_PATTERN.search(text) is not None


def _is_prose(text: MaskedText) -> bool:
    outer_text = PARENTHESES_PATTERN.sub("", text.masked)
    is_long = outer_text.count(" ") >= MAX_TERSE_WORD_COUNT
    return is_long or PROSE_VERB_PATTERN.search(outer_text) is not None


def _is_full_sentence(text: MaskedText) -> bool:
    """Recognise a sentence by its form, since `FINITE_VERB` lists only auxiliary verbs."""
    outer_text = PARENTHESES_PATTERN.sub("", text.masked).rstrip()
    lowercase_count = sum(map(str.islower, outer_text.split()))
    is_punctuated = outer_text.endswith((".", ";")) and not HEAD_END_PATTERN.search(outer_text)
    return is_punctuated and lowercase_count >= MIN_SENTENCE_WORD_COUNT


def _find_ends(pattern: re.Pattern[str], text: MaskedText) -> list[int]:
    return [match.end() for match in pattern.finditer(text.masked) if match["end"]]


def _split_at(text: MaskedText, positions: list[int]) -> list[MaskedText]:
    if not positions:
        return [text]
    return [
        text.get_slice(start, end) for start, end in pairwise([0, *positions, len(text.masked)])
    ]


def _split_head(sentence: MaskedText) -> list[MaskedText]:
    """Separate the terse head of "Essay 1 due: you will compare..." from its description."""
    for end in _find_ends(HEAD_END_PATTERN, sentence)[:2]:
        head, description = _split_at(sentence, [end])
        if NOUN_PATTERN.search(head.masked) and not _is_prose(head) and _is_prose(description):
            return [head, description]
    return [sentence]


def _join_details(parts: list[MaskedText]) -> list[MaskedText]:
    """Append each part that has no title, such as "due Friday", to the title before it."""
    joined = parts[:1]
    for part in parts[1:]:
        if _are_one_item(joined[-1], part):
            joined[-1] = joined[-1].append_text(part)
        else:
            joined.append(part)
    return joined


def _are_one_item(first: MaskedText, second: MaskedText) -> bool:
    if _is_prose(first) or _is_prose(second):
        return False
    if not select_title_phrase(first):
        return True
    is_title = first.masked.count(" ") <= MAX_TITLE_WORD_COUNT and NOUN_PATTERN.search(first.masked)
    is_sentence = first.masked.rstrip().endswith(".") and not is_title
    return not is_sentence and not select_title_phrase(second)


def _find_item_starts(text: str) -> Iterator[int]:
    """Yield where the next item starts in "HW 1 due, HW 2 out" or "Quiz 1 (9/3), Quiz 2 (9/9)"."""
    yield from (match.end() for match in ENCLOSED_ITEM_PATTERN.finditer(text))
    is_date_first = LEADING_DAY_PATTERN.match(text)
    for previous_noun, noun in pairwise(NOUN_PATTERN.finditer(text)):
        timings = list(TIMING_PATTERN.finditer(text, previous_noun.end(), noun.start()))
        is_enclosed = text.rfind("(", 0, noun.start()) > text.rfind(")", 0, noun.start())
        if not timings or is_enclosed:
            continue
        if is_date_first and LEADING_DAY_PATTERN.match(timings[-1][0]):
            yield timings[-1].start()
        elif separator := ITEM_SEPARATOR_PATTERN.search(text, timings[-1].end(), noun.start() + 1):
            yield separator.end()
