"""A return date skips weekends, holidays and the requester's adjoining approved leave."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, any_, bindparam, select

from staffroom.bulk_writes import update_rows
from staffroom.calendars.day_counting import (
    NO_PARTS,
    DayParts,
    WorkSchedule,
    find_return_date,
    list_covered_parts,
)
from staffroom.employee_requests.models import EmployeeRequest, RequestStatus
from staffroom.employee_requests.validation import get_earliest_date
from staffroom.extensions import db
from staffroom.prepared_statements import bind_id_array
from staffroom.request_types.models import RequestCategory

# By user ID.
Schedules = Mapping[UUID, WorkSchedule]
PeriodRow = Row[*tuple[Any, ...]]


def is_current_request(earliest_date: date | ColumnElement[date]) -> ColumnElement[bool]:
    """Select pending requests, and the approved ones that a new request can still adjoin."""
    is_pending = EmployeeRequest.status == RequestStatus.PENDING
    is_approved = EmployeeRequest.status == RequestStatus.APPROVED
    return is_pending | (is_approved & (EmployeeRequest.return_date >= earliest_date))


CURRENT_PERIODS = select(
    EmployeeRequest.id,
    EmployeeRequest.requester_id,
    EmployeeRequest.category,
    EmployeeRequest.status,
    EmployeeRequest.start,
    EmployeeRequest.end,
    EmployeeRequest.half_day_part,
    EmployeeRequest.return_date,
).where(
    EmployeeRequest.requester_id == any_(bind_id_array("user_ids")),
    is_current_request(bindparam("earliest_date")),
)


def update_return_dates(schedules: Schedules) -> set[UUID]:
    """Update the current requests of the users in `schedules`, and return the changed ones' IDs."""
    rows = list_current_periods(schedules.keys())
    dates = find_return_dates(rows, schedules)
    request_ids = {row.id for row in rows if dates[row.id] != row.return_date}
    update_rows(EmployeeRequest, [{"id": key, "return_date": dates[key]} for key in request_ids])
    return request_ids


def set_return_date(new_request: EmployeeRequest, schedules: Schedules) -> None:
    rows = list_current_periods([new_request.requester_id])
    new_request.return_date = find_return_dates([new_request, *rows], schedules)[new_request.id]


def list_current_periods(user_ids: Collection[UUID]) -> Sequence[PeriodRow]:
    if not user_ids:
        return []
    parameters = {"user_ids": list(user_ids), "earliest_date": get_earliest_date()}
    return db.session.execute(CURRENT_PERIODS, parameters).all()


def find_return_dates(
    employee_requests: Collection[EmployeeRequest | PeriodRow], schedules: Schedules
) -> dict[UUID, date]:
    """Return the dates by request ID. `employee_requests` are all current ones of their users."""
    parts_by_id = {
        item.id: list_covered_parts(item.start.date(), item.end.date(), item.half_day_part)
        for item in employee_requests
    }
    leave_parts: dict[UUID, list[dict[date, DayParts]]] = defaultdict(list)
    for item in employee_requests:
        if item.category is RequestCategory.LEAVE and item.status is RequestStatus.APPROVED:
            leave_parts[item.requester_id].append(parts_by_id[item.id])

    dates = {}
    for item in employee_requests:
        absent_parts = merge_covered_parts([parts_by_id[item.id], *leave_parts[item.requester_id]])
        dates[item.id] = find_return_date(
            item.end.date(), absent_parts, schedules[item.requester_id]
        )
    return dates


def merge_covered_parts(mappings: Iterable[Mapping[date, DayParts]]) -> dict[date, DayParts]:
    parts_by_date: dict[date, DayParts] = {}
    for mapping in mappings:
        for day, parts in mapping.items():
            parts_by_date[day] = parts_by_date.get(day, NO_PARTS) | parts
    return parts_by_date
