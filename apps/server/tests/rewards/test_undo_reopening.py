from tests.builders import complete_assignment, create_assignment, reopen_assignment
from tests.rewards.helpers import (
    complete_new_task,
    complete_tasks_on_days,
    format_october_noon,
    get_balance,
    get_profile,
)


def reopen_and_undo(client, assignment):
    reopen_assignment(client, assignment)
    complete_assignment(client, assignment, completedAt=assignment["completedAt"])


def test_undo_restores_an_early_bonus_after_its_deadline(client, course):
    assignment = complete_new_task(
        client, course, format_october_noon(1), due_at=format_october_noon(5)
    )

    reopen_and_undo(client, assignment)

    assert get_balance(client) == 15


def test_undo_restores_the_streak_without_a_second_bonus(client, course):
    assignments = complete_tasks_on_days(client, course, range(1, 8))
    expected_profile = get_profile(client)

    reopen_and_undo(client, assignments[3])

    assert get_profile(client) == expected_profile


def test_completed_at_is_clamped_to_updated_at(client, course):
    assignment = create_assignment(client, course)

    response = complete_assignment(
        client, assignment, "2026-10-01T16:00:00Z", completedAt="2027-01-01T00:00:00Z"
    )

    assert response.json()["completedAt"] == "2026-10-01T16:00:00Z"
