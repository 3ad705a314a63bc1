from typing import Protocol
from uuid import UUID

from sundue.errors import ServiceUnavailableError


class FileStorage(Protocol):
    """Stores uploads. Every key starts with `build_user_prefix`, so a purge needs no index."""

    def write_file(self, key: str, content: bytes) -> None: ...

    def read_file(self, key: str) -> bytes:
        """Return the content. Raises FileNotFoundError if `key` does not exist."""

    def delete_file(self, key: str) -> None:
        """Delete `key` if it exists."""

    def delete_prefix(self, prefix: str) -> None:
        """Delete every file under `prefix`, which must end with a slash."""


class FileStorageUnavailableError(ServiceUnavailableError):
    def __init__(self, message: str = "the file storage is unavailable") -> None:
        super().__init__(message)


def build_user_prefix(user_id: UUID) -> str:
    return f"{user_id}/"


def validate_prefix(prefix: str) -> None:
    if not prefix.endswith("/") or prefix.startswith("/"):
        raise ValueError(f"{prefix=} must be a relative path that ends with a slash")
