from uuid import UUID

from sqlalchemy import bindparam, select

from staffroom.accounts.models import User
from staffroom.api.pagination import Pager
from staffroom.approvals.permissions import can_view_request
from staffroom.employee_requests.models import EmployeeRequest, RequestStatus
from staffroom.employee_requests.responses import REQUEST_PAGE_SIZE, load_response, load_responses
from staffroom.employee_requests.schemas import (
    EmployeeRequestPage,
    EmployeeRequestQuery,
    EmployeeRequestResponse,
)
from staffroom.errors import NotFoundError

OWN_REQUEST_IDS = select(EmployeeRequest.id).where(
    EmployeeRequest.requester_id == bindparam("requester_id"),
    EmployeeRequest.status.in_(bindparam("statuses")),
)
OWN_REQUEST_PAGER = Pager(
    OWN_REQUEST_IDS,
    order_by=[EmployeeRequest.created_at, EmployeeRequest.id],
    descending=True,
    page_size=REQUEST_PAGE_SIZE,
)


def list_requests(query: EmployeeRequestQuery, *, requester: User) -> EmployeeRequestPage:
    statuses = [query.status] if query.status else list(RequestStatus)
    page = OWN_REQUEST_PAGER.fetch_page(query.cursor, requester_id=requester.id, statuses=statuses)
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
