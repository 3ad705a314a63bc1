"""The production settings. Each is read from the environment variable of its name in upper case."""

from ipaddress import ip_address
from typing import Annotated
from urllib.parse import urlsplit

from pydantic import (
    AfterValidator,
    BaseModel,
    EmailStr,
    Field,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_core import ErrorDetails, PydanticCustomError
from pydantic_settings import BaseSettings, SettingsConfigDict

from sundue.integrations.mailer import SmtpSecurity

NESTED_DELIMITER = "__"
# RFC 7518 requires an HS256 key of at least 256 bits.
MIN_TOKEN_SECRET_LENGTH = 32


def _is_loopback_host(host: str) -> bool:
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"


def _require_tls_url(value: str) -> str:
    url = urlsplit(value)
    allowed_schemes = ("https", "http") if _is_loopback_host(url.hostname or "") else ("https",)
    if not url.hostname or url.scheme not in allowed_schemes:
        raise PydanticCustomError("tls_required", "URL must use https, or http on loopback")
    return value


TlsUrl = Annotated[str, AfterValidator(_require_tls_url)]


class OidcProviderSettings(BaseModel):
    display_name: str
    issuer_url: TlsUrl
    client_id: str
    client_secret: SecretStr


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_ignore_empty=True, env_nested_delimiter=NESTED_DELIMITER, str_strip_whitespace=True
    )

    public_url: TlsUrl
    token_secret: SecretStr = Field(min_length=MIN_TOKEN_SECRET_LENGTH)
    database_url: SecretStr
    celery_broker_url: SecretStr
    celery_key_prefix: str = "sundue:"

    s3_endpoint_url: TlsUrl
    s3_region: str
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr

    smtp_host: str
    smtp_port: int
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender_address: EmailStr

    chat_model_url: TlsUrl
    chat_model_name: str
    chat_model_api_key: SecretStr

    oidc_providers: dict[str, OidcProviderSettings] = {}

    @field_validator("smtp_security")
    @classmethod
    def _require_smtp_tls(cls, security: SmtpSecurity, info: ValidationInfo) -> SmtpSecurity:
        if security is SmtpSecurity.NONE and not _is_loopback_host(info.data.get("smtp_host", "")):
            raise PydanticCustomError("tls_required", "'none' requires SMTP_HOST on loopback")
        return security


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        # The original error quotes the values, secrets included.
        lines = ["Invalid settings (see .env.example):", *map(_format_error, error.errors())]
        raise SystemExit("\n".join(lines)) from None


def _format_error(error: ErrorDetails) -> str:
    variable_name = NESTED_DELIMITER.join(map(str, error["loc"])).upper()
    return f"  {variable_name}: {error['msg']}"
