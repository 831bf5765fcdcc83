from contextlib import suppress
from threading import Thread

import httpx
from websocket import WebSocketConnectionClosedException
from werkzeug import Response

from dev.processes import wait_until
from dev.signing import export_public_key_pem, generate_private_key
from dev.sockets import connect_socket, receive_events
from tests.support.clients import DeviceClient

MAX_ATTEMPT_COUNT = 10


class RemoteClient(DeviceClient):
    """An enrolled phone of `user` that calls `installation` over TCP."""

    def __init__(self, user, installation):
        super().__init__(user)
        self.installation = installation

    def send_request_body(self, method, target, body, content_type):
        headers = {**self.create_headers(method, target, body), "Content-Type": content_type}
        response = self.installation.http_client.request(
            method, target, content=body, headers=headers
        )
        return Response(response.content, response.status_code, response.headers.multi_items())

    def connect_socket(self):
        remote_socket = self.connect_idle_socket()
        remote_socket.start_reading()
        return remote_socket

    def connect_idle_socket(self):
        auth = self.create_headers("POST", "/socket.io/")
        return RemoteSocket(connect_socket(self.installation.base_url, auth))

    def enroll_new_key(self, code):
        self.private_key = generate_private_key()
        body = {"code": code, "publicKeyPem": export_public_key_pem(self.private_key)}
        return self.post("/enroll", body)


class RetryingClient(RemoteClient):
    """Signs and sends a call again when its connection is lost."""

    retry_count = 0

    def send_request_body(self, *arguments):
        for _ in range(MAX_ATTEMPT_COUNT):
            try:
                return super().send_request_body(*arguments)
            except (httpx.NetworkError, httpx.RemoteProtocolError):
                self.retry_count += 1
        raise ConnectionError(f"No response in {MAX_ATTEMPT_COUNT} attempts")


class RemoteSocket:
    def __init__(self, connection):
        self.connection = connection
        self.events = []

    def start_reading(self):
        Thread(target=self.read_until_closed, daemon=True).start()

    def read_until_closed(self):
        with suppress(ConnectionError, WebSocketConnectionClosedException):
            receive_events(self.connection, lambda *event: self.events.append(event))
        self.connection.shutdown()

    def get_payloads(self, event_name):
        return [payload for name, payload in self.events if name == event_name]

    def wait_for_messages(self, count):
        """Wait for `count` new messages, and return the body of each one received."""
        wait_until(lambda: len(self.get_payloads("message.created")) >= count)
        return [message["body"] for message in self.get_payloads("message.created")]
