"""Sends each endpoint's valid request as every kind of caller that it must refuse."""

import functools
from dataclasses import replace
from uuid import uuid4

import pytest

from tests.api_examples import EXAMPLE_BUILDERS, ExampleFactory
from tests.company import Company
from tests.field_work import create_job, get_json, put_issue
from tests.openapi import OPERATIONS
from tests.support import get_error

PUBLIC_ENDPOINTS = [
    "GET /health",
    "POST /auth/signup",
    "POST /auth/login",
    "POST /auth/refresh",
    "POST /auth/logout",
    "POST /auth/password-resets",
    "POST /auth/reset-password",
    "POST /auth/invite-details",
    "POST /auth/accept-invite",
]
OWN_ACCOUNT_ENDPOINTS = [
    "GET /auth/me",
    "PATCH /auth/me",
    "PUT /auth/push-token",
    "POST /auth/change-password",
]
MEMBER_LIST_ENDPOINTS = ["GET /routes", "GET /jobs"]
MEMBER_ROW_ENDPOINTS = [
    "GET /jobs/{job_id}",
    "PUT /jobs/{job_id}",
    "PUT /notes/{note_id}",
    "PUT /issues/{issue_id}",
    "POST /photos",
    "GET /photos/{photo_id}",
]
ADMIN_LIST_ENDPOINTS = [
    "GET /yards",
    "GET /yards/export",
    "GET /jobs/review",
    "GET /reports",
    "GET /reports/csv",
]

# An endpoint is expected to be for admins only unless it is listed above.
PRIVATE_ENDPOINTS = [endpoint for endpoint in OPERATIONS if endpoint not in PUBLIC_ENDPOINTS]
MEMBER_ENDPOINTS = OWN_ACCOUNT_ENDPOINTS + MEMBER_LIST_ENDPOINTS + MEMBER_ROW_ENDPOINTS
ADMIN_ENDPOINTS = [endpoint for endpoint in PRIVATE_ENDPOINTS if endpoint not in MEMBER_ENDPOINTS]
ADMIN_ROW_ENDPOINTS = [endpoint for endpoint in ADMIN_ENDPOINTS if "{" in endpoint]


@pytest.fixture(scope="module")
def organization(create_organization):
    return create_organization()


@pytest.fixture(scope="module")
def company(create_user, organization):
    return Company(create_user(organization, "admin"), create_user(organization, "mower"))


@pytest.fixture(scope="module")
def send_example(client, settings, company):
    factory = ExampleFactory(company, settings.database_url)
    # A refused request changes nothing, so the tests share its rows.
    build_request = functools.cache(lambda endpoint: EXAMPLE_BUILDERS[endpoint](factory))

    def send_example(endpoint, headers):
        request = build_request(endpoint)
        return replace(request, options=request.options | {"headers": headers}).send(client)

    return send_example


@pytest.mark.parametrize("endpoint", PRIVATE_ENDPOINTS)
def test_anonymous_caller_is_refused(send_example, endpoint):
    assert get_error(send_example(endpoint, {})) == (401, "not_authenticated")


@pytest.mark.parametrize("endpoint", PRIVATE_ENDPOINTS)
def test_deactivated_user_is_refused(send_example, create_user, organization, endpoint):
    deactivated_admin = create_user(organization, "admin", status="deactivated")

    assert get_error(send_example(endpoint, deactivated_admin.headers)) == (403, "user_deactivated")


@pytest.mark.parametrize("endpoint", ADMIN_ENDPOINTS)
def test_mower_is_refused_by_admin_endpoints(send_example, company, endpoint):
    assert get_error(send_example(endpoint, company.mower.headers)) == (403, "admin_required")


@pytest.mark.parametrize("endpoint", MEMBER_ROW_ENDPOINTS)
def test_row_of_another_mower_is_not_found(send_example, other_mower, endpoint):
    assert get_error(send_example(endpoint, other_mower.headers)) == (404, "not_found")


@pytest.mark.parametrize("endpoint", MEMBER_ROW_ENDPOINTS + ADMIN_ROW_ENDPOINTS)
def test_row_of_another_organization_is_not_found(send_example, foreign_admin, endpoint):
    assert get_error(send_example(endpoint, foreign_admin.headers)) == (404, "not_found")


@pytest.mark.parametrize("endpoint", MEMBER_LIST_ENDPOINTS)
def test_list_omits_another_mower(send_example, company, other_mower, endpoint):
    create_job(company.admin, company.mower)

    assert get_json(send_example(endpoint, other_mower.headers))["items"] == []


@pytest.mark.parametrize("endpoint", MEMBER_LIST_ENDPOINTS + ADMIN_LIST_ENDPOINTS)
def test_list_omits_another_organization(send_example, company, foreign_admin, endpoint):
    yard_name = uuid4().hex
    put_issue(company.mower, create_job(company.admin, company.mower, name=yard_name))

    responses = [send_example(endpoint, caller.headers) for caller in (company.admin, foreign_admin)]

    assert [(response.status_code, yard_name in response.text) for response in responses] == [
        (200, True),
        (200, False),
    ]
