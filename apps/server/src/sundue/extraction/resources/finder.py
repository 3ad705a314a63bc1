"""Finds the resources of a syllabus."""

from itertools import islice

from sundue.extraction.layout.document import Document
from sundue.extraction.resources.links import find_links
from sundue.extraction.resources.textbooks import find_textbooks
from sundue.extraction.schemas import ExtractedResource, FlagReason

MAX_TEXTBOOK_COUNT = 15
MAX_LINK_COUNT = 15
TITLE_KEY_LENGTH = 45
# One misread character breaks an address.
RECOGNIZED_URL_CONFIDENCE = 0.5


def find_resources(document: Document) -> list[ExtractedResource]:
    """Return the textbooks, then the links, each title and address once."""
    resources: list[ExtractedResource] = []
    for resource in (
        *islice(find_textbooks(document), MAX_TEXTBOOK_COUNT),
        *islice(find_links(document), MAX_LINK_COUNT),
    ):
        if not any(_are_duplicates(resource, other) for other in resources):
            resources.append(_flag_recognized_url(resource, document))
    return resources


def _are_duplicates(first: ExtractedResource, second: ExtractedResource) -> bool:
    has_same_url = first.url is not None and first.url == second.url
    return has_same_url or _get_title_key(first) == _get_title_key(second)


def _get_title_key(resource: ExtractedResource) -> str:
    """A book that is cited twice differs in its publication details, which come last."""
    return resource.title[:TITLE_KEY_LENGTH].casefold()


def _flag_recognized_url(resource: ExtractedResource, document: Document) -> ExtractedResource:
    if resource.url and document.pages[resource.source_page - 1].is_ocr:
        return resource.model_copy(
            update={
                "confidence": RECOGNIZED_URL_CONFIDENCE,
                "flag_reason": FlagReason.WEAK_EVIDENCE,
            }
        )
    return resource
