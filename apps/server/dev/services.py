from dev.broker import create_dev_broker
from dev.file_storage import DirectoryFileStorage
from dev.settings import DevSettings
from sundue.database import Database
from sundue.services import Services
from sundue.task_queue import CeleryTaskQueue

DEV_TOKEN_SECRET = "sundue-dev-token-secret-of-32-bytes"


def create_dev_services(settings: DevSettings) -> Services:
    return Services(
        database=Database(settings.database_url),
        file_storage=DirectoryFileStorage(settings.data_directory / "files"),
        task_queue=CeleryTaskQueue(create_dev_broker(settings)),
        token_secret=DEV_TOKEN_SECRET,
    )
