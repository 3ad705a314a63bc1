from dataclasses import replace
from unittest.mock import Mock

import pytest

from sundue.imports import rate_limit
from sundue.imports.limits import MAX_PDF_BYTES, MAX_PENDING_IMPORT_COUNT, MEGABYTE
from sundue.integrations.file_storage import FileStorageUnavailableError
from tests.builders import create_course
from tests.imports.builders import JPEG_HEADER, PDF_HEADER, create_import, upload_files


def test_upload_creates_a_queued_import(client):
    syllabus_import = create_import(client, PDF_HEADER)

    assert (syllabus_import["status"], syllabus_import["sizeBytes"]) == ("queued", len(PDF_HEADER))


def test_files_are_stored_in_order_under_the_user_prefix(client, user, file_storage):
    photos = [JPEG_HEADER + b"first", JPEG_HEADER + b"second"]

    import_id = upload_files(client, *photos).json()["id"]

    keys = [f"{user.id}/imports/{import_id}/{index}" for index in range(2)]
    assert list(map(file_storage.read_file, keys)) == photos


def test_content_decides_the_type(client):
    assert create_import(client, JPEG_HEADER, file_name="scan.pdf")["mimeType"] == "image/jpeg"


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [("Plan%20d%C3%A9taill%C3%A9.pdf", "Plan détaillé.pdf"), ("a%00b%0A.pdf", "ab.pdf")],
)
def test_file_name_is_decoded_and_printable(client, file_name, expected_name):
    assert create_import(client, file_name=file_name)["fileName"] == expected_name


@pytest.mark.parametrize(
    "contents",
    [[b"PK\x03\x04word/"], [b""], [PDF_HEADER, PDF_HEADER], [JPEG_HEADER, PDF_HEADER]],
    ids=["word file", "empty file", "two PDFs", "photo and PDF"],
)
def test_unsupported_content_is_refused(client, contents):
    response = upload_files(client, *contents)

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_file_type")


@pytest.mark.parametrize(
    ("header", "file_count", "size_bytes", "expected_status"),
    [
        (PDF_HEADER, 1, MAX_PDF_BYTES, 201),
        (PDF_HEADER, 1, MAX_PDF_BYTES + 1, 413),
        (PDF_HEADER, 1, 21 * MEGABYTE, 413),
        (JPEG_HEADER, 10, 2 * MEGABYTE, 201),
        (JPEG_HEADER, 10, 2 * MEGABYTE + 1, 413),
        (JPEG_HEADER, 11, 100, 400),
        (JPEG_HEADER, 0, 0, 422),
    ],
)
def test_upload_limits(client, header, file_count, size_bytes, expected_status):
    response = upload_files(client, *[header.ljust(size_bytes)] * file_count)

    assert response.status_code == expected_status


def test_body_is_not_read_without_a_sign_in(anonymous_client):
    chunks = iter([b"--boundary\r\n"])
    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}

    response = anonymous_client.post("/imports", content=chunks, headers=headers)

    assert response.status_code == 401
    assert list(chunks) == [b"--boundary\r\n"]


def test_upload_into_another_users_course_stores_nothing(client, other_client, file_storage):
    response = upload_files(client, PDF_HEADER, courseId=create_course(other_client)["id"])

    assert (response.status_code, file_storage.list_keys()) == (404, [])


def test_invalid_course_id_is_a_field_error(client):
    response = upload_files(client, PDF_HEADER, courseId="biology")

    assert response.json()["fieldErrors"][0]["field"] == "courseId"


def test_pending_imports_are_limited(client):
    for _ in range(MAX_PENDING_IMPORT_COUNT):
        create_import(client, PDF_HEADER)

    assert upload_files(client, PDF_HEADER).json()["code"] == "too_many_imports"


def test_uploads_are_rate_limited(client, monkeypatch):
    single_job_limit = replace(rate_limit.JOB_RATE_LIMIT, max_count=1)
    monkeypatch.setattr(rate_limit, "JOB_RATE_LIMIT", single_job_limit)
    create_import(client)

    assert upload_files(client, PDF_HEADER).status_code == 429


def test_storage_outage_creates_no_import(client, file_storage):
    file_storage.write_file = Mock(side_effect=FileStorageUnavailableError)

    response = upload_files(client, PDF_HEADER)

    assert (response.status_code, client.get("/imports").json()) == (503, [])
