"""One contract for the boto3 adapter, against a local moto server, and for its dev stand-in."""

import socket

import pytest

from sundue.integrations.file_storage import FileStorageUnavailableError
from sundue.integrations.s3_file_storage import S3FileStorage
from tests.production.deployment import BUCKET, run_s3_server


def create_s3_storage(endpoint_url, bucket):
    return S3FileStorage(
        endpoint_url=endpoint_url,
        region="us-east-1",
        bucket=bucket,
        access_key_id="test",
        secret_access_key="test",
    )


@pytest.fixture(scope="module")
def s3_endpoint_url():
    with run_s3_server() as endpoint_url:
        yield endpoint_url


@pytest.fixture
def s3_storage(s3_endpoint_url):
    return create_s3_storage(s3_endpoint_url, BUCKET)


@pytest.fixture(params=["s3_storage", "file_storage"])
def storage(request):
    return request.getfixturevalue(request.param)


def test_read_returns_the_written_bytes(storage):
    storage.write_file("user/imports/0", b"\x00\xffcontent")

    assert storage.read_file("user/imports/0") == b"\x00\xffcontent"


def test_read_of_a_deleted_key_raises_file_not_found(storage):
    storage.write_file("user/photo", b"content")

    storage.delete_file("user/photo")

    with pytest.raises(FileNotFoundError):
        storage.read_file("user/photo")


def test_delete_prefix_removes_nested_keys(storage):
    storage.write_file("user/imports/a/0", b"content")

    storage.delete_prefix("user/")

    with pytest.raises(FileNotFoundError):
        storage.read_file("user/imports/a/0")


def test_delete_prefix_keeps_a_key_that_only_starts_alike(storage):
    storage.write_file("user2/photo", b"content")

    storage.delete_prefix("user/")

    assert storage.read_file("user2/photo") == b"content"


@pytest.mark.parametrize("prefix", ["", "user"])
def test_delete_prefix_requires_a_trailing_slash(storage, prefix):
    with pytest.raises(ValueError, match="ends with a slash"):
        storage.delete_prefix(prefix)


def test_missing_bucket_raises_unavailable(s3_endpoint_url):
    with pytest.raises(FileStorageUnavailableError):
        create_s3_storage(s3_endpoint_url, "missing").read_file("user/photo")


def test_refused_connection_raises_unavailable():
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        storage = create_s3_storage(f"http://127.0.0.1:{closed_port.getsockname()[1]}", "bucket")

        with pytest.raises(FileStorageUnavailableError):
            storage.write_file("user/photo", b"content")
