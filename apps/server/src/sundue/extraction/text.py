"""Shortening of the text that goes into the extraction result."""

MAX_QUOTE_LENGTH = 300
ELLIPSIS = "…"


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def truncate_text(text: str, max_length: int) -> str:
    """Shorten `text` to `max_length` characters, at a word boundary if it has one."""
    if len(text) <= max_length:
        return text
    return text[: max_length - len(ELLIPSIS)].rsplit(" ", 1)[0] + ELLIPSIS


def build_quote(text: str) -> str:
    return truncate_text(collapse_whitespace(text), MAX_QUOTE_LENGTH)
