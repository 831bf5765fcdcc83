"""Keeps the day counts and return dates of requests in line with the calendars."""

from collections.abc import Collection, Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Date, cast, func, literal, select

from staffroom.accounts.locking import UserIds, lock_users
from staffroom.calendars.day_counting import WorkSchedule, count_days
from staffroom.calendars.queries import get_work_schedules
from staffroom.company.queries import get_company_today
from staffroom.employee_requests.models import EmployeeRequest, RequestStatus
from staffroom.employee_requests.return_dates import load_current_requests, set_return_dates
from staffroom.employee_requests.updates import RequestUpdate, build_update
from staffroom.extensions import db


def recount_requests(
    user_ids: UserIds, changed_dates: Collection[date] | None = None
) -> list[RequestUpdate]:
    """Recount the users' pending requests, and their approved dates from today on.

    `changed_dates` is None when any date can have changed. The caller commits, and then passes
    the result to `publish_updates`.
    """
    lock_users(user_ids)
    if changed_dates is not None:
        user_ids = list_affected_user_ids(user_ids, changed_dates)
    employee_requests = load_current_requests(user_ids)
    previous_values = {item: (item.days, item.return_date) for item in employee_requests}

    today = get_company_today()
    schedules = get_work_schedules({item.requester_id for item in employee_requests})
    for item in employee_requests:
        start_date = date.min if item.status is RequestStatus.PENDING else today
        update_request_days(item, schedules[item.requester_id], start_date)
    set_return_dates(employee_requests, schedules)
    return [
        build_update(item)
        for item in employee_requests
        if (item.days, item.return_date) != previous_values[item]
    ]


def list_affected_user_ids(user_ids: UserIds, changed_dates: Collection[date]) -> Sequence[UUID]:
    """List the users with a request that has a changed date from its start to its return date."""
    changed_date = func.unnest(literal(list(changed_dates), ARRAY(Date))).column_valued()
    statement = select(EmployeeRequest.requester_id).where(
        EmployeeRequest.requester_id.in_(user_ids),
        changed_date.between(cast(EmployeeRequest.start, Date), EmployeeRequest.return_date),
    )
    return db.session.scalars(statement.distinct()).all()


def update_request_days(
    employee_request: EmployeeRequest, schedule: WorkSchedule, start_date: date = date.min
) -> None:
    """Count the day rows from `start_date` on, and set the request's total."""
    counts_calendar_days = employee_request.type.counts_calendar_days
    for row in employee_request.day_rows:
        if row.date >= start_date:
            row.days = count_days(
                row.date, row.covered_parts, schedule, counts_calendar_days=counts_calendar_days
            )
    employee_request.days = sum((row.days for row in employee_request.day_rows), Decimal(0))
