import pytest

from tests.support import get_error

ADMIN_ENDPOINTS_WITH_ID = [
    ("POST", "/auth/invites/{invite_id}/resend"),
    ("DELETE", "/auth/invites/{invite_id}"),
    ("PATCH", "/team/{user_id}"),
]
ADMIN_ENDPOINTS = [
    *ADMIN_ENDPOINTS_WITH_ID,
    ("POST", "/auth/invites"),
    ("GET", "/team"),
    ("PATCH", "/organization"),
]
MEMBER_ENDPOINTS = [
    ("GET", "/auth/me"),
    ("PATCH", "/auth/me"),
    ("PUT", "/auth/push-token"),
    ("POST", "/auth/change-password"),
]


@pytest.fixture
def send_request(invite, other_mower):
    def send_request(caller, method, path):
        return caller.request(method, path.format(invite_id=invite["id"], user_id=other_mower.id), json={})

    return send_request


@pytest.mark.parametrize(("method", "path"), ADMIN_ENDPOINTS + MEMBER_ENDPOINTS)
def test_an_anonymous_caller_is_refused(send_request, client, method, path):
    assert get_error(send_request(client, method, path)) == (401, "not_authenticated")


@pytest.mark.parametrize(("method", "path"), ADMIN_ENDPOINTS)
def test_a_mower_is_refused(send_request, mower, method, path):
    assert get_error(send_request(mower, method, path)) == (403, "admin_required")


@pytest.mark.parametrize(("method", "path"), ADMIN_ENDPOINTS_WITH_ID)
def test_another_organization_finds_nothing(send_request, foreign_admin, method, path):
    assert get_error(send_request(foreign_admin, method, path)) == (404, "not_found")
