"""Serves the sample syllabus to end-to-end tests and to a phone's browser."""

from fastapi import APIRouter, Response

from dev.sample_syllabus.document import build_sample_syllabus
from dev.seed.accounts import DEFAULT_TIME_ZONE
from sundue.clock import get_current_time, get_local_date
from sundue.file_types import PDF_MIME_TYPE

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.get("/sample-syllabus.pdf")
def get_sample_syllabus() -> Response:
    today = get_local_date(get_current_time(), DEFAULT_TIME_ZONE)
    return Response(build_sample_syllabus(today), media_type=PDF_MIME_TYPE)
