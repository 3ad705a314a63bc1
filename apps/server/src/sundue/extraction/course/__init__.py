"""The course's name, code, instructor and grading notes."""
