from datetime import date

import pytest

from sundue.extraction.modules.finder import find_modules
from sundue.extraction.schedule.builder import build_segments
from tests.extraction.text_documents import build_calendar, build_text_document

DAILY_SCHEDULE = """
    | Date   | Topic     | Reading   |
    | Jan 22 | Tides     | Chapter 1 |
    | Jan 24 | Currents  | Chapter 2 |
    | Jan 29 | Plankton  | Chapter 3 |
    | Feb 5  | Reefs     | Chapter 4 |
"""


def extract_modules(text):
    document = build_text_document(text)
    return find_modules(build_segments(document, build_calendar(document)))


def list_titles(text):
    return [module.title for module in extract_modules(text)]


def build_weekly_schedule(*topics):
    rows = [("Week", "Topic"), *enumerate(topics, start=1)]
    return "\n".join(f"| {week:<4} | {topic:<40} |" for week, topic in rows)


def test_lessons_of_a_week_form_one_module():
    module = extract_modules(DAILY_SCHEDULE)[0]

    assert (module.topics, module.start_date) == (["Tides", "Currents"], date(2024, 1, 22))


def test_modules_keep_the_order_of_the_schedule():
    assert list_titles(DAILY_SCHEDULE) == ["Tides", "Plankton", "Reefs"]


@pytest.mark.parametrize(
    "cell", ["Kelp Forests (Ch. 4)", "Lecture 7: Kelp Forests", "4. Kelp Forests", "KELP FORESTS"]
)
def test_title_omits_numbering_and_references(cell):
    assert list_titles(build_weekly_schedule(cell, "Tides", "Reefs"))[0] == "Week 1: Kelp Forests"


@pytest.mark.parametrize("cell", ["Midterm exam", "Spring break", "Essay due", "TBA", "Lee (2019)"])
def test_week_without_a_topic_is_not_a_module(cell):
    titles = list_titles(build_weekly_schedule("Tides", cell, "Plankton", "Reefs"))

    assert titles == ["Week 1: Tides", "Week 3: Plankton", "Week 4: Reefs"]


def test_week_headings_name_modules():
    topics = ["Tides", "Currents", "Plankton", "Reefs", "Estuaries", "Fisheries"]
    headings = [f"Week {number}: {topic}" for number, topic in enumerate(topics, start=1)]

    assert list_titles("".join(f"# {text}\nRead the notes.\n" for text in headings)) == headings


def test_named_units_collect_the_lessons_under_them():
    modules = extract_modules("""
        | Date   | Topic            |
        |        | Unit 1: Water    |
        | Jan 22 | Tides            |
        | Jan 29 | Currents         |
        |        | Unit 2: Life     |
        | Feb 5  | Plankton         |
        |        | Unit 3: Habitats |
        | Feb 12 | Reefs            |
    """)

    assert [(module.title, module.topics) for module in modules] == [
        ("Unit 1: Water", ["Tides", "Currents"]),
        ("Unit 2: Life", ["Plankton"]),
        ("Unit 3: Habitats", ["Reefs"]),
    ]


def test_topic_list_is_used_without_a_schedule():
    text = "# Topics Covered\n1. Water: tides; currents\n2. Plankton\n3. Reefs"

    assert list_titles(text) == ["Water", "Plankton", "Reefs"]


def test_important_dates_are_not_modules():
    assert list_titles("Jan 22: Term begins\nFeb 5: Census day\nMay 3: Commencement") == []
