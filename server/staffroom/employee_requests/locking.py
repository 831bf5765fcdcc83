"""The lock on a user's row guards all of their requests, steps and day rows."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.orm import joinedload, selectinload
from sqlalchemy.orm.interfaces import ORMOption

from staffroom.accounts.models import User
from staffroom.approvals.models import ApprovalStep, StepState
from staffroom.employee_requests.models import EmployeeRequest
from staffroom.errors import NotFoundError
from staffroom.extensions import db

UserIds = Collection[UUID] | Select[UUID]

ALL_USER_IDS = select(User.id)


def lock_users(user_ids: UserIds) -> None:
    # FOR NO KEY UPDATE does not block the foreign key checks of other tables.
    db.session.execute(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )


def get_request_for_update(request_id: UUID) -> EmployeeRequest:
    has_id = EmployeeRequest.id == request_id
    lock_users(select(EmployeeRequest.requester_id).where(has_id))
    employee_requests = load_requests(has_id)
    if not employee_requests:
        raise NotFoundError(f"No request has request_id={request_id}")
    return employee_requests[0]


def load_pending_steps(*conditions: ColumnElement[bool]) -> dict[EmployeeRequest, ApprovalStep]:
    """Load the pending steps that meet `conditions`, by request."""
    is_selected = and_(ApprovalStep.state == StepState.PENDING, *conditions)
    employee_requests = load_requests(EmployeeRequest.steps.any(is_selected))
    return {item: item.pending_step for item in employee_requests if item.pending_step}


def load_requests(condition: ColumnElement[bool], *options: ORMOption) -> Sequence[EmployeeRequest]:
    """Load requests with their steps, replacing what the session read before it held the lock."""
    return db.session.scalars(
        select(EmployeeRequest)
        .where(condition)
        .options(
            joinedload(EmployeeRequest.requester),
            joinedload(EmployeeRequest.type),
            selectinload(EmployeeRequest.steps),
            *options,
        )
        .execution_options(populate_existing=True)
    ).all()
