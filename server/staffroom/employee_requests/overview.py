"""The company's current absences and backlog, for HR and administrators."""

from typing import NamedTuple

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload

from staffroom.accounts.models import User
from staffroom.company.queries import get_company_today
from staffroom.employee_requests.models import EmployeeRequest, RequestDay, RequestStatus
from staffroom.extensions import db

ABSENCE_LIMIT = 50
PENDING_REQUEST_LIMIT = 6


class RequestSample(NamedTuple):
    requests: list[EmployeeRequest]
    total_count: int


def list_absences_today() -> RequestSample:
    statement = (
        select(EmployeeRequest)
        .join(EmployeeRequest.day_rows)
        .join(EmployeeRequest.requester)
        .where(
            EmployeeRequest.status == RequestStatus.APPROVED,
            RequestDay.date == get_company_today(),
            User.is_active,
        )
    )
    return fetch_sample(statement.order_by(User.display_name), ABSENCE_LIMIT)


def list_oldest_pending_requests() -> RequestSample:
    statement = select(EmployeeRequest).where(EmployeeRequest.status == RequestStatus.PENDING)
    return fetch_sample(statement.order_by(EmployeeRequest.created_at), PENDING_REQUEST_LIMIT)


def fetch_sample(statement: Select[EmployeeRequest], limit: int) -> RequestSample:
    rows = db.session.execute(
        statement.add_columns(func.count().over().label("total_count"))
        .options(joinedload(EmployeeRequest.requester), joinedload(EmployeeRequest.type))
        .limit(limit)
    ).all()
    return RequestSample([row.EmployeeRequest for row in rows], rows[0].total_count if rows else 0)
