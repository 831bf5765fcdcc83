from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from staffroom.accounts.models import User
from staffroom.approvals.routing import ApproverRole
from staffroom.balances.accrual import AccrualMethod
from staffroom.database import Model, UuidPrimaryKey

# The type that a user's `annual_days` and the annual ledger refer to.
ANNUAL_TYPE_CODE = "annual"


class RequestCategory(StrEnum):
    LEAVE = auto()
    DUTY = auto()


class RequestTypeIcon(StrEnum):
    """The name of a Feather icon."""

    SUN = "sun"
    CLOCK = "clock"
    THERMOMETER = "thermometer"
    PAUSE_CIRCLE = "pause-circle"
    HEART = "heart"
    GIFT = "gift"
    HOME = "home"
    BOOK_OPEN = "book-open"
    CALENDAR = "calendar"
    BRIEFCASE = "briefcase"
    MAP_PIN = "map-pin"
    MONITOR = "monitor"
    TRUCK = "truck"
    USERS = "users"


class RouteStep(Model):
    __tablename__ = "route_steps"
    __table_args__ = (
        CheckConstraint("(role = 'named_user') = (named_user_id IS NOT NULL)", name="named_user"),
    )

    type_id: Mapped[UUID] = mapped_column(ForeignKey("request_types.id"), primary_key=True)
    order: Mapped[int] = mapped_column(primary_key=True)
    role: Mapped[ApproverRole]
    named_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    named_user: Mapped[User | None] = relationship()


class AccrualPolicy(Model):
    """Applies from `first_year` until a later policy, so that a change leaves past years alone."""

    __tablename__ = "accrual_policies"

    type_id: Mapped[UUID] = mapped_column(ForeignKey("request_types.id"), primary_key=True)
    first_year: Mapped[int] = mapped_column(primary_key=True)
    method: Mapped[AccrualMethod]
    annual_days: Mapped[Decimal]
    # None carries over every unused day.
    max_carry_over_days: Mapped[Decimal | None]
    # Carried days are valid until the end of this month. None keeps them valid.
    carry_over_expiry_month: Mapped[int | None]
    max_negative_days: Mapped[Decimal]


class RequestType(Model):
    __tablename__ = "request_types"

    id: Mapped[UuidPrimaryKey]
    sort_index: Mapped[int] = mapped_column(Identity())
    code: Mapped[str] = mapped_column(unique=True)
    category: Mapped[RequestCategory]
    label: Mapped[str]
    icon: Mapped[RequestTypeIcon]
    allows_half_day: Mapped[bool]
    uses_balance: Mapped[bool]
    needs_destination: Mapped[bool]
    counts_calendar_days: Mapped[bool]
    is_archived: Mapped[bool] = mapped_column(default=False)

    route: Mapped[list[RouteStep]] = relationship(
        cascade="all, delete-orphan", order_by=RouteStep.order
    )
    policies: Mapped[list[AccrualPolicy]] = relationship(
        cascade="all, delete-orphan", order_by=AccrualPolicy.first_year
    )

    @property
    def accrual(self) -> AccrualPolicy | None:
        """The current policy."""
        return self.policies[-1] if self.uses_balance else None
