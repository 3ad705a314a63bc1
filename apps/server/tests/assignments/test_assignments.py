from uuid import UUID

import pytest

from sundue.assignments.schemas import AssignmentUpdate
from sundue.assignments.service import update_assignment
from sundue.courses.models import Source
from sundue.revisions.transaction import begin_write
from tests.builders import (
    complete_assignment,
    create_assignment,
    create_course,
    create_module,
    patch_row,
    reopen_assignment,
)

CREATED_AT = "2024-10-01T09:00:00Z"
EDITED_AT = "2024-10-02T09:00:00Z"


@pytest.fixture
def assignment(client, course):
    return create_assignment(client, course, updatedAt=CREATED_AT)


@pytest.fixture
def assignment_moved_by_import(database, user, assignment):
    with begin_write(database, user.id) as write:
        body = AssignmentUpdate(due_at="2026-10-16T21:00:00Z", updated_at=write.now)
        update_assignment(write, UUID(assignment["id"]), body, source=Source.IMPORT)
    return assignment


def test_due_date_is_optional(client, course):
    assert create_assignment(client, course, dueAt=None)["dueAt"] is None


@pytest.mark.parametrize(
    ("due_at", "expected_due_at"),
    [
        ("2025-02-24T23:59:00-05:00", "2025-02-25T04:59:00Z"),
        ("2026-11-08T23:59:00-07:00", "2026-11-09T06:59:00Z"),
    ],
)
def test_due_date_is_returned_in_utc(client, course, due_at, expected_due_at):
    assert create_assignment(client, course, dueAt=due_at)["dueAt"] == expected_due_at


def test_completion_records_the_device_time(client, assignment):
    completed = complete_assignment(client, assignment, EDITED_AT).json()

    assert (completed["status"], completed["completedAt"]) == ("done", EDITED_AT)


def test_reopen_clears_the_completion(client, assignment):
    complete_assignment(client, assignment)

    reopened = reopen_assignment(client, assignment).json()

    assert reopened == assignment | {"updatedAt": reopened["updatedAt"]}


@pytest.mark.parametrize("changes", [{"status": "done"}, {"sunsetsAwarded": 500}])
def test_update_cannot_set_a_reward_field(client, assignment, changes):
    assert patch_row(client, "assignments", assignment, **changes).status_code == 422


def test_move_to_another_course_drops_the_module_link(client, course):
    assignment = create_assignment(client, course, moduleId=create_module(client, course)["id"])
    other_course = create_course(client, name="Chemistry")

    moved = patch_row(client, "assignments", assignment, courseId=other_course["id"]).json()

    assert (moved["courseId"], moved["moduleId"]) == (other_course["id"], None)


@pytest.mark.parametrize(
    ("changes", "expected_time"),
    [
        ({"dueAt": "2026-10-16T21:00:00Z"}, EDITED_AT),
        ({"kind": "exam"}, EDITED_AT),
        ({"kind": "homework"}, CREATED_AT),
        ({"title": "Renamed"}, CREATED_AT),
    ],
)
def test_schedule_change_time_follows_due_date_and_kind(client, assignment, changes, expected_time):
    response = patch_row(client, "assignments", assignment, updatedAt=EDITED_AT, **changes)

    assert response.json()["scheduleChangedAt"] == expected_time


@pytest.mark.parametrize(
    ("changes", "expected_source"),
    [({"dueAt": "2026-10-20T21:00:00Z"}, "manual"), ({"notes": "Four pages"}, "import")],
)
def test_due_date_source_follows_the_last_change_of_the_date(
    client, assignment_moved_by_import, changes, expected_source
):
    response = patch_row(client, "assignments", assignment_moved_by_import, **changes)

    assert response.json()["dueAtSource"] == expected_source
