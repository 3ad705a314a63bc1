"""Separates a clause's due dates from its release dates and the dates that an exam covers."""

import re

from sundue.extraction.dates.mention import DateMention
from sundue.extraction.schedule.masking import MaskedText
from sundue.extraction.vocabulary import DUE_CUE, RELEASE_CUE

COVERAGE_CUE = r"\b(?:cover(?:s|ing)?|materials?|lectures|since|after|review|late|not)\b[^()]*$"

LAST_CUE_PATTERN = re.compile(
    rf".*(?:(?P<due>{DUE_CUE}|\b(?:by|until)\b)|(?P<release>{RELEASE_CUE})|(?P<coverage>{COVERAGE_CUE}))",
    re.IGNORECASE,
)
LIST_GAP_PATTERN = re.compile(r"(?:\W|\b(?:and|at|by|on)\b)*", re.IGNORECASE)


def select_due_mentions(clause: MaskedText) -> list[DateMention]:
    """Return the first date or list of dates after a due cue, or else the first without a cue."""
    groups: list[tuple[str | None, list[DateMention]]] = []
    position = 0
    for mark in clause.marks:
        if not isinstance(mark.value, DateMention):
            continue
        if groups and LIST_GAP_PATTERN.fullmatch(clause.masked, position, mark.start):
            groups[-1][1].append(mark.value)
        else:
            cue = LAST_CUE_PATTERN.match(clause.masked, position, mark.start)
            is_window = cue and cue.lastgroup == "release" and mark.value.is_range
            groups.append((cue.lastgroup if cue and not is_window else None, [mark.value]))
        position = mark.end
    for expected_cue in ("due", None):
        for cue_name, mentions in groups:
            if cue_name == expected_cue:
                return mentions
    return []
