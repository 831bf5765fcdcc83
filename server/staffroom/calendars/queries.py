from collections import Counter
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Row, any_, bindparam, func, select
from sqlalchemy.orm import joinedload, selectinload

from staffroom.accounts.models import User
from staffroom.calendars.day_counting import FULL_DAY, NO_PARTS, DayPart, WorkSchedule
from staffroom.calendars.models import Calendar, CalendarException, CalendarExceptionKind
from staffroom.calendars.schemas import CalendarResponse
from staffroom.company.models import Company
from staffroom.company.queries import get_company, get_company_today
from staffroom.errors import NotFoundError
from staffroom.extensions import db
from staffroom.prepared_statements import bind_id_array

WORKING_PARTS_BY_KIND = {
    CalendarExceptionKind.HOLIDAY: NO_PARTS,
    CalendarExceptionKind.HALF_DAY: frozenset([DayPart.MORNING]),
    CalendarExceptionKind.WORKING_DAY: FULL_DAY,
}

DEFAULT_CALENDAR_ID = select(Company.default_calendar_id).scalar_subquery()

CALENDAR_WITH_EXCEPTIONS = (
    select(Calendar).filter_by(id=bindparam("calendar_id")).options(joinedload(Calendar.exceptions))
)

USER_CALENDARS = (
    select(Calendar, func.array_agg(User.id))
    .join_from(User, Calendar, Calendar.id == func.coalesce(User.calendar_id, DEFAULT_CALENDAR_ID))
    .where(User.id == any_(bind_id_array("user_ids")))
    .group_by(Calendar.id)
    .options(selectinload(Calendar.exceptions))
    .execution_options(populate_existing=True)
)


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
    parameters = {"calendar_id": user.calendar_id or company.default_calendar_id}
    calendar = db.session.scalars(CALENDAR_WITH_EXCEPTIONS, parameters).unique().one()
    return CalendarResponse(
        name=calendar.name,
        working_weekdays=calendar.working_weekdays,
        exceptions=calendar.exceptions,
        today=get_company_today(),
        time_zone=company.time_zone,
    )


def get_work_schedules(user_ids: Collection[UUID]) -> dict[UUID, WorkSchedule]:
    """Return the schedule of each user, by user ID."""
    schedules: dict[UUID, WorkSchedule] = {}
    for calendar, calendar_user_ids in load_user_calendars(user_ids):
        schedules |= dict.fromkeys(calendar_user_ids, build_work_schedule(calendar))
    return schedules


def load_user_calendars(user_ids: Collection[UUID]) -> Sequence[Row[Calendar, Sequence[UUID]]]:
    """Load the calendars of `user_ids`, each with the IDs of those users who have it."""
    if not user_ids:
        return []
    return db.session.execute(USER_CALENDARS, {"user_ids": list(user_ids)}).all()


def build_work_schedule(calendar: Calendar) -> WorkSchedule:
    return WorkSchedule(
        working_weekdays=frozenset(calendar.working_weekdays),
        exceptions={item.date: WORKING_PARTS_BY_KIND[item.kind] for item in calendar.exceptions},
    )
