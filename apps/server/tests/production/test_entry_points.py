"""One account's lifecycle on the production entry points. Each test checks one outcome of it."""

import json
from types import SimpleNamespace

import httpx2
import pytest

from dev.live_api import wait_until
from dev.logins import PROVIDER_EMAIL
from dev.mailer import EMAIL_CODE
from tests.auth.builders import (
    PASSWORD,
    fetch_app_redirect_url,
    fetch_callback_url,
    parse_query,
    redeem_grant,
    request_code,
    sign_up,
)
from tests.chat_completions_server import DEFAULT_REPLY
from tests.imports.builders import create_import, fetch_import
from tests.production.deployment import run_deployment
from tests.stored_rows import read_stored_rows
from tests.tutor.builders import QUESTION, create_conversation, encode_photo, send_message


def receive_email_code(client, smtp_server):
    request_code(client, "sign_up", PROVIDER_EMAIL).raise_for_status()
    [message] = wait_until(lambda: smtp_server.messages)
    return EMAIL_CODE.search(message.get_body().get_content()).group()


def import_syllabus(client):
    syllabus_import = create_import(client)
    wait_until(lambda: fetch_import(client, syllabus_import)["status"] in ("ready", "failed"))
    return fetch_import(client, syllabus_import)


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    with run_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment


@pytest.fixture(scope="module")
def lifecycle(deployment):
    """Signs up, links a provider, imports a syllabus, asks the tutor and deletes the account."""
    results = SimpleNamespace()
    with httpx2.Client(base_url=deployment.api_url, timeout=60, trust_env=False) as client:
        results.email_code = receive_email_code(client, deployment.smtp_server)
        results.sign_up = sign_up(client, results.email_code, email=PROVIDER_EMAIL).json()
        client.headers["Authorization"] = f"Bearer {results.sign_up['token']}"

        results.callback_url = fetch_callback_url(client)
        grant_code = parse_query(fetch_app_redirect_url(client, results.callback_url))["code"]
        results.provider_sign_in = redeem_grant(client, grant_code).json()

        results.syllabus_import = import_syllabus(client)
        results.events = send_message(client, create_conversation(client), photo=encode_photo())
        results.file_count = deployment.count_files()

        client.delete("/account").raise_for_status()
        wait_until(lambda: "accounts.purge_account" in deployment.log_path.read_text())
    return results


def test_provider_sign_in_joins_the_email_account(lifecycle):
    assert lifecycle.provider_sign_in["user"]["id"] == lifecycle.sign_up["user"]["id"]


def test_worker_extracts_the_assignments(lifecycle):
    assert lifecycle.syllabus_import["extracted"]["assignments"]


def test_tutor_streams_the_reply_of_the_model(lifecycle):
    assert lifecycle.events[-1]["reply"]["text"] == DEFAULT_REPLY


def test_purge_empties_the_bucket(deployment, lifecycle):
    assert (lifecycle.file_count, deployment.count_files()) == (2, 0)


def test_purge_deletes_the_rows(deployment, lifecycle):
    assert read_stored_rows(deployment.database).keys() == {"account_purges", "rate_limit_counters"}


def test_every_process_keeps_running(deployment, lifecycle):
    assert [process.poll() for process in deployment.processes] == [None] * 4


@pytest.mark.parametrize("path", ["/health", "/me"])
def test_responses_carry_hsts(deployment, path):
    response = httpx2.get(deployment.api_url + path, trust_env=False)

    assert response.headers["Strict-Transport-Security"].startswith("max-age=31536000")


def test_dev_routes_are_absent(deployment):
    assert httpx2.post(f"{deployment.api_url}/dev/accounts", trust_env=False).status_code == 404


def test_requests_and_tasks_are_logged_as_json(deployment, lifecycle):
    entries = [json.loads(line) for line in deployment.log_path.read_text().splitlines()]

    assert ("/account", 204) in [(entry.get("path"), entry.get("status_code")) for entry in entries]
    assert {entry["state"] for entry in entries if "task" in entry} == {"SUCCESS"}


def test_logs_hold_no_secret_or_user_text(deployment, lifecycle):
    sensitive_values = [
        PROVIDER_EMAIL,
        PASSWORD,
        QUESTION,
        DEFAULT_REPLY,
        lifecycle.email_code,
        lifecycle.sign_up["token"],
        lifecycle.syllabus_import["extracted"]["assignments"][0]["title"],
        *parse_query(lifecycle.callback_url).values(),
    ]

    log_text = deployment.log_path.read_text()

    assert [value for value in sensitive_values if value in log_text] == []
