from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from sundue.auth import email_service, throttling
from sundue.auth.passwords import hash_password, verify_password
from tests.auth.builders import (
    EMAIL,
    NEW_PASSWORD,
    describe_error,
    fetch_profile,
    reset_password,
    sign_in,
)
from tests.builders import create_user

MAX_ATTEMPT_COUNT = throttling.SIGN_INS_PER_EMAIL_AND_IP.max_count


def fail_sign_ins(client, attempt_count, email=EMAIL):
    for _ in range(attempt_count):
        sign_in(client, email, "wrong password")


def create_client_at(app, ip_address):
    return TestClient(app, client=(ip_address, 50000))


@pytest.fixture
def set_max_count(monkeypatch):
    def replace_limit(limit_name, max_count):
        limit = replace(getattr(throttling, limit_name), max_count=max_count)
        monkeypatch.setattr(throttling, limit_name, limit)

    return replace_limit


@pytest.mark.parametrize("email", [EMAIL, "Robin@Example.EDU", f"  {EMAIL} "])
def test_sign_in_ignores_the_case_and_padding_of_the_address(anonymous_client, user, email):
    token = sign_in(anonymous_client, email).json()["token"]

    assert fetch_profile(anonymous_client, token).json()["id"] == str(user.id)


def test_wrong_password_is_refused(anonymous_client, user):
    response = sign_in(anonymous_client, password="wrong password")

    assert describe_error(response) == (401, "invalid_credentials")


def test_unknown_address_is_indistinguishable_from_a_wrong_password(anonymous_client, user):
    unknown_response = sign_in(anonymous_client, "nobody@example.edu")
    wrong_response = sign_in(anonymous_client, password="wrong password")

    assert unknown_response.json() == wrong_response.json()


def test_account_without_a_password_refuses_every_password(anonymous_client, database):
    create_user(database, email=EMAIL)

    assert describe_error(sign_in(anonymous_client)) == (401, "invalid_credentials")


def test_password_reset_during_hashing_refuses_the_old_password(
    anonymous_client, user, receive_code, monkeypatch
):
    def reset_then_verify(*arguments):
        reset_password(anonymous_client, receive_code("password_reset"))
        return verify_password(*arguments)

    monkeypatch.setattr(email_service, "verify_password", reset_then_verify)

    assert describe_error(sign_in(anonymous_client)) == (401, "invalid_credentials")


def test_passwords_that_differ_after_72_bytes_do_not_match():
    assert not verify_password("x" * 72 + "a", hash_password("x" * 72 + "b"))


def test_composed_and_decomposed_accents_match():
    assert verify_password("cafe\u0301 au lait", hash_password("caf\u00e9 au lait"))


def test_repeated_failures_are_rate_limited(anonymous_client, user):
    fail_sign_ins(anonymous_client, MAX_ATTEMPT_COUNT)

    assert describe_error(sign_in(anonymous_client)) == (429, "rate_limited")


def test_successful_sign_in_resets_the_failure_count(anonymous_client, user):
    fail_sign_ins(anonymous_client, MAX_ATTEMPT_COUNT - 1)
    sign_in(anonymous_client)

    assert sign_in(anonymous_client).status_code == 200


def test_password_reset_resets_the_failure_count(anonymous_client, user, receive_code):
    fail_sign_ins(anonymous_client, MAX_ATTEMPT_COUNT)
    reset_password(anonymous_client, receive_code("password_reset"))

    assert sign_in(anonymous_client, password=NEW_PASSWORD).status_code == 200


def test_failures_for_one_address_do_not_lock_out_its_ip_address(
    anonymous_client, user, set_max_count
):
    set_max_count("SIGN_INS_PER_IP", MAX_ATTEMPT_COUNT + 1)
    fail_sign_ins(anonymous_client, 2 * MAX_ATTEMPT_COUNT, "classmate@example.edu")

    assert sign_in(anonymous_client).status_code == 200


def test_failures_from_one_ip_address_do_not_lock_out_the_owner(
    app, anonymous_client, user, set_max_count
):
    set_max_count("SIGN_INS_PER_EMAIL", MAX_ATTEMPT_COUNT + 1)
    fail_sign_ins(create_client_at(app, "192.0.2.1"), 2 * MAX_ATTEMPT_COUNT)

    assert sign_in(anonymous_client).status_code == 200


def test_failures_from_many_ip_addresses_are_rate_limited(app, anonymous_client, set_max_count):
    set_max_count("SIGN_INS_PER_EMAIL", 3)
    for index in range(3):
        fail_sign_ins(create_client_at(app, f"192.0.2.{index}"), 1)

    assert describe_error(sign_in(anonymous_client)) == (429, "rate_limited")


def test_attempts_on_many_addresses_are_rate_limited(anonymous_client, set_max_count):
    set_max_count("SIGN_INS_PER_IP", 3)
    for index in range(3):
        fail_sign_ins(anonymous_client, 1, f"classmate{index}@example.edu")

    assert describe_error(sign_in(anonymous_client)) == (429, "rate_limited")


def test_rate_limited_ip_address_cannot_lock_out_an_owner(
    app, anonymous_client, user, set_max_count
):
    set_max_count("SIGN_INS_PER_IP", 1)
    set_max_count("SIGN_INS_PER_EMAIL", 2)
    fail_sign_ins(create_client_at(app, "192.0.2.1"), 3)

    assert sign_in(anonymous_client).status_code == 200


def test_150_successful_sign_ins_from_one_ip_address_are_allowed(anonymous_client, user):
    responses = [sign_in(anonymous_client) for _ in range(150)]

    assert {response.status_code for response in responses} == {200}
