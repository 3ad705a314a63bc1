"""The database enforces the planner's rules for a write that bypasses the API's validation."""

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.builders import RESOURCE_TYPES, complete_assignment, create_course, create_row


@pytest.fixture(autouse=True)
def row_in_each_table(client):
    course = create_course(client, name="Chemistry")
    rows = {type_: create_row(client, type_, course) for type_ in RESOURCE_TYPES}
    complete_assignment(client, rows["assignments"])


@pytest.mark.parametrize(
    ("table_name", "set_clause", "expected_constraint"),
    [
        ("users", "sunset_balance = -1", "sunset_balance_range"),
        ("courses", "name = ' '", "name_length"),
        ("courses", "name = repeat('x', 81)", "name_length"),
        ("courses", "name = replace(name, 'Chemistry', ' BIOLOGY 101')", "user_id_lower_name"),
        ("courses", "start_date = '2026-09-02', end_date = '2026-09-01'", "date_order"),
        ("class_sessions", "end_time = start_time", "time_order"),
        ("class_sessions", "end_date = start_date - 1", "date_order"),
        ("class_sessions", "weekdays = '{}'", "weekdays_range"),
        ("class_sessions", "weekdays = '{0}'", "weekdays_range"),
        ("class_sessions", "interval_weeks = 3", "interval_weeks_range"),
        ("assignments", "title = ''", "title_length"),
        ("assignments", "weight_pct = 101", "weight_pct_range"),
        ("assignments", "confidence = 1.5", "confidence_range"),
        ("assignments", "completed_at = NULL", "completed_at_matches_status"),
        ("assignments", "status = 'open', completed_at = NULL", "sunsets_awarded_matches_status"),
        ("assignments", "course_id = gen_random_uuid()", "course_id"),
        ("course_modules", "position = -1", "position_range"),
        ("resources", "url = 'file:///notes.txt'", "url_scheme"),
        ("calendar_events", "end_at = start_at", "time_order"),
        ("sunset_entries", "amount = -amount", "amount_sign"),
    ],
)
def test_constraint_rejects_an_invalid_row(database, table_name, set_clause, expected_constraint):
    with pytest.raises(IntegrityError) as raised, database.begin() as session:
        session.execute(text(f"UPDATE {table_name} SET {set_clause}"))

    assert raised.value.orig.diag.constraint_name.endswith(f"{table_name}_{expected_constraint}")
