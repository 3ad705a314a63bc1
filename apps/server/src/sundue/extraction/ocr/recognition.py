"""Reads the words of a cleaned image in two passes.

The first treats the page as one block, which keeps the lone digits of a table. It garbles cells
whose lines are offset from their neighbours', so the second reads what is left as sparse text.
"""

from cv2.typing import MatLike

from sundue.extraction.ocr.images import WHITE
from sundue.extraction.ocr.tesseract import RecognizedWord, SegmentationMode, recognize_words

MIN_ACCEPTED_CONFIDENCE = 80
MIN_SECOND_PASS_CONFIDENCE = 30
# With fewer accepted words, the image shows a texture rather than text.
MIN_ACCEPTED_WORD_SHARE = 0.2
ERASURE_MARGIN_PIXELS = 2


def read_words(image: MatLike) -> list[RecognizedWord]:
    words = recognize_words(image, SegmentationMode.UNIFORM_BLOCK)
    accepted = [word for word in words if word.confidence >= MIN_ACCEPTED_CONFIDENCE]
    doubtful = [word for word in words if word.confidence < MIN_ACCEPTED_CONFIDENCE]
    if len(accepted) <= MIN_ACCEPTED_WORD_SHARE * len(words):
        return []
    improved = [
        word
        for word in recognize_words(_erase_words(image, accepted), SegmentationMode.SPARSE_TEXT)
        if word.confidence >= MIN_SECOND_PASS_CONFIDENCE
        and not _list_overlapping(word, accepted)
        and all(word.confidence > other.confidence for other in _list_overlapping(word, doubtful))
    ]
    unimproved = [word for word in doubtful if not _list_overlapping(word, improved)]
    return accepted + improved + unimproved


def _erase_words(image: MatLike, words: list[RecognizedWord]) -> MatLike:
    erased = image.copy()
    margin = ERASURE_MARGIN_PIXELS
    for word in words:
        top, left = max(0, word.top - margin), max(0, word.left - margin)
        erased[top : word.bottom + margin, left : word.right + margin] = WHITE
    return erased


def _list_overlapping(word: RecognizedWord, others: list[RecognizedWord]) -> list[RecognizedWord]:
    return [other for other in others if _overlaps(word, other)]


def _overlaps(first: RecognizedWord, second: RecognizedWord) -> bool:
    if first.right <= second.left or second.right <= first.left:
        return False
    shared_height = min(first.bottom, second.bottom) - max(first.top, second.top)
    return shared_height > min(first.bottom - first.top, second.bottom - second.top) / 2
