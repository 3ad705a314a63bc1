import pytest

from tests.auth.builders import EMAIL, NEW_PASSWORD, describe_error, fetch_profile, sign_in, sign_up


def test_sign_up_creates_a_signed_in_account(anonymous_client, receive_code):
    token = sign_up(anonymous_client, receive_code("sign_up")).json()["token"]

    profile = fetch_profile(anonymous_client, token).json()
    expected_fields = {"email": EMAIL, "displayName": "Robin", "timeZone": "Europe/Berlin"}
    assert profile.items() >= expected_fields.items()


@pytest.mark.parametrize("password", [" padded password ", "🌅" * 128, "nul\x00character"])
def test_chosen_password_signs_in(anonymous_client, receive_code, password):
    sign_up(anonymous_client, receive_code("sign_up"), password=password)

    assert sign_in(anonymous_client, password=password).status_code == 200


def test_owner_of_the_address_learns_that_it_has_an_account(anonymous_client, user, receive_code):
    response = sign_up(anonymous_client, receive_code("sign_up"))

    assert describe_error(response) == (409, "email_taken")


def test_sign_up_keeps_the_password_of_an_existing_account(anonymous_client, user, receive_code):
    sign_up(anonymous_client, receive_code("sign_up"), password=NEW_PASSWORD)

    assert sign_in(anonymous_client).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "robin"),
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("displayName", "  "),
        ("timeZone", "Mars/Olympus"),
    ],
)
def test_invalid_field_is_named(anonymous_client, field, value):
    response = sign_up(anonymous_client, "123456", **{field: value})

    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]
