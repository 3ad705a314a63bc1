from datetime import UTC, datetime

import pytest

from dev.logins import DEV_PASSWORD, EMPTY_EMAIL, LARGE_EMAIL, STUDENT_EMAIL
from dev.seed.accounts import AccountContent, create_account, seed_missing_logins
from tests.builders import create_signed_in_client, pull_changes

SEEDED_AT = datetime(2026, 10, 7, 13, 41, tzinfo=UTC)


@pytest.fixture
def semester(app, database):
    with database.begin() as session:
        user = create_account(
            session, email=STUDENT_EMAIL, content=AccountContent.SEMESTER, seeded_at=SEEDED_AT
        )
    return pull_changes(create_signed_in_client(app, user))


def count_courses_and_assignments(client, email):
    credentials = {"email": email, "password": DEV_PASSWORD}
    token = client.post("/auth/sign-in", json=credentials).json()["token"]
    snapshot = client.get("/sync", headers={"Authorization": f"Bearer {token}"}).json()
    return len(snapshot["courses"]), len(snapshot["assignments"])


def test_repeated_seeding_creates_each_login_once(database, anonymous_client):
    seed_missing_logins(database)

    seed_missing_logins(database)

    assert count_courses_and_assignments(anonymous_client, EMPTY_EMAIL) == (0, 0)
    assert count_courses_and_assignments(anonymous_client, STUDENT_EMAIL) == (5, 41)
    assert count_courses_and_assignments(anonymous_client, LARGE_EMAIL) == (60, 3000)


def test_semester_has_one_overdue_assignment(semester):
    overdue_titles = [
        row["title"]
        for row in semester["assignments"]
        if row["status"] == "open"
        and row["dueAt"]
        and datetime.fromisoformat(row["dueAt"]) < SEEDED_AT
    ]

    assert overdue_titles == ["Quiz 2: Elasticity"]


def test_semester_has_a_six_day_streak_that_ends_yesterday(semester):
    user = semester["user"]

    assert (user["streakDays"], user["lastActiveDate"]) == (6, "2026-10-06")
