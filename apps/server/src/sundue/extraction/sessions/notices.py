"""The phrases by which a syllabus says that there is no class."""

import re

from sundue.kinds import ClassSessionKind

MEETING = r"class(?:es)?|school|(?:meeting|seminar|lecture|lab|discussion|recitation|tutorial)s?"
CANCELLATION = (
    rf"no (?:regular )?(?:{MEETING})(?! (?:notes|reports?|participation|posts?|quiz|prep))"
    rf"|(?:{MEETING}) (?:is |are |will be )?cancell?ed"
    r"|(?:class(?:es)?|we) (?:will|does|do) not (?:meet|have class)"
)
WEEK_LONG_BREAK = r"(?:spring|winter) (?:break|recess|vacation)|(?:reading|study|break|recess) week"
BREAK = (
    rf"{WEEK_LONG_BREAK}|(?:fall|autumn|october|\w*mester|\w*term|study|easter|thanksgiving) break"
    r"|recess|vacation|(?<![\w,;] )break(?=\W*$)"
)
MONDAY_HOLIDAY = (
    r"(?:labou?r|president\S*|memorial|columbus|indigenous people\S*) day"
    r"|(?:mlk|luther king)\W+(?:jr\W+)?(?:holi)?day"
)
HOLIDAY = (
    rf"{MONDAY_HOLIDAY}|thanksgiving|holidays?(?! (?!no|obs)[a-z])"
    r"|good friday|juneteenth|no (?:classes|school)"
    r"|(?:veteran\S*|independence|reading|wellness) days?|(?:university|college|campus) closed"
)

NO_CLASS_PATTERN = re.compile(rf"\b(?:{CANCELLATION}|{BREAK}|{HOLIDAY})\b", re.IGNORECASE)
CLOSURE_PATTERN = re.compile(rf"\b(?:{BREAK}|{HOLIDAY})\b", re.IGNORECASE)
CANCELLATION_PATTERN = re.compile(rf"\b(?:{CANCELLATION})\b", re.IGNORECASE)
BREAK_PATTERN = re.compile(rf"\b(?:{BREAK})\b", re.IGNORECASE)
WEEK_LONG_PATTERN = re.compile(rf"\b(?:{WEEK_LONG_BREAK}|this week)\b", re.IGNORECASE)
MONDAY_HOLIDAY_PATTERN = re.compile(rf"\b(?:{MONDAY_HOLIDAY})\b", re.IGNORECASE)
KIND_PATTERNS = {
    ClassSessionKind.LECTURE: re.compile("class|meet|seminar|lecture", re.IGNORECASE),
    ClassSessionKind.LAB: re.compile("class|lab", re.IGNORECASE),
    ClassSessionKind.DISCUSSION: re.compile("class|discussion|recitation|tutorial", re.IGNORECASE),
}


def find_cancelled_kinds(notice: str) -> frozenset[ClassSessionKind]:
    """A holiday cancels office hours too, whereas "no lab" leaves the lecture."""
    if CLOSURE_PATTERN.search(notice):
        return frozenset(ClassSessionKind)
    phrases = " ".join(CANCELLATION_PATTERN.findall(notice))
    return frozenset(kind for kind, pattern in KIND_PATTERNS.items() if pattern.search(phrases))
