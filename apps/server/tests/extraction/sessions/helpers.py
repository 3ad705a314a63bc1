from sundue.extraction.schedule.builder import build_segments
from sundue.extraction.sessions.finder import find_class_sessions
from sundue.extraction.sessions.no_class_days import find_no_class_days
from tests.extraction.text_documents import UPLOAD_DATE, build_calendar, build_text_document


def extract_sessions(text):
    document = build_text_document(text)
    calendar = build_calendar(document)
    no_class_days = find_no_class_days(build_segments(document, calendar))
    return find_class_sessions(document, calendar, no_class_days, UPLOAD_DATE)


def describe_sessions(text):
    """Return each session in the form "lecture MW 10:00-11:15"."""
    return [
        f"{session.kind} {''.join('MTWRFSU'[weekday - 1] for weekday in session.weekdays)}"
        f" {session.start_time:%H:%M}-{session.end_time:%H:%M}"
        for session in extract_sessions(text)
    ]
