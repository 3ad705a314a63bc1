import asyncio
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Protocol

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail, SecretStr

SENDER_NAME = "Sundue"
SMTP_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class Email:
    recipient: str = field(repr=False)
    subject: str = field(repr=False)
    body: str = field(repr=False)


class MailDeliveryError(Exception):
    """The mail server did not accept an email. The message holds no address or content."""


class Mailer(Protocol):
    def send_email(self, email: Email) -> None:
        """Deliver `email` as plain text. Raises MailDeliveryError."""


class SmtpSecurity(StrEnum):
    TLS = "tls"
    STARTTLS = "starttls"
    NONE = "none"


class SmtpMailer:
    def __init__(
        self,
        *,
        host: str,
        port: int,
        security: SmtpSecurity,
        sender_address: str,
        username: str = "",
        password: str = "",
    ) -> None:
        config = ConnectionConfig(
            MAIL_SERVER=host,
            MAIL_PORT=port,
            MAIL_SSL_TLS=security is SmtpSecurity.TLS,
            MAIL_STARTTLS=security is SmtpSecurity.STARTTLS,
            MAIL_FROM=sender_address,
            MAIL_FROM_NAME=SENDER_NAME,
            MAIL_USERNAME=username,
            MAIL_PASSWORD=SecretStr(password),
            USE_CREDENTIALS=bool(username),
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
        self._client = FastMail(config)

    def send_email(self, email: Email) -> None:
        message = MessageSchema(
            recipients=[NameEmail("", email.recipient)],
            subject=email.subject,
            body=email.body,
            subtype=MessageType.plain,
        )
        try:
            asyncio.run(self._client.send_message(message))
        except (ConnectionErrors, SMTPException) as error:
            raise MailDeliveryError("the SMTP server did not accept the email") from error
