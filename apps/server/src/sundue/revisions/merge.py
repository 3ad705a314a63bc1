"""The per-field, last-write-wins merge shared by the planner's resources and the profile."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any

from sundue.users.models import MergeableRow


def merge_fields(row: MergeableRow, changes: Mapping[str, Any], edited_at: datetime) -> set[str]:
    """Apply each of `changes` unless that field has a newer edit. A tie goes to `changes`.

    A change that is a dict is merged per key. For a list field, it maps each element to whether
    the list contains it. Returns the names of the fields whose value differs afterwards.
    """
    values = {name: _merge_field(row, name, change, edited_at) for name, change in changes.items()}
    changed_names = {name for name, value in values.items() if getattr(row, name) != value}
    for name in changed_names:
        setattr(row, name, values[name])
    row.updated_at = max(row.updated_at, edited_at)
    return changed_names


def _merge_field(row: MergeableRow, name: str, change: object, edited_at: datetime) -> object:
    stored = getattr(row, name)
    if not isinstance(change, dict):
        return change if _accept_edit(row, name, edited_at) else stored

    accepted = {
        key: value for key, value in change.items() if _accept_edit(row, f"{name}.{key}", edited_at)
    }
    if isinstance(stored, dict):
        return stored | accepted
    membership = dict.fromkeys(stored, True) | accepted
    return sorted(element for element, is_member in membership.items() if is_member)


def _accept_edit(row: MergeableRow, field_path: str, edited_at: datetime) -> bool:
    """Record `edited_at` for `field_path` and return True, unless it has a newer edit."""
    last_edited_at = row.field_updated_at.get(field_path)
    if last_edited_at is not None and datetime.fromisoformat(last_edited_at) > edited_at:
        return False
    row.field_updated_at = row.field_updated_at | {field_path: edited_at.isoformat()}
    return True
