from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Executable, bindparam, select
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
    """Return the user's rows of `model` that changed after `after_revision`, in revision order.

    It selects the columns that `schema` names, since building ORM entities would be the largest
    cost of a long list.
    """
    field_names = tuple(schema.model_fields)
    statement = _build_list_statement(model, field_names)
    rows = session.execute(statement, {"user_id": user_id, "after_revision": after_revision}).all()
    return [schema.model_validate(dict(zip(field_names, row, strict=True))) for row in rows]


@cache
def _build_list_statement(model: type[Base], column_names: tuple[str, ...]) -> Executable:
    columns = model.__table__.columns
    return (
        select(*(columns[name] for name in column_names))
        .where(columns.user_id == bindparam("user_id"))
        .where(columns.revision > bindparam("after_revision"))
        .order_by(columns.revision)
    )
