"""Connects the real OpenID Connect adapter to the local provider that the dev API serves."""

from dev.oidc_provider import CLIENT_ID, CLIENT_SECRET
from sundue.auth.provider_service import build_callback_url
from sundue.integrations.identity_provider import IdentityProvider, OidcIdentityProvider

PROVIDER_ID = "campus"


def create_identity_providers(*, public_url: str, issuer_url: str) -> dict[str, IdentityProvider]:
    provider = OidcIdentityProvider(
        display_name="campus account",
        issuer_url=issuer_url,
        client_id=CLIENT_ID,
        client_secret=CLIENT_SECRET,
        callback_url=build_callback_url(public_url, PROVIDER_ID),
    )
    return {PROVIDER_ID: provider}
