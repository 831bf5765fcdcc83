from sqlalchemy import select

from staffroom.calendars.models import CalendarException
from staffroom.extensions import db


def get_stored_kinds():
    """Return the kind of every calendar exception, by ISO date."""
    rows = db.session.execute(select(CalendarException.date, CalendarException.kind))
    return {str(day): kind for day, kind in rows}
