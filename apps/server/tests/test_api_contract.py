"""Schemathesis sends generated requests, valid and invalid, to every operation in openapi.json."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.settings import SERVER_DIRECTORY
from sundue.app import build_openapi_document
from tests.account_rows import create_row_ids

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.fixture
def row_ids(client, run_pending_tasks):
    return create_row_ids(client, run_pending_tasks)


def substitute_existing_ids(case, row_ids):
    """A random id would end almost every request at its 404, before the code under test."""
    collection = case.path.split("/")[1]
    if "{id}" in case.path and collection in row_ids:
        case.path_parameters["id"] = row_ids[collection]
    if isinstance(case.body, dict):
        for field in ["courseId", "moduleId", "assignmentId"]:
            if isinstance(case.body.get(field), str):
                case.body[field] = row_ids[field.replace("Id", "s")]


def test_openapi_json_describes_the_current_routes():
    assert json.loads(OPENAPI_PATH.read_text(encoding="utf-8")) == build_openapi_document()


# `SCHEMA.parametrize()` gives all operations one node id, and pytest-xdist runs only the first.
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(max_examples=20, suppress_health_check=list(HealthCheck))
@given(data=strategies.data())
def test_response_is_declared_and_is_not_a_server_error(operation, app, client, row_ids, data):
    case = data.draw(strategies.one_of(map(operation.as_strategy, schemathesis.GenerationMode)))
    substitute_existing_ids(case, row_ids)

    response = case.call(app=app, headers={"Authorization": client.headers["Authorization"]})

    case.validate_response(response, checks=CHECKS)
