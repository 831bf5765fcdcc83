"""A service queues a notification inside its transaction, and dispatches it after the commit."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from staffroom.clock import get_utc_now
from staffroom.company.queries import get_company
from staffroom.context import get_settings
from staffroom.devices.models import Device, DeviceStatus
from staffroom.extensions import db
from staffroom.jobs import enqueue_task
from staffroom.notifications.delivery import MIN_RETRY_DELAY
from staffroom.notifications.encryption import decode_base64url
from staffroom.notifications.models import PendingNotification, PushRegistration
from staffroom.notifications.schemas import (
    NotificationPreview,
    PushRegistrationInput,
    PushRegistrationResponse,
)
from staffroom.notifications.tasks import deliver_notification

# A character takes at most 6 bytes in JSON, so these keep the plaintext within 2,000 bytes.
MAX_TITLE_LENGTH = 80
MAX_BODY_LENGTH = 200


def queue_notification(
    preview: NotificationPreview, recipient_ids: Collection[UUID] | Select[UUID]
) -> PendingNotification | None:
    """Add one row, for the phones of the users `recipient_ids`, to the caller's transaction."""
    if isinstance(recipient_ids, Collection) and not recipient_ids:
        return None
    return add_pending_notification(
        preview, Device.user_id.in_(recipient_ids) & (Device.status == DeviceStatus.ACTIVE)
    )


def queue_revocation(device: Device) -> PendingNotification:
    preview = NotificationPreview(
        type="revocation",
        title=get_company().name,
        body="This device was removed by your administrator.",
    )
    return add_pending_notification(preview, Device.id == device.id)


def dispatch_notification(pending: PendingNotification | None) -> None:
    """Start the delivery of a committed row. After a broker failure, a periodic task does."""
    if pending is not None:
        enqueue_task(deliver_notification, pending.id)


def register_push(device: Device, registration: PushRegistrationInput) -> PushRegistrationResponse:
    values = {
        "platform": registration.platform,
        "token": registration.token,
        "public_key": decode_base64url(registration.public_key),
        "auth_secret": decode_base64url(registration.auth_secret),
    }
    db.session.execute(
        insert(PushRegistration)
        .values(device_id=device.id, **values)
        .on_conflict_do_update(index_elements=[PushRegistration.device_id], set_=values)
    )
    db.session.commit()
    uses_gateway = bool(get_settings().push_gateway_url and registration.token)
    return PushRegistrationResponse(uses_gateway=uses_gateway)


def unregister_push(device: Device) -> None:
    db.session.execute(delete(PushRegistration).where(PushRegistration.device_id == device.id))
    db.session.commit()


def add_pending_notification(
    preview: NotificationPreview, device_condition: ColumnElement[bool]
) -> PendingNotification:
    device_ids = select(PushRegistration.device_id).join(Device).where(device_condition)
    pending = PendingNotification(
        plaintext=serialize_preview(preview),
        device_ids=func.array(device_ids.scalar_subquery()),
        retry_at=get_utc_now() + MIN_RETRY_DELAY,
    )
    db.session.add(pending)
    return pending


def serialize_preview(preview: NotificationPreview) -> str:
    texts = {
        "title": truncate_text(preview.title, MAX_TITLE_LENGTH),
        "body": truncate_text(preview.body, MAX_BODY_LENGTH),
    }
    return preview.model_copy(update=texts).model_dump_json(exclude_none=True)


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"
