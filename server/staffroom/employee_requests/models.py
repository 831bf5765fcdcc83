import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    DateTime,
    ForeignKey,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from staffroom.accounts.models import User
from staffroom.approvals.models import OPEN_STATES, ApprovalStep, StepState
from staffroom.attachments.models import Attachment
from staffroom.calendars.day_counting import DayPart, DayParts, get_covered_parts
from staffroom.database import CreatedAt, Model, UuidPrimaryKey, equals_constant
from staffroom.request_types.models import RequestCategory, RequestType


class RequestStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    CANCELLED = auto()


# The morning of a date ends at 13:00.
PERIOD_START = (
    "start::date + CASE half_day_part WHEN 'afternoon' THEN time '13:00' ELSE '00:00' END"
)
PERIOD_END = "\"end\"::date + CASE half_day_part WHEN 'morning' THEN time '13:00' ELSE '24:00' END"
APPROVED_ROWS = text("status = 'approved'")


class RequestDay(Model):
    """A date that a request covers. Weekends and holidays have a row too, with 0 days."""

    __tablename__ = "request_days"

    request_id: Mapped[UUID] = mapped_column(ForeignKey("employee_requests.id"), primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True, index=True)
    # None when the request covers both halves.
    half_day_part: Mapped[DayPart | None]
    days: Mapped[Decimal]

    @property
    def covered_parts(self) -> DayParts:
        return get_covered_parts(self.half_day_part)


class EmployeeRequest(Model):
    __tablename__ = "employee_requests"
    __table_args__ = (
        CheckConstraint('"end" >= start', name="end_not_before_start"),
        UniqueConstraint("requester_id", "idempotency_key"),
        Index(None, "requester_id", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "created_at", "id"),
        Index(None, "requester_id", "period_end", "period_start", postgresql_where=APPROVED_ROWS),
        Index(None, "period_end", "period_start", postgresql_where=APPROVED_ROWS),
    )

    id: Mapped[UuidPrimaryKey]
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[UUID]
    type_id: Mapped[UUID] = mapped_column(ForeignKey("request_types.id"))
    category: Mapped[RequestCategory]
    # Local date-times with no offset.
    start: Mapped[datetime.datetime] = mapped_column(DateTime())
    end: Mapped[datetime.datetime] = mapped_column(DateTime())
    # None when the request has no half day.
    half_day_part: Mapped[DayPart | None]
    # The bounds of the covered halves on the company's clock. `period_end` is exclusive.
    period_start: Mapped[datetime.datetime] = mapped_column(
        DateTime(), Computed(PERIOD_START, persisted=True)
    )
    period_end: Mapped[datetime.datetime] = mapped_column(
        DateTime(), Computed(PERIOD_END, persisted=True)
    )
    # The sum of `day_rows`.
    days: Mapped[Decimal]
    # The first date with a working half after the request and any adjoining approved leave.
    return_date: Mapped[datetime.date]
    reason: Mapped[str]
    destination: Mapped[str | None]
    status: Mapped[RequestStatus]
    created_at: Mapped[CreatedAt]
    cancelled_at: Mapped[datetime.datetime | None]
    cancelled_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    cancellation_reason: Mapped[str | None]

    requester: Mapped[User] = relationship(foreign_keys=requester_id)
    type: Mapped[RequestType] = relationship()
    day_rows: Mapped[list[RequestDay]] = relationship(order_by=RequestDay.date)
    steps: Mapped[list[ApprovalStep]] = relationship(order_by=ApprovalStep.order)
    attachments: Mapped[list[Attachment]] = relationship(order_by=Attachment.sort_index)

    @property
    def open_steps(self) -> list[ApprovalStep]:
        return [step for step in self.steps if step.state in OPEN_STATES]

    @property
    def pending_step(self) -> ApprovalStep | None:
        return next((step for step in self.steps if step.state is StepState.PENDING), None)

    @property
    def was_approved(self) -> bool:
        """True for an approved request, also after its cancellation."""
        return all(step.state is StepState.APPROVED for step in self.steps)

    @property
    def approver_ids(self) -> set[UUID]:
        """The users who have decided a step."""
        return {step.approver_id for step in self.steps if step.approver_id}


# Such a request occupies its dates and is charged to its balance.
IS_ACTIVE_REQUEST = equals_constant(
    EmployeeRequest.status, RequestStatus.PENDING, RequestStatus.APPROVED
)
