"""The invite and reset mails: the API enqueues them, and the worker builds and sends them."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import urlsplit

from sqlalchemy.ext.asyncio import AsyncSession

from swath.auth.link_texts import LinkKind, format_link_texts
from swath.auth.tokens import derive_link_token
from swath.mail.addresses import encode_recipient
from swath.models import Language
from swath.outbox import enqueue_task
from swath.pages import templates
from swath.settings import Settings

SEND_LINK_MAIL_TASK = "send_link_mail"


def build_link_url(settings: Settings, *, kind: LinkKind, token: str) -> str:
    return f"{settings.public_url}/{kind}/{token}"


def enqueue_link_mail(
    session: AsyncSession,
    *,
    kind: LinkKind,
    recipient: str,
    language: Language,
    link_seed: str,
    values: dict[str, str],
) -> None:
    enqueue_task(
        session,
        SEND_LINK_MAIL_TASK,
        kind=kind,
        recipient=recipient,
        language=language,
        link_seed=link_seed,
        values=values,
    )


def sanitize_header(text: str) -> str:
    """Remove line breaks, and break up RFC 2047 encoded words, which could decode to one."""
    return " ".join(text.split()).replace("=?", "= ?")


def build_link_mail(
    settings: Settings,
    *,
    kind: LinkKind,
    recipient: str,
    language: Language,
    link_seed: str,
    values: dict[str, str],
) -> EmailMessage:
    token = derive_link_token(link_seed, secret=settings.jwt_secret)
    texts = format_link_texts(kind, language, values)
    url = build_link_url(settings, kind=kind, token=token)
    context = {"texts": texts, "language": language, "token": token, "url": url}

    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = encode_recipient(recipient)
    message["Subject"] = sanitize_header(texts["title"])
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    message.set_content(templates.get_template("mail.txt").render(context), cte="quoted-printable")
    html = templates.get_template("mail.html").render(context)
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message
