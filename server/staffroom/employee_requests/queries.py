from uuid import UUID

from sqlalchemy import select

from staffroom.accounts.models import User
from staffroom.api.pagination import fetch_page
from staffroom.approvals.permissions import can_view_request
from staffroom.employee_requests.models import EmployeeRequest
from staffroom.employee_requests.responses import load_response, load_responses
from staffroom.employee_requests.schemas import (
    EmployeeRequestPage,
    EmployeeRequestQuery,
    EmployeeRequestResponse,
)
from staffroom.errors import NotFoundError


def list_requests(query: EmployeeRequestQuery, *, requester: User) -> EmployeeRequestPage:
    statement = select(EmployeeRequest.id).where(EmployeeRequest.requester_id == requester.id)
    if query.status:
        statement = statement.where(EmployeeRequest.status == query.status)
    page = fetch_page(
        statement,
        order_by=[EmployeeRequest.created_at, EmployeeRequest.id],
        cursor=query.cursor,
        descending=True,
    )
    return EmployeeRequestPage(
        items=load_responses([row.id for row in page.rows], viewer=requester),
        next_cursor=page.next_cursor,
    )


def get_request(request_id: UUID, *, viewer: User) -> EmployeeRequestResponse:
    check_request_visible(request_id, viewer)
    return load_response(request_id, viewer=viewer)


def check_request_visible(request_id: UUID, viewer: User) -> None:
    if not can_view_request(request_id, viewer):
        raise NotFoundError(f"No request has request_id={request_id}")
