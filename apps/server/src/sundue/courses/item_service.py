"""Writes of the rows that belong to a course."""

from typing import TypeVar
from uuid import UUID

from sundue.courses.models import (
    ClassSession,
    Course,
    CourseItem,
    CourseModule,
    ModuleItem,
    Resource,
)
from sundue.courses.schemas import (
    ClassSessionFields,
    ClassSessionUpdate,
    CourseItemCreate,
    CourseModuleUpdate,
    ResourceUpdate,
)
from sundue.revisions.cascade import clear_references
from sundue.revisions.service import (
    apply_update,
    delete_row,
    find_row,
    get_row,
    get_row_unless_deleted,
    insert_row,
    validate_merged_row,
)
from sundue.revisions.transaction import WriteTransaction

ItemT = TypeVar("ItemT", bound=CourseItem)


def create_course_item(
    write: WriteTransaction, model: type[ItemT], body: CourseItemCreate
) -> ItemT:
    if stored_item := find_row(write, model, body.id):
        return stored_item
    get_row(write, Course, body.course_id)
    item = model(**body.dump_fields())
    if isinstance(item, ModuleItem):
        resolve_module_link(write, item)
    return insert_row(write, item)


def resolve_module_link(write: WriteTransaction, item: ModuleItem) -> None:
    """Clear `item.module_id` if that module is deleted or is not in the item's course.

    Both can result from edits on two devices, so neither rejects the write.
    """
    if item.module_id is None:
        return
    with write.session.no_autoflush:
        module = get_row_unless_deleted(write, CourseModule, item.module_id)
    if module is None or module.course_id != item.course_id:
        item.module_id = None


def update_class_session(
    write: WriteTransaction, class_session_id: UUID, body: ClassSessionUpdate
) -> ClassSession:
    class_session = get_row(write, ClassSession, class_session_id)
    apply_update(write, class_session, body)
    validate_merged_row(class_session, ClassSessionFields)
    return class_session


def update_course_module(
    write: WriteTransaction, module_id: UUID, body: CourseModuleUpdate
) -> CourseModule:
    module = get_row(write, CourseModule, module_id)
    apply_update(write, module, body)
    return module


def delete_course_module(write: WriteTransaction, module_id: UUID) -> None:
    clear_references(write, CourseModule, module_id)
    delete_row(write, CourseModule, module_id)


def update_resource(write: WriteTransaction, resource_id: UUID, body: ResourceUpdate) -> Resource:
    resource = get_row(write, Resource, resource_id)
    if "module_id" in apply_update(write, resource, body):
        resolve_module_link(write, resource)
    return resource
