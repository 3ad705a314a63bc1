from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import Mock

import pytest

from sundue.auth.throttling import DAILY_CODES_PER_EMAIL, HOURLY_CODES_PER_EMAIL
from sundue.integrations.mailer import MailDeliveryError
from tests.auth.builders import EMAIL, describe_error, request_code, reset_password, sign_up

CODE_EXPIRED = (400, "email_code_expired")
CODE_INVALID = (400, "invalid_email_code")


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_code_is_sent_to_the_normalized_address(mailer, receive_code):
    receive_code("sign_up", " Robin@Example.EDU ")

    assert [email.recipient for email in mailer.sent_emails] == [EMAIL]


@pytest.mark.parametrize("purpose", ["sign_up", "password_reset"])
@pytest.mark.parametrize("email", [EMAIL, "nobody@example.edu"])
def test_code_request_does_not_reveal_an_account(anonymous_client, user, purpose, email):
    assert request_code(anonymous_client, purpose, email).status_code == 204


@pytest.mark.parametrize(
    ("purpose", "submit_code"), [("sign_up", sign_up), ("password_reset", reset_password)]
)
@pytest.mark.parametrize("email", [EMAIL, "nobody@example.edu"])
def test_wrong_code_does_not_reveal_an_account(
    anonymous_client, user, receive_code, purpose, submit_code, email
):
    wrong_code = build_wrong_code(receive_code(purpose, email))

    response = submit_code(anonymous_client, wrong_code, email=email)

    assert describe_error(response) == CODE_INVALID


@pytest.mark.parametrize(("failure_count", "expected_status_code"), [(4, 201), (5, 400)])
def test_code_allows_five_attempts(
    anonymous_client, receive_code, failure_count, expected_status_code
):
    code = receive_code("sign_up")
    for _ in range(failure_count):
        sign_up(anonymous_client, build_wrong_code(code))

    assert sign_up(anonymous_client, code).status_code == expected_status_code


def test_attempt_limit_holds_for_concurrent_requests(anonymous_client, receive_code):
    wrong_code = build_wrong_code(receive_code("sign_up"))

    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(sign_up, [anonymous_client] * 8, [wrong_code] * 8)

    assert list(map(describe_error, responses)).count(CODE_INVALID) == 5


@pytest.mark.parametrize(("age_minutes", "expected_status_code"), [(9, 201), (10, 400)])
def test_code_expires_after_ten_minutes(
    anonymous_client, receive_code, time_machine, age_minutes, expected_status_code
):
    code = receive_code("sign_up")
    time_machine.move_to(timedelta(minutes=age_minutes))

    assert sign_up(anonymous_client, code).status_code == expected_status_code


def test_reused_code_is_refused(anonymous_client, user, receive_code):
    code = receive_code("password_reset")
    reset_password(anonymous_client, code)

    assert describe_error(reset_password(anonymous_client, code)) == CODE_EXPIRED


def test_only_one_concurrent_use_of_a_code_succeeds(anonymous_client, user, receive_code):
    code = receive_code("password_reset")

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(reset_password, [anonymous_client] * 4, [code] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_new_code_replaces_the_previous_one(anonymous_client, receive_code):
    previous_code = receive_code("sign_up")
    receive_code("sign_up")

    assert describe_error(sign_up(anonymous_client, previous_code)) == CODE_INVALID


def test_sign_up_code_does_not_reset_a_password(anonymous_client, user, receive_code):
    response = reset_password(anonymous_client, receive_code("sign_up"))

    assert describe_error(response) == CODE_EXPIRED


def test_code_of_another_address_is_refused(anonymous_client, receive_code):
    response = sign_up(anonymous_client, receive_code("sign_up", "classmate@example.edu"))

    assert describe_error(response) == CODE_EXPIRED


@pytest.mark.parametrize("limit", [HOURLY_CODES_PER_EMAIL, DAILY_CODES_PER_EMAIL])
def test_code_requests_are_rate_limited_per_address(anonymous_client, time_machine, limit):
    time_machine.move_to(timedelta())
    for _ in range(limit.max_count):
        request_code(anonymous_client, "sign_up").raise_for_status()
        time_machine.shift(limit.window / (limit.max_count + 1))

    assert describe_error(request_code(anonymous_client, "sign_up")) == (429, "rate_limited")


def test_class_behind_one_ip_address_can_request_codes(anonymous_client):
    emails = [f"classmate{index}@example.edu" for index in range(40)]

    responses = [request_code(anonymous_client, "sign_up", email) for email in emails]

    assert {response.status_code for response in responses} == {204}


def test_code_that_was_replaced_while_queued_is_not_sent(anonymous_client, mailer, receive_code):
    request_code(anonymous_client, "sign_up")

    receive_code("sign_up")

    assert len(mailer.sent_emails) == 1


@pytest.mark.usefixtures("run_pending_tasks")
def test_failed_delivery_is_retried_with_the_same_code(anonymous_client, mailer, task_queue):
    mailer.send_email = Mock(side_effect=[MailDeliveryError, None])
    request_code(anonymous_client, "sign_up")
    [(task, arguments)] = task_queue.pending_tasks

    task.apply(arguments)

    failed_call, retried_call = mailer.send_email.call_args_list
    assert retried_call == failed_call
