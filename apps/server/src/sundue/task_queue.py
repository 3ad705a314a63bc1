from dataclasses import dataclass, field
from typing import Any, Protocol

from celery import Celery
from kombu import Queue
from kombu.exceptions import OperationalError

from sundue.errors import ServiceUnavailableError

# An extraction can take two minutes, so it has workers of its own and never delays an email.
DEFAULT_QUEUE = "default"
EXTRACTION_QUEUE = "extraction"
QUEUE_NAMES = (DEFAULT_QUEUE, EXTRACTION_QUEUE)
ROUTING_CONFIG = {
    "task_queues": [Queue(name, routing_key=name) for name in QUEUE_NAMES],
    "task_default_queue": DEFAULT_QUEUE,
    "task_routes": {"imports.extract": {"queue": EXTRACTION_QUEUE}},
}


@dataclass(frozen=True)
class Broker:
    url: str = field(repr=False)
    transport_options: dict[str, Any] = field(default_factory=dict)


class NamedTask(Protocol):
    name: str


class TaskQueue(Protocol):
    def enqueue(self, task: NamedTask, *arguments: str | int) -> None:
        """Publish `task` for a worker. Call it after the commit of the rows that it reads."""


class TaskQueueUnavailableError(ServiceUnavailableError):
    def __init__(self, message: str = "the task broker is unavailable") -> None:
        super().__init__(message)


class CeleryTaskQueue:
    def __init__(self, broker: Broker) -> None:
        self._producer = Celery(broker=broker.url, set_as_current=False)
        self._producer.conf.update(
            ROUTING_CONFIG, broker_transport_options=broker.transport_options
        )

    def enqueue(self, task: NamedTask, *arguments: str | int) -> None:
        try:
            self._producer.send_task(task.name, args=arguments, argsrepr="(redacted)")
        except OperationalError as error:
            raise TaskQueueUnavailableError from error
