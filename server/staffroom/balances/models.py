import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from staffroom.database import CreatedAt, Model, UuidPrimaryKey


class UserAllowance(Model):
    """Replaces the type's allowance for one user, from `first_year` until a later row."""

    __tablename__ = "user_allowances"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    type_id: Mapped[UUID] = mapped_column(ForeignKey("request_types.id"), primary_key=True)
    first_year: Mapped[int] = mapped_column(primary_key=True)
    # None returns the user to the type's allowance.
    annual_days: Mapped[Decimal | None]


class OpeningCarryOver(Model):
    """Days brought from another system. They replace the computed carry-over into `year`."""

    __tablename__ = "opening_carry_overs"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    type_id: Mapped[UUID] = mapped_column(ForeignKey("request_types.id"), primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True)
    days: Mapped[Decimal]


class BalanceAdjustment(Model):
    __tablename__ = "balance_adjustments"
    __table_args__ = (Index(None, "user_id", "type_id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type_id: Mapped[UUID] = mapped_column(ForeignKey("request_types.id"))
    year: Mapped[int]
    # The company's date when the adjustment was made, which can be outside `year`.
    date: Mapped[datetime.date]
    days: Mapped[Decimal]
    reason: Mapped[str]
    created_at: Mapped[CreatedAt]
