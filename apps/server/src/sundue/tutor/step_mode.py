"""Limits a streamed reply to one step that ends with a question, whatever the model sends."""

import re
from collections.abc import AsyncGenerator
from contextlib import aclosing

FALLBACK_QUESTION = "What do you get when you try this step?"
# A reply that marks no steps ends at the first sentence boundary after this many characters.
MAX_STEP_LENGTH = 900
# The start of each sentence is withheld until this many characters show whether it begins a step.
LOOKAHEAD_LENGTH = 24

NUMBER_WORDS = ["one", "two", "three", "four", "five", "six", "seven", "eight", "nine"]
BLOCK_DELIMITERS = [("```", "```"), ("$$", "$$"), ("\\[", "\\]")]

OPENING_MARKUP = r"[#>*_(\s-]*"
CLOSING_MARKUP = r"[*_)\"'\u201d]*"
STEP_NUMBER = "|".join([r"\d{1,3}", *NUMBER_WORDS])
LIST_NUMBER = rf"{OPENING_MARKUP}\d{{1,2}}[.)][*_]*"
BULLET_OR_HEADING = r"[-*+\u2022]|#+"
QUESTION_WORD = r"(?:what|which|how|why|where|who|can|could|do|does)\b"

# "Step 1 is right" refers to a step and does not open one.
STEP_LABEL_PATTERN = re.compile(
    rf"{OPENING_MARKUP}step\s*({STEP_NUMBER})\b(?! (?:is|was|looks)\b)", re.IGNORECASE | re.ASCII
)
LIST_ITEM_PATTERN = re.compile(rf"(?:{LIST_NUMBER}|(?P<symbol>{BULLET_OR_HEADING})) ")
FIRST_WORD_PATTERN = re.compile(rf"{OPENING_MARKUP}first(?:ly)?\b", re.IGNORECASE)
SEQUENCE_WORD_PATTERN = re.compile(
    rf"{OPENING_MARKUP}(?:(?:second|third)(?:ly)?,|(?:next|then|after that|finally|lastly)\b)"
    rf"(?!,? {QUESTION_WORD})",
    re.IGNORECASE,
)
SENTENCE_GAP_PATTERN = re.compile(rf"(?:[.!?:]{CLOSING_MARKUP}|\S(?=[^\S\n]*\n))\s+")
# The lookbehind skips the full stop of a label such as "Step 1."
SENTENCE_END_PATTERN = re.compile(rf"(?:(?<!Step \d)[.!?]|\$\$(?=\n\n)){CLOSING_MARKUP}\s")
FINAL_QUESTION_PATTERN = re.compile(rf"[?\uff1f\u061f]{CLOSING_MARKUP}$")


async def limit_to_one_step(
    chunks: AsyncGenerator[str], *, previous_reply: str | None
) -> AsyncGenerator[str]:
    """Yield the first step of `chunks`, and close `chunks` as soon as a second step begins."""
    limiter = StepLimiter(previous_reply)
    async with aclosing(chunks):
        async for chunk in chunks:
            if text := limiter.feed_chunk(chunk):
                yield text
            if limiter.is_step_complete:
                break
    if text := limiter.finish_step():
        yield text


class StepLimiter:
    """Pass each chunk to `feed_chunk` until `is_step_complete`, then call `finish_step`.

    Each decision reads a fixed window of the accumulated text, so the output does not depend on
    where the chunks are split.
    """

    def __init__(self, previous_reply: str | None) -> None:
        self.is_step_complete = False
        self._expected_step_number = _find_last_step_number(previous_reply) + 1
        self._text = ""
        self._released_length = 0
        self._last_checked_index = -1
        self._marker_kinds: set[str] = set()

    def feed_chunk(self, chunk: str) -> str:
        """Return the text that is now known to belong to the step."""
        self._text += chunk
        return self._release_text(is_final=False)

    def finish_step(self) -> str:
        """Return the rest of the step, and a closing question if it has none."""
        remainder = self._release_text(is_final=True)
        step = self._text[: self._released_length]
        if closing_delimiter := _find_missing_delimiter(step):
            return f"{remainder}\n{closing_delimiter}\n\n{FALLBACK_QUESTION}"
        if step and not FINAL_QUESTION_PATTERN.search(step):
            return f"{remainder}\n\n{FALLBACK_QUESTION}"
        return remainder

    def _release_text(self, *, is_final: bool) -> str:
        if self.is_step_complete:
            return ""
        end_index = self._find_releasable_length(is_final=is_final)
        released_text = self._text[self._released_length : end_index].rstrip()
        self._released_length += len(released_text)
        return released_text

    def _find_releasable_length(self, *, is_final: bool) -> int:
        sentence_indexes = [0, *(gap.end() for gap in SENTENCE_GAP_PATTERN.finditer(self._text))]
        for index in sentence_indexes:
            if index <= self._last_checked_index:
                continue
            if not is_final and len(self._text) < index + LOOKAHEAD_LENGTH:
                # The first sentence cannot be a second step, so the first token is never delayed.
                if index == 0:
                    continue
                return index
            self._last_checked_index = index
            if self._starts_second_step(index):
                self.is_step_complete = True
                return index
        return len(self._text)

    def _starts_second_step(self, index: int) -> bool:
        """Classify the sentence at `index`, and record the marker if it opens the first step."""
        if _find_missing_delimiter(self._text[:index]):
            return False
        if index > MAX_STEP_LENGTH:
            return True

        window = self._text[index : index + LOOKAHEAD_LENGTH]
        if label := STEP_LABEL_PATTERN.match(window):
            return self._record_label(_parse_number(label[1]), index)
        if item := LIST_ITEM_PATTERN.match(window):
            return self._record_marker(f"list:{item['symbol']}")
        if FIRST_WORD_PATTERN.match(window):
            return self._record_marker("sequence")
        if SEQUENCE_WORD_PATTERN.match(window):
            return self._record_marker("sequence") or self._has_instruction_before(index)
        return False

    def _has_instruction_before(self, index: int) -> bool:
        # A later step opens with a sentence of feedback on the answer: "Right. Next, divide."
        feedback_count = 0 if self._expected_step_number == 1 else 1
        return len(SENTENCE_END_PATTERN.findall(self._text[:index])) > feedback_count

    def _record_label(self, step_number: int, index: int) -> bool:
        """Return whether "Step `step_number`" is beyond this reply's step."""
        # The model may repeat a step, start a new problem, or open its reply with any number.
        if step_number < self._expected_step_number or not self._text[:index].strip():
            self._expected_step_number = step_number
        return step_number > self._expected_step_number

    def _record_marker(self, marker_kind: str) -> bool:
        """Return whether a marker of the same kind has already opened a step."""
        is_repeated = marker_kind in self._marker_kinds
        self._marker_kinds.add(marker_kind)
        return is_repeated


def _find_last_step_number(reply: str | None) -> int:
    if reply is None:
        return 0
    return max(map(_parse_number, STEP_LABEL_PATTERN.findall(reply)), default=1)


def _parse_number(text: str) -> int:
    return int(text) if text.isdecimal() else NUMBER_WORDS.index(text.casefold()) + 1


def _find_missing_delimiter(text: str) -> str | None:
    """Return the closing delimiter of the code block or formula in which `text` ends, if any."""
    for opening, closing in BLOCK_DELIMITERS:
        text = re.sub(rf"{re.escape(opening)}.*?{re.escape(closing)}", "", text, flags=re.DOTALL)
        if opening in text:
            return closing
    return None
