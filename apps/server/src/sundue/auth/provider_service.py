"""The stored steps of a provider sign-in. docs/accounts.md shows the whole flow."""

import hashlib
import hmac
import secrets
from datetime import timedelta
from http import HTTPStatus

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete

from sundue.auth.identities import resolve_user_id
from sundue.auth.models import ProviderAuthorization, ProviderGrant
from sundue.auth.schemas import ProviderAuthorizationRequest, ProviderSignInRequest, SignInResponse
from sundue.auth.service import sign_in_user
from sundue.clock import get_current_time
from sundue.database import Database
from sundue.errors import ApiError, ErrorCode
from sundue.integrations.identity_provider import AuthorizationRequest, Identity
from sundue.services import Services
from sundue.users.service import lock_user

APP_REDIRECT_URI = "sundue://auth-callback"
AUTHORIZATION_LIFETIME = timedelta(minutes=15)
GRANT_LIFETIME = timedelta(minutes=2)


class ProviderSignInFailedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.BAD_REQUEST, ErrorCode.PROVIDER_SIGN_IN_FAILED, message)


def build_callback_url(public_url: str, provider_id: str) -> str:
    """Return the redirect URI that an operator registers with the provider."""
    return f"{public_url.rstrip('/')}/auth/providers/{provider_id}/callback"


def store_authorization(
    database: Database,
    *,
    provider_id: str,
    provider_request: AuthorizationRequest,
    app_request: ProviderAuthorizationRequest,
) -> None:
    authorization = ProviderAuthorization(
        provider_id=provider_id,
        state=provider_request.state,
        nonce=provider_request.nonce,
        code_verifier=provider_request.code_verifier,
        app_code_challenge=app_request.code_challenge,
        app_redirect_uri=app_request.redirect_uri,
        time_zone=app_request.time_zone,
        expires_at=get_current_time() + AUTHORIZATION_LIFETIME,
    )
    with database.begin() as session:
        session.add(authorization)


def consume_authorization(
    database: Database, *, provider_id: str, state: str
) -> ProviderAuthorization | None:
    with database.begin() as session:
        return session.scalar(
            delete(ProviderAuthorization)
            .where(
                ProviderAuthorization.state == state,
                ProviderAuthorization.provider_id == provider_id,
                ProviderAuthorization.expires_at > get_current_time(),
            )
            .returning(ProviderAuthorization)
        )


def create_grant(
    database: Database, *, authorization: ProviderAuthorization, identity: Identity
) -> str:
    """Return a single-use code that only the holder of the app's PKCE verifier can redeem."""
    code = secrets.token_urlsafe()
    with database.begin() as session:
        grant = ProviderGrant(
            code_hash=_hash_code(code),
            user_id=resolve_user_id(session, identity, time_zone=authorization.time_zone),
            app_code_challenge=authorization.app_code_challenge,
            expires_at=get_current_time() + GRANT_LIFETIME,
        )
        session.add(grant)
    return code


def redeem_grant(services: Services, request: ProviderSignInRequest) -> SignInResponse:
    # The deletion commits first, so a wrong verifier also uses up the code.
    with services.database.begin() as session:
        grant = session.scalar(
            delete(ProviderGrant)
            .where(ProviderGrant.code_hash == _hash_code(request.code))
            .returning(ProviderGrant)
        )
    if grant is None or grant.expires_at <= get_current_time():
        raise ProviderSignInFailedError("code is unknown, used or expired")
    code_challenge = create_s256_code_challenge(request.code_verifier)
    if not hmac.compare_digest(code_challenge, grant.app_code_challenge):
        raise ProviderSignInFailedError("codeVerifier does not match codeChallenge")

    with services.database.begin() as session:
        user = lock_user(session, grant.user_id)
        return sign_in_user(session, user, token_secret=services.token_secret)


def _hash_code(code: str) -> bytes:
    return hashlib.sha256(code.encode()).digest()
