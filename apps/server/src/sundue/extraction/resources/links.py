"""Selects and names the links that belong to the course rather than to university policy."""

import re
from collections.abc import Iterator

from sundue.extraction.layout.document import Document
from sundue.extraction.resources.urls import find_urls
from sundue.extraction.schemas import ExtractedResource
from sundue.extraction.text import build_quote

LABELLED_CONFIDENCE = 0.9
PLATFORM_CONFIDENCE = 0.75

PLATFORM_NAMES = {
    "blackboard": "Blackboard",
    "bblearn": "Blackboard",
    "brightspace": "Brightspace",
    "calendly": "Book an appointment",
    "campuswire": "Campuswire",
    "canvas": "Canvas",
    "d2l": "Brightspace",
    "discord": "Discord",
    "edstem": "Ed Discussion",
    "gradescope": "Gradescope",
    "instructure": "Canvas",
    "moodle": "Moodle",
    "openstax": "OpenStax textbook",
    "perusall": "Perusall",
    "piazza": "Piazza",
    "sakai": "Sakai",
    "slack": "Slack",
    "tophat": "Top Hat",
    "webassign": "WebAssign",
    "webwork": "WeBWorK",
    "youcanbook": "Book an appointment",
    "zoom": "Zoom",
    "zybooks": "zyBooks",
}
GENERIC_LABELS = ("site", "url", "course page")

LABEL_PATTERN = re.compile(r"\W*(?P<label>[^\W\d][\w&/' -]{1,35}?)[\s*]*(?::\s*)?")
COURSE_LINK_PATTERN = re.compile(
    r"(?:\S+ ){0,2}(?:(?:web ?)?site|(?:home|web)? ?page|url|forum|syllabus|github|repository"
    r"|calendar|slides|notes|recordings|software|blog|wiki)",
    re.IGNORECASE,
)
POLICY_PATTERN = re.compile(
    r"polic|disab|accessib|integrity|conduct|honor|title-?ix|counsel|wellness|covid|registrar"
    r"|privacy|help|support|community\.|department|facebook|service|download|/hc/",
    re.IGNORECASE,
)


def find_links(document: Document) -> Iterator[ExtractedResource]:
    for mention in find_urls(document.lines, document.pages):
        label = _parse_label(mention.text_before)
        title = _get_platform_name(mention.url) or label
        if title and not POLICY_PATTERN.search(f"{label} {mention.url}"):
            yield ExtractedResource(
                title=title,
                url=mention.url,
                confidence=LABELLED_CONFIDENCE if label else PLATFORM_CONFIDENCE,
                source_page=mention.line.page_number,
                source_text=build_quote(mention.line.text),
            )


def _parse_label(text_before: str) -> str | None:
    match = LABEL_PATTERN.fullmatch(text_before)
    if match is None or not COURSE_LINK_PATTERN.fullmatch(match["label"]):
        return None
    label = match["label"]
    if label.lower() in GENERIC_LABELS:
        return "Course website"
    return label.capitalize() if label.isupper() or label.islower() else label


def _get_platform_name(url: str) -> str | None:
    host_parts = url.split("/")[2].lower().split(".")
    return next(filter(None, map(PLATFORM_NAMES.get, host_parts)), None)
