"""Splits a segment into sentences, and a terse sentence into one clause per item."""

import re
from collections.abc import Iterator
from itertools import pairwise

from sundue.extraction.assignments.titles import select_title_phrase
from sundue.extraction.schedule.masking import DATE_MARK, WEEKDAY_MARK, MaskedText
from sundue.extraction.vocabulary import (
    DUE_WORD,
    NOUN_PATTERN,
    NUMBERED_NOUN_PATTERN,
    RELEASE_CUE,
)

MAX_TERSE_WORD_COUNT = 22

NOT_AN_ABBREVIATION = r"(?<!\b[A-Za-z])(?<!\b(?i:ch|pp|dr|vs|no|wk|st))(?<!\b(?i:chs|sec))"
SENTENCE_END_PATTERN = re.compile(
    rf"[.!?](?<=.{NOT_AN_ABBREVIATION}.)[\"\u201d)]? +(?=[A-Z\u201c({DATE_MARK}])"
)
CLAUSE_END_PATTERN = re.compile(r"\([^()]*\)|(?P<separator>[;\t|\u2022\u25cf]+| // )")
DAY_MARK = f"[{DATE_MARK}{WEEKDAY_MARK}]"
TIMING_PATTERN = re.compile(rf"{DAY_MARK}+|{DUE_WORD}(?!:)|{RELEASE_CUE}", re.IGNORECASE)
ITEM_SEPARATOR_PATTERN = re.compile(r"(?:,|&|\+|/|\band\b|\.) *|(?<= )(?=[A-Z])")
LEADING_DAY_PATTERN = re.compile(rf"[^\w{DATE_MARK}{WEEKDAY_MARK}]*{DAY_MARK}")
LATER_DAY_LABEL_PATTERN = re.compile(rf"(?<=[\w)][ ,]) ?(?={DAY_MARK}+ ?:|(?i:due):[ \w]{{4}})")
FINITE_VERB_PATTERN = re.compile(
    r"\b(?:will|must|should|shall|can|may|have|has|you|we|is|are|was|were)\b(?! due)(?![^(]*\))",
    re.IGNORECASE,
)
PARENTHESES_PATTERN = re.compile(r"\([^()]*\)")


def split_sentences(text: MaskedText) -> list[MaskedText]:
    ends = [match.end() for match in SENTENCE_END_PATTERN.finditer(text.masked)]
    return _join_details(_split_at(text, ends))


def is_prose(sentence: MaskedText) -> bool:
    word_count = len(PARENTHESES_PATTERN.sub("", sentence.masked).split())
    is_long = word_count > MAX_TERSE_WORD_COUNT and not CLAUSE_END_PATTERN.search(sentence.masked)
    return is_long or (
        "\t" not in sentence.masked and bool(FINITE_VERB_PATTERN.search(sentence.masked))
    )


def split_clauses(sentence: MaskedText) -> list[MaskedText]:
    separators = CLAUSE_END_PATTERN.finditer(sentence.masked)
    ends = [match.end() for match in separators if match["separator"]]
    ends += [
        match.end()
        for match in LATER_DAY_LABEL_PATTERN.finditer(sentence.masked)
        if sentence.masked[match.end()] not in "dD"
    ]
    return [
        item
        for clause in _join_details(_split_at(sentence, sorted(ends)))
        for item in _split_at(clause, list(_find_item_starts(clause.masked)))
    ]


def _split_at(text: MaskedText, positions: list[int]) -> list[MaskedText]:
    if not positions:
        return [text]
    return [
        text.get_slice(start, end) for start, end in pairwise([0, *positions, len(text.masked)])
    ]


def _join_details(parts: list[MaskedText]) -> list[MaskedText]:
    """Append each part that has no title, such as "due Friday", to the part before it."""
    joined = parts[:1]
    for part in parts[1:]:
        if select_title_phrase(part) and select_title_phrase(joined[-1]):
            joined.append(part)
        else:
            joined[-1] = joined[-1].append_text(part)
    return joined


def _find_item_starts(text: str) -> Iterator[int]:
    """Yield where the next item starts in "HW 1 due, HW 2 out" or "Quiz 1 (9/3), Quiz 2 (9/10)"."""
    is_date_first = LEADING_DAY_PATTERN.match(text)
    for previous_noun, noun in pairwise(NOUN_PATTERN.finditer(text)):
        timings = list(TIMING_PATTERN.finditer(text, previous_noun.end(), noun.start()))
        is_enclosed = text.rfind("(", 0, noun.start()) > text.rfind(")", 0, noun.start())
        if (
            is_enclosed
            and NUMBERED_NOUN_PATTERN.match(text, noun.start())
            and text[noun.start() - 1] == "("
        ):
            yield noun.start()
        if not timings or is_enclosed:
            continue
        if is_date_first and LEADING_DAY_PATTERN.match(timings[-1][0]):
            yield timings[-1].start()
        elif separator := ITEM_SEPARATOR_PATTERN.search(text, timings[-1].end(), noun.start() + 1):
            yield separator.end()
