from sqlalchemy import select

from staffroom.calendars.models import Calendar
from staffroom.errors import NotFoundError
from staffroom.extensions import db


def get_calendar_by_name(name: str) -> Calendar:
    calendar = db.session.scalar(select(Calendar).where(Calendar.name == name))
    if calendar is None:
        raise NotFoundError(f"No calendar has name={name!r}")
    return calendar
