from dataclasses import dataclass
from uuid import UUID

import jwt

from sundue.errors import ErrorCode, UnauthorizedError

SIGNING_ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    """A token has no expiry of its own: its sign-in record decides."""

    user_id: UUID
    sign_in_id: UUID


def encode_token(claims: TokenClaims, token_secret: str) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.sign_in_id)}
    return jwt.encode(payload, _load_key(token_secret), SIGNING_ALGORITHM)


def decode_token(token: str, token_secret: str) -> TokenClaims:
    try:
        payload = jwt.decode(
            token, _load_key(token_secret), [SIGNING_ALGORITHM], options={"require": ["sub", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "the bearer token is invalid") from error
    return TokenClaims(user_id=UUID(payload["sub"]), sign_in_id=UUID(payload["sid"]))


def _load_key(token_secret: str) -> jwt.Key:
    return jwt.Key.load(token_secret, SIGNING_ALGORITHM)
