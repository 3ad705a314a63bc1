"""Turns the bytes of a syllabus into a course, without a language model."""
