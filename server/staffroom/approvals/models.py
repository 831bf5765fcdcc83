from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from staffroom.accounts.models import User
from staffroom.approvals.routing import ApproverRole
from staffroom.database import Model


class StepState(StrEnum):
    WAITING = auto()
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    SKIPPED = auto()


OPEN_STATES = (StepState.WAITING, StepState.PENDING)


class ApprovalStep(Model):
    __tablename__ = "approval_steps"
    __table_args__ = (
        Index(
            None,
            "candidate_ids",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
            postgresql_where=text("state IN ('waiting', 'pending')"),
        ),
        Index(
            None,
            "approver_id",
            "state",
            "decided_at",
            "request_id",
            postgresql_where=text("NOT is_automatic"),
        ),
        Index(None, "request_id", unique=True, postgresql_where=text("state = 'pending'")),
    )

    request_id: Mapped[UUID] = mapped_column(ForeignKey("employee_requests.id"), primary_key=True)
    # The first step is 1.
    order: Mapped[int] = mapped_column(primary_key=True)
    # What the route asks for. A reassignment resolves these two again.
    route_role: Mapped[ApproverRole]
    named_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Differs from `route_role` when the step went to HR or to the administrators instead.
    role: Mapped[ApproverRole]
    # Empty when nobody is left to decide the step.
    candidate_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    state: Mapped[StepState]
    pending_since: Mapped[datetime | None]
    # The candidates and delegates who were notified of the step. Empty unless it is pending.
    notified_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    # The company's date at the last reminder.
    reminded_on: Mapped[date | None]
    # The user who decided.
    approver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The candidate on leave, when the approver decided as their delegate.
    on_behalf_of_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # True when the approver was not asked, because they had approved an earlier step.
    is_automatic: Mapped[bool] = mapped_column(default=False)
    comment: Mapped[str | None]
    decided_at: Mapped[datetime | None]

    approver: Mapped[User | None] = relationship(foreign_keys=approver_id)
