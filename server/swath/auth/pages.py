"""The pages of invite and reset links, since mail clients drop swath:// links. Neither consumes its token."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from swath.auth import invites, password_changes
from swath.auth.link_texts import UNUSABLE_LINK_TEXTS, LinkKind, format_link_texts
from swath.browser_language import BrowserLanguage
from swath.database import DatabaseSession
from swath.errors import ApiError
from swath.models import Language
from swath.pages import render_page

router = APIRouter(include_in_schema=False)


def render_link_page(
    kind: LinkKind, *, token: str, language: Language, values: dict[str, str]
) -> HTMLResponse:
    texts = format_link_texts(kind, language, values)
    return render_page("link.html", kind=kind, token=token, language=language, texts=texts)


def render_unusable_link_page(kind: LinkKind, *, error: ApiError, language: Language) -> HTMLResponse:
    texts = UNUSABLE_LINK_TEXTS[kind][language]
    return render_page("unusable_link.html", status_code=error.status_code, language=language, texts=texts)


@router.get("/invite/{token}")
async def show_invite_page(token: str, session: DatabaseSession, language: BrowserLanguage) -> HTMLResponse:
    try:
        invite = await invites.load_usable_invite(session, token=token)
    except ApiError as error:
        return render_unusable_link_page("invite", error=error, language=language)
    details = await invites.describe_invite(session, invite=invite)
    values = {"organization_name": details.organization_name}
    return render_link_page("invite", token=token, language=invite.language, values=values)


@router.get("/reset/{token}")
async def show_reset_page(token: str, session: DatabaseSession, language: BrowserLanguage) -> HTMLResponse:
    try:
        user = await password_changes.load_reset_user(session, token=token)
    except ApiError as error:
        return render_unusable_link_page("reset", error=error, language=language)
    return render_link_page("reset", token=token, language=user.language, values={})
