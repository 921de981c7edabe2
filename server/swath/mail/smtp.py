"""Delivery to the server of SMTP_URL: smtp://, smtp+starttls:// or smtps://, with optional credentials."""

import logging
import smtplib
import ssl
from email.message import EmailMessage
from urllib.parse import SplitResult, unquote, urlsplit

TIMEOUT_SECONDS = 20
DEFAULT_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}
FIRST_PERMANENT_REPLY_CODE = 500

logger = logging.getLogger(__name__)


def open_connection(url: SplitResult) -> smtplib.SMTP:
    host, port = url.hostname or "", url.port or DEFAULT_PORTS[url.scheme]
    if url.scheme == "smtps":
        return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=ssl.create_default_context())
    return smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)


def submit_message(connection: smtplib.SMTP, message: EmailMessage) -> None:
    try:
        connection.send_message(message)
    except smtplib.SMTPNotSupportedError:
        logger.warning("The recipient of %s needs SMTPUTF8, which the server lacks", message["Message-ID"])
    except smtplib.SMTPRecipientsRefused as error:
        if any(code < FIRST_PERMANENT_REPLY_CODE for code, _reply in error.recipients.values()):
            raise
        logger.warning("The SMTP server refused the recipient of %s", message["Message-ID"])


def send_mail(smtp_url: str, message: EmailMessage) -> None:
    """Send `message`, or drop it if its recipient is permanently refused. Other failures raise OSError."""
    url = urlsplit(smtp_url)
    try:
        with open_connection(url) as connection:
            if url.scheme == "smtp+starttls":
                connection.starttls(context=ssl.create_default_context())
            if url.username:
                connection.login(unquote(url.username), unquote(url.password or ""))
            submit_message(connection, message)
    except OSError as error:
        # The text of the error can hold the recipient.
        logger.warning("Sending mail through %s failed with %s", url.hostname, type(error).__name__)
        raise
