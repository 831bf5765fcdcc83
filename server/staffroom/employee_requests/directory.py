"""Queries over all requests, for HR and administrators."""

from datetime import datetime, time
from uuid import UUID

from sqlalchemy import Select, func, select

from staffroom.accounts.models import User
from staffroom.api.pagination import PAGE_SIZE, fetch_page
from staffroom.approvals.models import ApprovalStep
from staffroom.approvals.permissions import IS_OPEN
from staffroom.employee_requests.models import EmployeeRequest, RequestStatus
from staffroom.employee_requests.redaction import is_type_visible_to, load_redacted_responses
from staffroom.employee_requests.schemas import (
    EmployeeRequestPage,
    EmployeeRequestResponse,
    RequestDirectoryQuery,
)
from staffroom.extensions import db
from staffroom.request_types.models import RequestCategory

RECENT_REQUEST_COUNT = 3
NEEDS_APPROVER = (EmployeeRequest.status == RequestStatus.PENDING) & EmployeeRequest.steps.any(
    IS_OPEN & (func.cardinality(ApprovalStep.candidate_ids) == 0)
)


def list_all_requests(
    query: RequestDirectoryQuery, *, viewer: User, page_size: int = PAGE_SIZE
) -> EmployeeRequestPage:
    page = fetch_page(
        select_request_ids(query, viewer),
        order_by=[EmployeeRequest.created_at, EmployeeRequest.id],
        cursor=query.cursor,
        descending=True,
        page_size=page_size,
    )
    return EmployeeRequestPage(
        items=load_redacted_responses([row.id for row in page.rows], viewer=viewer),
        next_cursor=page.next_cursor,
    )


def list_recent_requests(requester: User, *, viewer: User) -> list[EmployeeRequestResponse]:
    query = RequestDirectoryQuery(user_id=requester.id)
    return list_all_requests(query, viewer=viewer, page_size=RECENT_REQUEST_COUNT).items


def count_requests_without_approver() -> int:
    statement = select(func.count(EmployeeRequest.id)).where(NEEDS_APPROVER)
    return db.session.execute(statement).scalar_one()


def select_request_ids(query: RequestDirectoryQuery, viewer: User) -> Select[UUID]:
    statement = select(EmployeeRequest.id)
    if query.status == "no_approver":
        statement = statement.where(NEEDS_APPROVER)
    elif query.status:
        statement = statement.filter_by(status=query.status)
    if isinstance(query.type, RequestCategory):
        statement = statement.filter_by(category=query.type)
    elif query.type:
        statement = statement.filter_by(type_id=query.type).where(is_type_visible_to(viewer))
    if query.user_id:
        statement = statement.filter_by(requester_id=query.user_id)
    if query.start_date:
        statement = statement.where(EmployeeRequest.end >= query.start_date)
    if query.end_date:
        end = datetime.combine(query.end_date, time.max)
        statement = statement.where(EmployeeRequest.start <= end)
    return statement
