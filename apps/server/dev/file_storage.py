import shutil
from contextlib import suppress
from pathlib import Path

from sundue.integrations.file_storage import validate_prefix


class DirectoryFileStorage:
    """Stands in for S3: a key is a path under `root_directory`."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def write_file(self, key: str, content: bytes) -> None:
        path = self._root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def read_file(self, key: str) -> bytes:
        return (self._root_directory / key).read_bytes()

    def delete_file(self, key: str) -> None:
        (self._root_directory / key).unlink(missing_ok=True)

    def delete_prefix(self, prefix: str) -> None:
        validate_prefix(prefix)
        with suppress(FileNotFoundError):
            shutil.rmtree(self._root_directory / prefix)

    def list_keys(self) -> list[str]:
        paths = (path for path in self._root_directory.rglob("*") if path.is_file())
        return sorted(path.relative_to(self._root_directory).as_posix() for path in paths)
