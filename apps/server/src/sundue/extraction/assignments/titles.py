"""Splits a phrase such as "Tides / HW 2 & Quiz 1" into titles."""

import re

from sundue.extraction.assignments.non_deadlines import is_activity
from sundue.extraction.assignments.title_phrases import strip_filler
from sundue.extraction.vocabulary import NOUN_PATTERN, NUMBERED_NOUN, NUMBERED_NOUN_PATTERN

MAX_TITLE_WORD_COUNT = 12
MAX_SUBTITLE_WORD_COUNT = 5

SUBTITLE_SEPARATOR = r": | ?[\u2013\u2014] ?(?!\d)| -+ ?|- "
TITLE_SEPARATOR_PATTERN = re.compile(
    rf"( ?[,&+] ?(?:and )?| and | ?/ ?|{SUBTITLE_SEPARATOR})", re.IGNORECASE
)
SUBTITLE_SEPARATOR_PATTERN = re.compile(SUBTITLE_SEPARATOR)
ADJACENT_ITEM_PATTERN = re.compile(
    rf"({NUMBERED_NOUN}) (?={NUMBERED_NOUN}|read|discuss|watch|ch\b|chapter)", re.IGNORECASE
)
# A topic that fills its line runs on into the assignment on the next line.
RUN_ON_TOPIC_PATTERN = re.compile(
    r"^((?:[^\s:]+ ){2,}(?!(?:for|of|on|to|the|and|from|over)\b)[^\s:]+) (?=(?:hw|homework|quiz|exam) ?#?\d)",
    re.IGNORECASE,
)
DIGIT_PATTERN = re.compile(r"\d")


def split_titles(phrase: str) -> list[str]:
    """Split `phrase` where each side names coursework, and drop the topics around them."""
    # After a topic and a spaced slash, "due" refers to the last part only.
    topic, _, last_part = phrase.rpartition(" / ")
    phrase = (
        last_part
        if len(topic.split()) > MAX_SUBTITLE_WORD_COUNT and not NUMBERED_NOUN_PATTERN.search(topic)
        else phrase
    )
    phrase = RUN_ON_TOPIC_PATTERN.sub(r"\1 / ", ADJACENT_ITEM_PATTERN.sub(r"\1 / ", phrase))
    parts = TITLE_SEPARATOR_PATTERN.split(phrase)
    titles = [parts[0]]
    for separator, part in zip(parts[1::2], parts[2::2], strict=True):
        if _continues_title(titles[-1], separator, part):
            titles[-1] += separator + part
        else:
            titles.append(part)
    named_titles = list(filter(NOUN_PATTERN.search, titles)) or titles[-1:]
    return [title for title in map(_shorten_title, named_titles) if title]


def _continues_title(title: str, separator: str, part: str) -> bool:
    title_has_noun, part_has_noun = NOUN_PATTERN.search(title), NOUN_PATTERN.search(part)
    title_has_number = NUMBERED_NOUN_PATTERN.search(title)
    if SUBTITLE_SEPARATOR_PATTERN.fullmatch(separator):
        if title_has_noun:
            return not (title_has_number and NUMBERED_NOUN_PATTERN.match(part))
        return not part_has_noun or (" " not in title and is_activity(title))
    if title[-1:].isdigit() and part[:1].isdigit():
        return True
    if title_has_number or NUMBERED_NOUN_PATTERN.search(part):
        return bool(SUBTITLE_SEPARATOR_PATTERN.search(title) and not part_has_noun)
    if part[:1].islower():
        return not (part_has_noun and is_activity(title))
    is_list = "/" in separator or (part_has_noun and "," in separator)
    return not (is_list or (title_has_noun and part_has_noun) or is_activity(title))


def _shorten_title(title: str) -> str:
    """Keep a subtitle that names the work, and drop one that describes it or lists problems."""
    head, *rest = SUBTITLE_SEPARATOR_PATTERN.split(title, maxsplit=1)
    subtitle = "".join(rest)
    is_description = len(subtitle.split()) > MAX_SUBTITLE_WORD_COUNT or DIGIT_PATTERN.search(
        subtitle
    )
    if is_description and NOUN_PATTERN.search(head) and not NUMBERED_NOUN_PATTERN.match(subtitle):
        title = head
    return strip_filler(" ".join(title.split()[:MAX_TITLE_WORD_COUNT]))
