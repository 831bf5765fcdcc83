"""A return date skips weekends, holidays and the requester's adjoining approved leave."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy.orm import selectinload

from staffroom.accounts.locking import UserIds
from staffroom.calendars.day_counting import NO_PARTS, DayParts, WorkSchedule, find_return_date
from staffroom.calendars.queries import get_work_schedules
from staffroom.employee_requests.locking import load_requests
from staffroom.employee_requests.models import EmployeeRequest, RequestDay, RequestStatus
from staffroom.employee_requests.validation import get_earliest_date
from staffroom.request_types.models import RequestCategory


def update_return_dates(user_ids: Collection[UUID]) -> list[EmployeeRequest]:
    """Update all current requests of the users, and return those whose date changed."""
    if not user_ids:
        return []
    previous_dates = {item: item.return_date for item in load_current_requests(user_ids)}
    set_return_dates(previous_dates.keys(), get_work_schedules(user_ids))
    return [item for item, day in previous_dates.items() if item.return_date != day]


def load_current_requests(user_ids: UserIds) -> Sequence[EmployeeRequest]:
    """Load pending requests, and the approved ones that a new request can still adjoin."""
    is_pending = EmployeeRequest.status == RequestStatus.PENDING
    is_approved = EmployeeRequest.status == RequestStatus.APPROVED
    is_recent = EmployeeRequest.return_date >= get_earliest_date()
    return load_requests(
        EmployeeRequest.requester_id.in_(user_ids) & (is_pending | (is_approved & is_recent)),
        selectinload(EmployeeRequest.day_rows),
    )


def set_return_dates(
    employee_requests: Collection[EmployeeRequest], schedules: Mapping[UUID, WorkSchedule]
) -> None:
    leave_rows: dict[UUID, list[RequestDay]] = defaultdict(list)
    for item in employee_requests:
        if item.category is RequestCategory.LEAVE and item.status is RequestStatus.APPROVED:
            leave_rows[item.requester_id] += item.day_rows

    for item in employee_requests:
        absent_parts = merge_covered_parts([*item.day_rows, *leave_rows[item.requester_id]])
        item.return_date = find_return_date(
            item.end.date(), absent_parts, schedules[item.requester_id]
        )


def merge_covered_parts(rows: Iterable[RequestDay]) -> dict[date, DayParts]:
    parts_by_date: dict[date, DayParts] = {}
    for row in rows:
        parts_by_date[row.date] = parts_by_date.get(row.date, NO_PARTS) | row.covered_parts
    return parts_by_date
