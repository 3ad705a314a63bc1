import logging
import re
from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Path, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import PlainTextResponse, RedirectResponse

from sundue.auth import provider_service
from sundue.auth.dependencies import IpAddressDep
from sundue.auth.models import ProviderAuthorization
from sundue.auth.schemas import (
    Provider,
    ProviderAuthorizationRequest,
    ProviderAuthorizationResponse,
    ProviderSignInRequest,
    SignInResponse,
)
from sundue.auth.throttling import count_provider_attempt
from sundue.errors import NotFoundError, declare_errors
from sundue.field_types import Text
from sundue.integrations.identity_provider import IdentityProvider, IdentityProviderError
from sundue.services import ServicesDep

EXPIRED_PAGE_TEXT = "This sign-in has expired. Close this page and try again in Sundue."

logger = logging.getLogger(__name__)
router = APIRouter(prefix="/auth", tags=["auth"])

ProviderId = Annotated[Text, Path(alias="id")]


async def get_provider(provider_id: ProviderId, services: ServicesDep) -> IdentityProvider:
    if provider_id not in services.identity_providers:
        raise NotFoundError("provider", provider_id)
    return services.identity_providers[provider_id]


ProviderDep = Annotated[IdentityProvider, Depends(get_provider)]


@router.get("/providers")
async def list_providers(services: ServicesDep) -> list[Provider]:
    return [
        Provider(id=provider_id, display_name=provider.display_name)
        for provider_id, provider in services.identity_providers.items()
    ]


@router.post("/providers/{id}/authorizations", responses=declare_errors(404, 429))
async def start_provider_authorization(
    provider_id: ProviderId,
    body: ProviderAuthorizationRequest,
    provider: ProviderDep,
    ip_address: IpAddressDep,
    services: ServicesDep,
) -> ProviderAuthorizationResponse:
    """Returns the provider's sign-in page, which the app opens in the system browser."""
    if not re.fullmatch(services.app_redirect_pattern, body.redirect_uri):
        raise provider_service.ProviderSignInFailedError("redirectUri is not the app's address")
    await run_in_threadpool(count_provider_attempt, services, ip_address=ip_address)
    provider_request = await provider.create_authorization_request()
    await run_in_threadpool(
        provider_service.store_authorization,
        services.database,
        provider_id=provider_id,
        provider_request=provider_request,
        app_request=body,
    )
    return ProviderAuthorizationResponse(authorization_url=provider_request.url)


@router.get("/providers/{id}/callback", include_in_schema=False)
async def handle_provider_callback(
    provider_id: ProviderId,
    provider: ProviderDep,
    services: ServicesDep,
    state: Text = "",
    code: Text = "",
    error: Text = "",
) -> Response:
    """The provider sends the student's browser here. The app never calls it."""
    authorization = await run_in_threadpool(
        provider_service.consume_authorization,
        services.database,
        provider_id=provider_id,
        state=state,
    )
    if authorization is None:
        return PlainTextResponse(EXPIRED_PAGE_TEXT, HTTPStatus.BAD_REQUEST)
    if not code:
        return _redirect_to_app(authorization, error=error)
    try:
        identity = await provider.fetch_identity(
            code=code, code_verifier=authorization.code_verifier, nonce=authorization.nonce
        )
    except IdentityProviderError as provider_error:
        logger.warning("sign-in failed for provider_id=%s: %s", provider_id, provider_error)
        return _redirect_to_app(authorization, error="server_error")
    grant_code = await run_in_threadpool(
        provider_service.create_grant,
        services.database,
        authorization=authorization,
        identity=identity,
    )
    return _redirect_to_app(authorization, code=grant_code)


@router.post("/provider-sign-in", responses=declare_errors(401))
def sign_in_with_provider(body: ProviderSignInRequest, services: ServicesDep) -> SignInResponse:
    """Exchanges the code from the redirect for a token, which never appears in a URL."""
    return provider_service.redeem_grant(services, body)


def _redirect_to_app(authorization: ProviderAuthorization, **query: str) -> RedirectResponse:
    url = f"{authorization.app_redirect_uri}?{urlencode(query)}"
    return RedirectResponse(url, HTTPStatus.SEE_OTHER)
