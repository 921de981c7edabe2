import shutil
import ssl
import subprocess
from contextlib import suppress
from email.message import EmailMessage

import pytest

from swath.mail.smtp import send_mail
from tests.foundation.smtp_server import run_smtp_server
from tests.support import find_free_port

TLS_SCHEMES = ["smtps", "smtp+starttls"]
CREDENTIALS = ("swath@example.com", "p/ss#word")
ENCODED_CREDENTIALS = "swath%40example.com:p%2Fss%23word"


def build_message(recipient="dana@example.com"):
    message = EmailMessage()
    message["From"] = "swath@example.com"
    message["To"] = recipient
    return message


def deliver_message(message, *, scheme="smtp", credentials=None, server_options=None):
    """Send `message` to a new server, and return the messages that it received."""
    port = find_free_port()
    user_info = f"{credentials}@" if credentials else ""
    with run_smtp_server(port, is_tls_implicit=scheme == "smtps", **server_options or {}) as messages:
        send_mail(f"{scheme}://{user_info}127.0.0.1:{port}", message)
    return messages


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A PEM file with a self-signed certificate for 127.0.0.1 and its key."""
    if shutil.which("openssl") is None:
        pytest.skip("Creating a certificate needs the openssl command.")
    path = tmp_path_factory.mktemp("tls") / "server.pem"
    command = "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=smtp -addext subjectAltName=IP:127.0.0.1"
    subprocess.run([*command.split(), "-keyout", path, "-out", path], check=True, capture_output=True)
    return path


@pytest.fixture
def deliver_with_tls(certificate_path):
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(certificate_path)
    server_options = {"tls_context": tls_context, "credentials": CREDENTIALS}
    return lambda scheme, credentials=ENCODED_CREDENTIALS: deliver_message(
        build_message(), scheme=scheme, credentials=credentials, server_options=server_options
    )


@pytest.fixture
def trust_certificate(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))


@pytest.mark.usefixtures("trust_certificate")
@pytest.mark.parametrize("scheme", TLS_SCHEMES)
def test_mail_is_sent_with_tls_and_a_login(deliver_with_tls, scheme):
    assert [message["To"] for message in deliver_with_tls(scheme)] == ["dana@example.com"]


@pytest.mark.parametrize("scheme", TLS_SCHEMES)
def test_an_untrusted_certificate_is_refused(deliver_with_tls, scheme):
    with pytest.raises(ssl.SSLCertVerificationError):
        deliver_with_tls(scheme)


@pytest.mark.usefixtures("trust_certificate")
def test_a_refused_login_is_logged(deliver_with_tls, caplog):
    with suppress(OSError):
        deliver_with_tls("smtps", "swath:incorrect")
    assert caplog.messages == ["Sending mail through 127.0.0.1 failed with SMTPAuthenticationError"]


def test_a_permanently_refused_recipient_is_dropped():
    assert deliver_message(build_message(), server_options={"recipient_reply_code": 550}) == []


def test_a_recipient_that_the_server_cannot_encode_is_dropped():
    assert deliver_message(build_message("peña@example.com")) == []


def test_a_temporarily_refused_recipient_raises_for_a_retry():
    with pytest.raises(OSError, match="451"):
        deliver_message(build_message(), server_options={"recipient_reply_code": 451})
