from dataclasses import replace
from datetime import timedelta

import pytest

from sundue.auth.tokens import decode_token, encode_token
from tests.auth.builders import describe_error, fetch_profile
from tests.builders import create_signed_in_client, create_token

UNAUTHORIZED = (401, "unauthorized")


def test_request_without_a_token_is_refused(anonymous_client):
    assert describe_error(anonymous_client.get("/me")) == UNAUTHORIZED


def test_token_with_an_altered_payload_is_refused(anonymous_client, services, user, other_user):
    header, _, signature = create_token(services, user).split(".")
    _, other_payload, _ = create_token(services, other_user).split(".")

    response = fetch_profile(anonymous_client, f"{header}.{other_payload}.{signature}")

    assert describe_error(response) == UNAUTHORIZED


def test_token_signed_with_another_secret_is_refused(anonymous_client, services, user):
    token = create_token(replace(services, token_secret="x" * 32), user)

    assert describe_error(fetch_profile(anonymous_client, token)) == UNAUTHORIZED


def test_token_with_the_sign_in_of_another_user_is_refused(
    anonymous_client, services, user, other_user
):
    claims = decode_token(create_token(services, user), services.token_secret)
    token = encode_token(replace(claims, user_id=other_user.id), services.token_secret)

    assert describe_error(fetch_profile(anonymous_client, token)) == UNAUTHORIZED


def test_signed_out_token_is_refused(client):
    client.post("/auth/sign-out")

    assert describe_error(client.get("/me")) == UNAUTHORIZED


def test_sign_out_keeps_other_devices_signed_in(app, user, client):
    create_signed_in_client(app, user).post("/auth/sign-out")

    assert client.get("/me").status_code == 200


@pytest.mark.parametrize(("idle_days", "expected_status_code"), [(89, 200), (91, 401)])
def test_token_expires_after_90_days_without_use(
    client, time_machine, idle_days, expected_status_code
):
    time_machine.move_to(timedelta(days=idle_days))

    assert client.get("/me").status_code == expected_status_code


def test_use_extends_a_token(client, time_machine):
    time_machine.move_to(timedelta(days=89))
    client.get("/me")
    time_machine.shift(timedelta(days=89))

    assert client.get("/me").status_code == 200
