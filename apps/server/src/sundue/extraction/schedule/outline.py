"""Reads a run of paragraphs in which date headings and labels govern what follows them."""

import re
from collections.abc import Sequence
from dataclasses import replace

from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.layout.document import Paragraph
from sundue.extraction.schedule.anchors import split_anchor
from sundue.extraction.schedule.masking import ANY_MARK, WEEK_MARK, MaskedText
from sundue.extraction.schedule.partial_dates import PartialDateReader
from sundue.extraction.schedule.roles import LIST_LABEL_PATTERN, classify_label
from sundue.extraction.schedule.segment import Segment
from sundue.extraction.schedule.subjects import DETAIL_LABEL_PATTERN, find_subject
from sundue.extraction.vocabulary import NOUN, NOUN_PATTERN

MIN_INDENT = 6.0
MAX_TITLE_LINE_LENGTH = 100

DETAIL_WORD = (
    r"due|dates?|deadline|time|when|weight|by|on|at|in|class|before|no later than|[ecmp][sd]?t"
)
DETAILS_ONLY_PATTERN = re.compile(
    rf"(?=.{{0,30}}?(?:{ANY_MARK}|due\W*$))(?:\b(?:{DETAIL_WORD})\b|[^\w{WEEK_MARK}])++(?<!:)",
    re.IGNORECASE,
)
AWAITS_DATE_PATTERN = re.compile(
    rf"\b(?:due|deadline)\b[^.]*:$|\bdue (?:on|by)$|(?!assignments?:|homework:){NOUN}[^.]*:\W*$",
    re.IGNORECASE,
)
EXAM_PERIOD_ENTRY = r"\W*(?:(?:finals?|(?:final )?exam(?:ination)?s?) (?:week|period)|tb[adc]\W+\w)"
EXAM_PERIOD_ENTRY_PATTERN = re.compile(EXAM_PERIOD_ENTRY, re.IGNORECASE)
FINAL_EXAM_ENTRY_PATTERN = re.compile(
    rf"{EXAM_PERIOD_ENTRY}|\W*final exam(?! review)", re.IGNORECASE
)
WORD_PATTERN = re.compile(r"[(\w]")


class OutlineReader:
    """Turns paragraphs into segments, which inherit the fields of `context` by default."""

    def __init__(self, context: Segment, calendar: CourseCalendar) -> None:
        self._segments: list[Segment] = []
        self._date_reader = PartialDateReader(calendar)
        self._context = context
        self._state = context
        self._label_left: float | None = None
        self._entry_left: float | None = None

    def read_paragraphs(self, paragraphs: Sequence[Paragraph]) -> list[Segment]:
        for paragraph in paragraphs:
            self._date_reader.note_month(paragraph.text)
            text = self._date_reader.mask_paragraph(paragraph.text)
            if self._continues_previous_segment(text, is_last=paragraph is paragraphs[-1]):
                previous = self._segments[-1]
                self._segments[-1] = replace(previous, text=previous.text.append_text(text))
            else:
                self._add_segment(text, paragraph)
        return self._segments

    def _continues_previous_segment(self, text: MaskedText, *, is_last: bool) -> bool:
        """Return whether `text` is only the date, time or weight of the title above it."""
        if not self._segments or not DETAILS_ONLY_PATTERN.fullmatch(text.masked):
            return False
        previous = self._segments[-1].text
        if AWAITS_DATE_PATTERN.search(previous.masked):
            return True
        is_sentence = (
            previous.masked.endswith(".") and self._state.subject.masked and not self._state.anchor
        )
        is_other_detail = DETAIL_LABEL_PATTERN.match(previous.masked) and not self._state.anchor
        if (
            is_sentence
            or is_other_detail
            or (previous.dates and text.dates)
            or not 0 < len(previous.masked) <= MAX_TITLE_LINE_LENGTH
        ):
            return False
        could_be_anchor = (text.dates or text.weekdays) and not WORD_PATTERN.search(text.masked)
        is_undated_title = not self._state.anchor and NOUN_PATTERN.search(previous.masked)
        is_label = (
            LIST_LABEL_PATTERN.match(previous.masked) or "schedule" in previous.masked.lower()
        )
        return bool(
            not could_be_anchor or text.times or is_last or (is_undated_title and not is_label)
        )

    def _add_segment(self, text: MaskedText, paragraph: Paragraph) -> None:
        anchor, text = split_anchor(text, self._state.anchor, is_heading=paragraph.is_heading)
        if anchor and (anchor.mentions or not self._context.anchor):
            self._state = replace(self._state, anchor=anchor)
            if not (self._label_left is None and self._is_dated_list_under_label()):
                self._end_label()
            self._entry_left = paragraph.lines[0].box.left if text.masked.strip(" :") else None
        elif self._starts_undated_entry(paragraph):
            self._state = replace(self._state, anchor=self._context.anchor)
        self._update_label(text, paragraph, has_anchor=bool(anchor))
        if paragraph.is_heading and not anchor:
            self._state = replace(self._state, heading=text)
        if subject := find_subject(text, paragraph):
            self._state = replace(self._state, subject=subject)
        self._segments.append(
            replace(
                self._state,
                text=text,
                page_number=paragraph.page_number,
                previous_text=self._segments[-1].text.masked
                if self._segments and not anchor
                else "",
                is_list_item=paragraph.is_list_item,
            )
        )

    def _starts_undated_entry(self, paragraph: Paragraph) -> bool:
        """A schedule often ends with a line for the final exam that has no date."""
        is_aligned = (
            self._entry_left and paragraph.lines[0].box.left < self._entry_left + MIN_INDENT
        )
        pattern = FINAL_EXAM_ENTRY_PATTERN if is_aligned else EXAM_PERIOD_ENTRY_PATTERN
        return pattern.match(paragraph.text) is not None

    def _is_dated_list_under_label(self) -> bool:
        """Return whether the label, like "Due dates", spans entries rather than being part of one."""
        return (
            "date" in self._state.label.masked.lower()
            or "deadlines" in self._state.label.masked.lower()
        )

    def _update_label(self, text: MaskedText, paragraph: Paragraph, *, has_anchor: bool) -> None:
        left = paragraph.lines[0].box.left
        if label := LIST_LABEL_PATTERN.match(text.masked):
            role = classify_label(label[0])
            self._state = replace(self._state, role=role, label=text.get_slice(0, label.end()))
            # A label with its first item on the same line governs only the lines indented below.
            self._label_left = left if label.end() < len(text.masked) else None
        elif self._label_left is None:
            if paragraph.is_heading and not (has_anchor or text.dates):
                self._end_label()
        elif left < self._label_left + MIN_INDENT:
            self._end_label()

    def _end_label(self) -> None:
        if self._state.label is not self._context.label:
            self._state = replace(self._state, role=self._context.role, label=self._context.label)
