import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column, relationship

from staffroom.database import Model, UuidPrimaryKey, build_unique_index


class CalendarExceptionKind(StrEnum):
    HOLIDAY = auto()
    # Only the morning is worked.
    HALF_DAY = auto()
    WORKING_DAY = auto()


class CalendarException(Model):
    """A date that differs from its calendar's working week."""

    __tablename__ = "calendar_exceptions"

    calendar_id: Mapped[UUID] = mapped_column(
        ForeignKey("calendars.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    kind: Mapped[CalendarExceptionKind]
    name: Mapped[str]


class Calendar(Model):
    __tablename__ = "calendars"
    __table_args__ = (build_unique_index("name"),)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    # ISO weekday numbers: Monday is 1.
    working_weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))

    exceptions: Mapped[list[CalendarException]] = relationship(
        cascade="all, delete-orphan", order_by=CalendarException.date
    )
