"""Reads a run of paragraphs in which date headings and labels govern what follows them."""

import re
from collections.abc import Sequence
from dataclasses import replace

from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.layout.document import Paragraph
from sundue.extraction.schedule.anchors import split_anchor
from sundue.extraction.schedule.masking import ANY_MARK, WEEK_MARK, MaskedText, mask_text
from sundue.extraction.schedule.roles import LIST_LABEL_PATTERN, classify_label
from sundue.extraction.schedule.segment import Segment

MIN_INDENT = 6.0
MAX_RUN_IN_HEADING_LENGTH = 60
MAX_TITLE_LINE_LENGTH = 100

DETAIL_WORD = r"due|dates?|deadline|time|when|by|on|at|in|class|before|no later than|[ecmp][sd]?t"
DETAILS_ONLY_PATTERN = re.compile(
    rf"(?=.*?(?:{ANY_MARK}|due\W*$))(?:\b(?:{DETAIL_WORD})\b|[^\w{WEEK_MARK}])++(?<!:)",
    re.IGNORECASE,
)
RUN_IN_HEADING_PATTERN = re.compile(
    rf"(?:\w\w?[.)]\s+)?(?P<heading>[^:.]{{3,{MAX_RUN_IN_HEADING_LENGTH}}})[:.](?:\s|$)"
)
WORD_PATTERN = re.compile(r"[(\w]")


class OutlineReader:
    """Turns paragraphs into segments, which inherit the fields of `context` by default."""

    def __init__(self, context: Segment, calendar: CourseCalendar) -> None:
        self.segments: list[Segment] = []
        self._calendar = calendar
        self._context = context
        self._state = context
        self._label_left: float | None = None

    def read_paragraphs(self, paragraphs: Sequence[Paragraph]) -> list[Segment]:
        for paragraph in paragraphs:
            self._read_paragraph(paragraph)
        return self.segments

    def _read_paragraph(self, paragraph: Paragraph) -> None:
        text = mask_text(paragraph.text, self._calendar)
        if self._continues_previous_segment(text):
            previous = self.segments[-1]
            self.segments[-1] = replace(previous, text=previous.text.append_text(text))
            return
        anchor, text = split_anchor(text, self._state.anchor)
        if anchor and (anchor.mentions or not self._context.anchor):
            self._state = replace(self._context, anchor=anchor, heading=self._state.heading)
        self._update_label(text, paragraph)
        if paragraph.is_heading and not anchor and text.masked:
            self._state = replace(self._state, heading=text)
        segment = replace(self._state, text=text, page_number=paragraph.page_number)
        if run_in := RUN_IN_HEADING_PATTERN.match(text.masked):
            segment = replace(segment, run_in_heading=text.get_slice(*run_in.span("heading")))
        self.segments.append(segment)

    def _continues_previous_segment(self, text: MaskedText) -> bool:
        """Return whether `text` is only the date or time of the title on the line above."""
        if not self.segments or not DETAILS_ONLY_PATTERN.fullmatch(text.masked):
            return False
        previous = self.segments[-1].text
        is_bare_date = (text.dates or text.weekdays) and not WORD_PATTERN.search(text.masked)
        if is_bare_date and not text.times and not previous.masked.lower().endswith(("due", ":")):
            return False
        has_two_dates = bool(previous.dates and text.dates)
        return 0 < len(previous.masked) <= MAX_TITLE_LINE_LENGTH and not has_two_dates

    def _update_label(self, text: MaskedText, paragraph: Paragraph) -> None:
        """Start or end a labelled list."""
        left = paragraph.lines[0].box.left
        if label := LIST_LABEL_PATTERN.match(text.masked):
            role = classify_label(label[0])
            self._state = replace(self._state, role=role, label=text.get_slice(0, label.end()))
            # A label with its first item on the same line governs only the lines indented below.
            self._label_left = left if label.end() < len(text.masked) else None
            return
        is_outdented = self._label_left is not None and left < self._label_left + MIN_INDENT
        if is_outdented or (paragraph.is_heading and self._label_left is None):
            self._state = replace(self._state, role=self._context.role, label=self._context.label)
