"""The textbooks and links of a course."""
