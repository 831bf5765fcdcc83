"""A return date skips weekends, holidays and the requester's adjoining approved leave."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row

from staffroom.calendars.day_counting import (
    NO_PARTS,
    DayParts,
    WorkSchedule,
    find_return_date,
    list_covered_parts,
)
from staffroom.calendars.queries import get_work_schedules
from staffroom.employee_requests.locking import load_requests
from staffroom.employee_requests.models import EmployeeRequest, RequestStatus
from staffroom.employee_requests.validation import get_earliest_date
from staffroom.request_types.models import RequestCategory


def update_return_dates(user_ids: Collection[UUID]) -> list[EmployeeRequest]:
    """Update all current requests of the users, and return those whose date changed."""
    if not user_ids:
        return []
    employee_requests = load_requests(
        EmployeeRequest.requester_id.in_(user_ids) & is_current_request()
    )
    dates = find_return_dates(employee_requests, get_work_schedules(user_ids))
    changed_requests = [item for item in employee_requests if item.return_date != dates[item.id]]
    for item in changed_requests:
        item.return_date = dates[item.id]
    return changed_requests


def is_current_request() -> ColumnElement[bool]:
    """Select pending requests, and the approved ones that a new request can still adjoin."""
    is_pending = EmployeeRequest.status == RequestStatus.PENDING
    is_approved = EmployeeRequest.status == RequestStatus.APPROVED
    return is_pending | (is_approved & (EmployeeRequest.return_date >= get_earliest_date()))


def find_return_dates(
    employee_requests: Collection[EmployeeRequest | Row[*tuple[Any, ...]]],
    schedules: Mapping[UUID, WorkSchedule],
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
