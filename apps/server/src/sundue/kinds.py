"""The kinds that the planner tables and syllabus extraction share."""

from enum import StrEnum


class AssignmentKind(StrEnum):
    HOMEWORK = "homework"
    QUIZ = "quiz"
    EXAM = "exam"
    PROJECT = "project"
    OTHER = "other"


class ClassSessionKind(StrEnum):
    LECTURE = "lecture"
    LAB = "lab"
    DISCUSSION = "discussion"
    OFFICE_HOURS = "office_hours"
