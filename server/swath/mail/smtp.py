"""Delivery to the server of SMTP_URL: smtp://, smtp+starttls:// or smtps://, with optional credentials."""

import logging
import smtplib
import ssl
from email.message import EmailMessage
from urllib.parse import unquote, urlsplit

TIMEOUT_SECONDS = 20
DEFAULT_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}
FIRST_PERMANENT_REPLY_CODE = 500

logger = logging.getLogger(__name__)


def send_mail(smtp_url: str, message: EmailMessage) -> None:
    """Send `message`, or drop it if its recipient is permanently refused. Other failures raise OSError."""
    url = urlsplit(smtp_url)
    host, port = url.hostname or "", url.port or DEFAULT_PORTS[url.scheme]
    connection = (
        smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=ssl.create_default_context())
        if url.scheme == "smtps"
        else smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)
    )
    with connection:
        if url.scheme == "smtp+starttls":
            connection.starttls(context=ssl.create_default_context())
        if url.username:
            connection.login(unquote(url.username), unquote(url.password or ""))
        try:
            connection.send_message(message)
        except smtplib.SMTPRecipientsRefused as error:
            if any(code < FIRST_PERMANENT_REPLY_CODE for code, _reply in error.recipients.values()):
                raise
            logger.warning("The SMTP server refused the recipient of %s", message["Message-ID"])
