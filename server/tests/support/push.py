import json
import secrets

import http_ece
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from dev.signing import generate_private_key
from staffroom.notifications.encryption import decode_base64url, encode_base64url
from tests.support.clients import DeviceClient


class PushClient:
    """Registers the phone of `device_client` for notifications, and decrypts what it receives."""

    def __init__(self, device_client, *, platform="android", token=None):
        self.private_key = generate_private_key()
        self.auth_secret = secrets.token_bytes(16)
        self.registration = create_registration(self.private_key, self.auth_secret, platform, token)
        assert device_client.post("/push/register", self.registration).status_code == 200
        self.socket = device_client.connect_socket()

    def get_previews(self):
        """Return the plaintext of each notification that the socket received so far."""
        envelopes = self.socket.get_payloads("notification.created")
        return [self.decrypt_envelope(envelope) for envelope in envelopes]

    def decrypt_envelope(self, envelope):
        plaintext = http_ece.decrypt(
            decode_base64url(envelope["ciphertext"]),
            private_key=self.private_key,
            auth_secret=self.auth_secret,
        )
        return json.loads(plaintext)


def create_registration(private_key, auth_secret, platform="android", token=None):
    public_key = private_key.public_key().public_bytes(
        Encoding.X962, PublicFormat.UncompressedPoint
    )
    return {
        "token": token,
        "platform": platform,
        "publicKey": encode_base64url(public_key),
        "authSecret": encode_base64url(auth_secret),
    }


def register_phone(user):
    return PushClient(DeviceClient(user))


def list_titles(phone):
    return [preview["title"] for preview in phone.get_previews()]
