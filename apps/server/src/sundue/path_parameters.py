from typing import Annotated
from uuid import UUID

from fastapi import Path

RowId = Annotated[UUID, Path(alias="id")]
