from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from sundue.schemas import ApiModel
from sundue.users.schemas import User

MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 128

# EmailStr lowercases only the domain.
EmailAddress = Annotated[EmailStr, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(str.lower)]


class SignInRequest(ApiModel):
    email: EmailAddress
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH, repr=False)


class SignInResponse(ApiModel):
    token: str
    user: User
