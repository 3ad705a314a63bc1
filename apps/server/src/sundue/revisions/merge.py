"""The per-field, last-write-wins merge shared by the planner's resources and the profile."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any

from sundue.users.models import MergeableRow


def merge_fields(row: MergeableRow, changes: Mapping[str, Any], edited_at: datetime) -> set[str]:
    """Apply each of `changes` unless that field has a newer edit. A tie goes to `changes`.

    Returns the names of the fields whose value differs afterwards.
    """
    accepted = {
        name: value for name, value in changes.items() if not _has_newer_edit(row, name, edited_at)
    }
    changed_names = {name for name, value in accepted.items() if getattr(row, name) != value}
    for name in changed_names:
        setattr(row, name, accepted[name])
    row.field_updated_at = row.field_updated_at | dict.fromkeys(accepted, edited_at.isoformat())
    row.updated_at = max(row.updated_at, edited_at)
    return changed_names


def _has_newer_edit(row: MergeableRow, field_name: str, edited_at: datetime) -> bool:
    last_edited_at = row.field_updated_at.get(field_name)
    return last_edited_at is not None and datetime.fromisoformat(last_edited_at) > edited_at
