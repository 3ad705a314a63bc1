"""Writes openapi.json into the working directory. It needs no database or settings."""

import json
from pathlib import Path

from sundue.app import build_openapi_document

if __name__ == "__main__":
    content = json.dumps(build_openapi_document(), indent=2)
    Path("openapi.json").write_text(f"{content}\n", encoding="utf-8")
