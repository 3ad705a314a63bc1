"""Writes of synced rows: ownership, revision stamps and tombstones."""

from collections.abc import Sequence
from http import HTTPStatus
from typing import TypeVar
from uuid import UUID

from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, delete, insert, literal, select

from sundue.errors import ApiError, ErrorCode, FieldError, NotFoundError, ValidationFailedError
from sundue.revisions.merge import merge_fields
from sundue.revisions.models import SyncedRow, Tombstone
from sundue.revisions.schemas import RowUpdate
from sundue.revisions.transaction import WriteTransaction
from sundue.schemas import ApiModel

RowT = TypeVar("RowT", bound=SyncedRow)


class RowDeletedError(ApiError):
    def __init__(self, model: type[SyncedRow], row_id: UUID) -> None:
        message = f"{model.__name__} id={row_id} is deleted"
        super().__init__(HTTPStatus.GONE, ErrorCode.ROW_DELETED, message)


def find_row(write: WriteTransaction, model: type[RowT], row_id: UUID) -> RowT | None:
    """Return the user's row, or None if `row_id` is unused.

    Raises RowDeletedError if the user deleted it, and NotFoundError if it is another user's.
    """
    row = write.session.get(model, row_id)
    if row is not None and row.user_id == write.user.id:
        return row
    if write.session.get(Tombstone, (write.user.id, model.resource_type, row_id)):
        raise RowDeletedError(model, row_id)
    if row is not None:
        raise NotFoundError(model.__name__, row_id)
    return None


def get_row(write: WriteTransaction, model: type[RowT], row_id: UUID) -> RowT:
    """Return the user's row. Raises RowDeletedError (410) or NotFoundError (404)."""
    row = find_row(write, model, row_id)
    if row is None:
        raise NotFoundError(model.__name__, row_id)
    return row


def get_row_unless_deleted(write: WriteTransaction, model: type[RowT], row_id: UUID) -> RowT | None:
    """Return the user's row, or None if the user deleted it. Raises NotFoundError."""
    try:
        return get_row(write, model, row_id)
    except RowDeletedError:
        return None


def insert_rows(write: WriteTransaction, rows: Sequence[SyncedRow]) -> None:
    """Stamp and insert `rows`. The rows that they reference must be inserted first."""
    for row in rows:
        row.user_id = write.user.id
        row.revision = write.revision
        row.created_at = row.updated_at = write.clamp_time(row.updated_at or write.now)
    write.session.add_all(rows)
    write.session.flush()


def insert_row(write: WriteTransaction, row: RowT) -> RowT:
    insert_rows(write, [row])
    return row


def apply_update(write: WriteTransaction, row: SyncedRow, update: RowUpdate) -> set[str]:
    """Merge `update` into `row`, and return the names of the fields that changed."""
    row.revision = write.revision
    return merge_fields(row, update.get_changes(), write.clamp_time(update.updated_at))


def validate_merged_row(row: SyncedRow, schema: type[ApiModel]) -> None:
    """Check the rules of `schema` that span fields, which a partial update cannot check alone."""
    try:
        schema.model_validate(row)
    except ValidationError as error:
        field_errors = [
            FieldError(
                field=to_camel(str(issue["loc"][0])), code=issue["type"], message=issue["msg"]
            )
            for issue in error.errors()
        ]
        raise ValidationFailedError(field_errors) from error


def delete_row(write: WriteTransaction, model: type[SyncedRow], row_id: UUID) -> None:
    if get_row_unless_deleted(write, model, row_id):
        delete_rows(write, model, model.id == row_id)


def delete_rows(
    write: WriteTransaction, model: type[SyncedRow], condition: ColumnElement[bool]
) -> None:
    """Replace the user's rows that match `condition` with tombstones, in one statement."""
    deleted_rows = (
        delete(model)
        .where(model.user_id == write.user.id, condition)
        .returning(model.user_id, model.id)
        .cte()
    )
    tombstones = select(
        deleted_rows.c.user_id,
        literal(model.resource_type, Tombstone.type.type),
        deleted_rows.c.id,
        literal(write.revision),
    )
    write.session.execute(
        insert(Tombstone).from_select(["user_id", "type", "id", "revision"], tombstones)
    )
