import pytest

from sundue.users.models import User
from tests.builders import format_current_time, pull_changes


def patch_profile(client, **changes):
    return client.patch("/me", json={"updatedAt": format_current_time(), **changes})


@pytest.mark.parametrize(
    ("field", "value"),
    [("displayName", "Zoë 🌅"), ("school", "Example University"), ("timeZone", "Asia/Calcutta")],
)
def test_profile_change_reaches_other_devices(client, field, value):
    patch_profile(client, **{field: value})

    assert pull_changes(client)["user"][field] == value


@pytest.mark.parametrize(
    ("field", "value"), [("displayName", " "), ("displayName", None), ("timeZone", "New York")]
)
def test_invalid_field_is_named(client, field, value):
    response = patch_profile(client, **{field: value})

    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


def test_push_token_is_stored(database, user, client):
    client.put("/me/push-token", json={"pushToken": "device-token"})

    with database.begin() as session:
        assert session.get(User, user.id).push_token == "device-token"
