from sundue.users.models import User
from tests.auth.builders import (
    describe_error,
    fetch_grant_code,
    redeem_grant,
    sign_in_with_provider,
    sign_up,
)
from tests.builders import create_signed_in_client

ACCOUNT_DELETED = (401, "account_deleted")


def list_courses(client, token):
    return client.get("/courses", headers={"Authorization": f"Bearer {token}"}).json()


def test_deletion_revokes_every_device_before_the_purge(app, user, client):
    second_client = create_signed_in_client(app, user)

    client.delete("/account")

    assert describe_error(second_client.get("/me")) == ACCOUNT_DELETED


def test_device_learns_of_the_deletion_after_the_purge(client, run_pending_tasks):
    client.delete("/account")
    run_pending_tasks()

    assert describe_error(client.get("/me")) == ACCOUNT_DELETED


def test_deletion_sets_deletion_requested_at(database, user, client):
    client.delete("/account")

    with database.begin() as session:
        assert session.get(User, user.id).deletion_requested_at is not None


def test_address_is_free_for_an_empty_account_before_the_purge(
    anonymous_client, client, course, task_queue, receive_code
):
    client.delete("/account")
    task_queue.pending_tasks.clear()

    token = sign_up(anonymous_client, receive_code("sign_up")).json()["token"]

    assert list_courses(anonymous_client, token) == []


def test_identity_is_free_for_an_empty_account_before_the_purge(anonymous_client, client, course):
    sign_in_with_provider(anonymous_client)
    client.delete("/account")

    token = sign_in_with_provider(anonymous_client)["token"]

    assert list_courses(anonymous_client, token) == []


def test_purge_keeps_a_new_account_with_the_same_address(
    anonymous_client, client, run_pending_tasks
):
    client.delete("/account")
    token = sign_in_with_provider(anonymous_client)["token"]

    run_pending_tasks()

    assert list_courses(anonymous_client, token) == []


def test_provider_sign_in_that_was_in_flight_is_refused(anonymous_client, client):
    code = fetch_grant_code(anonymous_client)
    client.delete("/account")

    assert describe_error(redeem_grant(anonymous_client, code)) == ACCOUNT_DELETED
