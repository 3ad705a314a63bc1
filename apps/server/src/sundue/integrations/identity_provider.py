from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from json import JSONDecodeError
from typing import Protocol

from authlib.integrations.starlette_client import OAuth, OAuthError
from httpx2 import HTTPError

from sundue.errors import ServiceUnavailableError

REQUEST_TIMEOUT_SECONDS = 10


@dataclass(frozen=True, repr=False)
class AuthorizationRequest:
    url: str
    state: str
    nonce: str
    code_verifier: str


@dataclass(frozen=True)
class Identity:
    issuer: str
    subject: str = field(repr=False)
    # None unless the provider marks the address as verified.
    verified_email: str | None = field(repr=False)
    name: str | None = field(repr=False)


class IdentityProviderError(ServiceUnavailableError):
    """The provider is unreachable, refused the code or returned an invalid ID token."""


class IdentityProvider(Protocol):
    @property
    def display_name(self) -> str: ...

    async def create_authorization_request(self) -> AuthorizationRequest:
        """Start the authorization code flow. Raises IdentityProviderError."""

    async def fetch_identity(self, *, code: str, code_verifier: str, nonce: str) -> Identity:
        """Exchange `code` and validate the ID token. Raises IdentityProviderError."""


class OidcIdentityProvider:
    """Any OpenID Connect issuer that publishes a discovery document."""

    def __init__(
        self,
        *,
        display_name: str,
        issuer_url: str,
        client_id: str,
        client_secret: str,
        callback_url: str,
    ) -> None:
        self.display_name = display_name
        self._callback_url = callback_url
        self._client_id = client_id
        self._client = OAuth().register(
            "oidc",
            client_id=client_id,
            client_secret=client_secret,
            server_metadata_url=f"{issuer_url.rstrip('/')}/.well-known/openid-configuration",
            client_kwargs={
                "scope": "openid email profile",
                "code_challenge_method": "S256",
                "timeout": REQUEST_TIMEOUT_SECONDS,
            },
        )

    async def create_authorization_request(self) -> AuthorizationRequest:
        with _translate_errors():
            request = await self._client.create_authorization_url(self._callback_url)
        return AuthorizationRequest(
            url=request["url"],
            state=request["state"],
            nonce=request["nonce"],
            code_verifier=request["code_verifier"],
        )

    async def fetch_identity(self, *, code: str, code_verifier: str, nonce: str) -> Identity:
        with _translate_errors():
            token = await self._client.fetch_access_token(
                self._callback_url, code=code, code_verifier=code_verifier
            )
            claims = await self._client.parse_id_token(
                token,
                nonce,
                claims_options={"aud": {"essential": True, "values": [self._client_id]}},
            )
        if claims is None:
            raise IdentityProviderError("the token response has no id_token")
        return Identity(
            issuer=claims["iss"],
            subject=claims["sub"],
            verified_email=claims.get("email") if claims.get("email_verified") is True else None,
            name=claims.get("given_name") or claims.get("name"),
        )


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except OAuthError as error:
        raise IdentityProviderError(f"the OAuth flow failed with error={error.error}") from error
    except (HTTPError, JSONDecodeError) as error:
        raise IdentityProviderError(f"the request raised {type(error).__name__}") from error
