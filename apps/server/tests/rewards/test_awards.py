from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, update

from sundue.assignments.models import Assignment
from tests.builders import complete_assignment, create_assignment, patch_row, reopen_assignment
from tests.rewards.helpers import (
    complete_new_task,
    complete_tasks_on_days,
    format_october_noon,
    get_balance,
    get_profile,
    list_amounts,
    list_bonuses,
    list_entries,
)

DUE_AT = "2026-10-09T21:00:00Z"
THREE_DAYS_EARLY = "2026-10-06T21:00:00Z"
ONE_HOUR_EARLY = "2026-10-09T20:00:00Z"


@pytest.fixture
def assignment(client, course):
    return create_assignment(client, course, title="Lab report", dueAt=DUE_AT)


def test_early_completion_writes_entries_of_10_and_5(client, assignment):
    complete_assignment(client, assignment, THREE_DAYS_EARLY)

    assert list_amounts(client) == [("early_bonus", 5), ("task_done", 10)]
    assert get_balance(client) == 15


@pytest.mark.parametrize(
    ("due_at", "completed_at", "expected_amount"),
    [
        pytest.param(DUE_AT, "2026-10-08T21:00:00Z", 15, id="exactly 24 hours early"),
        pytest.param(DUE_AT, "2026-10-08T21:00:00.001Z", 10, id="under 24 hours early"),
        pytest.param(DUE_AT, "2026-10-12T21:00:00Z", 10, id="overdue"),
        pytest.param(None, THREE_DAYS_EARLY, 10, id="no due date"),
    ],
)
def test_early_bonus_depends_on_the_device_time(
    client, course, due_at, completed_at, expected_amount
):
    completed = complete_new_task(client, course, completed_at, due_at)

    assert completed["sunsetsAwarded"] == expected_amount


def test_reopen_subtracts_sunsets_awarded(client, assignment):
    complete_assignment(client, assignment, THREE_DAYS_EARLY)

    reopen_assignment(client, assignment)

    assert ("reopen", -15) in list_amounts(client)
    assert get_balance(client) == 0


def test_reopen_subtracts_the_original_amount_after_the_due_date_moved(client, assignment):
    complete_assignment(client, assignment, THREE_DAYS_EARLY)
    patch_row(client, "assignments", assignment, dueAt=THREE_DAYS_EARLY)

    reopen_assignment(client, assignment)

    assert get_balance(client) == 0


def test_repeated_reopen_subtracts_once(client, assignment):
    complete_assignment(client, assignment, ONE_HOUR_EARLY)
    reopen_assignment(client, assignment)

    reopen_assignment(client, assignment)

    assert list_amounts(client) == [("reopen", -10), ("task_done", 10)]


def test_reopen_of_an_assignment_imported_as_done_writes_no_entry(client, database, assignment):
    with database.begin() as session:
        session.execute(update(Assignment).values(status="done", completed_at=func.now()))

    response = reopen_assignment(client, assignment)

    assert response.json()["status"] == "open"
    assert list_entries(client) == []


@pytest.mark.parametrize(
    ("arrival_order", "expected_balance"),
    [
        ([THREE_DAYS_EARLY, ONE_HOUR_EARLY], 15),
        ([ONE_HOUR_EARLY, THREE_DAYS_EARLY], 10),
        ([ONE_HOUR_EARLY, ONE_HOUR_EARLY], 10),
    ],
)
def test_only_the_first_completion_to_arrive_is_awarded(
    client, assignment, arrival_order, expected_balance
):
    for completed_at in arrival_order:
        complete_assignment(client, assignment, completed_at)

    assert get_balance(client) == expected_balance


def test_twenty_concurrent_completions_give_one_award(client, assignment):
    with ThreadPoolExecutor(20) as executor:
        futures = [
            executor.submit(complete_assignment, client, assignment, THREE_DAYS_EARLY)
            for _ in range(20)
        ]

    assert [future.result().status_code for future in futures] == [200] * 20
    assert list_amounts(client) == [("early_bonus", 5), ("task_done", 10)]


def test_deleting_a_done_task_keeps_its_rewards(client, assignment):
    complete_assignment(client, assignment, THREE_DAYS_EARLY)
    expected_profile = get_profile(client)

    client.delete(f"/assignments/{assignment['id']}")

    assert get_profile(client) == expected_profile


def test_entry_keeps_the_title_of_a_deleted_task(client, assignment):
    complete_assignment(client, assignment, ONE_HOUR_EARLY)

    client.delete(f"/assignments/{assignment['id']}")

    [entry] = list_entries(client)
    assert (entry["title"], entry["refId"]) == ("Lab report", assignment["id"])


@pytest.mark.parametrize(
    ("completion_count", "expected_bonuses"),
    [(9, []), (10, [(10, 50)]), (101, [(10, 50), (50, 50), (100, 50)])],
)
def test_milestones_pay_50(client, course, completion_count, expected_bonuses):
    complete_tasks_on_days(client, course, [1] * completion_count)

    assert list_bonuses(client, "milestone") == expected_bonuses


def test_milestone_is_not_paid_again_for_another_task(client, course):
    *_, tenth_task = complete_tasks_on_days(client, course, [1] * 10)
    reopen_assignment(client, tenth_task)

    complete_tasks_on_days(client, course, [2])

    assert list_bonuses(client, "milestone") == [(10, 50)]


@pytest.mark.parametrize("toggle_count", [0, 1, 4])
def test_toggling_the_task_that_earned_both_bonuses_totals_80(client, course, toggle_count):
    complete_tasks_on_days(client, course, [1, 1, 1, 1, 2, 3, 4, 5, 6])
    initial_balance = get_balance(client)
    seventh_day = format_october_noon(7)

    task = complete_new_task(client, course, seventh_day, due_at=format_october_noon(5))
    for _ in range(toggle_count):
        reopen_assignment(client, task, seventh_day)
        complete_assignment(client, task, seventh_day)

    assert get_balance(client) - initial_balance == 80
