"""An administrator manages every request, and reads only those that `is_visible_to` allows."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from staffroom.accounts.models import User
from staffroom.approvals.permissions import is_visible_to
from staffroom.employee_requests.models import EmployeeRequest
from staffroom.employee_requests.responses import load_responses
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
    visible_ids = db.session.scalars(
        select(EmployeeRequest.id).where(EmployeeRequest.id.in_(request_ids), is_visible_to(viewer))
    ).all()
    responses = load_responses(request_ids, viewer=viewer)
    for response in responses:
        if response.id not in visible_ids:
            redact_response(response)
    return responses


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
    response.balances_after = []
    for step in response.steps:
        step.comment = None
