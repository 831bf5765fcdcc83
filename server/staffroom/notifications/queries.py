from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from staffroom.clock import get_utc_now
from staffroom.database import equals_any
from staffroom.devices.models import Device, DeviceStatus
from staffroom.extensions import db
from staffroom.notifications.models import PendingNotification, PushRegistration


def lock_notification(notification_id: UUID) -> PendingNotification | None:
    """Lock and return the row, unless it was delivered or another worker holds its lock."""
    return db.session.get(
        PendingNotification,
        notification_id,
        with_for_update={"skip_locked": True},
        populate_existing=True,
    )


def list_due_notification_ids() -> Sequence[UUID]:
    return db.session.scalars(
        select(PendingNotification.id)
        .where(PendingNotification.retry_at <= get_utc_now())
        .order_by(PendingNotification.created_at)
    ).all()


def list_registrations(
    device_ids: Collection[UUID], device_status: DeviceStatus
) -> Sequence[PushRegistration]:
    return db.session.scalars(
        select(PushRegistration)
        .join(Device)
        .where(equals_any(Device.id, device_ids), Device.status == device_status)
        # Workers that clear the same tokens in the same order cannot deadlock.
        .order_by(Device.id)
    ).all()
