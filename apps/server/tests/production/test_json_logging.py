import json
import logging

import pytest
from sqlalchemy.exc import IntegrityError

from sundue.production.json_logging import JsonFormatter
from tests.builders import create_user


@pytest.fixture(autouse=True)
def json_formatter(caplog):
    default_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(JsonFormatter())
    yield
    caplog.handler.setFormatter(default_formatter)


def log_duplicate_email_error(database, user):
    try:
        create_user(database, email=user.email)
    except IntegrityError:
        logging.getLogger("uvicorn.error").exception("Exception in ASGI application")


def test_application_record_keeps_its_arguments_and_fields(caplog):
    logging.getLogger("sundue.imports").warning("page_count=%d", 3, extra={"fields": {"id": 7}})

    entry = json.loads(caplog.text)
    assert entry.items() >= {"level": "WARNING", "message": "page_count=3", "id": 7}.items()


def test_library_record_omits_its_arguments(caplog):
    logging.getLogger("celery.worker").error("Received unregistered task: %s", "syllabus text")

    assert json.loads(caplog.text)["message"] == "Received unregistered task: %s"


def test_database_error_omits_the_row(caplog, database, user):
    log_duplicate_email_error(database, user)

    assert user.email in str(caplog.records[0].exc_info[1])
    assert user.email not in caplog.text


def test_exception_keeps_its_stack_and_the_type_of_each_cause(caplog, database, user):
    log_duplicate_email_error(database, user)

    error, cause = json.loads(caplog.text)["exceptions"]
    assert error["stack"][0].endswith("in log_duplicate_email_error")
    assert cause["type"] == "psycopg.errors.UniqueViolation"
