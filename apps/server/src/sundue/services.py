from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from sundue.database import Database
from sundue.integrations.chat_model import ChatModel
from sundue.integrations.file_storage import FileStorage
from sundue.integrations.identity_provider import IdentityProvider
from sundue.integrations.mailer import Mailer
from sundue.task_queue import TaskQueue


@dataclass(frozen=True, kw_only=True)
class Services:
    """Everything outside the process. Each entry point builds one and passes it in."""

    chat_model: ChatModel
    database: Database
    file_storage: FileStorage
    identity_providers: Mapping[str, IdentityProvider]
    mailer: Mailer
    task_queue: TaskQueue
    # A regular expression for the addresses to which a provider sign-in may return.
    app_redirect_pattern: str
    token_secret: str = field(repr=False)


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


ServicesDep = Annotated[Services, Depends(get_services)]

_worker_services: Services | None = None


def set_worker_services(services: Services) -> None:
    global _worker_services
    _worker_services = services


def get_worker_services() -> Services:
    """Return the services of this worker process. Celery has no dependency injection."""
    if _worker_services is None:
        raise RuntimeError("create_celery_app has not been called in this process")
    return _worker_services
