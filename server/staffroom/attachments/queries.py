from uuid import UUID

from staffroom.accounts.models import User
from staffroom.approvals.permissions import can_view_request
from staffroom.attachments.models import Attachment
from staffroom.errors import NotFoundError
from staffroom.extensions import db


def get_attachment(attachment_id: UUID, *, user: User) -> Attachment:
    attachment = db.session.get(Attachment, attachment_id)
    if attachment is None or not can_download(attachment, user):
        raise NotFoundError(f"No attachment has attachment_id={attachment_id}")
    return attachment


def can_download(attachment: Attachment, user: User) -> bool:
    if attachment.request_id:
        return can_view_request(attachment.request_id, user)
    return attachment.uploader_id == user.id
