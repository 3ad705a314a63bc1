"""Estimates the font size, baseline and weight that a PDF's text layer would state."""

import re
from collections.abc import Iterator
from statistics import median, median_low

import cv2
from cv2.typing import MatLike

from sundue.extraction.ocr.corrections import correct_word
from sundue.extraction.ocr.images import WHITE
from sundue.extraction.ocr.tesseract import RecognizedWord
from sundue.extraction.reading.page import Word

# Typical font metrics, as shares of the font size.
ASCENDER_HEIGHT = 0.71
X_HEIGHT = 0.49
DESCENDER_DEPTH = 0.2
COMMA_DEPTH = 0.13
LINE_ASCENT = 0.88
LINE_DESCENT = 0.22
MAX_DIGIT_GAP = 0.38
# Estimates this close to the body text's size differ only by measurement error.
BODY_SIZE_TOLERANCE = 0.14
MIN_MEASURABLE_CHARACTER_COUNT = 4
MIN_PHRASE_CONFIDENCE = 70
MIN_BOLD_STROKE_RATIO = 1.22
RULE_FRAGMENT_CHARACTERS = "_~"

SUBSTANTIAL_WORD_PATTERN = re.compile(r"\d|\w{5}")
ASCENDER_PATTERN = re.compile(r"[^acegmnopqrsuvwxyz.,:;-]")
DESCENDER_PATTERN = re.compile(r"[gjpqy()\[\]|@]")


def build_words(
    recognized: list[RecognizedWord], image: MatLike, pixels_per_point: float
) -> Iterator[Word]:
    """Yield the words in points. Those of a phrase share their font size and baseline."""
    recognized = [word for word in recognized if word.text.strip(RULE_FRAGMENT_CHARACTERS)]
    if not recognized:
        return
    body_size = median(map(_estimate_font_size, recognized))
    body_stroke_width = median(_measure_stroke_width(word, image) for word in recognized)
    min_bold_stroke_width = MIN_BOLD_STROKE_RATIO * body_stroke_width
    for phrase in filter(_is_text, _group_phrases(recognized, max_gap=body_size)):
        font_size = _estimate_phrase_size(phrase, body_size)
        baseline = median(
            word.bottom - _get_descent(word.text) * font_size for word in _list_measurable(phrase)
        )
        for word in _join_split_numbers(phrase, font_size):
            yield Word(
                text=correct_word(
                    word.text,
                    starts_phrase=word is phrase[0],
                    is_on_baseline=word.bottom - baseline < COMMA_DEPTH * font_size,
                ),
                left=word.left / pixels_per_point,
                top=(baseline - LINE_ASCENT * font_size) / pixels_per_point,
                right=word.right / pixels_per_point,
                bottom=(baseline + LINE_DESCENT * font_size) / pixels_per_point,
                font_size=font_size / pixels_per_point,
                is_bold=_measure_stroke_width(word, image) > min_bold_stroke_width,
            )


def _group_phrases(words: list[RecognizedWord], max_gap: float) -> list[list[RecognizedWord]]:
    phrases: list[list[RecognizedWord]] = []
    previous = None
    for word in sorted(words, key=lambda word: (word.line_key, word.left)):
        if (
            not previous
            or previous.line_key != word.line_key
            or word.left - previous.right > max_gap
        ):
            phrases.append([])
        phrases[-1].append(word)
        previous = word
    return phrases


def _is_text(phrase: list[RecognizedWord]) -> bool:
    """Tesseract reads pictures and specks as scattered letters with low confidence."""
    return any(
        word.confidence >= MIN_PHRASE_CONFIDENCE or SUBSTANTIAL_WORD_PATTERN.search(word.text)
        for word in phrase
        if word.text != "|"
    )


def _join_split_numbers(phrase: list[RecognizedWord], font_size: float) -> list[RecognizedWord]:
    """The digit 1 is so narrow that Tesseract sees a space in "11"."""
    words = phrase[:1]
    for word in phrase[1:]:
        previous = words[-1]
        is_close = word.left - previous.right < MAX_DIGIT_GAP * font_size
        if is_close and previous.text.endswith("1") and word.text.startswith("1"):
            words[-1] = previous._replace(text=previous.text + word.text, right=word.right)
        else:
            words.append(word)
    return words


def _list_measurable(phrase: list[RecognizedWord]) -> list[RecognizedWord]:
    """Dashes and bullets have no typical height."""
    return [word for word in phrase if word.text[0].isdigit() or len(word.text) > 1] or phrase


def _estimate_phrase_size(phrase: list[RecognizedWord], body_size: float) -> float:
    font_size = median_low(map(_estimate_font_size, _list_measurable(phrase)))
    is_measurable = sum(len(word.text) for word in phrase) >= MIN_MEASURABLE_CHARACTER_COUNT
    is_distinct = abs(font_size - body_size) > BODY_SIZE_TOLERANCE * body_size
    return font_size if is_measurable and is_distinct else body_size


def _estimate_font_size(word: RecognizedWord) -> float:
    ascent = ASCENDER_HEIGHT if ASCENDER_PATTERN.search(word.text) else X_HEIGHT
    return (word.bottom - word.top) / (ascent + _get_descent(word.text))


def _get_descent(text: str) -> float:
    if DESCENDER_PATTERN.search(text):
        return DESCENDER_DEPTH
    return COMMA_DEPTH if "," in text or ";" in text else 0


def _measure_stroke_width(word: RecognizedWord, image: MatLike) -> float:
    """A stroke has two edges, so its width is twice its ink over its edge contrast."""
    ink = cv2.bitwise_not(image[word.top : word.bottom, word.left : word.right])
    padded = cv2.copyMakeBorder(ink, 1, 1, 1, 1, cv2.BORDER_CONSTANT)
    edge_contrast = cv2.norm(padded[:, 1:], padded[:, :-1], cv2.NORM_L1)
    return 2 * cv2.norm(padded, cv2.NORM_L1) / max(edge_contrast, WHITE)
