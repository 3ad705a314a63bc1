from dev.broker import create_dev_broker
from dev.file_storage import DirectoryFileStorage
from dev.identity_providers import create_identity_providers
from dev.mailer import PrintingMailer
from dev.settings import LOOPBACK_ORIGIN_PATTERN, OIDC_PATH, DevSettings
from dev.tutor.chat_model import create_dev_chat_model
from sundue.auth.provider_service import APP_REDIRECT_URI
from sundue.database import Database
from sundue.services import Services
from sundue.task_queue import CeleryTaskQueue

DEV_TOKEN_SECRET = "sundue-dev-token-secret-of-32-bytes"


def create_dev_services(settings: DevSettings) -> Services:
    database = Database(settings.database_url)
    return Services(
        chat_model=create_dev_chat_model(settings, database),
        database=database,
        file_storage=DirectoryFileStorage(settings.data_directory / "files"),
        identity_providers=create_identity_providers(
            public_url=settings.api_url, issuer_url=settings.api_url + OIDC_PATH
        ),
        mailer=PrintingMailer(settings),
        task_queue=CeleryTaskQueue(create_dev_broker(settings)),
        app_redirect_pattern=f"{APP_REDIRECT_URI}|{LOOPBACK_ORIGIN_PATTERN}/auth-callback",
        token_secret=DEV_TOKEN_SECRET,
    )
