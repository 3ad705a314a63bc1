"""The ordered modules of a course and their topics."""
