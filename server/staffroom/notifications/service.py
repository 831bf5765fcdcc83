"""A service queues a notification inside its transaction, and dispatches it after the commit."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import QueryableAttribute

from staffroom.clock import get_utc_now
from staffroom.company.queries import get_company
from staffroom.context import get_settings
from staffroom.devices.models import Device
from staffroom.devices.recipients import ACTIVE_DEVICE_IDS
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
from staffroom.notifications.serialization import serialize_preview
from staffroom.notifications.tasks import deliver_notification


class Audience:
    """The devices of a statement that have registered for notifications."""

    def __init__(
        self,
        device_ids: Select[UUID],
        content_column: QueryableAttribute[Any] = PendingNotification.plaintext,
    ) -> None:
        new_row = (
            device_ids.join(PushRegistration)
            .with_only_columns(
                func.array_agg(Device.id),
                bindparam(content_column.key, type_=content_column.type),
                bindparam("retry_at", type_=PendingNotification.retry_at.type),
            )
            .having(func.count() > 0)
        )
        self.insert_statement = (
            insert(PendingNotification)
            .from_select(["device_ids", content_column.key, "retry_at"], new_row)
            .returning(PendingNotification.id)
        )

    def queue_notification(self, **parameters: object) -> UUID | None:
        """Add one row to the caller's transaction, and return its ID. No device gives no row.

        `parameters` are those of `device_ids`, and the value of `content_column` under its name.
        """
        parameters["retry_at"] = get_utc_now() + MIN_RETRY_DELAY
        return db.session.connection().scalar(self.insert_statement, parameters)


USER_AUDIENCE = Audience(ACTIVE_DEVICE_IDS)
DEVICE_AUDIENCE = Audience(select(Device.id).where(Device.id == bindparam("device_id")))


def queue_notification(
    preview: NotificationPreview, recipient_ids: Collection[UUID]
) -> UUID | None:
    if not recipient_ids:
        return None
    return USER_AUDIENCE.queue_notification(
        plaintext=serialize_preview(preview), user_ids=list(recipient_ids)
    )


def queue_revocation(device: Device) -> UUID | None:
    preview = NotificationPreview(
        type="revocation",
        title=get_company().name,
        body="This device was removed by your administrator.",
    )
    return DEVICE_AUDIENCE.queue_notification(
        plaintext=serialize_preview(preview), device_id=device.id
    )


def dispatch_notification(notification_id: UUID | None) -> None:
    """Start the delivery of a committed row. After a broker failure, a periodic task does."""
    if notification_id is not None:
        enqueue_task(deliver_notification, notification_id)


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
