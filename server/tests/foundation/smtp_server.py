"""A loopback SMTP server that collects the messages it receives."""

import base64
import email
import email.policy
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from socketserver import BaseRequestHandler, TCPServer
from ssl import SSLContext
from threading import Thread


@dataclass
class SmtpState:
    recipient_reply_code: int = 250
    tls_context: SSLContext | None = None
    is_tls_implicit: bool = False
    # The (user name, password) that a sender must give, over TLS.
    credentials: tuple[str, str] | None = None
    messages: list = field(default_factory=list)


class SmtpHandler(BaseRequestHandler):
    def setup(self):
        self.state = self.server.state
        self.file = self.request.makefile("rb")
        self.is_encrypted = False
        self.is_authenticated = self.state.credentials is None

    def handle(self):
        with suppress(OSError):
            if self.state.is_tls_implicit:
                self.start_tls()
            self.send_reply("220 ready")
            while line := self.file.readline():
                self.handle_command(*line.decode().split())

    def finish(self):
        self.file.close()
        self.request.close()

    def send_reply(self, reply):
        self.request.sendall(f"{reply}\r\n".encode())

    def start_tls(self):
        self.file.close()
        self.request = self.state.tls_context.wrap_socket(self.request, server_side=True)
        self.file = self.request.makefile("rb")
        self.is_encrypted = True

    def handle_command(self, command, *arguments):
        match command.upper():
            case "EHLO":
                self.send_reply("250-ready\r\n250 " + ("AUTH PLAIN" if self.is_encrypted else "STARTTLS"))
            case "STARTTLS":
                self.send_reply("220 ready")
                self.start_tls()
            case "AUTH":
                _identity, *credentials = base64.b64decode(arguments[1]).decode().split("\0")
                self.is_authenticated = tuple(credentials) == self.state.credentials
                self.send_reply("235 accepted" if self.is_authenticated else "535 refused")
            case "MAIL":
                self.send_reply("250 accepted" if self.is_authenticated else "530 authentication required")
            case "RCPT":
                self.send_reply(f"{self.state.recipient_reply_code} reply")
            case "DATA":
                self.send_reply("354 continue")
                content = b"".join(iter(self.file.readline, b".\r\n"))
                self.state.messages.append(email.message_from_bytes(content, policy=email.policy.default))
                self.send_reply("250 accepted")
            case "QUIT":
                self.send_reply("221 closing")
            case _:
                self.send_reply("250 accepted")


class SmtpServer(TCPServer):
    allow_reuse_address = True


@contextmanager
def run_smtp_server(port, **options):
    with SmtpServer(("127.0.0.1", port), SmtpHandler) as server:
        server.state = SmtpState(**options)
        Thread(target=server.serve_forever, args=(0.02,)).start()
        try:
            yield server.state.messages
        finally:
            server.shutdown()
