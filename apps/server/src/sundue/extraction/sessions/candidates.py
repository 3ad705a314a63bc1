"""Classified meeting times, without repetitions and with alternative sections marked."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from sundue.extraction.layout.document import Line
from sundue.extraction.schemas import LOW_CONFIDENCE_THRESHOLD, OptionalSessionReason
from sundue.extraction.sessions.classification import classify_meeting_time
from sundue.extraction.sessions.locations import find_location
from sundue.extraction.sessions.meeting_times import MeetingTime, find_meeting_times
from sundue.extraction.sessions.staff import is_held_by_assistant
from sundue.kinds import ClassSessionKind

MAX_CANDIDATE_COUNT = 40

SECTION_NAME_PATTERN = re.compile(
    r"\b(?:section|sec|group|lab|recitation|discussion|tutorial)s?\.? ?#?(\w?\d{1,5}\w?|[a-z])\b"
    r"|\b([a-z]{1,3}0\d{1,3}|0\d{1,3}|\d{5})\b",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class SessionCandidate:
    meeting_time: MeetingTime
    weekdays: frozenset[int]
    kind: ClassSessionKind
    location: str | None
    confidence: float
    optional_reason: OptionalSessionReason | None

    @property
    def is_office_hours(self) -> bool:
        return self.kind is ClassSessionKind.OFFICE_HOURS


def find_session_candidates(lines: Sequence[Line]) -> list[SessionCandidate]:
    candidates = list(filter(None, map(_build_candidate, find_meeting_times(lines))))
    candidates = _remove_repetitions(_remove_weak_candidates(candidates)[:MAX_CANDIDATE_COUNT])
    candidates = [_reclassify_section(candidate, candidates) for candidate in candidates]
    return _merge_weekdays([_mark_alternative(candidate, candidates) for candidate in candidates])


def _build_candidate(meeting_time: MeetingTime) -> SessionCandidate | None:
    classification = classify_meeting_time(meeting_time)
    if classification is None:
        return None
    is_office_hours = classification.kind is ClassSessionKind.OFFICE_HOURS
    if is_office_hours and meeting_time.end_time is None:
        return None
    is_assistant_hours = is_office_hours and is_held_by_assistant(meeting_time)
    return SessionCandidate(
        meeting_time=meeting_time,
        weekdays=frozenset(meeting_time.weekdays),
        kind=classification.kind,
        location=find_location(
            meeting_time, classification.kind, is_assistant_hours=is_assistant_hours
        ),
        confidence=classification.confidence,
        optional_reason=OptionalSessionReason.ASSISTANT_HOURS if is_assistant_hours else None,
    )


def _remove_weak_candidates(candidates: list[SessionCandidate]) -> list[SessionCandidate]:
    """A doubtful or incomplete time is of use only if its kind has no better one."""
    stated_kinds = {candidate.kind for candidate in candidates if _is_strong(candidate)}
    return [item for item in candidates if _is_strong(item) or item.kind not in stated_kinds]


def _is_strong(candidate: SessionCandidate) -> bool:
    has_end_time = candidate.meeting_time.end_time is not None
    return has_end_time and candidate.confidence >= LOW_CONFIDENCE_THRESHOLD


def _remove_repetitions(candidates: list[SessionCandidate]) -> list[SessionCandidate]:
    distinct: list[SessionCandidate] = []
    for candidate in candidates:
        new_weekdays = candidate.weekdays.difference(
            *(
                other.weekdays
                for other in distinct
                if other.meeting_time.start_time == candidate.meeting_time.start_time
                and other.is_office_hours == candidate.is_office_hours
            )
        )
        if new_weekdays:
            distinct.append(replace(candidate, weekdays=new_weekdays))
    return distinct


def _reclassify_section(
    candidate: SessionCandidate, candidates: list[SessionCandidate]
) -> SessionCandidate:
    """A weekly "section" is the class itself, unless the course also has a lecture."""
    if _is_weekly_section(candidate) and any(
        other.kind is ClassSessionKind.LECTURE and not _is_called_section(other)
        for other in candidates
    ):
        return replace(candidate, kind=ClassSessionKind.DISCUSSION)
    return candidate


def _is_weekly_section(candidate: SessionCandidate) -> bool:
    is_lecture = candidate.kind is ClassSessionKind.LECTURE
    return is_lecture and len(candidate.weekdays) == 1 and _is_called_section(candidate)


def _is_called_section(candidate: SessionCandidate) -> bool:
    return "section" in candidate.meeting_time.cursor.line.text.lower()


def _mark_alternative(
    candidate: SessionCandidate, candidates: list[SessionCandidate]
) -> SessionCandidate:
    if any(other is not candidate and _are_alternatives(candidate, other) for other in candidates):
        return replace(candidate, optional_reason=OptionalSessionReason.ALTERNATIVE_SECTION)
    return candidate


def _are_alternatives(first: SessionCandidate, second: SessionCandidate) -> bool:
    """A student has one lab or discussion a week, and one lecture a day."""
    if first.is_office_hours or first.kind is not second.kind:
        return False
    if first.kind is not ClassSessionKind.LECTURE or first.weekdays & second.weekdays:
        return True
    section_names = {_get_section_name(first), _get_section_name(second)} - {None}
    return len(section_names) > 1 or min(len(first.weekdays), len(second.weekdays)) > 1


def _get_section_name(candidate: SessionCandidate) -> str | None:
    matches = list(SECTION_NAME_PATTERN.finditer(candidate.meeting_time.text_before))
    return matches[-1][0] if matches else None


def _merge_weekdays(candidates: list[SessionCandidate]) -> list[SessionCandidate]:
    """Join "Mon 2-3" and "Thu 2-3", unless they are sections to choose between."""
    merged: dict[object, SessionCandidate] = {}
    for candidate in candidates:
        is_alternative = candidate.optional_reason is OptionalSessionReason.ALTERNATIVE_SECTION
        key = (
            candidate.kind,
            candidate.meeting_time.start_time,
            candidate.meeting_time.end_time,
            candidate.location,
            candidate.weekdays if is_alternative else candidate.optional_reason,
        )
        first = merged.get(key, candidate)
        merged[key] = replace(first, weekdays=first.weekdays | candidate.weekdays)
    return list(merged.values())
