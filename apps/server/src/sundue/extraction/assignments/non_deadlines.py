"""Wordings that name coursework beside a date without being its deadline."""

import re

from sundue.extraction.vocabulary import ADMINISTRATION_PATTERN, NOUN, NOUN_PATTERN

NOT_A_GENRE = "".join(
    f"(?<!{genre} )" for genre in ("peer", "literature", "lit", "book", "article", "film", "paper")
)
PREPARATION = (
    rf"{NOT_A_GENRE}reviews?(?! (?:paper|essay|quiz\b|assignment))|revision for|(?<!case )study"
    r"|prep(?:are|aration|aring)?|practice(?! problems)|mock|sample|preview|brainstorm\w*|rehearsals?|planning"
)
CLASS_WORK = (
    r"work(?:ing)? (?:on|days?|time|sessions?)|work$|work ?days?|workshops?|discuss(?:ing|ion of)?"
    r"|intro(?:duction)? (?:to|of)|introduc(?:e|ing)|overview|begin|start|continue|assign(?= [a-z])"
    r"|q ?& ?a|help|tips|how to|instructions|guidelines|consultations?|conferences?|meetings?"
    r"|kick-?off|explain\w*|info(?:rmation)?$|intro(?:duction)?$|discussion$|skills$"
)
FOLLOW_UP = r"go(?:ing)? over|return|feedback(?: on|$)|debrief\w*|recap|post-?mortem"
PERIOD = r"break|recess|holiday|(?<=[ms] )(?:week|period)$"

ACTIVITY_PATTERN = re.compile(
    rf"\b(?:{PREPARATION}|{CLASS_WORK}|{FOLLOW_UP}|{PERIOD})(?![\w-])", re.IGNORECASE
)
# "Exam 1: Introduction to cells" is an exam, but "Exam 1: Review" is not.
LONG_SUBTITLE_PATTERN = re.compile(r"(?::| [-\u2013\u2014]| on| over| covering)(?: \S+){3,}$")
NEGATION_PATTERN = re.compile(
    r"^(?:none|nothing|not|n/?a)\b|(?<![\w-])no (?!class|lecture|\d)|^no \w+$", re.IGNORECASE
)
NOTHING_DUE_PATTERN = re.compile(r"\b(?:nothing|none|not)(?: is)? due\b", re.IGNORECASE)
WRITTEN_WORK = r"quiz|respon|reflec|question|journal|summar|check|memo|note|report|log|annot|post"
READING_PATTERN = re.compile(
    rf"(?:(?:required|optional|finish|no) )?(?:p?re-?)?read(?:ings?)?\b(?! (?:{WRITTEN_WORK}))"
    r"|(?:watch|listen|view|skim|bring|be|come|see|look|think|browse|explore)\b"
    rf"|[\"\u201c\u2018](?!.*[\"\u201d] {NOUN})",
    re.IGNORECASE,
)
CITATION_PATTERN = re.compile(
    r"\b(?:ch(?:ap(?:ter)?)?s?|pp?|pages?|sections?)\b\.? ?\d|\b(?:19|20)\d\d\b|et al|\d-\d|§",
    re.IGNORECASE,
)


def is_activity(title: str) -> bool:
    """Return whether `title` is time spent on an assignment: "Exam review", "Work on essay"."""
    noun = NOUN_PATTERN.search(title)
    subtitle = LONG_SUBTITLE_PATTERN.search(title, noun.end()) if noun else None
    return ACTIVITY_PATTERN.search(title[: subtitle.start()] if subtitle else title) is not None


def is_citation(title: str, clause: str) -> bool:
    return not NOUN_PATTERN.search(title) and CITATION_PATTERN.search(clause) is not None


def is_never_coursework(title: str, clause: str) -> bool:
    """Return whether `title` is a reading, a negation or the registrar's, even if it is "due"."""
    return bool(
        READING_PATTERN.match(title)
        or NEGATION_PATTERN.search(title)
        or NOTHING_DUE_PATTERN.search(clause)
        or ADMINISTRATION_PATTERN.search(title)
    )
