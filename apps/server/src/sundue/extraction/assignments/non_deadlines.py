"""Wordings that name coursework beside a date without being its deadline."""

import re

from sundue.extraction.schedule.masking import DATE_MARK, WEEKDAY_MARK
from sundue.extraction.vocabulary import (
    ADMINISTRATION_PATTERN,
    NOUN,
    NOUN_PATTERN,
    NUMBERED_NOUN_PATTERN,
)

MAX_ACTIVITY_WORD_COUNT = 2

NOT_A_GENRE = "".join(
    f"(?<!{genre} )" for genre in ("peer", "literature", "lit", "book", "article", "film", "paper")
)
PREPARATION = (
    rf"{NOT_A_GENRE}reviews?(?! (?:paper|essay|quiz\b|assignment))|revision for|(?<!case )study(?: for| days?| guide| session|$)"
    r"|prep(?:are|aration|aring)?|practice(?! problems)|mock|sample|preview|brainstorm\w*|rehearsals?|planning"
)
CLASS_WORK = (
    r"work(?:ing)? (?:on|days?|time|sessions?)|work$|work ?days?|workshops?|discuss(?:ing|ion of)?"
    r"|intro(?:duction)? (?:to|of)|introduc(?:e|ing)|overview|begin|start|continue|sign[- ]up|assign(?= [a-z])"
    r"|q ?& ?a|help|tips|how to|instructions|guidelines|consultations?|conferences?|meetings?"
    r"|kick-?off|small group|impromptu|guest|explain\w*|info(?:rmation)?$|(?<!\d )intro(?:duction)?$|discussion$|skills$"
)
FOLLOW_UP = r"go(?:ing)? over|return|feedback(?: on|$)|debrief\w*|recap|post-?mortem"
EXAM_SCOPE = (
    r"(?<=[\dmi] )(?:materials?|content|topics|wrapper|questions|elections?)|exam(?:ination)? of"
)
PERIOD = r"break|recess|holiday|(?<=[ms] )(?:week|period)$"

ACTIVITY_PATTERN = re.compile(
    rf"\b(?:{PREPARATION}|{CLASS_WORK}|{FOLLOW_UP}|{EXAM_SCOPE}|{PERIOD})(?![\w-])", re.IGNORECASE
)
# "Exam 1: Introduction to cells" is an exam, but "Exam 1: Review" is not.
LONG_SUBTITLE_PATTERN = re.compile(r"(?::| [-\u2013\u2014]| on| over| covering)(?: \S+){3,}$")
REMARK_START_PATTERN = re.compile(r":| [-\u2013\u2014]| no | last day", re.IGNORECASE)
NEGATION_PATTERN = re.compile(
    r"^(?:none|nothing|not|n/?a|total|weight)\b|(?<![\w-])no (?!class|lecture|\d)|^no \w+$",
    re.IGNORECASE,
)
NOTHING_DUE_PATTERN = re.compile(r"\b(?:nothing|none|not)(?: is)? due\b", re.IGNORECASE)
DATELESS_PREVIEW_PATTERN = re.compile(
    rf"\W*(?:coming up|upcoming|looking ahead|(?:for )?next (?:week|class|time))\b[^{DATE_MARK}{WEEKDAY_MARK}]*$",
    re.IGNORECASE,
)
GENERAL_RULE_PATTERN = re.compile(
    r"^\W*(?:note\W+)?all (?:\w+ )?(?:assignments|work|quizzes|homeworks?|items)\b|\bunless\b|\b(?:each|every) week\b",
    re.IGNORECASE,
)
WRITTEN_WORK = rf"(?!assign){NOUN}|question|note|guide|discussion|review|reaction"
READING_PATTERN = re.compile(
    rf"(?:(?:required|optional|finish|no) )?(?:p?re-?)?read(?:ings?)?\b(?! (?:{WRITTEN_WORK}))"
    r"|(?:watch|listen|view|skim|bring|be|come|see|look|think|browse|explore)\b"
    rf"|[\"\u201c\u2018](?!.*[\"\u201d] {NOUN})",
    re.IGNORECASE,
)
PUBLICATION = r"\b(?:19|20)\d\d\b|\bet al\b|\bjournal of\b"
PUBLICATION_PATTERN = re.compile(PUBLICATION, re.IGNORECASE)
CITATION_PATTERN = re.compile(
    rf"{PUBLICATION}|\b(?:ch(?:ap(?:ter)?)?s?|pp?|pages?|sections?)\b\.? ?\d|\d[-.]\d|§",
    re.IGNORECASE,
)


def is_activity(title: str) -> bool:
    """Return whether `title` is time spent on an assignment: "Exam review", "Work on essay"."""
    noun = NOUN_PATTERN.search(title)
    subtitle = LONG_SUBTITLE_PATTERN.search(title, noun.end()) if noun else None
    return ACTIVITY_PATTERN.search(title[: subtitle.start()] if subtitle else title) is not None


def is_citation(title: str, clause: str) -> bool:
    pattern = PUBLICATION_PATTERN if NOUN_PATTERN.search(title) else CITATION_PATTERN
    return pattern.search(clause) is not None and not NUMBERED_NOUN_PATTERN.match(title)


def is_event_activity(title: str, event_title: str) -> bool:
    """Only the words before an event, or one word after it, make it "Exam 1 review"."""
    before, _, after = title.partition(event_title)
    next_words = after.split()
    return is_activity(" ".join([before + event_title, *next_words[:1]])) or (
        len(next_words) <= MAX_ACTIVITY_WORD_COUNT
        and not after.startswith((" and", " &"))
        and is_activity(title)
    )


def is_never_coursework(title: str, clause: str) -> bool:
    """Return whether `title` is a reading, a negation or the registrar's, even if it is "due"."""
    noun = NOUN_PATTERN.search(title)
    remark = REMARK_START_PATTERN.search(title, noun.end()) if noun else None
    head = title[: remark.start()] if remark else title
    return bool(
        READING_PATTERN.match(title)
        or NEGATION_PATTERN.search(head)
        or NOTHING_DUE_PATTERN.search(clause)
        or DATELESS_PREVIEW_PATTERN.match(clause)
        or GENERAL_RULE_PATTERN.search(clause)
        or ADMINISTRATION_PATTERN.search(head)
    )
