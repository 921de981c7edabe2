import pytest

from tests.accounts.requests import log_in, refresh_session
from tests.support import get_error, run_concurrently


def update_member(admin, member, **fields):
    return admin.patch(f"/team/{member.id}", json=fields)


@pytest.mark.usefixtures("foreign_admin")
def test_the_team_lists_only_its_own_members(admin, mower):
    assert [member["email"] for member in admin.get("/team").json()["items"]] == [admin.email, mower.email]


def test_a_deactivated_user_is_refused_with_every_credential(client, admin, mower):
    update_member(admin, mower, status="deactivated")
    responses = [
        mower.get("/auth/me"),
        refresh_session(client, mower.refresh_token),
        log_in(client, mower.email),
    ]
    assert set(map(get_error, responses)) == {(403, "user_deactivated")}


def test_a_reactivated_user_can_sign_in(client, admin, mower):
    update_member(admin, mower, status="deactivated")
    update_member(admin, mower, status="active")
    assert log_in(client, mower.email).status_code == 200


def test_a_promotion_applies_to_the_current_access_token(admin, mower):
    update_member(admin, mower, role="admin")
    assert mower.get("/team").status_code == 200


def test_an_admin_can_step_down_once_there_is_another(admin, mower):
    update_member(admin, mower, role="admin")
    update_member(admin, admin, role="mower")
    assert get_error(admin.get("/team")) == (403, "admin_required")


@pytest.mark.parametrize("fields", [{"role": "mower"}, {"status": "deactivated"}])
def test_the_last_active_admin_stays(admin, create_user, organization, fields):
    create_user(organization, "admin", status="deactivated")
    assert get_error(update_member(admin, admin, **fields)) == (409, "last_admin")
    assert admin.get("/team").status_code == 200


def test_two_admins_stepping_down_concurrently_leave_one(admin, create_user, organization):
    second_admin = create_user(organization, "admin")
    responses = run_concurrently(
        lambda: update_member(admin, admin, role="mower"),
        lambda: update_member(second_admin, second_admin, role="mower"),
    )
    assert sorted(response.status_code for response in responses) == [200, 409]


def test_members_see_the_edited_organization(admin, mower):
    admin.patch("/organization", json={"name": "Maple Ridge", "timeZone": "America/Denver"})
    organization = mower.get("/auth/me").json()["organization"]
    assert (organization["name"], organization["timeZone"]) == ("Maple Ridge", "America/Denver")


def test_an_unknown_time_zone_is_refused(admin):
    assert get_error(admin.patch("/organization", json={"timeZone": "Mars/Olympus"})) == (
        422,
        "validation_failed",
    )
