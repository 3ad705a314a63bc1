from concurrent.futures import ThreadPoolExecutor

from sundue.sync.service import read_changes
from sundue.users.service import get_user
from tests.builders import (
    RESOURCE_TYPES,
    build_body,
    complete_assignment,
    create_assignment,
    format_current_time,
    pull_changes,
)


def test_first_pull_is_a_full_snapshot(client, course):
    changes = pull_changes(client, cursor=0)

    assert (changes["isFullSnapshot"], changes["courses"]) == (True, [course])


def test_second_pull_of_a_new_account_is_not_a_full_snapshot(client):
    cursor = pull_changes(client)["cursor"]

    assert pull_changes(client, cursor)["isFullSnapshot"] is False


def test_pull_at_the_current_cursor_has_no_rows(client, course):
    cursor = pull_changes(client)["cursor"]

    changes = pull_changes(client, cursor)

    assert changes["cursor"] == cursor
    assert not any(changes[key] for key in [*RESOURCE_TYPES, "sunsetEntries", "deletions"])


def test_pull_omits_rows_that_did_not_change(client, course):
    cursor = pull_changes(client)["cursor"]
    assignment = create_assignment(client, course)

    changes = pull_changes(client, cursor)

    assert (changes["courses"], changes["assignments"]) == ([], [assignment])


def test_cursor_ahead_of_the_server_gets_a_full_snapshot(client, course):
    full_snapshot = pull_changes(client)

    assert pull_changes(client, full_snapshot["cursor"] + 100) == full_snapshot


def test_full_snapshot_lists_no_deletions(client, course):
    client.delete(f"/courses/{course['id']}")

    assert pull_changes(client)["deletions"] == []


def test_completion_arrives_with_its_entries_and_balance(client, course):
    assignment = create_assignment(client, course, dueAt=None)
    cursor = pull_changes(client)["cursor"]
    completed = complete_assignment(client, assignment).json()

    changes = pull_changes(client, cursor)

    assert changes["assignments"] == [completed]
    assert [entry["amount"] for entry in changes["sunsetEntries"]] == [10]
    assert changes["user"]["sunsetBalance"] == 10


def test_profile_edit_advances_the_cursor(client):
    cursor = pull_changes(client)["cursor"]
    client.patch("/me", json={"displayName": "Alex", "updatedAt": format_current_time()})

    changes = pull_changes(client, cursor)

    assert (changes["cursor"], changes["user"]["displayName"]) == (cursor + 1, "Alex")


def test_rejected_write_does_not_advance_the_cursor(client, course):
    cursor = pull_changes(client)["cursor"]

    client.post("/courses", json=build_body("courses", name=course["name"]))

    assert pull_changes(client)["cursor"] == cursor


def test_large_response_is_compressed(client, course):
    create_assignment(client, course, notes="Show all work. " * 100)

    assert client.get("/sync").headers["Content-Encoding"] == "gzip"


def test_pull_does_not_see_a_write_committed_while_it_reads(client, database, user, course):
    with database.begin_snapshot() as session:
        get_user(session, user.id)
        create_assignment(client, course)

        changes = read_changes(session, user_id=user.id, cursor=0)

    assert changes.assignments == []


def test_pulls_during_concurrent_writes_deliver_each_row_once(client, course):
    pulled_ids, cursor, is_writing = [], 0, True

    with ThreadPoolExecutor(4) as executor:
        futures = [executor.submit(create_assignment, client, course) for _ in range(40)]
        while is_writing:
            is_writing = not all(future.done() for future in futures)
            changes = pull_changes(client, cursor)
            cursor = changes["cursor"]
            pulled_ids += [row["id"] for row in changes["assignments"]]

    assert sorted(pulled_ids) == sorted(future.result()["id"] for future in futures)
