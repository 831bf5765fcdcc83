"""Builds a message's notification at its delivery, so that no other row stores the text."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, case, func, select

from staffroom.accounts.models import User
from staffroom.attachments.models import Attachment, AttachmentKind
from staffroom.devices.models import Device
from staffroom.devices.recipients import select_active_device_ids
from staffroom.extensions import db
from staffroom.messaging.access import select_member_ids
from staffroom.messaging.models import Conversation, Message
from staffroom.messaging.parameters import CONVERSATION_ID, MESSAGE_ID
from staffroom.notifications.schemas import NotificationPreview

FIRST_ATTACHMENT_LABEL = (
    select(case((Attachment.kind == AttachmentKind.IMAGE, "Photo"), else_=Attachment.file_name))
    .where(Attachment.message_id == Message.id, Attachment.sort_index == 0)
    .scalar_subquery()
)

PREVIEW_FIELDS = (
    select(
        User.display_name,
        Conversation.title,
        func.coalesce(func.nullif(Message.body, ""), FIRST_ATTACHMENT_LABEL).label("body"),
        Message.conversation_id,
        Message.thread_root_id,
    )
    .join_from(Message, User)
    .join_from(Message, Conversation)
    .where(Message.id == MESSAGE_ID, Message.deleted_at.is_(None))
)

SELECTED_MEMBER_DEVICE_IDS = select_active_device_ids(select_member_ids(CONVERSATION_ID)).where(
    Device.id == any_(bindparam("device_ids", type_=ARRAY(Uuid)))
)


def find_message_preview(message_id: UUID) -> NotificationPreview | None:
    """Return the preview of the message's current text, or None if the message is deleted."""
    row = db.session.execute(PREVIEW_FIELDS, {"message_id": message_id}).one_or_none()
    if row is None:
        return None
    return NotificationPreview(
        type="message",
        title=f"{row.display_name} in #{row.title}" if row.title else row.display_name,
        body=row.body,
        conversation_id=row.conversation_id,
        thread_root_id=row.thread_root_id,
    )


def filter_member_devices(
    preview: NotificationPreview, device_ids: Sequence[UUID]
) -> Sequence[UUID]:
    """Return those of `device_ids` whose user is still in the conversation of `preview`."""
    parameters = {"conversation_id": preview.conversation_id, "device_ids": device_ids}
    return db.session.scalars(SELECTED_MEMBER_DEVICE_IDS, parameters).all()
