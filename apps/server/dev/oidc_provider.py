"""A minimal OpenID Connect provider that signs in any address, for development and tests.

It keeps its state in memory, so it runs in one process.
"""

import secrets
import time
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Annotated, Any, Literal
from urllib.parse import urlencode

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import APIRouter, Depends, FastAPI, Form, Query, Request
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from fastapi.security import HTTPBasic, HTTPBasicCredentials
from joserfc import jwt
from joserfc.jwk import ECKey
from pydantic import BaseModel

from dev.logins import PROVIDER_EMAIL

CLIENT_ID = "sundue-dev"
CLIENT_SECRET = "sundue-dev-client-secret"
SIGNING_ALGORITHM = "ES256"
ID_TOKEN_LIFETIME_SECONDS = 300
USER_NAME = "Casey"
CONSENT_PAGE = f"""<!doctype html>
<meta name="viewport" content="width=device-width">
<title>Example University</title>
<body style="font: 16px system-ui; padding: 24px">
<h1>Example University</h1>
<p>This local provider signs in any address without a password.</p>
<form method="post">
  <p><label>Email <input name="email" value="{PROVIDER_EMAIL}"></label></p>
  <button name="decision" value="allow">Continue</button>
  <button name="decision" value="deny">Cancel</button>
</form>"""


class AuthorizationQuery(BaseModel):
    response_type: Literal["code"]
    code_challenge_method: Literal["S256"]
    code_challenge: str
    redirect_uri: str
    state: str
    nonce: str


class TokenForm(BaseModel):
    grant_type: Literal["authorization_code"]
    code: str
    code_verifier: str
    redirect_uri: str


@dataclass(frozen=True)
class Consent:
    email: str
    query: AuthorizationQuery


@dataclass
class OidcProvider:
    issuer_url: str
    # These override the ID token's claims, so a test can make it invalid.
    claims: dict[str, Any] = field(default_factory=dict)
    signing_key: ECKey = field(default_factory=lambda: ECKey.generate_key(auto_kid=True))
    consents_by_code: dict[str, Consent] = field(default_factory=dict)


def get_provider(request: Request) -> OidcProvider:
    provider: OidcProvider = request.app.state.provider
    return provider


ProviderDep = Annotated[OidcProvider, Depends(get_provider)]
router = APIRouter()


def create_oidc_app(provider: OidcProvider) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.provider = provider
    app.include_router(router)
    return app


@router.get("/.well-known/openid-configuration")
def get_configuration(provider: ProviderDep) -> dict[str, Any]:
    return {
        "issuer": provider.issuer_url,
        "authorization_endpoint": f"{provider.issuer_url}/authorize",
        "token_endpoint": f"{provider.issuer_url}/token",
        "jwks_uri": f"{provider.issuer_url}/keys",
        "response_types_supported": ["code"],
        "subject_types_supported": ["public"],
        "id_token_signing_alg_values_supported": [SIGNING_ALGORITHM],
    }


@router.get("/keys")
def get_keys(provider: ProviderDep) -> dict[str, Any]:
    return {"keys": [provider.signing_key.as_dict(private=False)]}


@router.get("/authorize")
def show_consent_page() -> HTMLResponse:
    return HTMLResponse(CONSENT_PAGE)


@router.post("/authorize")
def record_decision(
    query: Annotated[AuthorizationQuery, Query()],
    decision: Annotated[Literal["allow", "deny"], Form()],
    provider: ProviderDep,
    email: Annotated[str, Form()] = PROVIDER_EMAIL,
) -> RedirectResponse:
    result = {"error": "access_denied"}
    if decision == "allow":
        result = {"code": secrets.token_urlsafe()}
        provider.consents_by_code[result["code"]] = Consent(email, query)
    url = f"{query.redirect_uri}?{urlencode({**result, 'state': query.state})}"
    return RedirectResponse(url, HTTPStatus.SEE_OTHER)


@router.post("/token")
def issue_tokens(
    form: Annotated[TokenForm, Form()],
    client: Annotated[HTTPBasicCredentials, Depends(HTTPBasic())],
    provider: ProviderDep,
) -> JSONResponse:
    if (client.username, client.password) != (CLIENT_ID, CLIENT_SECRET):
        return JSONResponse({"error": "invalid_client"}, HTTPStatus.UNAUTHORIZED)
    consent = provider.consents_by_code.pop(form.code, None)
    if (
        consent is None
        or consent.query.redirect_uri != form.redirect_uri
        or consent.query.code_challenge != create_s256_code_challenge(form.code_verifier)
    ):
        return JSONResponse({"error": "invalid_grant"}, HTTPStatus.BAD_REQUEST)
    return JSONResponse(
        {
            "token_type": "Bearer",
            "access_token": secrets.token_urlsafe(),
            "id_token": _encode_id_token(provider, consent),
        }
    )


def _encode_id_token(provider: OidcProvider, consent: Consent) -> str:
    issued_at = int(time.time())
    claims = {
        "iss": provider.issuer_url,
        "aud": CLIENT_ID,
        "iat": issued_at,
        "exp": issued_at + ID_TOKEN_LIFETIME_SECONDS,
        "nonce": consent.query.nonce,
        "sub": consent.email,
        "email": consent.email,
        "email_verified": True,
        "name": USER_NAME,
        **provider.claims,
    }
    header = {"alg": SIGNING_ALGORITHM, "kid": provider.signing_key.kid}
    return jwt.encode(header, claims, provider.signing_key)
