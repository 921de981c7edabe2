import pytest

from tests.accounts.requests import accept_invite, create_invite, get_invite_token, reset_password


@pytest.mark.parametrize("part", ["plain", "html"])
def test_each_part_of_the_invite_mail_has_the_link(admin, take_mails, part):
    invite = create_invite(admin).json()
    [mail] = take_mails()
    assert invite["inviteUrl"] in mail.get_body(part).get_content()


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("en", "Join Green Acres on Swath"), ("es", "Únete a Green Acres en Swath")],
)
def test_the_invite_mail_is_in_the_chosen_language(admin, take_mails, language, expected_subject):
    create_invite(admin, language=language)
    assert [mail["Subject"] for mail in take_mails()] == [expected_subject]


@pytest.mark.parametrize("name", ["A\r\nBcc: x@example.com", "=?utf-8?q?A=0ABcc:_x@example.com?="])
def test_an_organization_name_adds_no_mail_header(admin, take_mails, name):
    admin.patch("/organization", json={"name": name})
    create_invite(admin)
    [mail] = take_mails()
    assert "\nBcc:" not in mail.as_string().split("\n\n")[0]


def test_an_organization_name_stays_text_in_the_mail(admin, take_mails):
    admin.patch("/organization", json={"name": "<b>{x}</b>"})
    create_invite(admin)
    [mail] = take_mails()
    assert "&lt;b&gt;{x}&lt;/b&gt;" in mail.get_body("html").get_content()


def test_an_international_domain_is_addressed_in_punycode(admin, take_mails):
    create_invite(admin, email="luis@peña.example.com")
    assert [mail["To"] for mail in take_mails()] == ["luis@xn--pea-8ma.example.com"]


def test_the_mail_task_holds_no_token(admin, take_tasks):
    invite = create_invite(admin).json()
    [task] = take_tasks()
    assert get_invite_token(invite) not in str(task)


def test_a_refused_invite_sends_no_mail(admin, invite, take_mails):
    create_invite(admin, email=invite["email"])
    assert take_mails() == []


def test_the_invite_page_links_to_the_app(client, invite):
    assert f'href="swath://invite/{get_invite_token(invite)}"' in client.get(invite["inviteUrl"]).text


def test_the_invite_page_does_not_consume_the_invite(client, invite):
    client.get(invite["inviteUrl"])
    assert accept_invite(client, invite).status_code == 200


def test_an_organization_name_stays_text_in_the_page(client, admin, invite):
    admin.patch("/organization", json={"name": "<b>Acres</b>"})
    assert "<b>" not in client.get(invite["inviteUrl"]).text


def test_a_page_keeps_its_token_from_referrers_and_caches(client, invite):
    headers = client.get(invite["inviteUrl"]).headers
    assert (headers["Referrer-Policy"], headers["Cache-Control"]) == ("no-referrer", "no-store")


def test_an_unusable_link_gets_advice_in_the_language_of_the_browser(client):
    assert (
        "Esta invitación ya no sirve" in client.get("/invite/%00", headers={"Accept-Language": "es-MX"}).text
    )


def test_the_reset_page_does_not_consume_the_token(client, mower, request_reset_token):
    token = request_reset_token(mower)
    assert f'href="swath://reset/{token}"' in client.get(f"/reset/{token}").text
    assert reset_password(client, token).status_code == 200
