import os
import re
from unittest.mock import patch

import pytest

from dev.settings import SERVER_DIRECTORY
from sundue.production.settings import Settings, load_settings

EXAMPLE_ASSIGNMENT = re.compile(r"^(?:# )?([A-Z0-9_]+)='?(.*?)'?$", re.MULTILINE)
REPORTED_VARIABLE = re.compile(r"^  (\w+):", re.MULTILINE)
SECRET = "a-secret-value-of-at-least-32-characters"
TLS_URL_VARIABLES = [
    "PUBLIC_URL",
    "S3_ENDPOINT_URL",
    "CHAT_MODEL_URL",
    "OIDC_PROVIDERS__CAMPUS__ISSUER_URL",
]


@pytest.fixture
def environment():
    """Every variable of .env.example, with SECRET in the blank ones."""
    assignments = EXAMPLE_ASSIGNMENT.findall((SERVER_DIRECTORY / ".env.example").read_text())
    with patch.dict(os.environ, {name: value or SECRET for name, value in assignments}, clear=True):
        yield os.environ


def capture_exit_message():
    with pytest.raises(SystemExit) as raised:
        load_settings()
    return raised.value.code


def list_reported_variables():
    return REPORTED_VARIABLE.findall(capture_exit_message())


def test_example_file_covers_every_setting(environment):
    assert load_settings().model_fields_set == Settings.model_fields.keys()


def test_every_missing_variable_is_named(environment):
    environment.clear()

    assert list_reported_variables() == [
        name.upper() for name, field in Settings.model_fields.items() if field.is_required()
    ]


@pytest.mark.parametrize("variable", ["DATABASE_URL", "OIDC_PROVIDERS__CAMPUS__CLIENT_SECRET"])
def test_empty_variable_counts_as_missing(environment, variable):
    environment[variable] = ""

    assert list_reported_variables() == [variable]


def test_short_token_secret_is_refused(environment):
    environment["TOKEN_SECRET"] = "x" * 31

    assert list_reported_variables() == ["TOKEN_SECRET"]


def test_exit_message_quotes_no_value(environment):
    environment["SMTP_PORT"] = SECRET

    assert SECRET not in capture_exit_message()


@pytest.mark.parametrize("variable", TLS_URL_VARIABLES)
@pytest.mark.parametrize(
    "url", ["http://example.com", "http://localhost.example.com", "example.com", "https://"]
)
def test_url_without_tls_is_refused(environment, variable, url):
    environment[variable] = url

    assert list_reported_variables() == [variable]


@pytest.mark.parametrize("url", ["http://localhost:9000", "http://127.0.0.1", "http://[::1]:9000"])
def test_loopback_url_needs_no_tls(environment, url):
    environment["CHAT_MODEL_URL"] = url

    assert load_settings().chat_model_url == url


def test_remote_smtp_server_without_tls_is_refused(environment):
    environment["SMTP_SECURITY"] = "none"

    assert list_reported_variables() == ["SMTP_SECURITY"]
