from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from staffroom.accounts.models import User
from staffroom.database import CreatedAt, Model, UuidPrimaryKey


class DeviceStatus(StrEnum):
    PENDING = auto()
    ACTIVE = auto()
    REJECTED = auto()
    REVOKED = auto()
    SIGNED_OUT = auto()


ENROLLED_STATUSES = [DeviceStatus.PENDING, DeviceStatus.ACTIVE]


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class SecurityLevel(StrEnum):
    """Where the signing key is held, as reported by the device."""

    HARDWARE = auto()
    SOFTWARE = auto()


class Device(Model):
    """A phone's signing key. Rows are never deleted, so a revoked phone is always told to wipe."""

    __tablename__ = "devices"
    __table_args__ = (
        Index(None, "user_id", "status"),
        Index(None, "status", "created_at", "id"),
        Index(None, "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[DeviceStatus] = mapped_column(default=DeviceStatus.PENDING)
    public_key_pem: Mapped[str]
    verification_code: Mapped[str]
    name: Mapped[str | None]
    platform: Mapped[DevicePlatform | None]
    security_level: Mapped[SecurityLevel | None]
    created_at: Mapped[CreatedAt]
    # Updated with each access token, so its resolution is the token's lifetime.
    last_seen_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
    # When the phone first received a `device_revoked` response.
    revocation_delivered_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class EnrollmentCode(Model):
    __tablename__ = "enrollment_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]
    # The device that used the code.
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id"))

    user: Mapped[User] = relationship()
    device: Mapped[Device | None] = relationship()


class UsedNonce(Model):
    __tablename__ = "used_nonces"

    nonce: Mapped[str] = mapped_column(primary_key=True)
    # After this instant, the timestamp check refuses a replay of the request.
    expires_at: Mapped[datetime]
