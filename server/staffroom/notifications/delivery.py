"""Delivers a pending notification in batches, each in a transaction that locks its row."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from staffroom.devices.models import DeviceStatus
from staffroom.extensions import db
from staffroom.notifications.encryption import encrypt_plaintext
from staffroom.notifications.models import PendingNotification, PushRegistration
from staffroom.notifications.queries import list_registrations, lock_notification
from staffroom.notifications.schemas import NotificationEnvelope
from staffroom.realtime.publisher import publish_to_devices

BATCH_SIZE = 100
MIN_RETRY_DELAY = timedelta(seconds=30)


def deliver_notification(notification_id: UUID) -> None:
    while pending := lock_notification(notification_id):
        deliver_batch(pending, pending.device_ids[:BATCH_SIZE])
        pending.device_ids = pending.device_ids[BATCH_SIZE:]
        if not pending.device_ids:
            db.session.delete(pending)
        db.session.commit()


def deliver_batch(pending: PendingNotification, device_ids: Sequence[UUID]) -> None:
    for registration in list_registrations(device_ids, DeviceStatus.ACTIVE):
        envelope = create_envelope(pending.plaintext, registration)
        publish_to_devices("notification.created", envelope, [registration.device_id])


def create_envelope(plaintext: str, registration: PushRegistration) -> NotificationEnvelope:
    ciphertext = encrypt_plaintext(
        plaintext, public_key=registration.public_key, auth_secret=registration.auth_secret
    )
    return NotificationEnvelope(device_id=registration.device_id, ciphertext=ciphertext)
