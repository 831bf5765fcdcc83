from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from staffroom.database import (
    UNICODE_COLLATION,
    CreatedAt,
    Model,
    UuidPrimaryKey,
    build_unique_index,
)


class Role(StrEnum):
    EMPLOYEE = auto()
    HR = auto()
    ADMIN = auto()


class User(Model):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("manager_id <> id", name="not_own_manager"),
        Index(None, "display_name", "id"),
        build_unique_index("email"),
    )

    id: Mapped[UuidPrimaryKey]
    # Stored in lowercase.
    email: Mapped[str]
    display_name: Mapped[str] = mapped_column(Text(collation=UNICODE_COLLATION))
    role: Mapped[Role] = mapped_column(default=Role.EMPLOYEE, index=True)
    job_title: Mapped[str | None]
    department: Mapped[str | None] = mapped_column(index=True)
    manager_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # Acts for the user during their leave. None, or a deactivated user, selects the manager.
    delegate_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # Applies only during the user's leave.
    pauses_notifications: Mapped[bool] = mapped_column(server_default="true")
    # None selects the company's default calendar.
    calendar_id: Mapped[UUID | None] = mapped_column(ForeignKey("calendars.id"))
    hire_date: Mapped[date | None]
    is_active: Mapped[bool] = mapped_column(default=True)
    # None until the user follows an invitation.
    password_hash: Mapped[str | None]
    invitation_expires_at: Mapped[datetime | None]
    # Incrementing it ends the user's portal sessions and invalidates their password links.
    credential_version: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[CreatedAt]

    manager: Mapped["User | None"] = relationship(remote_side="User.id", foreign_keys=manager_id)
