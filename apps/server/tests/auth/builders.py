from urllib.parse import parse_qsl, urlsplit

import httpx2
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from dev.identity_providers import PROVIDER_ID
from sundue.auth.provider_service import APP_REDIRECT_URI

EMAIL = "robin@example.edu"
PASSWORD = "correct horse battery"
NEW_PASSWORD = "a different password"
CODE_VERIFIER = "v" * 43


def describe_error(response):
    return response.status_code, response.json()["code"]


def fetch_profile(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


def sign_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": email, "password": password})


def request_code(client, purpose, email=EMAIL):
    return client.post("/auth/email-codes", json={"email": email, "purpose": purpose})


def sign_up(client, code, **overrides):
    body = {
        "email": EMAIL,
        "code": code,
        "password": PASSWORD,
        "displayName": "Robin",
        "timeZone": "Europe/Berlin",
    }
    return client.post("/auth/sign-up", json=body | overrides)


def reset_password(client, code, email=EMAIL):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset-password", json=body)


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def start_authorization(client, provider_id=PROVIDER_ID, **overrides):
    body = {
        "codeChallenge": create_s256_code_challenge(CODE_VERIFIER),
        "redirectUri": APP_REDIRECT_URI,
        "timeZone": "Europe/Berlin",
    }
    return client.post(f"/auth/providers/{provider_id}/authorizations", json=body | overrides)


def fetch_callback_url(client, decision="allow"):
    """Start a sign-in and answer the provider's consent page."""
    authorization_url = start_authorization(client).json()["authorizationUrl"]
    response = httpx2.post(authorization_url, data={"decision": decision}, trust_env=False)
    return response.headers["Location"]


def fetch_app_redirect_url(client, callback_url=None):
    response = client.get(callback_url or fetch_callback_url(client), follow_redirects=False)
    return response.headers["Location"]


def fetch_grant_code(client):
    return parse_query(fetch_app_redirect_url(client))["code"]


def redeem_grant(client, code, code_verifier=CODE_VERIFIER):
    return client.post("/auth/provider-sign-in", json={"code": code, "codeVerifier": code_verifier})


def sign_in_with_provider(client):
    return redeem_grant(client, fetch_grant_code(client)).json()
