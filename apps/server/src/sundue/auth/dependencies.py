from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sundue.auth.service import authenticate_token
from sundue.auth.tokens import TokenClaims
from sundue.services import ServicesDep

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


def require_sign_in(credentials: BearerCredentials, services: ServicesDep) -> TokenClaims:
    return authenticate_token(services, credentials.credentials)


SignInDep = Annotated[TokenClaims, Depends(require_sign_in)]
