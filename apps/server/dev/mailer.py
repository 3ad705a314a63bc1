"""Prints each email, and keeps the last one per recipient for the end-to-end tests."""

import re
from pathlib import Path
from urllib.parse import quote

from fastapi import APIRouter

from dev.settings import DevSettings
from sundue.auth.schemas import EMAIL_CODE_LENGTH, EmailAddress
from sundue.errors import NotFoundError
from sundue.integrations.mailer import Email

EMAIL_CODE = re.compile(rf"\b\d{{{EMAIL_CODE_LENGTH}}}\b")

router = APIRouter(prefix="/dev", include_in_schema=False)


class PrintingMailer:
    def __init__(self, settings: DevSettings) -> None:
        self._settings = settings

    def send_email(self, email: Email) -> None:
        print(f"To: {email.recipient}\nSubject: {email.subject}\n\n{email.body}\n")
        # The worker sends and the API reads, so the email passes through a file.
        path = _get_email_path(self._settings, email.recipient)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(email.body, encoding="utf-8")


@router.delete("/email-codes/{email}")
def pop_email_code(email: EmailAddress) -> str:
    """Return the last code sent to `email`, once. Answers 404 until the worker has sent one."""
    path = _get_email_path(DevSettings(), email)
    match = EMAIL_CODE.search(path.read_text(encoding="utf-8")) if path.exists() else None
    if match is None:
        raise NotFoundError("email code", email)
    path.unlink()
    return match.group()


def _get_email_path(settings: DevSettings, recipient: str) -> Path:
    return settings.data_directory / "mail" / f"{quote(recipient, safe='@')}.txt"
