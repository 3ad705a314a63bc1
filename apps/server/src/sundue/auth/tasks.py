from uuid import UUID

from celery import shared_task
from sqlalchemy import delete

from sundue.auth.email_codes import derive_digits
from sundue.auth.emails import build_code_email
from sundue.auth.models import EmailCode, ProviderAuthorization, ProviderGrant, SignIn
from sundue.auth.service import SIGN_IN_IDLE_TIMEOUT
from sundue.clock import get_current_time
from sundue.database import DatabaseUnavailableError
from sundue.integrations.mailer import MailDeliveryError
from sundue.rate_limits.service import delete_expired_counters
from sundue.services import get_worker_services


@shared_task(
    name="auth.send_email_code",
    autoretry_for=(MailDeliveryError, DatabaseUnavailableError),
    retry_backoff=2,
    max_retries=6,
)
def send_email_code(code_id: str) -> None:
    services = get_worker_services()
    with services.database.begin() as session:
        code = session.get(EmailCode, UUID(code_id))
    # A code that was replaced or expired while the task waited would only confuse its reader.
    if code is None or code.expires_at <= get_current_time():
        return
    digits = derive_digits(code.id, services.token_secret)
    services.mailer.send_email(
        build_code_email(recipient=code.email, purpose=code.purpose, digits=digits)
    )


@shared_task(name="auth.delete_expired_rows")
def delete_expired_rows() -> None:
    now = get_current_time()
    with get_worker_services().database.begin() as session:
        for model in (EmailCode, ProviderAuthorization, ProviderGrant):
            session.execute(delete(model).where(model.expires_at <= now))
        session.execute(delete(SignIn).where(SignIn.last_used_at < now - SIGN_IN_IDLE_TIMEOUT))
        delete_expired_counters(session)
