from tests.auth.builders import (
    NEW_PASSWORD,
    describe_error,
    fetch_profile,
    reset_password,
    sign_in,
    sign_in_with_provider,
)


def test_reset_replaces_the_password(anonymous_client, user, receive_code):
    reset_password(anonymous_client, receive_code("password_reset"))

    assert sign_in(anonymous_client).status_code == 401
    assert sign_in(anonymous_client, password=NEW_PASSWORD).status_code == 200


def test_reset_signs_the_requesting_device_in(anonymous_client, user, receive_code):
    token = reset_password(anonymous_client, receive_code("password_reset")).json()["token"]

    assert fetch_profile(anonymous_client, token).json()["id"] == str(user.id)


def test_reset_revokes_earlier_tokens(anonymous_client, client, receive_code):
    reset_password(anonymous_client, receive_code("password_reset"))

    assert describe_error(client.get("/me")) == (401, "unauthorized")


def test_reset_keeps_other_users_signed_in(anonymous_client, user, other_client, receive_code):
    reset_password(anonymous_client, receive_code("password_reset"))

    assert other_client.get("/me").status_code == 200


def test_reset_gives_a_provider_account_a_password(anonymous_client, receive_code):
    user_id = sign_in_with_provider(anonymous_client)["user"]["id"]

    reset_password(anonymous_client, receive_code("password_reset"))

    assert sign_in(anonymous_client, password=NEW_PASSWORD).json()["user"]["id"] == user_id


def test_owner_of_the_address_learns_that_it_has_no_account(anonymous_client, receive_code):
    response = reset_password(anonymous_client, receive_code("password_reset"))

    assert describe_error(response) == (404, "account_not_found")
