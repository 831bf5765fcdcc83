"""The phone's side of request signing, with a software key, for tests and benchmarks."""

import hashlib
import secrets
import time
from base64 import b64encode

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat


def generate_private_key() -> ec.EllipticCurvePrivateKey:
    return ec.generate_private_key(ec.SECP256R1())


def export_public_key_pem(private_key: ec.EllipticCurvePrivateKey) -> str:
    public_key = private_key.public_key()
    return public_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo).decode()


def create_signature_headers(
    private_key: ec.EllipticCurvePrivateKey,
    method: str,
    target: str,
    body: bytes = b"",
    *,
    clock_offset_seconds: int = 0,
) -> dict[str, str]:
    timestamp = str(int(time.time()) + clock_offset_seconds)
    nonce = secrets.token_hex(16)
    body_digest = hashlib.sha256(body).hexdigest()
    payload = "\n".join([method, target, timestamp, nonce, body_digest]).encode()
    return {
        "X-Timestamp": timestamp,
        "X-Nonce": nonce,
        "X-Content-SHA256": body_digest,
        "X-Signature": b64encode(private_key.sign(payload, ec.ECDSA(hashes.SHA256()))).decode(),
    }
