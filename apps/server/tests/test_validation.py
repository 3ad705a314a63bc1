import json

import pytest

from tests.builders import build_body, create_assignment, create_course, create_row, patch_row

INVALID_FIELDS = [
    ("courses", "name", ""),
    ("courses", "name", "   "),
    ("courses", "name", "x" * 81),
    ("courses", "name", None),
    ("courses", "name", "Bio\x00logy"),
    ("courses", "color", "#123456"),
    ("courses", "startDate", "0001-01-01"),
    ("sessions", "kind", "seminar"),
    ("sessions", "weekdays", []),
    ("sessions", "weekdays", [8]),
    ("sessions", "startTime", "25:00"),
    ("sessions", "startTime", "09:00:30"),
    ("sessions", "startTime", "09:00Z"),
    ("sessions", "endTime", "10:00"),
    ("sessions", "endDate", "2026-08-30"),
    ("sessions", "intervalWeeks", 3),
    ("assignments", "title", "x" * 121),
    ("assignments", "weightPct", -0.1),
    ("assignments", "weightPct", 100.1),
    ("assignments", "weightPct", "NaN"),
    ("assignments", "dueAt", "2026-10-09T21:00:00"),
    ("assignments", "dueAt", "9999-12-31T23:59:00-10:00"),
    ("assignments", "dueAt", "0001-01-01T00:00:00+10:00"),
    ("assignments", "notes", "x" * 10_001),
    ("modules", "position", 2**31),
    ("modules", "topics", ["Topic"] * 101),
    ("resources", "url", "javascript:alert(1)"),
    ("resources", "url", "https://"),
    ("events", "endAt", "2026-10-07T19:00:00Z"),
]

for_each_invalid_field = pytest.mark.parametrize(
    ("resource_type", "field", "value"), INVALID_FIELDS, ids=lambda value: repr(value)[:30]
)


def list_rejected_fields(response):
    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")
    return [error["field"].split(".")[0] for error in response.json()["fieldErrors"]]


@for_each_invalid_field
def test_create_names_the_invalid_field(client, course, resource_type, field, value):
    body = build_body(resource_type, course, **{field: value})

    response = client.post(f"/{resource_type}", json=body)

    assert list_rejected_fields(response) == [field]


@for_each_invalid_field
def test_update_names_the_invalid_field(client, resource_type, field, value):
    row = create_row(client, resource_type, create_course(client, name="Chemistry"))

    response = patch_row(client, resource_type, row, **{field: value})

    assert list_rejected_fields(response) == [field]


def test_update_that_inverts_a_range_changes_nothing(client):
    course = create_course(client, startDate="2026-08-31", endDate="2026-12-11")

    response = patch_row(client, "courses", course, startDate="2027-01-04", name="Renamed")

    assert list_rejected_fields(response) == ["endDate"]
    assert client.get("/courses").json() == [course]


def test_lone_surrogate_is_rejected(client):
    content = json.dumps(build_body("courses", name="Bio\ud83d"))

    response = client.post(
        "/courses", content=content, headers={"Content-Type": "application/json"}
    )

    assert list_rejected_fields(response) == ["name"]


@pytest.mark.parametrize(
    "title",
    ["🧬" * 120, "線形代数の宿題", "واجب الرياضيات", "'; DROP TABLE users; --", "<b>100%</b> {x}"],
    ids=["emoji", "japanese", "arabic", "sql", "markup"],
)
def test_text_is_stored_as_typed(client, course, title):
    create_assignment(client, course, title=title)

    [stored] = client.get("/assignments").json()
    assert stored["title"] == title


def test_surrounding_whitespace_is_removed(client):
    assert create_course(client, name="\u00a0 Biology \n")["name"] == "Biology"
