from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from staffroom.clock import get_utc_now
from staffroom.database import CreatedAt, Model, UuidPrimaryKey


class PendingMail(Model):
    """Its task writes the text, so that no code or link is stored or passes the broker."""

    __tablename__ = "pending_mails"

    id: Mapped[UuidPrimaryKey]
    task_name: Mapped[str]
    # The user or device that the mail is about.
    resource_id: Mapped[UUID]
    created_at: Mapped[CreatedAt]
    due_at: Mapped[datetime] = mapped_column(default=get_utc_now)
