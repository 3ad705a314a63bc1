from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sundue.database import Base
from sundue.schemas import ApiModel

SchemaT = TypeVar("SchemaT", bound=ApiModel)


def list_rows(
    session: Session,
    model: type[Base],
    schema: type[SchemaT],
    *,
    user_id: UUID,
    after_revision: int = 0,
) -> list[SchemaT]:
    """Return the user's rows of `model` that changed after `after_revision`, oldest first.

    It selects the columns that `schema` names, since building ORM entities is the largest cost
    of a long list.
    """
    columns = model.__table__.columns
    field_names = list(schema.model_fields)
    rows = session.execute(
        select(*(columns[name] for name in field_names))
        .where(columns.user_id == user_id, columns.revision > after_revision)
        .order_by(columns.revision)
    ).all()
    return [schema.model_validate(dict(zip(field_names, row, strict=True))) for row in rows]
