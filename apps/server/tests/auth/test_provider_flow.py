from datetime import timedelta

import pytest
from joserfc.jwk import ECKey
from sqlalchemy import update

from dev.identity_providers import create_identity_providers
from dev.live_api import find_free_port
from sundue.auth.models import ProviderAuthorization
from tests.auth.builders import (
    describe_error,
    fetch_app_redirect_url,
    fetch_callback_url,
    fetch_grant_code,
    fetch_profile,
    parse_query,
    redeem_grant,
    sign_in_with_provider,
    start_authorization,
)

SIGN_IN_FAILED = (400, "provider_sign_in_failed")
FAILURE_REDIRECT_URL = "sundue://auth-callback?error=server_error"


def test_configured_providers_are_listed(anonymous_client):
    response = anonymous_client.get("/auth/providers")

    assert response.json() == [{"id": "campus", "displayName": "campus account"}]


def test_flow_ends_with_a_working_token(anonymous_client):
    token = sign_in_with_provider(anonymous_client)["token"]

    assert fetch_profile(anonymous_client, token).status_code == 200


def test_redirect_to_the_app_holds_no_token(anonymous_client):
    [value] = parse_query(fetch_app_redirect_url(anonymous_client)).values()

    assert fetch_profile(anonymous_client, value).status_code == 401


def test_unknown_provider_is_not_found(anonymous_client):
    assert describe_error(start_authorization(anonymous_client, "other")) == (404, "not_found")


def test_unreachable_provider_is_unavailable(anonymous_client, identity_providers):
    closed_url = f"http://127.0.0.1:{find_free_port()}"
    identity_providers.update(create_identity_providers(public_url="", issuer_url=closed_url))

    assert describe_error(start_authorization(anonymous_client)) == (503, "service_unavailable")


@pytest.mark.parametrize("redirect_uri", ["other://auth-callback", "sundue://auth-callback/other"])
def test_redirect_uri_of_another_app_is_refused(anonymous_client, redirect_uri):
    response = start_authorization(anonymous_client, redirectUri=redirect_uri)

    assert describe_error(response) == SIGN_IN_FAILED


def test_denial_at_the_provider_returns_to_the_app(anonymous_client):
    callback_url = fetch_callback_url(anonymous_client, decision="deny")

    redirect_url = fetch_app_redirect_url(anonymous_client, callback_url)

    assert redirect_url == "sundue://auth-callback?error=access_denied"


def test_wrong_state_is_refused(anonymous_client):
    callback_url = fetch_callback_url(anonymous_client).replace("state=", "state=x")

    assert anonymous_client.get(callback_url, follow_redirects=False).status_code == 400


def test_reused_state_is_refused(anonymous_client):
    callback_url = fetch_callback_url(anonymous_client)
    fetch_app_redirect_url(anonymous_client, callback_url)

    assert anonymous_client.get(callback_url, follow_redirects=False).status_code == 400


def test_expired_state_is_refused(anonymous_client, time_machine):
    callback_url = fetch_callback_url(anonymous_client)
    time_machine.move_to(timedelta(minutes=15))

    assert anonymous_client.get(callback_url, follow_redirects=False).status_code == 400


def test_state_of_another_provider_is_refused(anonymous_client, identity_providers):
    identity_providers["other"] = identity_providers["campus"]
    callback_url = fetch_callback_url(anonymous_client).replace("/campus/", "/other/")

    assert anonymous_client.get(callback_url, follow_redirects=False).status_code == 400


@pytest.mark.parametrize(
    "claims", [{"nonce": "other"}, {"aud": "other"}, {"iss": "other"}, {"exp": 1}], ids=str
)
def test_id_token_with_a_wrong_claim_is_refused(anonymous_client, oidc_provider, claims):
    oidc_provider.claims |= claims

    assert fetch_app_redirect_url(anonymous_client) == FAILURE_REDIRECT_URL


def test_id_token_with_a_wrong_signature_is_refused(anonymous_client, oidc_provider, monkeypatch):
    # The first sign-in caches the genuine public key under the same key id.
    sign_in_with_provider(anonymous_client)
    other_key = ECKey.generate_key(parameters={"kid": oidc_provider.signing_key.kid})
    monkeypatch.setattr(oidc_provider, "signing_key", other_key)

    assert fetch_app_redirect_url(anonymous_client) == FAILURE_REDIRECT_URL


def test_wrong_server_verifier_is_refused(anonymous_client, database):
    callback_url = fetch_callback_url(anonymous_client)
    with database.begin() as session:
        session.execute(update(ProviderAuthorization).values(code_verifier="x" * 43))

    assert fetch_app_redirect_url(anonymous_client, callback_url) == FAILURE_REDIRECT_URL


def test_wrong_app_verifier_is_refused(anonymous_client):
    response = redeem_grant(anonymous_client, fetch_grant_code(anonymous_client), "x" * 43)

    assert describe_error(response) == SIGN_IN_FAILED


def test_reused_grant_code_is_refused(anonymous_client):
    code = fetch_grant_code(anonymous_client)
    redeem_grant(anonymous_client, code)

    assert describe_error(redeem_grant(anonymous_client, code)) == SIGN_IN_FAILED


def test_expired_grant_code_is_refused(anonymous_client, time_machine):
    code = fetch_grant_code(anonymous_client)
    time_machine.move_to(timedelta(minutes=2))

    assert describe_error(redeem_grant(anonymous_client, code)) == SIGN_IN_FAILED
