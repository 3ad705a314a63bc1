from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest

from sundue.auth.identities import resolve_user_id
from sundue.integrations.identity_provider import Identity
from tests.auth.builders import EMAIL, sign_in_with_provider

IDENTITY = Identity(issuer="first-issuer", subject="1", verified_email=None, name="Robin")


def resolve_identity(database, identity):
    with database.begin() as session:
        return resolve_user_id(session, identity, time_zone="UTC")


def test_first_sign_in_creates_an_account(anonymous_client):
    profile = sign_in_with_provider(anonymous_client)["user"]

    expected_fields = {"email": EMAIL, "displayName": "Casey", "timeZone": "Europe/Berlin"}
    assert profile.items() >= expected_fields.items()


@pytest.mark.parametrize(("name", "expected_name"), [(" ", "Student"), ("x" * 200, "x" * 80)])
def test_provider_name_is_fitted_to_the_profile(
    anonymous_client, oidc_provider, name, expected_name
):
    oidc_provider.claims["name"] = name

    assert sign_in_with_provider(anonymous_client)["user"]["displayName"] == expected_name


def test_verified_email_joins_the_existing_account(anonymous_client, oidc_provider, user):
    oidc_provider.claims["email"] = EMAIL.upper()

    assert sign_in_with_provider(anonymous_client)["user"]["id"] == str(user.id)


@pytest.mark.parametrize("email_verified", [False, None, "false"])
def test_unverified_email_does_not_join_an_account(
    anonymous_client, oidc_provider, user, email_verified
):
    oidc_provider.claims["email_verified"] = email_verified

    assert sign_in_with_provider(anonymous_client)["user"]["id"] != str(user.id)


def test_unverified_email_is_not_stored(anonymous_client, oidc_provider):
    oidc_provider.claims["email_verified"] = False

    assert sign_in_with_provider(anonymous_client)["user"]["email"] is None


def test_identity_keeps_its_account_when_its_email_changes(
    anonymous_client, oidc_provider, other_user
):
    user_id = sign_in_with_provider(anonymous_client)["user"]["id"]
    oidc_provider.claims["email"] = other_user.email

    assert sign_in_with_provider(anonymous_client)["user"]["id"] == user_id


def test_same_subject_at_another_issuer_has_its_own_account(database):
    user_id = resolve_identity(database, IDENTITY)

    assert resolve_identity(database, replace(IDENTITY, issuer="second-issuer")) != user_id


def test_concurrent_first_sign_ins_share_one_account(database):
    with ThreadPoolExecutor(4) as executor:
        user_ids = set(executor.map(resolve_identity, [database] * 4, [IDENTITY] * 4))

    assert len(user_ids) == 1
