from datetime import date, timedelta
from zoneinfo import ZoneInfo

import pytest

from dev.sample_syllabus.document import build_sample_syllabus
from dev.sample_syllabus.schedule import DEADLINES, SampleTerm
from sundue.extraction.pipeline import extract_syllabus

TIME_ZONE = ZoneInfo("America/New_York")
# A step of 31 days visits every month and every weekday.
UPLOAD_DATES = [date(2027, 1, 4) + timedelta(days=31 * index) for index in range(12)]


@pytest.fixture(scope="module", params=UPLOAD_DATES, ids=str)
def today(request):
    return request.param


@pytest.fixture(scope="module")
def assignments(today):
    content = build_sample_syllabus(today)
    return extract_syllabus([content], upload_date=today, time_zone=TIME_ZONE).assignments


def test_only_the_midterm_is_flagged(assignments):
    flagged = [(item.title, item.flag_reason) for item in assignments if item.flag_reason]

    assert flagged == [("Midterm exam", "conflicting_dates")]


def test_other_deadlines_have_their_scheduled_dates(assignments, today):
    term = SampleTerm(today)
    expected_dates = {
        deadline.title: term.get_date(deadline.week_number, deadline.weekday)
        for deadline in DEADLINES
        if deadline.title != "Midterm exam"
    }

    due_dates = {
        item.title: item.due_at.astimezone(TIME_ZONE).date()
        for item in assignments
        if not item.flag_reason
    }

    assert due_dates == expected_dates | {"Final exam": term.final_exam_date}
