from collections.abc import Iterable, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from staffroom.accounts.models import User
from staffroom.attachments import storage
from staffroom.attachments.images import IMAGE_MIMES, normalize_image
from staffroom.attachments.models import Attachment, AttachmentKind
from staffroom.clock import get_utc_now
from staffroom.errors import ValidationFailedError
from staffroom.extensions import db

# Long enough for a phone's outbox to send its message after several days offline.
UNATTACHED_UPLOAD_LIFETIME = timedelta(days=7)


def create_upload(
    chunks: Iterable[bytes], *, file_name: str, mime: str, uploader: User
) -> Attachment:
    """Store `chunks` as an unattached upload. The database is used only after the last chunk."""
    attachment = Attachment(
        uploader_id=uploader.id,
        kind=AttachmentKind.IMAGE if mime in IMAGE_MIMES else AttachmentKind.FILE,
        file_name=file_name,
        mime=mime,
        storage_key=storage.create_storage_key(file_name),
    )
    try:
        store_content(attachment, chunks)
        db.session.add(attachment)
        db.session.commit()
    except BaseException:
        storage.delete_files([attachment.storage_key])
        raise
    return attachment


def claim_uploads(attachment_ids: Sequence[UUID], *, uploader: User) -> list[Attachment]:
    """Lock unattached uploads of `uploader` and mark them attached, in the order of the IDs.

    The caller links the result to its message or request, in the same transaction.
    """
    if not attachment_ids:
        return []

    attachments = db.session.scalars(
        select(Attachment)
        .where(
            Attachment.id.in_(attachment_ids),
            Attachment.uploader_id == uploader.id,
            Attachment.attached_at.is_(None),
        )
        .order_by(Attachment.id)
        .with_for_update()
    ).all()
    if len(attachments) != len(attachment_ids):
        raise ValidationFailedError(
            "attachmentIds must be distinct, unattached uploads of the current user",
            field="attachmentIds",
            reason="attachment_unavailable",
        )

    for attachment in attachments:
        attachment.attached_at = get_utc_now()
        attachment.sort_index = attachment_ids.index(attachment.id)
    return sorted(attachments, key=lambda attachment: attachment.sort_index)


def delete_unattached_uploads() -> None:
    storage_keys = db.session.scalars(
        delete(Attachment)
        .where(
            Attachment.attached_at.is_(None),
            Attachment.created_at < get_utc_now() - UNATTACHED_UPLOAD_LIFETIME,
        )
        .returning(Attachment.storage_key)
    ).all()
    db.session.commit()
    storage.delete_files(storage_keys)


def store_content(attachment: Attachment, chunks: Iterable[bytes]) -> None:
    path = storage.get_content_path(attachment.storage_key)
    with storage.translate_os_error("write to"):
        storage.write_content(attachment.storage_key, chunks)
        if path.stat().st_size == 0:
            raise ValidationFailedError("The body has 0 bytes", field="body", reason="file_empty")
        if attachment.kind is AttachmentKind.IMAGE:
            attachment.mime, attachment.width, attachment.height = normalize_image(
                path, storage.get_thumbnail_path(attachment.storage_key)
            )
        attachment.size_bytes = path.stat().st_size
