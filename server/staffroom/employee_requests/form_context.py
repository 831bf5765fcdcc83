"""Collects what the app's request form computes its figures from."""

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import joinedload

from staffroom.accounts.models import User
from staffroom.approvals.directory import load_directory
from staffroom.approvals.routing import resolve_step
from staffroom.approvals.schemas import RouteStepResponse
from staffroom.balances.queries import list_balances
from staffroom.calendars.queries import get_user_calendar
from staffroom.employee_requests.models import IS_ACTIVE_REQUEST, EmployeeRequest
from staffroom.employee_requests.schemas import BookedRequest, RequestFormResponse, RequestFormType
from staffroom.employee_requests.validation import MAX_SPAN_DAYS, get_earliest_date, get_latest_date
from staffroom.extensions import db
from staffroom.prepared_statements import bind_id_array
from staffroom.request_types.models import RequestType, RouteStep
from staffroom.request_types.queries import ACTIVE_TYPES
from staffroom.request_types.schemas import RequestTypeResponse

TYPES_WITH_ROUTES = ACTIVE_TYPES.options(joinedload(RequestType.route))

CANDIDATES = (
    select(User.id, User.display_name)
    .where(User.id == any_(bind_id_array("user_ids")))
    .order_by(User.display_name)
)

BOOKED_REQUESTS = (
    select(
        EmployeeRequest.id,
        RequestType.label,
        EmployeeRequest.category,
        EmployeeRequest.status,
        EmployeeRequest.start,
        EmployeeRequest.end,
        EmployeeRequest.half_day_part,
    )
    .join(EmployeeRequest.type)
    .where(
        EmployeeRequest.requester_id == bindparam("requester_id"),
        IS_ACTIVE_REQUEST,
        EmployeeRequest.end >= bindparam("earliest_date"),
    )
    .order_by(EmployeeRequest.start)
)


def get_request_form(requester: User) -> RequestFormResponse:
    earliest_date, latest_date = get_earliest_date(), get_latest_date()
    return RequestFormResponse(
        calendar=get_user_calendar(requester),
        earliest_date=earliest_date,
        latest_date=latest_date,
        max_span_days=MAX_SPAN_DAYS,
        types=list_form_types(requester),
        balances=list_balances([requester.id], range(earliest_date.year, latest_date.year + 1)),
        booked_requests=list_booked_requests(requester),
    )


def list_form_types(requester: User) -> list[RequestFormType]:
    request_types = db.session.scalars(TYPES_WITH_ROUTES).unique().all()
    named_user_ids = {step.named_user_id for item in request_types for step in item.route}
    directory = load_directory([requester.id], named_user_ids)
    users = db.session.execute(CANDIDATES, {"user_ids": list(directory.active_ids)}).all()

    def build_route_step(step: RouteStep) -> RouteStepResponse:
        assignment = resolve_step(step.role, step.named_user_id, requester.id, directory)
        candidates = [user for user in users if user.id in assignment.candidate_ids]
        return RouteStepResponse(order=step.order, role=assignment.role, candidates=candidates)

    return [
        RequestFormType(
            **dict(RequestTypeResponse.model_validate(request_type)),
            route=[build_route_step(step) for step in request_type.route],
        )
        for request_type in request_types
    ]


def list_booked_requests(requester: User) -> list[BookedRequest]:
    parameters = {"requester_id": requester.id, "earliest_date": get_earliest_date()}
    rows = db.session.execute(BOOKED_REQUESTS, parameters)
    return [BookedRequest.model_validate(row) for row in rows]
