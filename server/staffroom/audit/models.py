from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from staffroom.accounts.models import User
from staffroom.database import CreatedAt, Model


class AuditEvent(Model):
    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "action", "id"),
        Index(None, "actor_id", "id"),
        Index(None, "subject_id", "id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # `<resource>.<past participle>`, such as `device.revoked`.
    action: Mapped[str]
    # None for the command line and for periodic tasks.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The user whom the action concerns, if any.
    subject_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[CreatedAt]

    actor: Mapped[User | None] = relationship(foreign_keys=actor_id)
    subject: Mapped[User | None] = relationship(foreign_keys=subject_id)
