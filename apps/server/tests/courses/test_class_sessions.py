from tests.builders import create_class_session, patch_row


def test_session_is_weekly_without_skipped_dates_by_default(client, course):
    class_session = create_class_session(client, course)

    assert (class_session["intervalWeeks"], class_session["skippedDates"]) == (1, [])


def test_weekdays_are_sorted_and_deduplicated(client, course):
    assert create_class_session(client, course, weekdays=[5, 1, 5])["weekdays"] == [1, 5]


def test_skipped_dates_are_sorted_and_deduplicated(client, course):
    create_class_session(client, course, skippedDates=["2026-11-25", "2026-09-07", "2026-11-25"])

    [stored] = client.get("/sessions").json()
    assert stored["skippedDates"] == ["2026-09-07", "2026-11-25"]


def test_session_may_start_and_end_on_one_date(client, course):
    class_session = create_class_session(client, course)

    response = patch_row(client, "sessions", class_session, endDate=class_session["startDate"])

    assert response.status_code == 200


def test_one_edit_may_move_both_times_past_the_old_end(client, course):
    class_session = create_class_session(client, course, startTime="10:00", endTime="11:15")

    moved = patch_row(client, "sessions", class_session, startTime="14:00", endTime="15:15").json()

    assert (moved["startTime"], moved["endTime"]) == ("14:00", "15:15")
