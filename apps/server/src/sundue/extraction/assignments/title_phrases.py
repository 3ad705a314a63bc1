"""Cuts the naming words out of a terse clause: "Reminder: HW 2 & Quiz 1 due Friday (5%)"."""

import re

from sundue.extraction.schedule.masking import ANY_MARK, DATE_MARK, TIME_MARK, WEEK_MARK, MaskedText
from sundue.extraction.text import collapse_whitespace
from sundue.extraction.vocabulary import (
    DUE_CUE,
    DUE_CUE_PATTERN,
    NOUN,
    NOUN_PATTERN,
    NUMBERED_NOUN_PATTERN,
    SUBMIT_VERB,
    TIME_ZONE,
)

MAX_TRAILING_FILLER_LENGTH = 200

FUNCTION_WORD = (
    r"the|y?our|(?-i:an?|An?(?= [a-z\d]))|of|for|on|by|at|in|to|via|is|are|and|or|before|after|from"
    r"|until|all|only|either"
)
TIMING_WORD = (
    r"(?:closing )?dates?|today|tomorrow|tonight|night|evening|morning|(?:this|next) week"
    rf"|(?=(?-i:[A-Z]{{2}}))(?:{TIME_ZONE})|tentative(?:ly)?|assigned|released"
    r"|(?:beginning|start|end) of (?:the )?(?:class|lecture|day)|no later than|tb[adc]"
    r"|(?:in|before|during|by)[- ]class(?: time)?(?=\W*$)"
)
CHANNEL = (
    r"(?:on|in|to|via|by|through) (?:canvas|blackboard|moodle|gradescope|brightspace|d2l|e-?mail)"
    r"|online(?=\W*$)"
)
LABEL_WORD = r"reminder|^note|please|weight|worth"
FILLER = rf"(?<![\w-])(?:{CHANNEL}|{TIMING_WORD}|{FUNCTION_WORD}|{LABEL_WORD})(?![\w-])"
LEADING_VERB = r"(?:complete|finish|take(?![- ]home)|prepare and|last day to)\b"
LENGTH = r"\d+(?:-\d+)?[ -](?:page|word)s?\b"
LIST_NUMBER = r"(?:\d\d?|[a-h])[.)]\s"
EDGE_PUNCTUATION = r"[^\w\"\u201c\u201d\]+#]"

LEADING_FILLER_PATTERN = re.compile(
    rf"^(?:{EDGE_PUNCTUATION}|{LIST_NUMBER}|{LENGTH}|{FILLER}(?! class)|{LEADING_VERB})+",
    re.IGNORECASE,
)
TRAILING_FILLER_PATTERN = re.compile(rf"(?:{EDGE_PUNCTUATION}|{FILLER})++$", re.IGNORECASE)
URL_PATTERN = re.compile(r"\((?:https?:|www\.)[^)]*\)?|(?:https?://|www\.)\S+(?: \S*/\S*)?")
REMARK_PATTERN = re.compile(
    r"\([^()]*\)?|\[(?!\w+ \w\])[^\[\]]*\]|\b\d+ ?(?:points|pts|marks)\b\.?", re.IGNORECASE
)
ENCLOSED_PATTERN = re.compile(r"[(\[]([^()\[\]]*)")
ENCLOSED_ITEM_PATTERN = re.compile(
    r"(?:\w+ )?(?:quiz|exam|midterm|test \d)\b|(?!both|all)(?:[a-z]{3,} ){1,3}due$", re.IGNORECASE
)
# "Due October 9 through the course website"
MANNER_PATTERN = re.compile(
    rf"(?<=[{DATE_MARK}{TIME_MARK}]),? "
    r"(?:via|through|using|as an?|(?:in|to|on|at) (?:the|my|our|your)) "
    r"[\w '\u2019-]+\.?$"
)
NAMED_WEEK_PATTERN = re.compile(rf"{WEEK_MARK}+(?= {NOUN})", re.IGNORECASE)
PHRASE_BREAK_PATTERN = re.compile(rf"{ANY_MARK}+|\t|{DUE_CUE}", re.IGNORECASE)
SUBMIT_VERB_PATTERN = re.compile(SUBMIT_VERB, re.IGNORECASE)
GENERIC_LABEL_PATTERN = re.compile(
    r"^\W*(?:assignment|assessment|evaluation|(?:team |group )?deliverable|task|item|work|what'?)"
    r"(?:(?:s|\(s\))?(?: due)? ?(?::|\t(?=\w))|s?$|s due$)"
    r"|^homework(?::?$|: (?=read|watch|work|study|start|revise))",
    re.IGNORECASE,
)


def select_title_phrase(clause: MaskedText) -> str:
    """Return the words of `clause` that name coursework, without dates and due cues."""
    text = _remove_remarks(clause)
    if cue := DUE_CUE_PATTERN.search(text):
        before, after = _split_phrases(text[: cue.start()]), _split_phrases(text[cue.end() :])
        is_title_after = SUBMIT_VERB_PATTERN.fullmatch(cue[0])
        phrases = after[:1] + before[::-1] if is_title_after else before[::-1] + after[:1]
    else:
        phrases = _split_phrases(text)
    return next(filter(NOUN_PATTERN.search, phrases), phrases[0] if phrases else "")


def strip_filler(text: str) -> str:
    text = collapse_whitespace(text)
    trailing = TRAILING_FILLER_PATTERN.search(text, max(0, len(text) - MAX_TRAILING_FILLER_LENGTH))
    return LEADING_FILLER_PATTERN.sub("", text[: trailing.start()] if trailing else text)


def _remove_remarks(clause: MaskedText) -> str:
    """Drop links and parentheses, unless the parentheses hold the assignment itself."""
    text = NAMED_WEEK_PATTERN.sub(
        lambda week: clause.original[week.start() : week.end()], clause.masked
    )
    text = GENERIC_LABEL_PATTERN.sub("", MANNER_PATTERN.sub("", URL_PATTERN.sub("", text)))
    outer_text = REMARK_PATTERN.sub(" ", text)
    if outer_text == text or NUMBERED_NOUN_PATTERN.search(outer_text):
        return outer_text
    for enclosed in ENCLOSED_PATTERN.findall(text):
        cue = DUE_CUE_PATTERN.search(enclosed)
        if cue and NOUN_PATTERN.search(enclosed, 0, cue.start()):
            return str(enclosed)
        if ENCLOSED_ITEM_PATTERN.match(enclosed) and not NOUN_PATTERN.search(outer_text):
            return str(enclosed)
    return outer_text if strip_filler(outer_text) else text


def _split_phrases(text: str) -> list[str]:
    return [phrase for phrase in map(strip_filler, PHRASE_BREAK_PATTERN.split(text)) if phrase]
