from email import message_from_bytes
from itertools import takewhile
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Thread

from dev.processes import HOST


class FakeMailServer(ThreadingTCPServer):
    """A loopback SMTP server that records the subject of each mail."""

    daemon_threads = True

    def __init__(self):
        super().__init__((HOST, 0), SmtpHandler)
        self.port = self.server_address[1]
        self.subjects = []
        self.is_hung = False
        self.hung_connection_count = 0
        Thread(target=self.serve_forever, kwargs={"poll_interval": 0.05}, daemon=True).start()

    def close(self):
        self.shutdown()
        self.server_close()


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        if self.server.is_hung:
            self.server.hung_connection_count += 1
            self.rfile.read()
            return

        self.wfile.write(b"220 Ready\r\n")
        for command in self.rfile:
            if command.upper() == b"DATA\r\n":
                self.wfile.write(b"354 Continue\r\n")
                content = b"".join(takewhile(lambda line: line != b".\r\n", self.rfile))
                self.server.subjects.append(message_from_bytes(content)["Subject"])
            self.wfile.write(b"250 OK\r\n")
