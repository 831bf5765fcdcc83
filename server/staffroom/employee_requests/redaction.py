"""An administrator manages every request, and reads only those that `is_visible_to` allows."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, select

from staffroom.accounts.models import Role, User
from staffroom.approvals.permissions import USER_ID, build_visibility_condition, is_visible_to
from staffroom.employee_requests.models import EmployeeRequest
from staffroom.employee_requests.responses import REQUEST_IDS, load_basic_responses
from staffroom.employee_requests.schemas import EmployeeRequestResponse
from staffroom.errors import NotFoundError
from staffroom.extensions import db
from staffroom.request_types.models import RequestCategory, RequestTypeIcon
from staffroom.request_types.schemas import RequestTypeResponse

REDACTED_LEAVE_TYPE = RequestTypeResponse(
    id=UUID(int=0),
    category=RequestCategory.LEAVE,
    code="",
    label="Leave",
    icon=RequestTypeIcon.CALENDAR,
    allows_half_day=True,
    uses_balance=False,
    needs_destination=False,
    counts_calendar_days=False,
)


def is_type_visible_to(user: User) -> ColumnElement[bool]:
    return is_visible_to(user) | (EmployeeRequest.category == RequestCategory.DUTY)


def load_redacted_responses(
    request_ids: Sequence[UUID], *, viewer: User
) -> list[EmployeeRequestResponse]:
    parameters = {"request_ids": request_ids, "user_id": viewer.id}
    visible_ids = set(db.session.scalars(select_visible_ids(viewer.role), parameters))
    responses = load_basic_responses(request_ids, viewer=viewer)
    for response in responses:
        if response.id not in visible_ids:
            redact_response(response)
    return responses


@cache
def select_visible_ids(role: Role) -> Select[UUID]:
    return select(EmployeeRequest.id).where(
        EmployeeRequest.id == any_(REQUEST_IDS),
        build_visibility_condition(USER_ID, role),
    )


def load_redacted_response(request_id: UUID, *, viewer: User) -> EmployeeRequestResponse:
    responses = load_redacted_responses([request_id], viewer=viewer)
    if not responses:
        raise NotFoundError(f"No request has request_id={request_id}")
    return responses[0]


def redact_response(response: EmployeeRequestResponse) -> None:
    if response.category is RequestCategory.LEAVE:
        response.type, response.type_id = REDACTED_LEAVE_TYPE, REDACTED_LEAVE_TYPE.id
    response.reason = ""
    response.destination = None
    response.attachments = []
    for step in response.steps:
        step.comment = None
