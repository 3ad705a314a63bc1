"""Reads a run of paragraphs in which date headings and labels govern what follows them."""

import re
from collections.abc import Sequence
from dataclasses import replace

from sundue.extraction.dates.course_calendar import CourseCalendar
from sundue.extraction.layout.document import Paragraph
from sundue.extraction.schedule.anchors import ENTRY_NAME, split_anchor
from sundue.extraction.schedule.details import completes_segment, is_due_label, is_shared_due_date
from sundue.extraction.schedule.masking import DATE_MARK, MaskedText
from sundue.extraction.schedule.partial_dates import PartialDateReader
from sundue.extraction.schedule.roles import LIST_LABEL_PATTERN, classify_label
from sundue.extraction.schedule.segment import Anchor, Role, Segment
from sundue.extraction.schedule.subjects import find_subject
from sundue.extraction.vocabulary import NOUN_PATTERN

MIN_INDENT = 6.0

EXAM_PERIOD_ENTRY = r"\W*(?:(?:finals?|(?:final )?exam(?:ination)?s?) (?:week|period)|tb[adc]\W+\w)"
EXAM_PERIOD_ENTRY_PATTERN = re.compile(EXAM_PERIOD_ENTRY, re.IGNORECASE)
FINAL_EXAM_ENTRY_PATTERN = re.compile(
    rf"{EXAM_PERIOD_ENTRY}|\W*final exam(?! review)", re.IGNORECASE
)
ENTRY_NAME_PATTERN = re.compile(rf"(?P<name>{ENTRY_NAME}) \d+(?::|$)", re.IGNORECASE)
# "Due dates" heads a whole dated list, whereas "Due:" is part of one entry.
LIST_HEADING_PATTERN = re.compile(r"\b(?:dates|deadlines)\b", re.IGNORECASE)


class OutlineReader:
    """Turns paragraphs into segments, which inherit the fields of `context` by default."""

    def __init__(self, context: Segment, calendar: CourseCalendar) -> None:
        self._segments: list[Segment] = []
        self._date_reader = PartialDateReader(calendar)
        self._context = context
        self._state = context
        self._inline_label_left: float | None = None
        self._inline_anchor_left: float | None = None
        self._entry_name: str | None = None

    def read_paragraphs(self, paragraphs: Sequence[Paragraph]) -> list[Segment]:
        for paragraph in paragraphs:
            self._date_reader.note_month(paragraph.text)
            text = self._date_reader.mask_paragraph(paragraph.text)
            previous = self._segments[-1] if self._segments else None
            is_last = paragraph is paragraphs[-1]
            if not is_last and is_due_label(text, previous):
                self._start_due_list(text)
            elif previous and completes_segment(text, previous, is_last=is_last):
                self._complete_titles(text)
            else:
                self._add_segment(text, paragraph)
        return self._segments

    def _start_due_list(self, text: MaskedText) -> None:
        anchor = Anchor(tuple(text.dates)) if text.dates else self._state.anchor
        self._state = replace(self._state, anchor=anchor, role=Role.DUE, label=text)
        self._inline_label_left = None

    def _complete_titles(self, text: MaskedText) -> None:
        is_shared = is_shared_due_date(text, self._segments[-1])
        last = self._segments[-1]
        if last.anchor and last.heading is last.text and text.masked.startswith(f"({DATE_MARK}"):
            self._state = replace(self._state, anchor=Anchor(tuple(text.dates)))
        for index in reversed(range(len(self._segments))):
            segment = self._segments[index]
            is_open_title = NOUN_PATTERN.search(segment.text.masked) and not segment.text.marks
            if segment is not last and not (
                is_shared and is_open_title and segment.anchor is last.anchor
            ):
                break
            self._segments[index] = replace(segment, text=segment.text.append_text(text))

    def _add_segment(self, text: MaskedText, paragraph: Paragraph) -> None:
        anchor, text = split_anchor(text, self._state.anchor, is_heading=paragraph.is_heading)
        self._update_anchor(anchor, text, paragraph)
        self._update_label(text, paragraph, has_anchor=bool(anchor))
        if paragraph.is_heading and not anchor:
            self._state = replace(self._state, heading=text)
        if subject := find_subject(text, paragraph):
            self._state = replace(self._state, subject=subject)
        previous_text = self._segments[-1].text.masked if self._segments and not anchor else ""
        self._segments.append(
            replace(
                self._state,
                text=text,
                page_number=paragraph.page_number,
                previous_text=previous_text,
                is_list_item=paragraph.is_list_item,
            )
        )

    def _update_anchor(self, anchor: Anchor | None, text: MaskedText, paragraph: Paragraph) -> None:
        # A week number within a table cell does not replace the row's date.
        if anchor and (anchor.mentions or not self._context.anchor):
            subject = self._context.subject if self._state.anchor else self._state.subject
            self._state = replace(self._state, anchor=anchor, subject=subject)
            label = ENTRY_NAME_PATTERN.match(paragraph.text)
            self._entry_name = label["name"] if label else None
            self._inline_anchor_left = paragraph.left if text.masked.strip(" :") else None
            if self._inline_label_left or not LIST_HEADING_PATTERN.search(self._state.label.masked):
                self._end_label()
        elif self._state.anchor and self._starts_undated_entry(paragraph):
            self._state = replace(self._state, anchor=self._context.anchor)

    def _starts_undated_entry(self, paragraph: Paragraph) -> bool:
        """Recognise "Class 6:" after a dated "Class 5", and a last line for the final exam."""
        is_aligned = (
            self._inline_anchor_left and paragraph.left < self._inline_anchor_left + MIN_INDENT
        )
        if self._entry_name and (label := ENTRY_NAME_PATTERN.match(paragraph.text)):
            return label["name"] == self._entry_name and paragraph.is_heading
        pattern = FINAL_EXAM_ENTRY_PATTERN if is_aligned else EXAM_PERIOD_ENTRY_PATTERN
        return pattern.match(paragraph.text) is not None

    def _update_label(self, text: MaskedText, paragraph: Paragraph, *, has_anchor: bool) -> None:
        if label := LIST_LABEL_PATTERN.match(text.masked):
            role = classify_label(label[0])
            self._state = replace(self._state, role=role, label=text.get_slice(0, label.end()))
            # A label with its first item on the same line governs only the lines indented below.
            self._inline_label_left = paragraph.left if label.end() < len(text.masked) else None
        elif self._inline_label_left is None:
            if paragraph.is_heading and not (has_anchor or text.dates):
                self._end_label()
        elif paragraph.left < self._inline_label_left + MIN_INDENT:
            self._end_label()

    def _end_label(self) -> None:
        if self._state.label is not self._context.label:
            self._state = replace(self._state, role=self._context.role, label=self._context.label)
