"""A fault hits real processes while writes, an import and a tutor reply are under way."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, suppress
from io import BytesIO
from threading import Event
from types import SimpleNamespace
from uuid import uuid4

import httpx2
import pytest
from pypdfium2 import PdfDocument

from dev.broker import build_database_broker_url, create_dev_broker, declare_queues
from dev.databases import create_temporary_database, migrate_database
from dev.live_api import build_environment, find_free_port, run_api, wait_until
from dev.processes import build_worker_command, run_module
from dev.settings import DevSettings
from dev.tutor.scripted_tutor import SLOW_COMMAND
from tests.builders import build_body, create_course, format_current_time, pull_changes
from tests.database_proxy import run_database_proxy
from tests.imports.builders import SAMPLE_PDF, create_import, fetch_import
from tests.tutor import builders as tutor

OUTAGE_SECONDS = 10
SAMPLE_COPY_COUNT = 30


class Deployment:
    """An API and a worker. The broker bypasses the proxy, as Redis does in production."""

    def __init__(self, stack, data_directory):
        database_url = stack.enter_context(create_temporary_database("sundue_test"))
        migrate_database(database_url)
        broker_url = build_database_broker_url(database_url)
        declare_queues(create_dev_broker(DevSettings(celery_broker_url=broker_url)))
        self.proxy = stack.enter_context(run_database_proxy(database_url))
        self.environment = build_environment(self.proxy.database_url, data_directory)
        self.environment["CELERY_BROKER_URL"] = broker_url
        self.port = find_free_port()
        self.api_stack = stack.enter_context(ExitStack())
        self.worker_stack = stack.enter_context(ExitStack())
        self.start_processes()

    def start_processes(self):
        worker = run_module(build_worker_command(), self.environment)
        self.worker = self.worker_stack.enter_context(worker)
        self.base_url = self.api_stack.enter_context(run_api(self.environment, port=self.port))

    def restart_processes(self):
        self.worker.terminate()
        self.api_stack.close()
        self.worker.wait()
        self.start_processes()

    def cut_database_connection(self):
        self.proxy.is_cut = True
        time.sleep(OUTAGE_SECONDS)
        self.proxy.is_cut = False


class QueuedWriter:
    """Creates and completes assignments, and retries each request as the app's queue does."""

    def __init__(self, client):
        self.client = client
        self.course = create_course(client)
        self.stop_requested = Event()
        self.acknowledged_ids = []
        self.retry_count = 0

    def write_until_stopped(self):
        while not self.stop_requested.wait(0.01):
            body = build_body("assignments", self.course, updatedAt=format_current_time())
            self.post_with_retries("/assignments", body)
            completion = {"updatedAt": body["updatedAt"]}
            self.post_with_retries(f"/assignments/{body['id']}/complete", completion)
            self.acknowledged_ids.append(body["id"])

    def post_with_retries(self, path, body):
        def post_once():
            with suppress(httpx2.TransportError):
                response = self.client.post(path, json=body)
                if response.status_code != 503:
                    return response.raise_for_status()
            self.retry_count += 1
            return None

        wait_until(post_once)


def build_long_pdf():
    output = BytesIO()
    with PdfDocument(SAMPLE_PDF) as sample, PdfDocument.new() as document:
        for _ in range(SAMPLE_COPY_COUNT):
            document.import_pages(sample)
        document.save(output)
    return output.getvalue()


@pytest.fixture(
    scope="module", params=[Deployment.cut_database_connection, Deployment.restart_processes]
)
def after_fault(request, tmp_path_factory):
    inject_fault = request.param
    with ExitStack() as stack:
        deployment = Deployment(stack, tmp_path_factory.mktemp("data"))
        client = httpx2.Client(base_url=deployment.base_url, trust_env=False, timeout=60)
        stack.enter_context(client)
        client.headers["Authorization"] = f"Bearer {client.post('/dev/accounts').json()['token']}"

        writer = QueuedWriter(client)
        writing = stack.enter_context(ThreadPoolExecutor()).submit(writer.write_until_stopped)
        stack.callback(writer.stop_requested.set)
        conversation = tutor.create_conversation(client, stepMode=True)
        message = {"id": str(uuid4()), "text": f"{tutor.QUESTION} {SLOW_COMMAND}"}
        syllabus_import = create_import(client, build_long_pdf())
        wait_until(lambda: fetch_import(client, syllabus_import)["status"] != "queued")
        with tutor.open_stream(client, conversation, **message) as events:
            tutor.read_until(events, "accepted")
            inject_fault(deployment)
        writer.stop_requested.set()
        writing.result()

        yield SimpleNamespace(
            client=client,
            writer=writer,
            syllabus_import=syllabus_import,
            conversation=conversation,
            message=message,
        )


def test_every_acknowledged_write_is_stored_once(after_fault):
    assignments = pull_changes(after_fault.client)["assignments"]

    assert after_fault.writer.retry_count > 0
    assert [(row["id"], row["status"]) for row in assignments] == [
        (row_id, "done") for row_id in after_fault.writer.acknowledged_ids
    ]


def test_every_completion_is_awarded_once(after_fault):
    entries = pull_changes(after_fault.client)["sunsetEntries"]

    awarded_ids = [entry["refId"] for entry in entries if entry["reason"] == "task_done"]
    assert awarded_ids == after_fault.writer.acknowledged_ids


def test_import_becomes_ready_without_a_retry(after_fault):
    def get_status():
        return fetch_import(after_fault.client, after_fault.syllabus_import)["status"]

    wait_until(lambda: get_status() != "extracting")

    assert get_status() == "ready"


def test_retried_tutor_message_has_exactly_one_reply(after_fault):
    tutor.send_message(after_fault.client, after_fault.conversation, **after_fault.message)

    messages = tutor.list_messages(after_fault.client, after_fault.conversation)
    assert [(row["role"], row["status"]) for row in messages] == [
        ("user", "sent"),
        ("assistant", "sent"),
    ]
