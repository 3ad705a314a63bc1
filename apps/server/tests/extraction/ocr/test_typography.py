import numpy as np

from sundue.extraction.ocr.tesseract import RecognizedWord
from sundue.extraction.ocr.typography import build_words

BLANK_IMAGE = np.full((200, 400), 255, np.uint8)


def build_recognized_word(text, left, right, *, top=100, bottom=121, confidence=95):
    return RecognizedWord(text, left, top, right, bottom, confidence, line_key=(1,))


def convert_words(*recognized):
    return list(build_words(list(recognized), BLANK_IMAGE, pixels_per_point=3))


def test_words_of_a_phrase_share_their_line_box():
    tall, low = convert_words(
        build_recognized_word("Final", 10, 80),
        build_recognized_word("essay", 90, 160, top=106, bottom=127),
    )

    assert (tall.top, tall.bottom) == (low.top, low.bottom)


def test_eleven_that_was_split_is_joined():
    words = convert_words(build_recognized_word("9/1", 10, 50), build_recognized_word("1", 58, 66))

    assert [word.text for word in words] == ["9/11"]


def test_speck_with_low_confidence_is_dropped():
    assert convert_words(build_recognized_word("ae", 10, 30, confidence=20)) == []
