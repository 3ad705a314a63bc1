"""Joins wrapped lines into paragraphs."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from sundue.extraction.dates.patterns import LEADING_DATE_PATTERN, MONTH, WEEK_LABEL_PATTERN
from sundue.extraction.layout.document import Line, Paragraph
from sundue.extraction.vocabulary import NOUN, NUMBERED_NOUN

# Ratios are relative to the font size.
MAX_LINE_PITCH_RATIO = 1.75
MAX_MID_SENTENCE_PITCH_RATIO = 2.5
WRAP_TOLERANCE_RATIO = 0.8
MIN_HEADING_SIZE_RATIO = 1.12
MAX_FONT_SIZE_DIFFERENCE = 1.1
MAX_CENTERING_ERROR = 3.0
MAX_HEADING_WORD_COUNT = 12
MIN_COMPLETE_LINE_WORD_COUNT = 3

# A month that follows its day, or is a heading on a line of its own, is complete.
MONTH_WITHOUT_DAY = rf"(?<=\W)(?<!\d[ -])(?<!\d(?:st|nd|rd|th) ){MONTH}"

BULLET_PATTERN = re.compile(
    r"[\u2022\u2023\u2043\u2219\u00b7\u00a7\u25a0-\u25ff\u2610-\u2612\u2700-\u27bf\ue000-\uf8ff]+"
    r"(?!\d)\s*|(?:[-*\u2013]|o(?= [A-Z])|[ox](?=\t))\s+|(?:\u2014|_{2,})\s*"
)
LIST_NUMBER_PATTERN = re.compile(r"\(?(?:\d\d?|[a-h])[.)]\s+(?=\D)")
LABEL_PATTERN = re.compile(r"[A-Z][\w/#.-]*(?: [\w/#&-]+){0,2}:(?:\s|$)")
COURSEWORK_START_PATTERN = re.compile(r"(?:hw|homework|problem set) ?#?\d|read\b", re.IGNORECASE)
COURSEWORK_LINE_PATTERN = re.compile(
    rf"(?:{NUMBERED_NOUN}|(?:module|chapter|unit) \d+ {NOUN}|(?:\w+ )?quiz)(?:$| due\b)",
    re.IGNORECASE,
)
OPEN_ENDING_PATTERN = re.compile(
    rf"(?:[,&@(/+#]|\w-|\b(?:(?-i:a)|an|the|and|or|of|on|by|at|to|for|from|with|is|are"
    rf"|{MONTH_WITHOUT_DAY}))$",
    re.IGNORECASE,
)
MAX_OPEN_ENDING_LENGTH = 10


@dataclass(frozen=True)
class TextFrame:
    """The horizontal extent in which text wraps, and the document's body font size."""

    left: float
    right: float
    body_font_size: float


def build_paragraphs(lines: Sequence[Line], frame: TextFrame) -> list[Paragraph]:
    groups: list[list[Line]] = []
    for line in lines:
        if groups and _is_continuation(groups[-1][-1], line, frame):
            groups[-1].append(line)
        else:
            groups.append([line])
    paragraphs = (build_paragraph(group, frame.body_font_size) for group in groups)
    return [paragraph for paragraph in paragraphs if paragraph.text]


def build_paragraph(lines: Sequence[Line], body_font_size: float) -> Paragraph:
    text = lines[0].text
    for line in lines[1:]:
        is_hyphenated = text.endswith("-") and text[-2:-1].isalnum()
        text += line.text if is_hyphenated else f" {line.text}"
    bullet = BULLET_PATTERN.match(text)
    return Paragraph(
        text=text[bullet.end() :] if bullet else text,
        lines=tuple(lines),
        is_heading=not bullet and _is_heading(text, lines, body_font_size),
        is_list_item=bool(bullet or LIST_NUMBER_PATTERN.match(text)),
    )


def is_mid_sentence(previous: Line, line: Line) -> bool:
    """Return whether the wording alone shows that `line` continues `previous`."""
    ending_start = max(0, len(previous.text) - MAX_OPEN_ENDING_LENGTH)
    return (
        (line.text[0].islower() and line.spans[0].words[0].text.rstrip(".,:;)").isalpha())
        or OPEN_ENDING_PATTERN.search(previous.text, ending_start) is not None
        or previous.text.rfind("(") > previous.text.rfind(")")
    )


def _is_continuation(previous: Line, line: Line, frame: TextFrame) -> bool:
    pitch_ratio = (line.box.bottom - previous.box.bottom) / max(line.font_size, 1)
    if pitch_ratio > MAX_MID_SENTENCE_PITCH_RATIO or BULLET_PATTERN.match(line.text):
        return False
    if len(line.spans) > 1 and not (
        len(line.spans[0].words) > 2
        and line.text[0].islower()
        and _is_wrapped(previous, line, frame)
    ):
        return False
    if len(previous.spans) > 1 and LEADING_DATE_PATTERN.fullmatch(previous.spans[-1].text):
        return False
    if is_mid_sentence(previous, line):
        return pitch_ratio <= MAX_LINE_PITCH_RATIO or _is_wrapped(previous, line, frame)
    return (
        pitch_ratio <= MAX_LINE_PITCH_RATIO
        and abs(line.font_size - previous.font_size) <= MAX_FONT_SIZE_DIFFERENCE
        and previous.spans[-1].words[-1].is_bold == line.spans[0].words[0].is_bold
        and _is_wrapped(previous, line, frame)
        and not _starts_item(previous, line)
    )


def _is_wrapped(previous: Line, line: Line, frame: TextFrame) -> bool:
    """Return whether the first word of `line` would not have fitted at the end of `previous`."""
    left_space, right_space = previous.box.left - frame.left, frame.right - previous.box.right
    is_centered = abs(left_space - right_space) < MAX_CENTERING_ERROR
    free_width = left_space + right_space if is_centered else right_space
    first_word = line.spans[0].words[0]
    return free_width < first_word.right - first_word.left + line.font_size * WRAP_TOLERANCE_RATIO


def _starts_item(previous: Line, line: Line) -> bool:
    if leading_date := LEADING_DATE_PATTERN.match(line.text):
        is_label = line.text.startswith(":", leading_date.end())
        last_word = previous.spans[-1].words[-1].text.lower()
        awaits_date = last_word.endswith(("day", ":")) or last_word in ("due", "before", "until")
        return is_label or not awaits_date or LEADING_DATE_PATTERN.match(previous.text) is not None
    if len(previous.words) >= MIN_COMPLETE_LINE_WORD_COUNT and COURSEWORK_LINE_PATTERN.match(
        line.text
    ):
        return True
    item_patterns = (
        COURSEWORK_START_PATTERN,
        LIST_NUMBER_PATTERN,
        LABEL_PATTERN,
        WEEK_LABEL_PATTERN,
    )
    return any(pattern.match(line.text) for pattern in item_patterns)


def _is_heading(text: str, lines: Sequence[Line], body_font_size: float) -> bool:
    if text.count(" ") >= MAX_HEADING_WORD_COUNT or text.endswith("."):
        return False
    is_large = lines[0].font_size >= body_font_size * MIN_HEADING_SIZE_RATIO
    return is_large or text.isupper() or all(line.is_bold for line in lines)
