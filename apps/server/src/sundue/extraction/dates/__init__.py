"""Stage 3: the term, and the dates and clock times in a text."""
