"""A loopback proxy that makes a running service look stopped to the processes behind it."""

import select
import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Event, Thread
from urllib.parse import urlsplit

from tests.support import find_free_port

POLL_INTERVAL_SECONDS = 0.01


class RelayHandler(BaseRequestHandler):
    def handle(self):
        with suppress(OSError), socket.create_connection(self.server.target_address) as upstream:
            peers = {self.request: upstream, upstream: self.request}
            for connection in peers:
                connection.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            while not self.server.stop_event.is_set():
                for connection in select.select(list(peers), [], [], POLL_INTERVAL_SECONDS)[0]:
                    if not (chunk := connection.recv(65536)):
                        return
                    peers[connection].sendall(chunk)


class RelayServer(ThreadingTCPServer):
    allow_reuse_address = True


class TcpProxy:
    def __init__(self, target_url, default_port):
        target = urlsplit(target_url)
        self.target_address = (target.hostname, target.port or default_port)
        self.port = find_free_port()
        credentials, separator, _host = target.netloc.rpartition("@")
        self.url = target._replace(netloc=f"{credentials}{separator}127.0.0.1:{self.port}").geturl()

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception):
        self.stop()

    def start(self):
        self.server = RelayServer(("127.0.0.1", self.port), RelayHandler)
        self.server.target_address = self.target_address
        self.server.stop_event = Event()
        Thread(target=self.server.serve_forever, args=(POLL_INTERVAL_SECONDS,)).start()

    def stop(self):
        """Close every open connection and refuse new ones."""
        self.server.stop_event.set()
        self.server.shutdown()
        self.server.server_close()

    @contextmanager
    def simulate_outage(self):
        self.stop()
        try:
            yield
        finally:
            self.start()
