import pytest

from tests.builders import complete_assignment, format_current_time, reopen_assignment
from tests.rewards.helpers import (
    complete_new_task,
    complete_tasks_on_days,
    format_october_noon,
    get_profile,
    list_bonuses,
)


def get_streak(client):
    profile = get_profile(client)
    return profile["streakDays"], profile["lastActiveDate"]


@pytest.mark.parametrize(
    ("october_days", "expected_streak"),
    [
        pytest.param([], (0, None), id="no completion"),
        pytest.param([1, 2, 3], (3, "2026-10-03"), id="consecutive days"),
        pytest.param([1, 2, 2, 2], (2, "2026-10-02"), id="several on one day"),
        pytest.param([1, 2, 4], (1, "2026-10-04"), id="a day without a completion"),
        pytest.param([1, 2, 4, 3], (4, "2026-10-04"), id="a late sync closes the gap"),
    ],
)
def test_streak_is_the_latest_run_of_days(client, course, october_days, expected_streak):
    complete_tasks_on_days(client, course, october_days)

    assert get_streak(client) == expected_streak


def test_the_25_hour_day_at_the_end_of_daylight_saving_counts_once(client, course):
    complete_tasks_on_days(client, course, [29, 30, 31])

    for completed_at in ["2026-11-01T05:30:00Z", "2026-11-01T06:30:00Z", "2026-11-02T04:30:00Z"]:
        complete_new_task(client, course, completed_at)

    assert get_streak(client) == (4, "2026-11-01")


def test_completion_day_follows_the_profile_time_zone(client, course):
    client.patch("/me", json={"timeZone": "Asia/Tokyo", "updatedAt": format_current_time()})

    complete_new_task(client, course, "2026-10-01T16:00:00Z")

    assert get_streak(client) == (1, "2026-10-02")


def test_future_completions_count_on_the_server_day(client, course):
    for completed_at in ["2026-12-02T17:00:00Z", "2026-12-03T17:00:00Z"]:
        complete_new_task(client, course, completed_at)

    assert get_streak(client) == (1, "2026-12-01")


def test_reopen_removes_the_day_from_the_streak(client, course):
    *_, last_task = complete_tasks_on_days(client, course, [1, 2, 3])

    reopen_assignment(client, last_task)

    assert get_streak(client) == (2, "2026-10-02")


def test_toggling_one_task_every_day_builds_no_streak(client, course):
    [task] = complete_tasks_on_days(client, course, [1])

    for day in range(2, 9):
        reopen_assignment(client, task, format_october_noon(day))
        complete_assignment(client, task, format_october_noon(day))

    assert get_streak(client) == (1, "2026-10-08")


@pytest.mark.parametrize(
    ("october_days", "expected_thresholds"),
    [
        pytest.param(range(1, 7), [], id="six days"),
        pytest.param(range(1, 14), [7], id="thirteen days"),
        pytest.param(range(1, 15), [7, 14], id="fourteen days"),
        pytest.param([*range(1, 8), *range(9, 16)], [7, 7], id="two separate runs"),
        pytest.param([*range(9, 16), *range(1, 8)], [7, 7], id="the earlier run syncs last"),
        pytest.param([1, 2, 3, 4, 6, 7, 8, 9, 5], [7], id="a late sync passes seven"),
        pytest.param([*range(1, 8), *range(9, 16), 8], [7, 7], id="two paid runs join"),
    ],
)
def test_each_seven_days_of_a_run_pay_20_once(client, course, october_days, expected_thresholds):
    complete_tasks_on_days(client, course, october_days)

    assert list_bonuses(client, "streak") == [(days, 20) for days in expected_thresholds]


def test_run_that_shifts_by_a_day_is_not_paid_again(client, course):
    *_, last_task = complete_tasks_on_days(client, course, range(2, 9))
    reopen_assignment(client, last_task)

    complete_tasks_on_days(client, course, [1])

    assert list_bonuses(client, "streak") == [(7, 20)]
