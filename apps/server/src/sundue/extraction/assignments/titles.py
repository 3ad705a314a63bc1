"""Cuts the titles out of a terse clause such as "Reminder: HW 2 & Quiz 1 due Friday (5%)"."""

import re

from sundue.extraction.schedule.masking import ANY_MARK, WEEK_MARK, MaskedText
from sundue.extraction.text import collapse_whitespace
from sundue.extraction.vocabulary import (
    DUE_CUE,
    DUE_CUE_PATTERN,
    ITEM_NUMBER,
    NOUN,
    NOUN_PATTERN,
    NUMBERED_NOUN_PATTERN,
    SUBMIT_VERB,
)

MAX_TITLE_WORD_COUNT = 12
MAX_SUBTITLE_WORD_COUNT = 4

FILLER_WORD = (
    r"(?:the|your|(?-i:an?|An?(?= [a-z]))|of|for|on|by|at|in|to|is|are|and|or|before|after|from|until|all|either|dates?|today"
    r"|tonight|night|evening|morning|this week|next week|no later than|in[- ]class(?=\W*$)|reminder|note"
    r"|please|tb[adc]|[ecmp][sd]?t|(?:beginning|start|end) of (?:the )?(?:class|day)|via|online(?=\W*$)"
    r"|(?<=[no] )(?:canvas|blackboard|moodle|gradescope|brightspace|d2l))"
)
EDGE_PUNCTUATION = r"[^\w\"\u201c\u201d\]+#]"
LEADING_FILLER_PATTERN = re.compile(
    rf"(?:{EDGE_PUNCTUATION}|(?:\d\d?|[a-h])[.)]\s|\b(?:{FILLER_WORD}|complete|take(?![- ]home)|prepare and)\b(?!-| class))*",
    re.IGNORECASE,
)
TRAILING_FILLER_PATTERN = re.compile(
    rf"(?:{EDGE_PUNCTUATION}|(?<![\w-]){FILLER_WORD}\b){{1,40}}$", re.IGNORECASE
)
URL_PATTERN = re.compile(r"\((?:https?:|www\.)[^)]*\)?|(?:https?://|www\.)\S+")
REMARK_PATTERN = re.compile(r"\([^()]*\)?|\[(?!\w+ \w\])[^\[\]]*\]|\d+ ?(?:points|pts|marks)\b\.?")
ENCLOSED_PATTERN = re.compile(r"[(\[]([^()\[\]]*)")
NAMED_WEEK_PATTERN = re.compile(rf"{WEEK_MARK}+(?= {NOUN})", re.IGNORECASE)
PHRASE_BREAK_PATTERN = re.compile(rf"{ANY_MARK}+|\t|{DUE_CUE}", re.IGNORECASE)
SUBMIT_VERB_PATTERN = re.compile(SUBMIT_VERB, re.IGNORECASE)
GENERIC_LABEL_PATTERN = re.compile(
    r"\W*(?:assignments?|assessments?|deliverables?|tasks?|items?|work|what(?:'s)?)(?:\(s\))?"
    r"(?: due)? ?(?::|\t|$)",
    re.IGNORECASE,
)
TITLE_SEPARATOR_PATTERN = re.compile(
    r"( ?[,&+] ?(?:and )?| and | ?/ ?|: | ?[\u2013\u2014] ?| -+ ?|- )", re.IGNORECASE
)
SUBTITLE_SEPARATOR_PATTERN = re.compile(r"[:\u2013\u2014-]")
ADJACENT_ITEM_PATTERN = re.compile(
    rf"({NOUN}{ITEM_NUMBER}) (?={NOUN}{ITEM_NUMBER}|read|discuss|watch|ch\b|chapter)", re.IGNORECASE
)


def select_title_phrase(clause: MaskedText) -> str:
    """Return the words of `clause` that name coursework, without dates and due cues."""
    text = NAMED_WEEK_PATTERN.sub(
        lambda week: clause.original[week.start() : week.end()], clause.masked
    )
    text = URL_PATTERN.sub("", text)
    if label := GENERIC_LABEL_PATTERN.match(text):
        text = text[label.end() :]
    for enclosed in ENCLOSED_PATTERN.findall(text):
        cue = DUE_CUE_PATTERN.search(enclosed)
        if cue and NOUN_PATTERN.search(enclosed, 0, cue.start()):
            text = enclosed
    outer_text = REMARK_PATTERN.sub(" ", text)
    text = outer_text if strip_filler(outer_text) else text
    phrases = _split_phrases(text)
    if cue := DUE_CUE_PATTERN.search(text):
        before, after = _split_phrases(text[: cue.start()]), _split_phrases(text[cue.end() :])
        is_imperative = SUBMIT_VERB_PATTERN.match(cue[0]) and not cue[0].lower().endswith("ed")
        phrases = after[:1] + before[::-1] if is_imperative else before[::-1] + after[:1]
    return next(filter(NOUN_PATTERN.search, phrases), phrases[0] if phrases else "")


def split_titles(phrase: str) -> list[str]:
    """Split `phrase` where each side names coursework, and drop the topics around them."""
    parts = TITLE_SEPARATOR_PATTERN.split(ADJACENT_ITEM_PATTERN.sub(r"\1 / ", phrase))
    titles = [parts[0]]
    for separator, part in zip(parts[1::2], parts[2::2], strict=True):
        if _continues_title(titles[-1], separator, part):
            titles[-1] += separator + part
        else:
            titles.append(part)
    named_titles = list(filter(NOUN_PATTERN.search, titles)) or titles[-1:]
    return [title for title in map(_shorten_title, named_titles) if title]


def strip_filler(text: str) -> str:
    text = collapse_whitespace(text)
    leading_filler = LEADING_FILLER_PATTERN.match(text)
    return TRAILING_FILLER_PATTERN.sub("", text[leading_filler.end() if leading_filler else 0 :])


def _split_phrases(text: str) -> list[str]:
    return [phrase for phrase in map(strip_filler, PHRASE_BREAK_PATTERN.split(text)) if phrase]


def _continues_title(title: str, separator: str, part: str) -> bool:
    title_has_noun, part_has_noun = NOUN_PATTERN.search(title), NOUN_PATTERN.search(part)
    title_has_number = NUMBERED_NOUN_PATTERN.search(title)
    if SUBTITLE_SEPARATOR_PATTERN.search(separator):
        is_second_item = title_has_number and NUMBERED_NOUN_PATTERN.match(part)
        return not is_second_item if title_has_noun else not part_has_noun
    if title[-1:].isdigit() and part[:1].isdigit():
        return True
    if title_has_number or NUMBERED_NOUN_PATTERN.search(part):
        return bool(SUBTITLE_SEPARATOR_PATTERN.search(title) and not part_has_noun)
    if part[:1].islower():
        return True
    if "/" in separator:
        return False
    return not (title_has_noun and part_has_noun) and not (part_has_noun and "," in separator)


def _shorten_title(title: str) -> str:
    if numbered := NUMBERED_NOUN_PATTERN.search(title):
        subtitle = title[numbered.end() :]
        is_description = SUBTITLE_SEPARATOR_PATTERN.match(subtitle.lstrip()) and (
            len(subtitle.split()) > MAX_SUBTITLE_WORD_COUNT + 1
            or re.search(r"[a-z].*\d", subtitle, re.I)
        )
        if is_description:
            title = title[: numbered.end()]
    return strip_filler(" ".join(title.split()[:MAX_TITLE_WORD_COUNT]))
