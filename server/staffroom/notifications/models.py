from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from staffroom.database import CreatedAt, Model, UuidPrimaryKey
from staffroom.devices.models import DevicePlatform


class PushRegistration(Model):
    __tablename__ = "push_registrations"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), primary_key=True)
    platform: Mapped[DevicePlatform]
    # None when the build has no push configuration, or the gateway reported the token as invalid.
    token: Mapped[str | None]
    public_key: Mapped[bytes]
    auth_secret: Mapped[bytes]


class PendingNotification(Model):
    """Stored with the change that it announces, and deleted after its delivery."""

    __tablename__ = "pending_notifications"
    __table_args__ = (CheckConstraint("num_nonnulls(plaintext, message_id) = 1", name="content"),)

    id: Mapped[UuidPrimaryKey]
    # A `NotificationPreview` as JSON.
    plaintext: Mapped[str | None]
    # Replaces `plaintext` for a message, which can be edited or deleted before the delivery.
    message_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id"))
    # The devices that have not received it yet.
    device_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_at: Mapped[CreatedAt]
    retry_at: Mapped[datetime]
