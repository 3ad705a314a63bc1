from hypothesis import given, settings
from hypothesis import strategies as st

from tests.builders import (
    complete_assignment,
    create_assignment,
    create_course,
    create_signed_in_client,
    create_user,
    reopen_assignment,
)
from tests.rewards.helpers import (
    complete_tasks_on_days,
    format_october_noon,
    get_balance,
    list_entries,
)

# One more completion on day 7 reaches both the streak bonus and the first milestone.
HISTORY_DAYS = [1, 2, 3, 4, 5, 6, 6, 6, 6]
OPEN_TASK_DUE_DAYS = [5, 9, 30]
TASK_COUNT = len(HISTORY_DAYS) + len(OPEN_TASK_DUE_DAYS)

action_sequences = st.lists(
    st.tuples(
        st.sampled_from(["complete", "reopen", "delete"]),
        st.integers(0, TASK_COUNT - 1),
        st.integers(7, 10),
    ),
    min_size=4,
    max_size=15,
)


def create_student_with_history(app, database):
    client = create_signed_in_client(app, create_user(database))
    course = create_course(client)
    open_tasks = [
        create_assignment(client, course, dueAt=format_october_noon(day))
        for day in OPEN_TASK_DUE_DAYS
    ]
    return client, open_tasks + complete_tasks_on_days(client, course, HISTORY_DAYS)


def apply_action(client, action, task, october_day):
    if action == "complete":
        response = complete_assignment(client, task, format_october_noon(october_day))
    elif action == "reopen":
        response = reopen_assignment(client, task, format_october_noon(october_day))
    else:
        response = client.delete(f"/assignments/{task['id']}")
    assert response.status_code in {200, 204, 410}


def toggle_task(client, task):
    apply_action(client, "reopen", task, october_day=10)
    apply_action(client, "complete", task, october_day=10)


@settings(max_examples=20)
@given(actions=action_sequences)
def test_balance_is_the_non_negative_sum_of_the_ledger(app, database, actions):
    client, tasks = create_student_with_history(app, database)

    for action, task_index, october_day in actions:
        apply_action(client, action, tasks[task_index], october_day)

        assert 0 <= get_balance(client) == sum(entry["amount"] for entry in list_entries(client))


@settings(max_examples=20)
@given(actions=action_sequences, toggled_index=st.integers(0, TASK_COUNT - 1))
def test_toggling_a_task_again_leaves_the_balance_unchanged(app, database, actions, toggled_index):
    client, tasks = create_student_with_history(app, database)
    for action, task_index, october_day in actions:
        apply_action(client, action, tasks[task_index], october_day)
    toggle_task(client, tasks[toggled_index])
    expected_balance = get_balance(client)

    toggle_task(client, tasks[toggled_index])

    assert get_balance(client) == expected_balance
