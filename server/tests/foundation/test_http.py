import pytest

from swath.middleware import MAX_BODY_BYTES
from tests.support import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_a_body_at_the_limit_is_read(client):
    response = client.post("/auth/login", content=b"{}".ljust(MAX_BODY_BYTES), headers=JSON_HEADERS)
    assert get_error(response) == (422, "validation_failed")


def test_a_body_past_the_limit_is_refused(client):
    response = client.post("/auth/login", content=b"{}".ljust(MAX_BODY_BYTES + 1), headers=JSON_HEADERS)
    assert get_error(response) == (413, "request_too_large")


def test_a_chunked_body_past_the_limit_is_refused(client):
    response = client.post("/auth/login", content=iter([b" " * MAX_BODY_BYTES, b"{}"]), headers=JSON_HEADERS)
    assert get_error(response) == (413, "request_too_large")


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000], ids=range(4))
def test_malformed_json_is_a_client_error(client, content):
    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)
    assert get_error(response) in [(400, "bad_request"), (422, "validation_failed")]


def test_a_validation_error_does_not_repeat_the_input(client):
    assert "hunter2" not in client.post("/auth/signup", json={"password": "hunter2"}).text


@pytest.mark.parametrize("path", ["/dev/push/token", "/docs", "/openapi.json"])
def test_production_has_no_development_route(client, path):
    assert get_error(client.get(path)) == (404, "not_found")


def test_no_other_origin_is_allowed(client):
    response = client.get("/health", headers={"Origin": "https://other.example.com"})
    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize(
    "path", ["/invite/s3cret", "/reset/s3cret", "/proof/s3cret", "/x/s3cret", "/health?s3cret"]
)
def test_a_request_is_logged_without_its_url(client, caplog, path):
    client.get(path)
    [message] = [record.getMessage() for record in caplog.records if record.name == "swath.access"]
    assert "s3cret" not in message


def test_an_unhandled_exception_is_a_json_500_that_names_the_request_id(create_client):
    client = create_client()
    client.app.get("/failure")(lambda: 1 / 0)
    response = client.get("/failure")
    assert get_error(response) == (500, "internal_error")
    assert response.headers["X-Request-Id"] in response.json()["message"]


@pytest.mark.parametrize("path", ["/yards/export", "/reports/csv?from=2030-06-01&to=2030-06-30"])
def test_an_export_stays_out_of_http_caches(admin, path):
    assert admin.get(path).headers["Cache-Control"] == "no-store"
