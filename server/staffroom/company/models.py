from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from staffroom.calendars.models import Calendar
from staffroom.database import Model

COMPANY_ID = 1


class Company(Model):
    __tablename__ = "company"
    __table_args__ = (CheckConstraint(f"id = {COMPANY_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, default=COMPANY_ID, autoincrement=False)
    name: Mapped[str]
    # An IANA name, such as Europe/Berlin.
    time_zone: Mapped[str]
    default_calendar_id: Mapped[UUID] = mapped_column(ForeignKey("calendars.id"))

    default_calendar: Mapped[Calendar] = relationship()
