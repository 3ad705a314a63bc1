"""Splits a phrase such as "Tides / HW 2 & Quiz 1" into titles."""

import re

from sundue.extraction.assignments.activities import is_activity
from sundue.extraction.assignments.events import EVENT_PATTERN
from sundue.extraction.assignments.title_phrases import strip_filler
from sundue.extraction.dates.patterns import DIGIT_PATTERN
from sundue.extraction.vocabulary import NOUN, NOUN_PATTERN, NUMBERED_NOUN, NUMBERED_NOUN_PATTERN

MAX_TITLE_WORD_COUNT = 12
MAX_SUBTITLE_WORD_COUNT = 5
ITEM_BREAK = " / "

SUBTITLE_SEPARATOR = r": | ?[\u2013\u2014] ?(?!\d)| -+ ?|- "
LIST_SEPARATOR = r" ?[,&+] ?(?:and )?| and | ?/ ?"
PREPOSITION = r"(?:for|of|on|to|the|and|from|over)\b"

TITLE_SEPARATOR_PATTERN = re.compile(f"({LIST_SEPARATOR}|{SUBTITLE_SEPARATOR})", re.IGNORECASE)
SUBTITLE_SEPARATOR_PATTERN = re.compile(SUBTITLE_SEPARATOR)
DESCRIBED_NOUN_PATTERN = re.compile(
    rf"{NOUN}.*(?:{SUBTITLE_SEPARATOR}| (?:on|over|covering) )", re.IGNORECASE
)
ADJACENT_ITEM_PATTERN = re.compile(
    rf"({NUMBERED_NOUN}) (?={NUMBERED_NOUN}|read|discuss|watch|ch\b|chapter)", re.IGNORECASE
)
# A topic that fills its line runs on into the assignment on the next line.
RUN_ON_TOPIC_PATTERN = re.compile(
    rf"^((?:[^\s:]+ ){{2,}}(?!{PREPOSITION})[^\s:,]+) (?=(?:hw|homework|quiz|exam) ?#?\d)",
    re.IGNORECASE,
)


def split_titles(phrase: str) -> list[str]:
    """Split `phrase` where each side names coursework, and drop the topics around them."""
    for pattern in (ADJACENT_ITEM_PATTERN, RUN_ON_TOPIC_PATTERN):
        phrase = pattern.sub(rf"\1{ITEM_BREAK}", phrase)
    parts = TITLE_SEPARATOR_PATTERN.split(phrase)
    titles = [parts[0]]
    for separator, part in zip(parts[1::2], parts[2::2], strict=True):
        if _continues_title(titles[-1], separator, part):
            titles[-1] += separator + part
        elif separator == ITEM_BREAK and _is_long_topic(titles[-1]):
            titles[-1] = part
        else:
            titles.append(part)
    named_titles = list(filter(NOUN_PATTERN.search, titles)) or titles[-1:]
    return [title for title in map(_shorten_title, named_titles) if title]


def _continues_title(title: str, separator: str, part: str) -> bool:
    if SUBTITLE_SEPARATOR_PATTERN.fullmatch(separator):
        return _is_subtitle(title, part)
    if title[-1:].isdigit() and part[:1].isdigit():
        return True
    if separator == ITEM_BREAK:
        return False
    if noun := NOUN_PATTERN.search(title):
        # "Go over" in "Go over Quiz 1 and Quiz 2" governs the whole list.
        return is_activity(title[: noun.start()]) or _is_same_item(title, part)
    is_after_topic = "," in separator or is_activity(title)
    return not (_is_distinct(part) or (is_after_topic and NOUN_PATTERN.search(part)))


def _is_subtitle(title: str, part: str) -> bool:
    if NOUN_PATTERN.search(title):
        return not (NUMBERED_NOUN_PATTERN.search(title) and NUMBERED_NOUN_PATTERN.match(part))
    return not NOUN_PATTERN.search(part) or (" " not in title and is_activity(title))


def _is_same_item(title: str, part: str) -> bool:
    """Without numbers, "Outline and bibliography" is one assignment."""
    if DESCRIBED_NOUN_PATTERN.search(title):
        is_exam_scope = EVENT_PATTERN.search(SUBTITLE_SEPARATOR_PATTERN.split(title)[0])
        return bool(is_exam_scope and title[-1].isdigit()) or not _is_distinct(part)
    return not (_is_distinct(title) or _is_distinct(part))


def _is_distinct(title: str) -> bool:
    return bool(NUMBERED_NOUN_PATTERN.search(title) or EVENT_PATTERN.search(title))


def _is_long_topic(title: str) -> bool:
    return len(title.split()) > MAX_SUBTITLE_WORD_COUNT and not _is_distinct(title)


def _shorten_title(title: str) -> str:
    """Keep a subtitle that names the work, and drop one that describes it or lists problems."""
    head, subtitle = [*SUBTITLE_SEPARATOR_PATTERN.split(title, maxsplit=1), ""][:2]
    is_long = len(subtitle.split()) > MAX_SUBTITLE_WORD_COUNT
    lists_problems = DIGIT_PATTERN.search(subtitle) and not NUMBERED_NOUN_PATTERN.match(subtitle)
    if (is_long or lists_problems) and NOUN_PATTERN.search(head):
        title = head
    return strip_filler(" ".join(title.split()[:MAX_TITLE_WORD_COUNT]))
