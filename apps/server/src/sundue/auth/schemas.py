from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from sundue.auth.models import EmailCodePurpose
from sundue.field_types import Text, TimeZoneName
from sundue.limits import MAX_URL_LENGTH
from sundue.schemas import ApiModel
from sundue.users.schemas import DisplayName, User

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
EMAIL_CODE_LENGTH = 6
EMAIL_CODE_PATTERN = rf"^[0-9]{{{EMAIL_CODE_LENGTH}}}$"
# RFC 7636, sections 4.1 and 4.2.
PKCE_VALUE_PATTERN = r"^[A-Za-z0-9._~-]{43,128}$"

# EmailStr lowercases only the domain.
EmailAddress = Annotated[EmailStr, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(str.lower)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
EmailCodeDigits = Annotated[str, Field(pattern=EMAIL_CODE_PATTERN)]
PkceValue = Annotated[str, Field(pattern=PKCE_VALUE_PATTERN)]


class SignInRequest(ApiModel):
    email: EmailAddress
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH, repr=False)


class SignInResponse(ApiModel):
    token: str = Field(repr=False)
    user: User


class EmailCodeRequest(ApiModel):
    email: EmailAddress
    purpose: EmailCodePurpose


class SignUpRequest(ApiModel):
    email: EmailAddress
    code: EmailCodeDigits = Field(repr=False)
    password: NewPassword = Field(repr=False)
    display_name: DisplayName
    time_zone: TimeZoneName


class PasswordResetRequest(ApiModel):
    email: EmailAddress
    code: EmailCodeDigits = Field(repr=False)
    password: NewPassword = Field(repr=False)


class Provider(ApiModel):
    id: str
    display_name: str


class ProviderAuthorizationRequest(ApiModel):
    code_challenge: PkceValue
    """The S256 challenge of the app's own PKCE verifier."""
    redirect_uri: Annotated[Text, Field(max_length=MAX_URL_LENGTH)]
    """The app's address. The browser returns to it with `code` or `error` in the query."""
    time_zone: TimeZoneName
    """The time zone of the account, if this sign-in creates one."""


class ProviderAuthorizationResponse(ApiModel):
    authorization_url: str


class ProviderSignInRequest(ApiModel):
    code: Annotated[Text, Field(min_length=1, max_length=128)] = Field(repr=False)
    code_verifier: PkceValue = Field(repr=False)
