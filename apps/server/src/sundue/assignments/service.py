from datetime import datetime
from uuid import UUID

from sundue.assignments.models import Assignment, AssignmentStatus
from sundue.assignments.schemas import AssignmentUpdate
from sundue.courses.item_service import resolve_module_link
from sundue.courses.models import Course, Source
from sundue.revisions.merge import merge_fields
from sundue.revisions.service import apply_update, get_row
from sundue.revisions.transaction import WriteTransaction
from sundue.rewards.service import RewardedTask, award_completion, revoke_completion


def update_assignment(
    write: WriteTransaction,
    assignment_id: UUID,
    body: AssignmentUpdate,
    *,
    source: Source = Source.MANUAL,
) -> Assignment:
    assignment = get_row(write, Assignment, assignment_id)
    if "course_id" in body.model_fields_set:
        get_row(write, Course, body.course_id)

    changed_names = apply_update(write, assignment, body)
    if changed_names & {"course_id", "module_id"}:
        resolve_module_link(write, assignment)
    if changed_names & {"due_at", "kind"}:
        edited_at = write.clamp_time(body.updated_at)
        assignment.schedule_changed_at = max(assignment.schedule_changed_at, edited_at)
    if "due_at" in changed_names:
        assignment.due_at_source = source
    return assignment


def complete_assignment(
    write: WriteTransaction,
    assignment_id: UUID,
    device_time: datetime,
    *,
    completed_at: datetime | None = None,
) -> Assignment:
    assignment = get_row(write, Assignment, assignment_id)
    edited_at = write.clamp_time(device_time)
    completed_at = min(completed_at or edited_at, edited_at)
    if _merge_status(write, assignment, AssignmentStatus.DONE, edited_at):
        assignment.completed_at = completed_at
        assignment.sunsets_awarded = award_completion(
            write, _describe_task(assignment), completed_at=completed_at
        )
    return assignment


def reopen_assignment(
    write: WriteTransaction, assignment_id: UUID, device_time: datetime
) -> Assignment:
    assignment = get_row(write, Assignment, assignment_id)
    reopened_at = write.clamp_time(device_time)
    if _merge_status(write, assignment, AssignmentStatus.OPEN, reopened_at):
        amount = assignment.sunsets_awarded
        assignment.completed_at = None
        assignment.sunsets_awarded = 0
        revoke_completion(write, _describe_task(assignment), amount=amount, reopened_at=reopened_at)
    return assignment


def _merge_status(
    write: WriteTransaction, assignment: Assignment, status: AssignmentStatus, edited_at: datetime
) -> bool:
    """Return whether the status changed. A repeated or outdated request changes nothing."""
    assignment.revision = write.revision
    return "status" in merge_fields(assignment, {"status": status}, edited_at)


def _describe_task(assignment: Assignment) -> RewardedTask:
    return RewardedTask(id=assignment.id, title=assignment.title, due_at=assignment.due_at)
