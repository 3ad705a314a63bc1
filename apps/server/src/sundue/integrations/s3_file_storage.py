from collections.abc import Iterator
from contextlib import contextmanager

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from sundue.integrations.file_storage import FileStorageUnavailableError, validate_prefix

CLIENT_CONFIG = Config(
    connect_timeout=3,
    read_timeout=10,
    retries={"mode": "standard", "total_max_attempts": 2},
    # Several S3-compatible services reject the checksum headers that boto3 adds by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


class S3FileStorage:
    """A bucket at any S3-compatible endpoint."""

    def __init__(
        self,
        *,
        endpoint_url: str,
        region: str,
        bucket: str,
        access_key_id: str,
        secret_access_key: str,
    ) -> None:
        self._bucket = bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            region_name=region,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_access_key,
            config=CLIENT_CONFIG,
        )

    def write_file(self, key: str, content: bytes) -> None:
        with _translate_errors():
            self._client.put_object(Bucket=self._bucket, Key=key, Body=content)

    def read_file(self, key: str) -> bytes:
        with _translate_errors():
            try:
                return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()
            except self._client.exceptions.NoSuchKey as error:
                raise FileNotFoundError(key) from error

    def delete_file(self, key: str) -> None:
        with _translate_errors():
            self._client.delete_object(Bucket=self._bucket, Key=key)

    def delete_prefix(self, prefix: str) -> None:
        validate_prefix(prefix)
        paginator = self._client.get_paginator("list_objects_v2")
        with _translate_errors():
            for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix):
                # A batch deletion would report a failed key inside a 200 response.
                for stored_object in page.get("Contents", []):
                    self.delete_file(stored_object["Key"])


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise FileStorageUnavailableError from error
