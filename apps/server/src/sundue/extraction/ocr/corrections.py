"""Corrects the characters that Tesseract confuses in lists, dates and numbered titles."""

import re

BULLET = "\u2022"
DIGIT_LOOKALIKES = str.maketrans("lI|OoS", "111005")

MISREAD_BULLET_PATTERN = re.compile(r"[e+]|e?[\u00a2\u00a9\u00ab\u00ae\u00b0\u00bb@]e?")
RULE_FRAGMENT_PATTERN = re.compile(r"^[_~=|\u2018]+(?=[^\W_])")
NUMBER_PATTERN = re.compile(r"(?=.*[\d#])[(#]?[\dlI|Oo]{1,2}(?:[/:-][\dlI|Oo]{1,4})*[.,:;)]?")
NUMBERED_TITLE_PATTERN = re.compile(r"(?:(?<=^(?i:hw|ps))[lIS]|(?<=^(?i:quiz|exam|test|pset))l)\b")
# An italic 1 looks like a slash.
MISREAD_ONE_PATTERN = re.compile(r"^/(?=\d\W?$)|(?<=#)[lI]\b")
MISREAD_OCTOBER_PATTERN = re.compile(r"\b0O?(?=ct)")
ROMAN_NUMERAL_PATTERN = re.compile(r"^(?:[lI|]{2,3}|l)(?=[.,:;)]?$)")
SUPERSCRIPT_ORDINAL_PATTERN = re.compile(
    r"^(\d\d?)[t'\u2018\u2019]?[\"\u201c\u201d\u2122\u00ae\u00b0]+"
)


def correct_word(text: str, *, starts_phrase: bool, is_on_baseline: bool) -> str:
    if starts_phrase and MISREAD_BULLET_PATTERN.fullmatch(text):
        return BULLET
    # A real vertical bar descends below the baseline.
    if text.rstrip(".,:;)") == "|" and is_on_baseline:
        return text.replace("|", "I")
    text = RULE_FRAGMENT_PATTERN.sub("", text)
    if NUMBER_PATTERN.fullmatch(text):
        return text.translate(DIGIT_LOOKALIKES)
    text = NUMBERED_TITLE_PATTERN.sub(lambda match: match[0].translate(DIGIT_LOOKALIKES), text)
    text = MISREAD_ONE_PATTERN.sub("1", text)
    text = MISREAD_OCTOBER_PATTERN.sub("O", text)
    text = ROMAN_NUMERAL_PATTERN.sub(lambda match: "I" * len(match[0]), text)
    return SUPERSCRIPT_ORDINAL_PATTERN.sub(r"\1", text)
