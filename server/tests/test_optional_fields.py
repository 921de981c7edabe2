"""A client may omit an optional value, or send it as null or as an empty parameter."""

from dataclasses import replace

import pytest

from tests.api_examples import EXAMPLE_BUILDERS
from tests.openapi import OPERATIONS, get_body_schema


def list_optional_fields(endpoint):
    schema = get_body_schema(endpoint, "application/json")
    return [name for name in schema.get("properties", {}) if name not in schema.get("required", [])]


def list_optional_parameters(endpoint):
    parameters = OPERATIONS[endpoint].get("parameters", [])
    return [item["name"] for item in parameters if item["in"] == "query" and not item["required"]]


@pytest.mark.parametrize("endpoint", list(filter(list_optional_fields, OPERATIONS)))
def test_optional_field_may_be_null(client, example_factory, endpoint):
    request = EXAMPLE_BUILDERS[endpoint](example_factory)
    body = dict.fromkeys(list_optional_fields(endpoint)) | request.options["json"]

    assert replace(request, options=request.options | {"json": body}).send(client).is_success


@pytest.mark.parametrize("endpoint", ["GET /jobs", "GET /reports", "GET /reports/csv"])
def test_optional_filter_may_be_empty(client, example_factory, endpoint):
    request = EXAMPLE_BUILDERS[endpoint](example_factory)
    parameters = dict.fromkeys(list_optional_parameters(endpoint), "") | request.options.get("params", {})

    assert replace(request, options=request.options | {"params": parameters}).send(client).is_success
