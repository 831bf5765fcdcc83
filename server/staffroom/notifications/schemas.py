from typing import Literal
from uuid import UUID

from pydantic import Field, field_validator

from staffroom.api.schemas import ApiInput, ApiModel
from staffroom.devices.models import DevicePlatform
from staffroom.notifications.encryption import decode_base64url, load_push_key


class NotificationPreview(ApiModel):
    """The plaintext of a notification."""

    type: Literal["message", "approval", "request", "revocation"]
    title: str
    body: str
    conversation_id: UUID | None = None
    thread_root_id: UUID | None = None
    request_id: UUID | None = None


class NotificationEnvelope(ApiModel):
    """A `NotificationPreview`, encrypted for one device as in RFC 8291, in base64url."""

    device_id: UUID
    ciphertext: str


class PushRegistrationInput(ApiInput):
    """`publicKey` is an uncompressed P-256 point and `authSecret` is 16 bytes, in base64url."""

    token: str | None = Field(default=None, min_length=1, max_length=4096)
    platform: DevicePlatform
    public_key: str = Field(pattern=r"^[A-Za-z0-9_-]{87}=?$")
    auth_secret: str = Field(pattern=r"^[A-Za-z0-9_-]{22}(==)?$")

    @field_validator("public_key")
    @classmethod
    def check_public_key(cls, public_key: str) -> str:
        try:
            load_push_key(decode_base64url(public_key))
        except ValueError as error:
            raise ValueError("publicKey is not an uncompressed P-256 point") from error
        return public_key


class PushRegistrationResponse(ApiModel):
    uses_gateway: bool = Field(description="When false, a closed app must poll for changes.")
