from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from staffroom.database import CreatedAt, Model, UuidPrimaryKey


class AttachmentKind(StrEnum):
    # A raster image that the server has decoded. Every other upload is a file.
    IMAGE = auto()
    FILE = auto()


class Attachment(Model):
    __tablename__ = "attachments"
    __table_args__ = (
        Index(None, "created_at", postgresql_where=text("attached_at IS NULL")),
        Index(None, "message_id", "sort_index"),
    )

    id: Mapped[UuidPrimaryKey]
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    request_id: Mapped[UUID | None] = mapped_column(ForeignKey("employee_requests.id"), index=True)
    message_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id"))
    kind: Mapped[AttachmentKind]
    file_name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    # The file's path, relative to UPLOAD_DIRECTORY.
    storage_key: Mapped[str]
    created_at: Mapped[CreatedAt]
    # None until a message or a request claims the upload.
    attached_at: Mapped[datetime | None]
    # The index among the attachments of that message or request.
    sort_index: Mapped[int] = mapped_column(default=0)
