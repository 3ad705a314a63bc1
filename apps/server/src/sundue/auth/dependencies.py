from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sundue.auth.service import authenticate_token
from sundue.auth.tokens import TokenClaims
from sundue.services import ServicesDep

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


def require_sign_in(credentials: BearerCredentials, services: ServicesDep) -> TokenClaims:
    return authenticate_token(services, credentials.credentials)


async def get_ip_address(request: Request) -> str:
    """Uvicorn substitutes X-Forwarded-For when the peer is in `--forwarded-allow-ips`."""
    return request.client.host if request.client else ""


IpAddressDep = Annotated[str, Depends(get_ip_address)]
SignInDep = Annotated[TokenClaims, Depends(require_sign_in)]
