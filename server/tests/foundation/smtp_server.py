"""A loopback SMTP server that collects the messages it receives."""

import email
import email.policy
from contextlib import contextmanager
from socketserver import StreamRequestHandler, TCPServer
from threading import Thread


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        self.wfile.write(b"220 ready\r\n")
        for line in self.rfile:
            command = line[:4].upper()
            if command == b"DATA":
                self.wfile.write(b"354 continue\r\n")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(email.message_from_bytes(content, policy=email.policy.default))
            reply_code = {b"RCPT": self.server.recipient_reply_code, b"QUIT": 221}.get(command, 250)
            self.wfile.write(b"%d reply\r\n" % reply_code)


@contextmanager
def run_smtp_server(port, recipient_reply_code=250):
    with TCPServer(("127.0.0.1", port), SmtpHandler) as server:
        server.messages = []
        server.recipient_reply_code = recipient_reply_code
        Thread(target=server.serve_forever, args=(0.02,)).start()
        try:
            yield server.messages
        finally:
            server.shutdown()
