"""The request signature: ECDSA P-256 over the method, target, timestamp, nonce and body digest."""

import hashlib
from collections.abc import Mapping
from functools import lru_cache
from uuid import UUID

from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import Base64Bytes, BaseModel, Field, ValidationError

from staffroom.errors import AuthenticationError, ErrorCode, ValidationFailedError


class SignedRequest(BaseModel):
    method: str
    # The path and query string, as sent.
    target: str
    timestamp: int = Field(alias="x-timestamp", ge=0, lt=2**40)
    nonce: str = Field(alias="x-nonce", pattern=r"^[0-9a-fA-F]{32}$")
    body_digest: str = Field(alias="x-content-sha256", pattern=r"^[0-9a-f]{64}$")
    signature: Base64Bytes = Field(alias="x-signature")
    device_id: UUID | None = Field(alias="x-device-id", default=None)
    authorization: str = ""


def parse_signed_request(method: str, target: str, headers: Mapping[str, object]) -> SignedRequest:
    fields = {name.lower(): value for name, value in headers.items()}
    try:
        return SignedRequest.model_validate({**fields, "method": method, "target": target})
    except ValidationError as error:
        header_names = ", ".join(str(item["loc"][0]) for item in error.errors())
        raise AuthenticationError(
            ErrorCode.SIGNATURE_INVALID, f"Missing or malformed headers: {header_names}"
        ) from error


def verify_signature(signed: SignedRequest, public_key_pem: str) -> None:
    lines = [signed.method, signed.target, str(signed.timestamp), signed.nonce, signed.body_digest]
    public_key = load_public_key(public_key_pem)
    try:
        public_key.verify(signed.signature, "\n".join(lines).encode(), ec.ECDSA(hashes.SHA256()))
    except InvalidSignature as error:
        raise AuthenticationError(
            ErrorCode.SIGNATURE_INVALID, "X-Signature does not match the request and device key"
        ) from error


# Parsing a key takes as long as verifying a signature, and a phone's calls come in bursts.
@lru_cache(maxsize=256)
def load_public_key(public_key_pem: str) -> ec.EllipticCurvePublicKey:
    try:
        public_key = serialization.load_pem_public_key(public_key_pem.encode())
    except (ValueError, UnsupportedAlgorithm):
        public_key = None
    if isinstance(public_key, ec.EllipticCurvePublicKey) and public_key.curve.name == "secp256r1":
        return public_key
    raise ValidationFailedError(
        "publicKeyPem is not a PEM-encoded P-256 public key",
        field="publicKeyPem",
        reason="public_key_invalid",
    )


def derive_verification_code(public_key_pem: str) -> str:
    """Derive the six digits by which an administrator matches a phone to its portal row."""
    public_key_der = load_public_key(public_key_pem).public_bytes(
        serialization.Encoding.DER, serialization.PublicFormat.SubjectPublicKeyInfo
    )
    return f"{int.from_bytes(hashlib.sha256(public_key_der).digest()) % 1_000_000:06d}"
