"""Changes to calendars. Each one recounts the pending and future requests that it affects."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from staffroom.accounts.locking import lock_accounts
from staffroom.accounts.models import User
from staffroom.audit.service import record_audit_event
from staffroom.calendars.models import Calendar, CalendarException
from staffroom.calendars.queries import count_users_by_calendar, find_calendar_by_name, get_calendar
from staffroom.calendars.schemas import CalendarExceptionInput, CalendarInput
from staffroom.company.queries import get_company
from staffroom.employee_requests.recounting import recount_requests
from staffroom.employee_requests.updates import publish_updates
from staffroom.errors import ValidationFailedError
from staffroom.extensions import db


def create_calendar(calendar_input: CalendarInput, *, actor: User | None) -> Calendar:
    lock_accounts()
    check_name_available(calendar_input.name)
    calendar = Calendar(
        name=calendar_input.name, working_weekdays=sorted(calendar_input.working_weekdays)
    )
    db.session.add(calendar)
    record_audit_event("calendar.created", actor=actor, name=calendar.name)
    db.session.commit()
    return calendar


def update_calendar(
    calendar_id: UUID, calendar_input: CalendarInput, *, actor: User | None
) -> Calendar:
    calendar = get_calendar_for_update(calendar_id)
    if calendar_input.name != calendar.name:
        check_name_available(calendar_input.name)

    has_new_weekdays = calendar_input.working_weekdays != set(calendar.working_weekdays)
    calendar.name = calendar_input.name
    calendar.working_weekdays = sorted(calendar_input.working_weekdays)
    record_audit_event(
        "calendar.updated", actor=actor, name=calendar.name, weekdays=calendar.working_weekdays
    )
    commit_calendar_change(calendar, changed_dates=None if has_new_weekdays else [])
    return calendar


def set_default_calendar(calendar_id: UUID, *, actor: User | None) -> Calendar:
    """Make it the calendar of every user who has none of their own."""
    calendar = get_calendar_for_update(calendar_id)
    get_company().default_calendar = calendar
    record_audit_event("calendar.default_changed", actor=actor, name=calendar.name)
    db.session.flush()
    commit_calendar_change(calendar)
    return calendar


def delete_calendar(calendar_id: UUID, *, actor: User | None) -> Calendar:
    """Delete an unused calendar. Its deactivated users return to the default one."""
    calendar = get_calendar_for_update(calendar_id)
    if calendar.id == get_company().default_calendar_id or count_users_by_calendar()[calendar.id]:
        raise ValidationFailedError(
            f"calendar_id={calendar.id} is in use", field="calendarId", reason="calendar_in_use"
        )

    db.session.execute(update(User).filter_by(calendar_id=calendar.id).values(calendar_id=None))
    db.session.delete(calendar)
    record_audit_event("calendar.deleted", actor=actor, name=calendar.name)
    db.session.commit()
    return calendar


def set_calendar_exceptions(
    calendar_id: UUID, exceptions: Collection[CalendarExceptionInput], *, actor: User | None
) -> None:
    """Store `exceptions`. Each one replaces an earlier exception of the same date."""
    calendar = get_calendar_for_update(calendar_id)
    rows_by_date = {item.date: dict(item, calendar_id=calendar.id) for item in exceptions}
    if not rows_by_date:
        return

    statement = insert(CalendarException)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[CalendarException.calendar_id, CalendarException.date],
            set_={"kind": statement.excluded.kind, "name": statement.excluded.name},
        ),
        list(rows_by_date.values()),
    )
    record_audit_event(
        "calendar.dates_set", actor=actor, name=calendar.name, date_count=len(rows_by_date)
    )
    commit_calendar_change(calendar, changed_dates=rows_by_date)


def remove_calendar_exceptions(
    calendar_id: UUID, dates: Collection[date], *, actor: User | None
) -> None:
    calendar = get_calendar_for_update(calendar_id)
    db.session.execute(
        delete(CalendarException).where(
            CalendarException.calendar_id == calendar.id, CalendarException.date.in_(dates)
        )
    )
    record_audit_event(
        "calendar.dates_removed", actor=actor, name=calendar.name, dates=sorted(dates)
    )
    commit_calendar_change(calendar, changed_dates=dates)


def get_calendar_for_update(calendar_id: UUID) -> Calendar:
    lock_accounts()
    return get_calendar(calendar_id)


def check_name_available(name: str) -> None:
    if find_calendar_by_name(name):
        raise ValidationFailedError(
            f"A calendar with name={name!r} exists", field="name", reason="name_taken"
        )


def commit_calendar_change(
    calendar: Calendar, changed_dates: Collection[date] | None = None
) -> None:
    db.session.expire(calendar, ["exceptions"])
    user_calendar_id = func.coalesce(User.calendar_id, get_company().default_calendar_id)
    updates = recount_requests(
        select(User.id).where(user_calendar_id == calendar.id), changed_dates
    )
    db.session.commit()
    publish_updates(updates)
