from celery import Celery
from kombu.transport.sqlalchemy import Channel, Transport
from sqlalchemy import NullPool, make_url

from dev.settings import DevSettings
from sundue.task_queue import QUEUE_NAMES, Broker

# As a transport option, `polling_interval` would be passed to `create_engine`, which rejects it.
Transport.polling_interval = 0.1


def create_dev_broker(settings: DevSettings) -> Broker:
    """Use CELERY_BROKER_URL if it is set, and otherwise tables in the dev database."""
    url = settings.celery_broker_url or build_database_broker_url(settings.database_url)
    # Forked processes would share pooled connections and lose messages.
    return Broker(url, {"poolclass": NullPool} if url.startswith("sqla+") else {})


def build_database_broker_url(database_url: str) -> str:
    url = make_url(database_url).set(drivername="sqla+postgresql+psycopg")
    return url.render_as_string(hide_password=False)


def declare_queues(broker: Broker) -> None:
    """Create the broker's tables once, since processes that start together race to do it."""
    app = Celery(broker=broker.url, set_as_current=False)
    with app.connection_for_write(transport_options=broker.transport_options) as connection:
        connection.ensure_connection(max_retries=0)
        for queue_name in QUEUE_NAMES:
            connection.SimpleQueue(queue_name).close()
        # The SQLAlchemy transport leaves its transaction open when its connection closes.
        if isinstance(connection.default_channel, Channel):
            connection.default_channel.session.close()
