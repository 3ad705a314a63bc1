"""Stage 2: pages to lines, paragraphs and tables."""
