"""Stage 4: the document as segments of text, each with the schedule date that governs it."""
