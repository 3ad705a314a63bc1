"""Limits a streamed reply to one step that ends with a question, whatever the model sends."""

from collections.abc import AsyncGenerator
from contextlib import aclosing

from sundue.tutor import step_markers

# A reply that marks no steps ends at the first sentence boundary after this many characters.
MAX_STEP_LENGTH = 900
# The start of each sentence is withheld until this many characters show whether it begins a step.
LOOKAHEAD_LENGTH = 24
# Only the end of its line distinguishes a bold heading from a bold word or question.
BOLD_LOOKAHEAD_LENGTH = 64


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
        self._expected_step_number = (
            step_markers.find_last_step_number(previous_reply) + 1 if previous_reply else 1
        )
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
        question = step_markers.choose_closing_question(step)
        if closing_delimiter := step_markers.find_missing_delimiter(step):
            return f"{remainder}\n{closing_delimiter}\n\n{question}"
        if step and not step_markers.FINAL_QUESTION_PATTERN.search(step):
            return f"{remainder}\n\n{question}"
        return remainder

    def _release_text(self, *, is_final: bool) -> str:
        if self.is_step_complete:
            return ""
        end_index = self._find_releasable_length(is_final=is_final)
        released_text = self._text[self._released_length : end_index].rstrip()
        self._released_length += len(released_text)
        return released_text

    def _find_releasable_length(self, *, is_final: bool) -> int:
        gaps = step_markers.SENTENCE_GAP_PATTERN.finditer(self._text)
        for index in [0, *(gap.end() for gap in gaps)]:
            if index <= self._last_checked_index:
                continue
            is_bold = self._text.startswith("**", index)
            end_index = index + (BOLD_LOOKAHEAD_LENGTH if is_bold else LOOKAHEAD_LENGTH)
            if not is_final and len(self._text) < end_index:
                # The first sentence cannot be a second step, so the first token is never delayed.
                return index or self._find_first_sentence_length()
            self._last_checked_index = index
            if self._starts_second_step(self._text[:index], self._text[index:end_index]):
                self.is_step_complete = True
                return index
        return len(self._text)

    def _find_first_sentence_length(self) -> int:
        gap = step_markers.SENTENCE_GAP_PATTERN.search(self._text)
        return gap.end() if gap else len(self._text)

    def _starts_second_step(self, preceding_text: str, window: str) -> bool:
        """Classify the sentence that starts `window`, and record its marker."""
        if step_markers.find_missing_delimiter(preceding_text):
            return False
        if len(preceding_text) > MAX_STEP_LENGTH:
            return True
        if label := step_markers.STEP_LABEL_PATTERN.match(window):
            return self._record_label(step_markers.parse_step_number(label), preceding_text)
        if step_markers.FIRST_WORD_PATTERN.match(window):
            return self._record_marker("sequence")
        if step_markers.SEQUENCE_WORD_PATTERN.match(window):
            return self._record_marker("sequence") or self._has_instruction(preceding_text)
        return self._record_list_item(window)

    def _has_instruction(self, text: str) -> bool:
        # A later step opens with a sentence of feedback on the answer: "Right. Next, divide."
        feedback_count = 0 if self._expected_step_number == 1 else 1
        return len(step_markers.INSTRUCTION_END_PATTERN.findall(text)) > feedback_count

    def _is_feedback_only(self, text: str) -> bool:
        is_later_step = self._expected_step_number > 1
        return is_later_step and not self._marker_kinds and not self._has_instruction(text)

    def _record_label(self, step_number: int, preceding_text: str) -> bool:
        """Return whether "Step `step_number`" is beyond this reply's step."""
        # The model may repeat a step, start a new problem, or skip a step that the student did.
        is_opening = not preceding_text.strip() or self._is_feedback_only(preceding_text)
        if is_opening or step_number < self._expected_step_number:
            self._expected_step_number = step_number
        self._marker_kinds.add("label")
        return step_number > self._expected_step_number

    def _record_list_item(self, window: str) -> bool:
        """Return whether `window` starts the second of a series of list items or headings."""
        if step_markers.LIST_NUMBER_PATTERN.match(window):
            return self._record_marker("number")
        # Within a numbered step, bullets and headings are details, such as the given values.
        if self._marker_kinds & {"label", "number"}:
            return False
        symbol = step_markers.BULLET_OR_HEADING_PATTERN.match(window)
        return symbol is not None and self._record_marker(symbol[0])

    def _record_marker(self, marker_kind: str) -> bool:
        """Return whether a marker of the same kind has already opened a step."""
        is_repeated = marker_kind in self._marker_kinds
        self._marker_kinds.add(marker_kind)
        return is_repeated
