"""Readable capitalization for names and headings that are printed in capitals."""

import re

MIN_ACRONYM_FREE_LENGTH = 5
MINOR_WORDS = frozenset(
    ("a", "an", "and", "as", "at", "by", "for", "from", "in", "of", "on", "or", "the", "to", "with")
)
WORD_PATTERN = re.compile(r"[^\W\d_]+(?:['\u2019]S\b)?")
ROMAN_NUMERAL = r"X{0,2}(?:IX|IV|V?I{0,3})"
ACRONYM = r"(?!DR$|MRS?$|JR$)[^AEIOUY]+|[DR]NA|AI|USA?|UK|EU|GIS|API|U[IX]"
UPPERCASE_WORD_PATTERN = re.compile(f"{ROMAN_NUMERAL}|{ACRONYM}")


def normalize_capitals(text: str) -> str:
    """Return "Physics of DNA II" for "PHYSICS OF DNA II", and mixed-case text unchanged."""
    if not text.isupper() or len(text) < MIN_ACRONYM_FREE_LENGTH:
        return text
    return WORD_PATTERN.sub(_capitalize_word, text)


def _capitalize_word(match: re.Match[str]) -> str:
    word = match[0]
    text_before = match.string[: match.start()].rstrip()
    is_inner_word = text_before[-1:] not in ("", ":") and match.end() < len(match.string)
    if is_inner_word and word.lower() in MINOR_WORDS:
        return word.lower()
    return word if UPPERCASE_WORD_PATTERN.fullmatch(word) else word.capitalize()
