"""Stage 1: file bytes to pages of positioned words and ruling lines."""
