"""Builds the real adapters from the production settings."""

from sqlalchemy import NullPool

from sundue.auth.provider_service import APP_REDIRECT_URI, build_callback_url
from sundue.database import Database
from sundue.integrations.chat_model import OpenAiChatModel
from sundue.integrations.identity_provider import IdentityProvider, OidcIdentityProvider
from sundue.integrations.mailer import SmtpMailer
from sundue.integrations.s3_file_storage import S3FileStorage
from sundue.production.settings import Settings
from sundue.services import Services
from sundue.task_queue import Broker, CeleryTaskQueue


def create_broker(settings: Settings) -> Broker:
    url = settings.celery_broker_url.get_secret_value()
    if url.startswith("sqla+"):
        # Forked processes would share pooled connections and lose messages.
        return Broker(url, {"poolclass": NullPool})
    return Broker(url, {"global_keyprefix": settings.celery_key_prefix})


def create_services(settings: Settings) -> Services:
    return Services(
        database=Database(settings.database_url.get_secret_value()),
        task_queue=CeleryTaskQueue(create_broker(settings)),
        file_storage=S3FileStorage(
            endpoint_url=settings.s3_endpoint_url,
            region=settings.s3_region,
            bucket=settings.s3_bucket,
            access_key_id=settings.s3_access_key_id,
            secret_access_key=settings.s3_secret_access_key.get_secret_value(),
        ),
        mailer=SmtpMailer(
            host=settings.smtp_host,
            port=settings.smtp_port,
            security=settings.smtp_security,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value(),
            sender_address=settings.smtp_sender_address,
        ),
        chat_model=OpenAiChatModel(
            base_url=settings.chat_model_url,
            model_name=settings.chat_model_name,
            api_key=settings.chat_model_api_key.get_secret_value(),
        ),
        identity_providers=_create_identity_providers(settings),
        app_redirect_pattern=APP_REDIRECT_URI,
        token_secret=settings.token_secret.get_secret_value(),
    )


def _create_identity_providers(settings: Settings) -> dict[str, IdentityProvider]:
    return {
        provider_id: OidcIdentityProvider(
            display_name=provider.display_name,
            issuer_url=provider.issuer_url,
            client_id=provider.client_id,
            client_secret=provider.client_secret.get_secret_value(),
            callback_url=build_callback_url(settings.public_url, provider_id),
        )
        for provider_id, provider in settings.oidc_providers.items()
    }
