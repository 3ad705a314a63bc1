import socket
from contextlib import contextmanager, suppress
from select import select
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

from sqlalchemy import make_url

POLL_INTERVAL_SECONDS = 0.05
BUFFER_BYTES = 65536


class DatabaseProxy(ThreadingTCPServer):
    """Forwards a loopback port to PostgreSQL. While `is_cut`, it closes every connection."""

    daemon_threads = True
    is_cut = False

    def __init__(self, database_url):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        url = make_url(database_url)
        self.upstream_address = (url.host, url.port or 5432)
        host, port = self.server_address
        self.database_url = url.set(host=host, port=port).render_as_string(hide_password=False)


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        with suppress(OSError), socket.create_connection(self.server.upstream_address) as upstream:
            peers = {self.request: upstream, upstream: self.request}
            while not self.server.is_cut:
                readable, _, _ = select(list(peers), [], [], POLL_INTERVAL_SECONDS)
                for source in readable:
                    if not (data := source.recv(BUFFER_BYTES)):
                        return
                    peers[source].sendall(data)


@contextmanager
def run_database_proxy(database_url):
    with DatabaseProxy(database_url) as proxy:
        Thread(target=proxy.serve_forever).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()
