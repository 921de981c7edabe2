"""Replaces one part of each endpoint's valid request with a hostile value, and expects no 5xx.

FUZZ_EXAMPLE_COUNT sets the number of requests per endpoint.
"""

import json
import os
from dataclasses import replace
from urllib.parse import quote, urlencode

import pytest
from hypothesis import Phase, given, settings
from hypothesis import strategies as st

from tests.api_examples import EXAMPLE_BUILDERS
from tests.openapi import OPERATIONS, get_body_schema

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "25"))

BOUNDARY_VALUES = [
    *[
        "",
        " ",
        "\0",
        "a\0b",
        "\ud800",
        "a\udfffb",
        "\r\n",
        "%",
        "_",
        "' OR 1=1 --",
        "../../x",
        "\U0001f331" * 80,
        "9" * 5000,
    ],
    *[float("nan"), float("inf"), -float("inf"), 1e308, 5e-324, -1, 0, 2**31, 2**63, -(10**400), "NaN"],
    *["0000-01-01", "0001-01-01", "2000-01-01", "2100-01-01", "9999-12-31", "2027-02-30"],
    *[
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-23:59",
        "1900-01-01T00:00:00Z",
        "3000-01-01T00:00:00Z",
    ],
    *["2027-01-01T00:00:00", "00000000-0000-0000-0000-000000000000", "0001-01-01_" + "0" * 32],
    *[None, True, [], {}, [None], {"\ud800": "\0"}],
]
RANDOM_VALUES = st.one_of(
    st.text(st.characters(exclude_categories=())),
    st.integers(),
    st.floats(),
    st.dates().map(str),
    st.datetimes().map(lambda timestamp: f"{timestamp.isoformat()}Z"),
)
# `|` would flatten the alternatives, and leave the boundary values only one draw in six.
HOSTILE_VALUES = st.sampled_from([st.sampled_from(BOUNDARY_VALUES), RANDOM_VALUES]).flatmap(
    lambda values: values
)


def list_json_paths(value, path=()):
    yield path
    children = (
        value.items() if isinstance(value, dict) else enumerate(value) if isinstance(value, list) else ()
    )
    for key, child in children:
        yield from list_json_paths(child, (*path, key))


def list_targets(endpoint, request):
    """Return the parts of `request` that can be replaced, and the optional ones that it omits."""
    operation = OPERATIONS.get(endpoint, {})
    segments = endpoint.split(" ")[1].split("/")
    targets = [("url", index) for index, segment in enumerate(segments) if segment.startswith("{")]
    targets += [("params", item["name"]) for item in operation.get("parameters", []) if item["in"] == "query"]
    if properties := get_body_schema(endpoint, "application/json").get("properties"):
        body = dict.fromkeys(properties) | request.options["json"]
        targets += [("json", *path) for path in list_json_paths(body)]
    targets += [
        ("data", name) for name in get_body_schema(endpoint, "multipart/form-data").get("properties", {})
    ]
    return targets or [("params", "unknown")]


def replace_value(container, path, value):
    if not path:
        return value
    copy = container.copy()
    copy[path[0]] = replace_value(container[path[0]], path[1:], value) if path[1:] else value
    return copy


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


def mutate_request(request, target, value):
    part, *path = target
    options = dict(request.options)
    url = request.url
    if part == "url":
        url = "/".join(replace_value(url.split("/"), path, quote(encode_text(value), safe="")))
    elif part == "params":
        url += "?" + urlencode(replace_value(options.pop("params", {}), path, encode_text(value)))
    elif part == "json":
        options["content"] = json.dumps(replace_value(options.pop("json"), path, value))
        options["headers"] = options.get("headers", {}) | {"Content-Type": "application/json"}
    elif path == ["file"]:
        options["files"] = {"file": ("file", encode_text(value))}
    else:
        options["data"] = replace_value(options["data"], path, encode_text(value))
    return replace(request, url=url, options=options)


def test_every_endpoint_has_an_example():
    assert set(OPERATIONS) <= set(EXAMPLE_BUILDERS)


@pytest.mark.parametrize("endpoint", EXAMPLE_BUILDERS)
def test_hostile_value_never_causes_a_server_error(client, example_factory, endpoint):
    build_request = EXAMPLE_BUILDERS[endpoint]
    assert build_request(example_factory).send(client).is_success
    request = build_request(example_factory)

    @settings(
        max_examples=EXAMPLE_COUNT, derandomize=True, database=None, deadline=None, phases=[Phase.generate]
    )
    @given(st.sampled_from(list_targets(endpoint, request)), HOSTILE_VALUES)
    def send_mutated_request(target, value):
        nonlocal request
        response = mutate_request(request, target, value).send(client)
        assert response.status_code < 500
        # An accepted write would make its repetitions stale, and they would skip most of the endpoint.
        if response.is_success and request.method != "GET":
            request = build_request(example_factory)

    send_mutated_request()
