"""Keeps the day counts and return dates of requests in line with the calendars."""

from collections.abc import Collection, Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Date, cast, func, literal, select, update

from staffroom.accounts.locking import UserIds, lock_users
from staffroom.bulk_writes import update_rows
from staffroom.calendars.day_counting import WorkSchedule, count_days, get_covered_parts
from staffroom.calendars.queries import get_work_schedules
from staffroom.company.queries import get_company_today
from staffroom.database import equals_any
from staffroom.employee_requests.locking import load_requests
from staffroom.employee_requests.models import EmployeeRequest, RequestDay, RequestStatus
from staffroom.employee_requests.return_dates import (
    Schedules,
    is_current_request,
    update_return_dates,
)
from staffroom.employee_requests.updates import RequestUpdate, build_update
from staffroom.employee_requests.validation import get_earliest_date
from staffroom.extensions import db
from staffroom.request_types.models import RequestType

DAY_ROWS = (
    select(
        RequestDay.request_id,
        RequestDay.date,
        RequestDay.half_day_part,
        RequestDay.days,
        EmployeeRequest.requester_id,
        RequestType.counts_calendar_days,
    )
    .join_from(RequestDay, EmployeeRequest)
    .join(EmployeeRequest.type)
)
TOTAL_DAYS = select(func.sum(RequestDay.days)).where(RequestDay.request_id == EmployeeRequest.id)


def recount_requests(
    user_ids: UserIds, changed_dates: Collection[date] | None = None
) -> list[RequestUpdate]:
    """Recount the users' pending requests, and their approved dates from today on.

    `changed_dates` is None when any date can have changed. The caller commits, and then passes
    the result to `publish_updates`.
    """
    lock_users(user_ids)
    schedules = get_work_schedules(list_affected_user_ids(user_ids, changed_dates))
    request_ids = recount_days(schedules, changed_dates) | update_return_dates(schedules)
    return [build_update(item) for item in load_requests(request_ids)]


def list_affected_user_ids(
    user_ids: UserIds, changed_dates: Collection[date] | None
) -> Sequence[UUID]:
    """List the users with a request that has a changed date from its start to its return date."""
    statement = select(EmployeeRequest.requester_id).where(
        EmployeeRequest.requester_id.in_(user_ids), is_current_request(get_earliest_date())
    )
    if changed_dates is not None:
        changed_date = func.unnest(literal(list(changed_dates), ARRAY(Date))).column_valued()
        statement = statement.where(
            changed_date.between(cast(EmployeeRequest.start, Date), EmployeeRequest.return_date)
        )
    return db.session.scalars(statement.distinct()).all()


def recount_days(schedules: Schedules, changed_dates: Collection[date] | None) -> set[UUID]:
    """Store the changed day rows and totals, and return the IDs of their requests."""
    is_pending = EmployeeRequest.status == RequestStatus.PENDING
    statement = DAY_ROWS.where(
        equals_any(EmployeeRequest.requester_id, schedules),
        is_current_request(get_earliest_date()),
        is_pending | (RequestDay.date >= get_company_today()),
    )
    if changed_dates is not None:
        statement = statement.where(RequestDay.date.in_(changed_dates))

    changed_rows, request_ids = [], set()
    for row in db.session.execute(statement):
        parts, schedule = get_covered_parts(row.half_day_part), schedules[row.requester_id]
        days = count_days(row.date, parts, schedule, counts_calendar_days=row.counts_calendar_days)
        if days != row.days:
            changed_rows.append({"request_id": row.request_id, "date": row.date, "days": days})
            request_ids.add(row.request_id)
    update_rows(RequestDay, changed_rows)
    db.session.execute(
        update(EmployeeRequest)
        .where(equals_any(EmployeeRequest.id, request_ids))
        .values(days=TOTAL_DAYS.scalar_subquery())
    )
    return request_ids


def update_request_days(employee_request: EmployeeRequest, schedule: WorkSchedule) -> None:
    """Count the day rows of a new request, and set its total."""
    counts_calendar_days = employee_request.type.counts_calendar_days
    for row in employee_request.day_rows:
        row.days = count_days(
            row.date, row.covered_parts, schedule, counts_calendar_days=counts_calendar_days
        )
    employee_request.days = sum((row.days for row in employee_request.day_rows), Decimal(0))
