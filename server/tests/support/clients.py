from contextlib import contextmanager
from functools import partialmethod

from flask import current_app
from flask.testing import FlaskClient
from pydantic_core import to_json

from dev.signing import create_signature_headers, export_public_key_pem, generate_private_key
from staffroom.devices.access_tokens import create_access_token
from staffroom.devices.models import Device, DeviceStatus
from staffroom.devices.signatures import derive_verification_code
from staffroom.extensions import db, socketio


@contextmanager
def isolate_app_context():
    """Give the code under test its own database session, so the test sees only what it commits."""
    db.session.commit()
    with current_app.app_context():
        yield
    db.session.expire_all()


class IsolatedClient(FlaskClient):
    def open(self, *args, **kwargs):
        with isolate_app_context():
            # Buffering closes the response as a WSGI server does, and with it a downloaded file.
            response = super().open(*args, **{**kwargs, "buffered": True})
        # Werkzeug leaves open the temporary file in which it encodes a large form.
        first_response = response.history[0] if response.history else response
        first_response.request.input_stream.close()
        return response


class DeviceClient:
    """An enrolled phone of `user` that signs its calls."""

    def __init__(self, user, status=DeviceStatus.ACTIVE):
        self.user = user
        self.private_key = generate_private_key()
        self.clock_offset_seconds = 0
        public_key_pem = export_public_key_pem(self.private_key)
        self.device = Device(
            user=user,
            status=status,
            name="Pixel 9",
            public_key_pem=public_key_pem,
            verification_code=derive_verification_code(public_key_pem),
        )
        db.session.add(self.device)
        db.session.commit()
        self.device_id = self.device.id
        self.access_token = create_access_token(self.device).access_token

    def create_headers(self, method, target, body=b""):
        signature_headers = create_signature_headers(
            self.private_key, method, target, body, clock_offset_seconds=self.clock_offset_seconds
        )
        return {
            **signature_headers,
            "X-Device-Id": str(self.device_id),
            "Authorization": f"Bearer {self.access_token}",
        }

    def send_request(self, method, target, json=None, data=b"", content_type="application/json"):
        """Send a signed call. `target` must be percent-encoded."""
        body = data if json is None else to_json(json)
        return self.send_request_body(method, target, body, content_type)

    def send_request_body(self, method, target, body, content_type):
        headers = self.create_headers(method, target, body)
        return current_app.test_client().open(
            target, method=method, data=body, headers=headers, content_type=content_type
        )

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def connect_socket(self):
        return SocketClient(self.create_headers("POST", "/socket.io/"))


class SocketClient:
    def __init__(self, auth):
        with isolate_app_context():
            self.client = socketio.test_client(current_app._get_current_object(), auth=auth)

    def is_connected(self):
        return self.client.is_connected()

    def emit_event(self, event_name, payload):
        with isolate_app_context():
            self.client.emit(event_name, payload)

    def get_payloads(self, event_name):
        """Return the payload of each `event_name` event that was received so far."""
        return [event["args"][0] for event in self.client.queue if event["name"] == event_name]
