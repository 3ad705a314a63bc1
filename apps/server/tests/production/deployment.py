"""Runs the production entry points against PostgreSQL, a broker and loopback servers."""

from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import httpx2
from moto.server import ThreadedMotoServer
from redis import Redis
from sqlalchemy.orm import close_all_sessions

from dev.broker import create_dev_broker, declare_queues
from dev.databases import create_temporary_database, migrate_database
from dev.live_api import LOOPBACK_HOST, find_free_port, is_api_healthy, wait_until
from dev.oidc_provider import CLIENT_ID, CLIENT_SECRET
from dev.processes import run_module
from dev.settings import DevSettings
from sundue.database import Database
from tests.chat_completions_server import run_chat_completions_server
from tests.local_servers import SmtpServer, run_oidc_provider, run_smtp_server

BUCKET = "sundue"


@dataclass
class Deployment:
    api_url: str
    bucket_url: str
    database: Database
    smtp_server: SmtpServer
    log_path: Path
    processes: list

    def count_files(self):
        return httpx2.get(self.bucket_url, trust_env=False).raise_for_status().text.count("<Key>")


@contextmanager
def run_s3_server():
    server = ThreadedMotoServer(LOOPBACK_HOST, port=0, verbose=False)
    server.start()
    try:
        endpoint_url = "http://{}:{}".format(*server.get_host_and_port())
        # The moto servers of one process share their objects.
        httpx2.post(f"{endpoint_url}/moto-api/reset", trust_env=False).raise_for_status()
        httpx2.put(f"{endpoint_url}/{BUCKET}", trust_env=False).raise_for_status()
        yield endpoint_url
    finally:
        server.stop()


@contextmanager
def isolate_broker(database_url):
    """Yield the variables for Redis if CELERY_BROKER_URL is set, and otherwise for PostgreSQL."""
    settings = DevSettings(database_url=database_url)
    if settings.celery_broker_url is None:
        broker = create_dev_broker(settings)
        declare_queues(broker)
        # Kombu leaves its session open, and the database is dropped before this process exits.
        close_all_sessions()
        yield {"CELERY_BROKER_URL": broker.url}
        return

    key_prefix = f"sundue-test-{uuid4().hex}:"
    with Redis.from_url(settings.celery_broker_url) as redis:
        try:
            yield {"CELERY_BROKER_URL": settings.celery_broker_url, "CELERY_KEY_PREFIX": key_prefix}
        finally:
            for key in redis.scan_iter(f"{key_prefix}*"):
                redis.delete(key)


def build_service_variables(*, s3_url, smtp_port, chat_url, issuer_url):
    return {
        "TOKEN_SECRET": uuid4().hex,
        "S3_ENDPOINT_URL": s3_url,
        "S3_REGION": "us-east-1",
        "S3_BUCKET": BUCKET,
        "S3_ACCESS_KEY_ID": "test-key-id",
        "S3_SECRET_ACCESS_KEY": "test-secret-key",
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER_ADDRESS": "no-reply@example.com",
        "CHAT_MODEL_URL": chat_url,
        "CHAT_MODEL_NAME": "test-model",
        "CHAT_MODEL_API_KEY": "test-api-key",
        "OIDC_PROVIDERS__CAMPUS__DISPLAY_NAME": "campus account",
        "OIDC_PROVIDERS__CAMPUS__ISSUER_URL": issuer_url,
        "OIDC_PROVIDERS__CAMPUS__CLIENT_ID": CLIENT_ID,
        "OIDC_PROVIDERS__CAMPUS__CLIENT_SECRET": CLIENT_SECRET,
    }


def build_commands(api_port, directory):
    celery = ["celery", "--app=sundue.worker", "--quiet"]
    worker = [*celery, "worker", "--concurrency=1"]
    return [
        ["uvicorn", "sundue.main:app", f"--host={LOOPBACK_HOST}", f"--port={api_port}"],
        [*worker, "--queues=default", "--hostname=default@%h"],
        [*worker, "--queues=extraction", "--hostname=extraction@%h"],
        [*celery, "beat", f"--schedule={directory / 'beat-schedule'}"],
    ]


@contextmanager
def run_deployment(directory):
    with ExitStack() as stack:
        database_url = stack.enter_context(create_temporary_database("sundue_production_test"))
        migrate_database(database_url)
        database = Database(database_url)
        stack.callback(database.engine.dispose)
        s3_url = stack.enter_context(run_s3_server())
        smtp_server = stack.enter_context(run_smtp_server())
        environment = build_service_variables(
            s3_url=s3_url,
            smtp_port=smtp_server.port,
            chat_url=stack.enter_context(run_chat_completions_server()).base_url,
            issuer_url=stack.enter_context(run_oidc_provider()).issuer_url,
        )
        environment |= stack.enter_context(isolate_broker(database_url))
        api_port = find_free_port()
        api_url = f"http://{LOOPBACK_HOST}:{api_port}"
        environment |= {"DATABASE_URL": database_url, "PUBLIC_URL": api_url}

        log_path = directory / "output.log"
        log_file = stack.enter_context(log_path.open("ab"))
        processes = [
            stack.enter_context(run_module(command, environment, output_file=log_file))
            for command in build_commands(api_port, directory)
        ]
        wait_until(lambda: is_api_healthy(api_url))
        yield Deployment(api_url, f"{s3_url}/{BUCKET}", database, smtp_server, log_path, processes)
