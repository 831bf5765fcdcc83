from uuid import UUID

from staffroom.accounts.models import User
from staffroom.approvals.permissions import can_view_request
from staffroom.attachments.models import Attachment
from staffroom.errors import NotFoundError
from staffroom.extensions import db
from staffroom.messaging.access import can_read_message


def get_attachment(attachment_id: UUID, *, user: User) -> Attachment:
    attachment = db.session.get(Attachment, attachment_id)
    if attachment is None or not can_download(attachment, user):
        raise NotFoundError(f"No attachment has attachment_id={attachment_id}")
    return attachment


def can_download(attachment: Attachment, user: User) -> bool:
    if attachment.request_id:
        return can_view_request(attachment.request_id, user)
    if attachment.message_id:
        return can_read_message(attachment.message_id, user)
    return attachment.uploader_id == user.id
