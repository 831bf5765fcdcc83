"""Loads requests for a change, which the lock on their requester guards."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import joinedload, selectinload

from staffroom.accounts.locking import lock_user
from staffroom.approvals.models import ApprovalStep, StepState
from staffroom.employee_requests.models import EmployeeRequest
from staffroom.errors import NotFoundError
from staffroom.extensions import db


def get_request_for_update(request_id: UUID) -> EmployeeRequest:
    has_id = EmployeeRequest.id == request_id
    lock_user(select(EmployeeRequest.requester_id).where(has_id).scalar_subquery())
    employee_requests = load_requests(has_id)
    if not employee_requests:
        raise NotFoundError(f"No request has request_id={request_id}")
    return employee_requests[0]


def load_pending_steps(*conditions: ColumnElement[bool]) -> dict[EmployeeRequest, ApprovalStep]:
    """Load the pending steps that meet `conditions`, by request."""
    is_selected = and_(ApprovalStep.state == StepState.PENDING, *conditions)
    employee_requests = load_requests(EmployeeRequest.steps.any(is_selected))
    return {item: item.pending_step for item in employee_requests if item.pending_step}


def load_requests(condition: ColumnElement[bool]) -> Sequence[EmployeeRequest]:
    """Load requests with their steps, replacing what the session read before it held the lock."""
    return db.session.scalars(
        select(EmployeeRequest)
        .where(condition)
        .options(
            joinedload(EmployeeRequest.requester),
            joinedload(EmployeeRequest.type),
            selectinload(EmployeeRequest.steps),
        )
        .execution_options(populate_existing=True)
    ).all()
