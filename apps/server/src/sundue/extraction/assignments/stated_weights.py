"""Reads the grading breakdown: "Midterm 25%", "Essays (3 x 10%)", "each quiz is worth 2%"."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from sundue.extraction.assignments.antecedents import find_antecedent
from sundue.extraction.assignments.clauses import Clause
from sundue.extraction.assignments.kinds import classify_kind
from sundue.extraction.assignments.noun_phrases import find_noun_phrases
from sundue.extraction.assignments.title_keys import TitleKey, build_title_key
from sundue.extraction.assignments.title_phrases import REMARK_PATTERN, strip_filler
from sundue.extraction.layout.document import Document, Table
from sundue.extraction.schedule.masking import WEIGHT_PATTERN
from sundue.extraction.vocabulary import COUNT_PATTERN, FINITE_VERB, is_plural
from sundue.kinds import AssignmentKind

MAX_LABEL_WORD_COUNT = 8
# Each weight is compared with each assignment, and no real breakdown is nearly this long.
MAX_WEIGHT_COUNT = 200

EACH_ITEM = r"(?<!^ )\beach\b(?! (?:class|week|lecture|day))(?:(?! and )[^,;])*"
MULTIPLIER = r"\d ?[x\u00d7*@] ?|\b\d+ \D*(?:@|\bat) ?"

EACH_BEFORE_PATTERN = re.compile(f"(?:{EACH_ITEM}|{MULTIPLIER})$", re.IGNORECASE)
EACH_AFTER_PATTERN = re.compile(
    r"(?: of [\w ]{0,20}grade)? ?\(?(?:for |/)?(?:each\b|apiece|per\b|ea\b|[x\u00d7] ?\d)",
    re.IGNORECASE,
)
OBJECT_AFTER_PATTERN = re.compile(r"(?: each)? (?:for|from|on) (?!each\b)", re.IGNORECASE)
NAME_AFTER_PATTERN = re.compile(r" (?!of|each|and|total)[a-z]", re.IGNORECASE)
PRONOUN_SUBJECT_PATTERN = re.compile(
    r"(?:it|each(?: one)?|th(?:is|e) (?:assignment|paper|essay|project|exam|report))"
    r"(?= (?:is|will|counts|accounts|constitutes)\b)",
    re.IGNORECASE,
)
PENALTY_PATTERN = re.compile(
    r"\b(?:late|penal\w+|deduct\w*|lose|reduc\w+|at least|below|above|up to|if)\b", re.IGNORECASE
)
VERB_PATTERN = re.compile(
    rf"{FINITE_VERB}|\b(?:worth|counts?|accounts?|contributes?|constitutes?|comprises?)\b",
    re.IGNORECASE,
)
LABEL_END_PATTERN = re.compile(
    r"\t|\.{2,}|\u2026|[(\[=@]|, |\b(?:due|each|total)\b|[:\u2013\u2014-] (?=\d)"
    r"|\d+ ?(?:points|pts)",
    re.IGNORECASE,
)
SENTENCE_END_PATTERN = re.compile(r"(?<=[a-z)]{2})\. (?=[A-Z])")
PERCENT_HEADER_PATTERN = re.compile(r"\D*(?:%|percent|weight)\D*", re.IGNORECASE)
LETTERS_PATTERN = re.compile(r"[^\W\d]{2}|[A-Z]\d")


@dataclass(frozen=True)
class StatedWeight:
    key: TitleKey
    kind: AssignmentKind
    weight_pct: float
    is_per_item: bool
    is_plural: bool


def find_stated_weights(document: Document, clauses: Sequence[Clause]) -> list[StatedWeight]:
    # Where one cell lists the names and the next their weights, only the lines pair them.
    texts = [line.text for line in document.lines if "\t" in line.text]
    texts = [passage.text for passage in document.passages] + texts
    texts += [text for table in document.tables for text in _list_unitless_rows(table)]
    texts += filter(None, map(_resolve_pronoun, clauses))
    weights = dict.fromkeys(weight for text in texts for weight in _parse_weights(text))
    return list(weights)[:MAX_WEIGHT_COUNT]


def _resolve_pronoun(clause: Clause) -> str | None:
    """Rewrite "It counts for 15%" under the heading "Essay" as "Essay 15%"."""
    text = clause.text
    pronoun = PRONOUN_SUBJECT_PATTERN.match(text.masked) if text.weights else None
    if not pronoun or PENALTY_PATTERN.search(text.masked) or not (name := find_antecedent(clause)):
        return None
    return f"{name}\t{text.weights[0]}% {'each' if pronoun[0].lower().startswith('each') else ''}"


def _list_unitless_rows(table: Table) -> Iterator[str]:
    """Yield "name 25%" for each row whose percent sign is in the column header."""
    first_cells = table.rows[0].cells if table.rows else ()
    headers = [*enumerate(table.headers), *((cell.column_index, cell.text) for cell in first_cells)]
    for index in (index for index, header in headers if PERCENT_HEADER_PATTERN.fullmatch(header)):
        for row in table.rows:
            if (cell := row.get_cell(index)) and cell.text.replace(".", "", 1).isdigit():
                yield f"{row.cells[0].single_line_text}\t{cell.text}%"


def _parse_weights(text: str) -> Iterator[StatedWeight]:
    if "%" not in text and "cent" not in text.lower():
        return
    matches = list(WEIGHT_PATTERN.finditer(text))
    gaps = WEIGHT_PATTERN.sub("\n", text).split("\n")
    is_weight_first = not strip_filler(gaps[0]) or (
        len(matches) > 1 and all(NAME_AFTER_PATTERN.match(gap) for gap in gaps[1:])
    )
    label = ""
    for match, before, after in zip(matches, gaps, gaps[1:], strict=False):
        before = SENTENCE_END_PATTERN.split(before)[-1]
        is_per_item = bool(EACH_BEFORE_PATTERN.search(before) or EACH_AFTER_PATTERN.match(after))
        is_label_after = is_weight_first or bool(OBJECT_AFTER_PATTERN.match(after))
        own_label = _find_label(after if is_label_after else before)
        label = own_label or (label if is_per_item else "")
        weight_pct = float(match["before"] or match["after"])
        if label and weight_pct and not PENALTY_PATTERN.search(before):
            key = build_title_key(label)
            # "4% for labs 1-5" is the weight of each.
            is_per_item |= is_label_after and len(key.numbers) > 2
            yield StatedWeight(key, classify_kind(label), weight_pct, is_per_item, is_plural(label))


def _find_label(text: str) -> str:
    outer_text = REMARK_PATTERN.sub("", text)
    if VERB_PATTERN.search(outer_text):
        phrases = find_noun_phrases(outer_text)
        subjects = [phrase for phrase in phrases if not phrase.follows_preposition] or phrases
        return subjects[-1].text if subjects else ""
    parts = map(strip_filler, LABEL_END_PATTERN.split(text))
    label = next(filter(LETTERS_PATTERN.search, parts), "")
    return COUNT_PATTERN.sub("", label) if len(label.split()) <= MAX_LABEL_WORD_COUNT else ""
