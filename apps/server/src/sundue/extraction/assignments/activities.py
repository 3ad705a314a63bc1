"""Time spent on an assignment, which is not its deadline: "Exam review", "Work on essay"."""

import re

from sundue.extraction.vocabulary import NOUN, NOUN_PATTERN, REVIEW_GENRE

MAX_SUFFIX_WORD_COUNT = 2

NOT_AFTER_GENRE = "".join(f"(?<!{genre} )" for genre in REVIEW_GENRE.split("|"))
REVIEW = rf"{NOT_AFTER_GENRE}reviews?(?! (?:paper|essay|quiz\b|assignment))"
VERB = (
    r"prepar(?:e|ing)|(?:study|review|revision|prep|preparation) for|work(?:ing)? on|begin|start"
    r"|continue|discuss(?:ing)?|introduc(?:e|ing)|explain\w*|assign(?= [a-z])|brainstorm\w*"
    r"|go(?:ing)? over|return|how to|^\w+ing (?:an?|the|your)"
)
PREPARATION = (
    rf"{REVIEW}|(?<!case )study(?: days?| guide| session|$)|prep(?:aration)?|practice(?! problems)"
    r"|mock|sample|preview|rehearsals?|planning|sign[- ]up"
)
CLASS_WORK = (
    r"work(?:ing)? ?(?:days?|time|sessions?)|work$|workshops?|q ?& ?a|help|consultations?"
    rf"|conferences?|meetings?|small group|impromptu|guest|discussion of|{NOUN}\S* discussion$"
)
INTRODUCTION = (
    r"intro(?:duction)? (?:to|of)|(?<!\d )intro(?:duction)?$|overview|kick-?off|instructions"
    r"|guidelines|descriptions?$|tips|info(?:rmation)?$|skills$|(?<=essay )writing$"
)
FOLLOW_UP = r"feedback(?: on|$)|debrief\w*|recap|post-?mortem"
EXAM_TOPIC = (
    r"(?<=[\dmi] )(?:materials?|content|topics|wrapper|questions|elections?)|exam(?:ination)? of"
)
PERIOD = r"break|recess|holiday|(?<=[ms] )(?:week|period)$"
ACTIVITY = "|".join((VERB, PREPARATION, CLASS_WORK, INTRODUCTION, FOLLOW_UP, EXAM_TOPIC, PERIOD))

ACTIVITY_PATTERN = re.compile(rf"\b(?:{ACTIVITY})(?![\w-])", re.IGNORECASE)
VERB_PATTERN = re.compile(rf"\b(?:{VERB}|^review)\b", re.IGNORECASE)
# "Essay 1: Introduction to cells" is an essay, but "Essay 1: Workshop" is not.
LONG_SUBTITLE_PATTERN = re.compile(r"(?::| [-\u2013\u2014]| on| over| covering)(?: \S+){3,}$")
HEAD_NOUN_PATTERN = re.compile(rf"{NOUN}(?: ?#?\d+)?$", re.IGNORECASE)


def is_activity(title: str) -> bool:
    noun = NOUN_PATTERN.search(title)
    subtitle = LONG_SUBTITLE_PATTERN.search(title, noun.end()) if noun else None
    return ACTIVITY_PATTERN.search(title[: subtitle.start()] if subtitle else title) is not None


def is_listed_activity(title: str) -> bool:
    """In a list of coursework, "Guest lecture reflection" is work although it names an activity."""
    if HEAD_NOUN_PATTERN.search(title):
        return VERB_PATTERN.search(title) is not None
    return is_activity(title)


def is_event_activity(title: str, event_title: str) -> bool:
    """Only the words next to an event make it "Exam 1 review"; a longer suffix is a topic."""
    before, _, after = title.partition(event_title)
    suffix_words = after.split()
    is_topic = len(suffix_words) > MAX_SUFFIX_WORD_COUNT or after.startswith((" and", " &"))
    return is_activity(f"{before}{event_title} {suffix_words[0]}" if is_topic else title)
