from collections import Counter
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import selectinload

from staffroom.accounts.models import User
from staffroom.calendars.day_counting import FULL_DAY, NO_PARTS, DayPart, WorkSchedule
from staffroom.calendars.models import Calendar, CalendarException, CalendarExceptionKind
from staffroom.calendars.schemas import CalendarResponse
from staffroom.company.queries import get_company, get_company_today
from staffroom.errors import NotFoundError
from staffroom.extensions import db

WORKING_PARTS_BY_KIND = {
    CalendarExceptionKind.HOLIDAY: NO_PARTS,
    CalendarExceptionKind.HALF_DAY: frozenset([DayPart.MORNING]),
    CalendarExceptionKind.WORKING_DAY: FULL_DAY,
}


def list_calendars() -> list[Calendar]:
    return list(db.session.scalars(select(Calendar).order_by(Calendar.name)))


def get_calendar(calendar_id: UUID) -> Calendar:
    calendar = db.session.get(Calendar, calendar_id)
    if calendar is None:
        raise NotFoundError(f"No calendar has calendar_id={calendar_id}")
    return calendar


def find_calendar_by_name(name: str) -> Calendar | None:
    return db.session.scalar(select(Calendar).where(Calendar.name == name))


def get_calendar_by_name(name: str) -> Calendar:
    calendar = find_calendar_by_name(name)
    if calendar is None:
        raise NotFoundError(f"No calendar has name={name!r}")
    return calendar


def count_users_by_calendar() -> Counter[UUID]:
    """Count the active users of each calendar, by calendar ID."""
    calendar_id = func.coalesce(User.calendar_id, get_company().default_calendar_id).label("key")
    statement = select(calendar_id, func.count()).where(User.is_active).group_by(calendar_id)
    return Counter(dict(db.session.execute(statement).all()))


def count_holidays_by_calendar(year: int) -> Counter[UUID]:
    statement = (
        select(CalendarException.calendar_id, func.count())
        .filter_by(kind=CalendarExceptionKind.HOLIDAY)
        .where(func.extract("year", CalendarException.date) == year)
        .group_by(CalendarException.calendar_id)
    )
    return Counter(dict(db.session.execute(statement).all()))


def get_import_years() -> range:
    """Return this year and the next one, after which no request can end."""
    year = get_company_today().year
    return range(year, year + 2)


def get_user_calendar(user: User) -> CalendarResponse:
    company = get_company()
    calendar = user.calendar or company.default_calendar
    return CalendarResponse(
        name=calendar.name,
        working_weekdays=calendar.working_weekdays,
        exceptions=calendar.exceptions,
        today=get_company_today(),
        time_zone=company.time_zone,
    )


def get_work_schedules(user_ids: Collection[UUID]) -> dict[UUID, WorkSchedule]:
    """Return the schedule of each user, by user ID."""
    calendar_id = func.coalesce(User.calendar_id, get_company().default_calendar_id)
    rows = db.session.execute(
        select(User.id, Calendar)
        .join(Calendar, Calendar.id == calendar_id)
        .where(User.id.in_(user_ids))
        .options(selectinload(Calendar.exceptions))
        .execution_options(populate_existing=True)
    ).all()
    calendars = {calendar for _, calendar in rows}
    schedules = {calendar: build_work_schedule(calendar) for calendar in calendars}
    return {user_id: schedules[calendar] for user_id, calendar in rows}


def build_work_schedule(calendar: Calendar) -> WorkSchedule:
    return WorkSchedule(
        working_weekdays=frozenset(calendar.working_weekdays),
        exceptions={item.date: WORKING_PARTS_BY_KIND[item.kind] for item in calendar.exceptions},
    )
