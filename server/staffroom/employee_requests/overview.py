"""The company's current absences and backlog, for HR and administrators."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, func, select

from staffroom.accounts.models import User
from staffroom.company.queries import get_company_today
from staffroom.employee_requests.models import EmployeeRequest, RequestDay, RequestStatus
from staffroom.employee_requests.redaction import load_redacted_responses
from staffroom.employee_requests.schemas import EmployeeRequestResponse
from staffroom.extensions import db

ABSENCE_LIMIT = 50
PENDING_REQUEST_LIMIT = 6


class RequestSample(NamedTuple):
    requests: list[EmployeeRequestResponse]
    total_count: int


def list_absences_today(*, viewer: User) -> RequestSample:
    statement = (
        select(EmployeeRequest.id)
        .join(EmployeeRequest.day_rows)
        .join(EmployeeRequest.requester)
        .where(
            EmployeeRequest.status == RequestStatus.APPROVED,
            RequestDay.date == get_company_today(),
            User.is_active,
        )
    )
    return fetch_sample(statement.order_by(User.display_name), ABSENCE_LIMIT, viewer)


def list_oldest_pending_requests(*, viewer: User) -> RequestSample:
    statement = select(EmployeeRequest.id).where(EmployeeRequest.status == RequestStatus.PENDING)
    return fetch_sample(
        statement.order_by(EmployeeRequest.created_at), PENDING_REQUEST_LIMIT, viewer
    )


def fetch_sample(statement: Select[UUID], limit: int, viewer: User) -> RequestSample:
    rows = db.session.execute(
        statement.add_columns(func.count().over().label("total_count")).limit(limit)
    ).all()
    responses = load_redacted_responses([row.id for row in rows], viewer=viewer)
    return RequestSample(responses, rows[0].total_count if rows else 0)
