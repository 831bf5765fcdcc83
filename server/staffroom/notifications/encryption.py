"""Message encryption for Web Push (RFC 8291), with the `aes128gcm` content coding."""

import secrets
from base64 import urlsafe_b64decode, urlsafe_b64encode

import http_ece
from cryptography.hazmat.primitives.asymmetric import ec

SALT_BYTES = 16


def encrypt_plaintext(plaintext: str, *, public_key: bytes, auth_secret: bytes) -> str:
    """Encrypt `plaintext` with a new sender key and salt, and return the body in base64url."""
    body = http_ece.encrypt(
        plaintext.encode(),
        salt=secrets.token_bytes(SALT_BYTES),
        private_key=ec.generate_private_key(ec.SECP256R1()),
        dh=load_push_key(public_key),
        auth_secret=auth_secret,
    )
    return encode_base64url(body)


def load_push_key(public_key: bytes) -> ec.EllipticCurvePublicKey:
    return ec.EllipticCurvePublicKey.from_encoded_point(ec.SECP256R1(), public_key)


def encode_base64url(data: bytes) -> str:
    return urlsafe_b64encode(data).decode().rstrip("=")


def decode_base64url(text: str) -> bytes:
    return urlsafe_b64decode(text + "=" * (-len(text) % 4))
