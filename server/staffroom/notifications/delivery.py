"""Delivers a pending notification in batches, each in a transaction that locks its row."""

import logging
from datetime import timedelta
from uuid import UUID

from staffroom.clock import get_utc_now
from staffroom.extensions import db
from staffroom.messaging.messages.previews import filter_member_devices, find_message_preview
from staffroom.notifications.models import PendingNotification
from staffroom.notifications.queries import lock_notification
from staffroom.notifications.routing import send_to_devices
from staffroom.notifications.serialization import serialize_preview
from staffroom.transactions import end_read_transaction

# The gateway's default limit for one request.
BATCH_SIZE = 100
MIN_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=15)
MAX_RETRY_AGE = timedelta(hours=24)

logger = logging.getLogger(__name__)


def deliver_notification(notification_id: UUID) -> None:
    while pending := lock_notification(notification_id):
        failed_device_ids = send_batch(pending, pending.device_ids[:BATCH_SIZE])
        if failed_device_ids:
            schedule_retry(pending, failed_device_ids)

        pending.device_ids = pending.device_ids[BATCH_SIZE:]
        if not pending.device_ids:
            db.session.delete(pending)
        db.session.commit()
    end_read_transaction()


def send_batch(pending: PendingNotification, device_ids: list[UUID]) -> list[UUID]:
    """Send `pending` to `device_ids`, and return the IDs of the devices that need a retry."""
    if pending.plaintext:
        return send_to_devices(pending.plaintext, device_ids)
    if pending.message_id and (preview := find_message_preview(pending.message_id)):
        return send_to_devices(
            serialize_preview(preview), filter_member_devices(preview, device_ids)
        )
    return []


def schedule_retry(pending: PendingNotification, device_ids: list[UUID]) -> None:
    """Move `device_ids` to a row of their own, so that they do not delay the remaining batches."""
    now = get_utc_now()
    age = now - pending.created_at
    if age >= MAX_RETRY_AGE:
        logger.error("Dropped a notification for %d devices at age=%s", len(device_ids), age)
        return

    # A delay that equals the age doubles with each attempt.
    delay = min(max(age, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
    db.session.add(
        PendingNotification(
            plaintext=pending.plaintext,
            message_id=pending.message_id,
            device_ids=device_ids,
            created_at=pending.created_at,
            retry_at=now + delay,
        )
    )
