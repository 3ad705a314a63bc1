from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.builders import (
    complete_assignment,
    create_assignment,
    create_class_session,
    patch_row,
    pull_changes,
    reopen_assignment,
)

CREATED_AT = "2024-10-01T09:00:00Z"
EARLIER = "2024-10-01T10:00:00Z"
LATER = "2024-10-01T10:05:00Z"


@pytest.fixture
def assignment(client, course):
    return create_assignment(client, course, updatedAt=CREATED_AT)


def edit_assignment(client, assignment, updated_at, **changes):
    response = patch_row(client, "assignments", assignment, updatedAt=updated_at, **changes)
    assert response.status_code == 200, response.text
    return response.json()


def test_completion_and_later_edit_of_notes_both_survive(client, assignment):
    complete_assignment(client, assignment, EARLIER)

    merged = edit_assignment(client, assignment, LATER, notes="Add graphs")

    assert (merged["status"], merged["notes"]) == ("done", "Add graphs")


def test_completion_that_arrives_after_a_newer_edit_of_notes_survives(client, assignment):
    edit_assignment(client, assignment, LATER, notes="Add graphs")

    merged = complete_assignment(client, assignment, EARLIER).json()

    assert (merged["status"], merged["notes"]) == ("done", "Add graphs")


@pytest.mark.parametrize("arrival_order", [[EARLIER, LATER], [LATER, EARLIER]])
def test_newer_edit_of_a_field_wins_in_either_arrival_order(client, assignment, arrival_order):
    for updated_at in arrival_order:
        merged = edit_assignment(client, assignment, updated_at, title=f"Edited {updated_at}")

    assert (merged["title"], merged["updatedAt"]) == (f"Edited {LATER}", LATER)


def test_older_edit_still_applies_its_uncontested_fields(client, assignment):
    edit_assignment(client, assignment, LATER, title="Newer")

    merged = edit_assignment(client, assignment, EARLIER, title="Older", weightPct=5)

    assert (merged["title"], merged["weightPct"]) == ("Newer", 5)


def test_tie_goes_to_the_later_arrival(client, assignment):
    edit_assignment(client, assignment, LATER, title="First")

    assert edit_assignment(client, assignment, LATER, title="Second")["title"] == "Second"


def test_timestamps_are_compared_as_instants(client, assignment):
    edit_assignment(client, assignment, "2024-10-01T08:00:00-04:00", title="Noon UTC")

    merged = edit_assignment(client, assignment, "2024-10-01T20:00:00+09:00", title="11:00 UTC")

    assert merged["title"] == "Noon UTC"


def test_future_timestamp_does_not_block_later_edits(client, assignment):
    edit_assignment(client, assignment, "2199-01-01T00:00:00Z", title="Fast clock")

    response = patch_row(client, "assignments", assignment, title="Correct clock")

    assert response.json()["title"] == "Correct clock"


def test_edit_made_before_the_create_reached_the_server_applies(client, course):
    assignment = create_assignment(client, course)

    assert edit_assignment(client, assignment, EARLIER, title="Offline")["title"] == "Offline"


def test_outdated_reopen_leaves_the_assignment_done(client, assignment):
    complete_assignment(client, assignment, LATER)

    assert reopen_assignment(client, assignment, EARLIER).json()["status"] == "done"


def test_outdated_completion_leaves_the_assignment_open(client, assignment):
    reopen_assignment(client, assignment, LATER)

    assert complete_assignment(client, assignment, EARLIER).json()["status"] == "open"


def test_profile_is_merged_per_field(client):
    client.patch("/me", json={"updatedAt": LATER, "displayName": "Newer"})

    profile = client.patch(
        "/me", json={"updatedAt": EARLIER, "displayName": "Older", "school": "Hill College"}
    ).json()

    assert (profile["displayName"], profile["school"]) == ("Newer", "Hill College")


def test_lead_times_are_merged_per_kind(client):
    client.patch("/me", json={"updatedAt": LATER, "reminderLeadHours": {"quiz": 6}})

    client.patch("/me", json={"updatedAt": EARLIER, "reminderLeadHours": {"quiz": 1, "exam": 2}})

    lead_hours = client.get("/me").json()["reminderLeadHours"]
    assert lead_hours == {"homework": 24, "quiz": 6, "exam": 2, "other": 24}


@pytest.mark.parametrize(
    ("newer_change", "older_change", "expected_dates"),
    [
        ({"2026-11-25": True}, {"2026-09-07": True}, ["2026-09-07", "2026-10-12", "2026-11-25"]),
        ({"2026-11-25": True}, {"2026-10-12": False}, ["2026-11-25"]),
        ({"2026-10-12": False}, {"2026-10-12": True}, []),
    ],
)
def test_skipped_dates_are_merged_per_date(
    client, course, newer_change, older_change, expected_dates
):
    class_session = create_class_session(client, course, skippedDates=["2026-10-12"])
    patch_row(client, "sessions", class_session, updatedAt=LATER, skippedDates=newer_change)

    patch_row(client, "sessions", class_session, updatedAt=EARLIER, skippedDates=older_change)

    [stored] = client.get("/sessions").json()
    assert stored["skippedDates"] == expected_dates


FIELD_VALUES = {
    "title": st.sampled_from(["Essay", "Quiz", "Lab"]),
    "kind": st.sampled_from(["homework", "quiz", "exam"]),
    "dueAt": st.sampled_from([None, "2026-11-02T04:59:00Z", "2026-12-01T17:00:00Z"]),
    "weightPct": st.none() | st.integers(0, 100),
    "notes": st.sampled_from([None, "Draft", "Final"]),
}
changes = st.one_of(
    st.fixed_dictionaries({}, optional=FIELD_VALUES),
    st.fixed_dictionaries({"status": st.sampled_from(["open", "done"])}),
)
past_timestamps = st.integers(1, 10_000).map(
    lambda offset: (datetime(2024, 10, 2, tzinfo=UTC) + timedelta(milliseconds=offset)).isoformat()
)


def apply_edits(client, course, edits):
    """Returns the editable fields of a new assignment after `edits` arrive in the given order."""
    assignment = create_assignment(client, course, updatedAt=CREATED_AT)
    cursor = pull_changes(client)["cursor"]
    for updated_at, change in edits:
        if change.get("status") == "done":
            complete_assignment(client, assignment, updated_at)
        elif change.get("status") == "open":
            reopen_assignment(client, assignment, updated_at)
        else:
            edit_assignment(client, assignment, updated_at, **change)
    [stored] = pull_changes(client, cursor)["assignments"]
    return {name: stored[name] for name in [*FIELD_VALUES, "status", "updatedAt"]}


@settings(max_examples=40)
@given(edits=st.dictionaries(past_timestamps, changes, min_size=2, max_size=6), data=st.data())
def test_any_arrival_order_gives_the_row_of_chronological_order(client, course, edits, data):
    chronological_order = sorted(edits.items())
    arrival_order = data.draw(st.permutations(chronological_order))

    merged = apply_edits(client, course, arrival_order)

    assert merged == apply_edits(client, course, chronological_order)
