"""The checks of a new request. Each failure has its own error code or `reason`."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from staffroom.balances.history_query import load_history
from staffroom.balances.limits import find_exceeded_limit
from staffroom.company.queries import get_company_today
from staffroom.employee_requests.models import IS_ACTIVE_REQUEST, EmployeeRequest, RequestDay
from staffroom.employee_requests.schemas import EmployeeRequestInput
from staffroom.errors import (
    InsufficientBalanceError,
    NoWorkingDaysError,
    RequestOverlapError,
    ValidationFailedError,
)
from staffroom.extensions import db
from staffroom.request_types.models import RequestCategory, RequestType

MAX_BACKDATING = timedelta(days=60)
MAX_SPAN_DAYS = 366
MAX_REASON_LENGTH = 500
MAX_DESTINATION_LENGTH = 200

BOOKED_LEAVE_DAYS = (
    select(RequestDay)
    .join(EmployeeRequest)
    .where(
        EmployeeRequest.requester_id == bindparam("requester_id"),
        EmployeeRequest.category == RequestCategory.LEAVE,
        IS_ACTIVE_REQUEST,
        RequestDay.date.between(bindparam("start_date"), bindparam("end_date")),
    )
    .order_by(RequestDay.date)
)


def get_earliest_date() -> date:
    return get_company_today() - MAX_BACKDATING


def get_latest_date() -> date:
    return date(get_company_today().year + 1, 12, 31)


def get_requestable_type(type_id: UUID) -> RequestType:
    request_type = db.session.get(RequestType, type_id)
    if request_type is None:
        raise ValidationFailedError(
            f"No request type has typeId={type_id}", field="typeId", reason="type_unknown"
        )
    if request_type.is_archived:
        raise ValidationFailedError(
            f"typeId={type_id} is archived", field="typeId", reason="type_archived"
        )
    return request_type


def check_dates(request_input: EmployeeRequestInput) -> None:
    start, end = request_input.start, request_input.end
    if end < start:
        raise ValidationFailedError(
            f"end={end} is before start={start}", field="end", reason="end_before_start"
        )
    if start.date() < (earliest_date := get_earliest_date()):
        raise ValidationFailedError(
            f"start={start} is before {earliest_date}", field="start", reason="start_too_early"
        )
    if (end.date() - start.date()).days >= MAX_SPAN_DAYS:
        raise ValidationFailedError(
            f"start to end spans over {MAX_SPAN_DAYS} days", field="end", reason="span_too_long"
        )
    if end.date() > (latest_date := get_latest_date()):
        raise ValidationFailedError(
            f"end={end} is after {latest_date}", field="end", reason="end_too_late"
        )


def check_fields(request_input: EmployeeRequestInput, request_type: RequestType) -> None:
    if request_input.half_day and not request_type.allows_half_day:
        raise ValidationFailedError(
            f"code={request_type.code!r} does not allow halfDay",
            field="halfDay",
            reason="half_day_not_allowed",
        )
    if request_type.needs_destination and not request_input.destination:
        raise ValidationFailedError(
            f"code={request_type.code!r} needs a destination",
            field="destination",
            reason="destination_required",
        )
    check_text_length("destination", request_input.destination or "", MAX_DESTINATION_LENGTH)
    check_text_length("reason", request_input.reason, MAX_REASON_LENGTH)


def check_text_length(field: str, text: str, max_length: int) -> None:
    if len(text) > max_length:
        raise ValidationFailedError(
            f"{field} has {len(text)} characters; the limit is {max_length}",
            field=field,
            reason=f"{field}_too_long",
        )


def check_working_days(employee_request: EmployeeRequest) -> None:
    if employee_request.days == 0:
        raise NoWorkingDaysError(
            f"start={employee_request.start} to end={employee_request.end} has no working half"
        )


def check_no_overlap(employee_request: EmployeeRequest) -> None:
    requested_parts = {row.date: row.covered_parts for row in employee_request.day_rows}
    parameters = {
        "requester_id": employee_request.requester_id,
        "start_date": min(requested_parts),
        "end_date": max(requested_parts),
    }
    booked_rows = db.session.scalars(BOOKED_LEAVE_DAYS, parameters).all()
    for row in booked_rows:
        if row.covered_parts & requested_parts[row.date]:
            raise RequestOverlapError(
                f"request_id={row.request_id} already covers date={row.date}",
                {"requestId": row.request_id, "date": row.date},
            )


def check_balance(employee_request: EmployeeRequest) -> None:
    history = load_history(employee_request.requester_id, employee_request.type_id)
    requested_days = {row.date: row.days for row in employee_request.day_rows}
    if limit := find_exceeded_limit(history, requested_days, get_company_today()):
        missing_days = -limit.available_days
        raise InsufficientBalanceError(
            f"The balance from {limit.start_date} to {limit.end_date} lacks {missing_days} days",
            {"year": limit.end_date.year, "missingDays": float(missing_days)},
        )
