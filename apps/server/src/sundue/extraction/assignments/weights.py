"""Finds the weights in a grading breakdown, and matches them to assignments."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from sundue.extraction.assignments.candidate import Candidate
from sundue.extraction.assignments.kinds import classify_kind
from sundue.extraction.assignments.noun_phrases import find_noun_phrases
from sundue.extraction.assignments.title_keys import TitleKey, build_title_key
from sundue.extraction.assignments.titles import REMARK_PATTERN, strip_filler
from sundue.extraction.layout.document import Document
from sundue.extraction.schedule.masking import WEIGHT_PATTERN
from sundue.kinds import AssignmentKind

MAX_LABEL_WORD_COUNT = 7
MAX_WEIGHT_PCT = 100

EACH_BEFORE_PATTERN = re.compile(
    r"\beach\b[^,;%]*$|\d ?[x\u00d7*] ?$|^\W*\d+ \D*(?:@|at) ?$", re.IGNORECASE
)
EACH_AFTER_PATTERN = re.compile(r" ?(?:for |/)?(?:each|apiece|per\b)", re.IGNORECASE)
PENALTY_PATTERN = re.compile(
    r"\b(?:late|penal\w+|deduct\w*|lose|reduc\w+|at least|below|above)\b", re.IGNORECASE
)
WORTH_PATTERN = re.compile(
    r"\b(?:worth|counts?|accounts?|contributes?|constitutes?|weighted|comprises?|is|are|be)\b",
    re.IGNORECASE,
)
LABEL_END_PATTERN = re.compile(r"\t|\.{2,}|\u2026|[(\[=@]|\bdue\b", re.IGNORECASE)
SENTENCE_END_PATTERN = re.compile(r"(?<=[a-z)]{2})\. ")
PLURAL_PATTERN = re.compile(r"(?<![siu])s$", re.IGNORECASE)
COUNT_PATTERN = re.compile(r"^(?:\d\d?|two|three|four|five|six) (?=\D)", re.IGNORECASE)


@dataclass(frozen=True)
class StatedWeight:
    key: TitleKey
    kind: AssignmentKind
    weight_pct: float
    is_per_item: bool
    is_plural: bool


def assign_weights(candidates: Sequence[Candidate], document: Document) -> list[Candidate]:
    texts = [passage.text for passage in document.passages] + [
        line.text for line in document.lines if "\t" in line.text
    ]
    weights = dict.fromkeys(
        weight
        for text in texts
        if "%" in text or "percent" in text.lower()
        for weight in _parse_weights(text)
    )
    assigned = list(candidates)
    for is_exact in (True, False):
        for weight in weights:
            indexes = _match_candidates(weight, candidates, is_exact=is_exact)
            for index in indexes:
                if assigned[index].weight_pct is None:
                    assigned[index] = replace(assigned[index], weight_pct=weight.weight_pct)
    return assigned


def _match_candidates(
    weight: StatedWeight, candidates: Sequence[Candidate], *, is_exact: bool
) -> list[int]:
    """A category's total applies only if the category has a single item."""
    exact = [i for i, candidate in enumerate(candidates) if candidate.key == weight.key]
    similar = [
        index
        for index, candidate in enumerate(candidates)
        if (weight.key.words <= candidate.key.words or candidate.key.words <= weight.key.words)
        and candidate.key.is_similar(weight.key)
        and candidate.kind is weight.kind
        and weight.key.numbers <= candidate.key.numbers
        and (
            weight.kind is not AssignmentKind.EXAM
            or ("final" in weight.key.words) == ("final" in candidate.key.words)
        )
    ]
    if weight.is_per_item:
        return [] if is_exact else similar
    indexes = exact if is_exact or exact else similar
    is_single = len(indexes) == 1 and not (weight.is_plural and candidates[indexes[0]].key.numbers)
    return indexes if is_single else []


def _parse_weights(text: str) -> Iterator[StatedWeight]:
    matches = list(WEIGHT_PATTERN.finditer(text))
    is_weight_first = bool(matches) and not strip_filler(text[: matches[0].start()])
    label = ""
    for index, match in enumerate(matches):
        before = text[matches[index - 1].end() if index else 0 : match.start()]
        before = SENTENCE_END_PATTERN.split(before)[-1]
        after = text[match.end() : matches[index + 1].start() if index + 1 < len(matches) else None]
        is_per_item = bool(
            EACH_BEFORE_PATTERN.search(before)
            and not EACH_AFTER_PATTERN.match(before if index else "")
        ) or bool(EACH_AFTER_PATTERN.match(after))
        own_label = _find_label(after if is_weight_first else before)
        label = own_label or (label if is_per_item else "")
        weight_pct = float(match["before"] or match["after"])
        if label and 0 < weight_pct <= MAX_WEIGHT_PCT and not PENALTY_PATTERN.search(before):
            is_plural = bool(PLURAL_PATTERN.search(label))
            yield StatedWeight(
                build_title_key(label), classify_kind(label), weight_pct, is_per_item, is_plural
            )


def _find_label(text: str) -> str:
    if verb := WORTH_PATTERN.search(REMARK_PATTERN.sub("", text)):
        subject = next(find_noun_phrases(verb.string[: verb.start()]), None)
        return subject.text if subject else ""
    label = next(
        filter(
            lambda part: not part.isdigit(),
            filter(None, map(strip_filler, LABEL_END_PATTERN.split(text))),
        ),
        "",
    )
    return COUNT_PATTERN.sub("", label) if len(label.split()) <= MAX_LABEL_WORD_COUNT else ""
