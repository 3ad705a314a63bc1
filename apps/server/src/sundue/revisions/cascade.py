"""Cascades that devices can pull.

PostgreSQL's own ON DELETE actions would leave neither a tombstone nor a new revision. Call one of
these functions before deleting a row that other synced rows reference.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import Column, update

from sundue.database import Base
from sundue.revisions.models import SyncedRow
from sundue.revisions.service import delete_rows
from sundue.revisions.transaction import WriteTransaction


def delete_referencing_rows(
    write: WriteTransaction, parent_model: type[SyncedRow], parent_id: UUID
) -> None:
    for model, column in _find_references(parent_model):
        delete_rows(write, model, column == parent_id)


def clear_references(
    write: WriteTransaction, parent_model: type[SyncedRow], parent_id: UUID
) -> None:
    for model, column in _find_references(parent_model):
        write.session.execute(
            update(model)
            .where(model.user_id == write.user.id, column == parent_id)
            .values({column.name: None, "revision": write.revision}),
            execution_options={"synchronize_session": False},
        )


def _find_references(parent_model: type[SyncedRow]) -> list[tuple[type[SyncedRow], Column[Any]]]:
    """Return each synced model that has a foreign key to `parent_model`, with that column."""
    return [
        (mapper.class_, foreign_key.parent)
        for mapper in Base.registry.mappers
        if issubclass(mapper.class_, SyncedRow)
        for foreign_key in mapper.local_table.foreign_keys
        if foreign_key.column.table is parent_model.__table__
    ]
