"""The calendar of the sample course, placed so that today is in its third week."""

from dataclasses import dataclass
from datetime import date, timedelta

CURRENT_WEEK_NUMBER = 3
MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY = range(5)
MIDTERM_WEEK_NUMBER = 8

WEEKLY_TOPICS = [
    "Abstract data types",
    "Analysis of algorithms",
    "Arrays and linked lists",
    "Stacks and queues",
    "Recursion",
    "Sorting",
    "Binary search trees",
    "Balanced trees",
    "Heaps and priority queues",
    "Hash tables",
    "Graphs and traversals",
    "Shortest paths",
    "Tries and string search",
    "Disjoint sets",
]


@dataclass(frozen=True)
class Deadline:
    title: str
    week_number: int
    weekday: int


DEADLINES = [
    Deadline("Homework 1", 2, FRIDAY),
    Deadline("Quiz 1", 3, THURSDAY),
    Deadline("Homework 2", 3, FRIDAY),
    Deadline("Project proposal", 4, MONDAY),
    Deadline("Quiz 2", 4, THURSDAY),
    Deadline("Homework 3", 4, FRIDAY),
    Deadline("Homework 4", 6, FRIDAY),
    Deadline("Quiz 3", 7, THURSDAY),
    # The section on exams says Tuesday, so review flags this one.
    Deadline("Midterm exam", MIDTERM_WEEK_NUMBER, THURSDAY),
    Deadline("Homework 5", 10, FRIDAY),
    Deadline("Quiz 4", 11, THURSDAY),
    Deadline("Homework 6", 12, FRIDAY),
    Deadline("Final project", 14, FRIDAY),
]


@dataclass(frozen=True)
class SampleTerm:
    today: date

    def get_date(self, week_number: int, weekday: int) -> date:
        week_offset = week_number - CURRENT_WEEK_NUMBER
        return self.today + timedelta(weeks=week_offset, days=weekday - self.today.weekday())

    @property
    def start_date(self) -> date:
        return self.get_date(1, MONDAY)

    @property
    def final_exam_date(self) -> date:
        return self.get_date(len(WEEKLY_TOPICS) + 1, WEDNESDAY)

    @property
    def name(self) -> str:
        midpoint = self.get_date(MIDTERM_WEEK_NUMBER, MONDAY)
        season = "Spring" if midpoint.month <= 5 else "Summer" if midpoint.month <= 8 else "Fall"
        return f"{season} {midpoint.year}"
