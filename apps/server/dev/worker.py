"""The Celery app with stand-in services, for the worker and for beat."""

from dev.broker import create_dev_broker
from dev.services import create_dev_services
from dev.settings import DevSettings
from sundue.celery_app import create_celery_app

settings = DevSettings()
app = create_celery_app(
    create_dev_services(settings), create_dev_broker(settings), entry_module=__name__
)
