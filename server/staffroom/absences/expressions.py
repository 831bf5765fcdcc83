"""SQL expressions for who is on leave, who their delegate is, and who is in a team."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    bindparam,
    func,
    or_,
    select,
)
from sqlalchemy.orm import aliased

from staffroom.accounts.models import User
from staffroom.clock import get_utc_now
from staffroom.company.models import Company
from staffroom.database import inline_constant
from staffroom.employee_requests.models import EmployeeRequest, RequestStatus
from staffroom.request_types.models import RequestCategory

UserId = UUID | SQLColumnExpression[UUID]

COMPANY_TIME_ZONE = select(Company.time_zone).scalar_subquery()
UTC_NOW = bindparam("utc_now", callable_=get_utc_now, type_=DateTime(timezone=True))
COMPANY_NOW = select(func.timezone(Company.time_zone, UTC_NOW, type_=DateTime)).scalar_subquery()

IS_APPROVED = EmployeeRequest.status == inline_constant(RequestStatus.APPROVED)

TeamOwner = aliased(User, name="team_owner")

# The condition that a `User` is in the team of `TeamOwner`.
IS_TEAM_MEMBER = User.is_active & or_(
    User.id == TeamOwner.id,
    User.manager_id == TeamOwner.id,
    User.department == TeamOwner.department,
    TeamOwner.department.is_(None) & (User.manager_id == TeamOwner.manager_id),
)

# The condition that a `User` is on approved leave now.
IS_ON_LEAVE = (
    select(EmployeeRequest.id)
    .where(
        EmployeeRequest.requester_id == User.id,
        IS_APPROVED,
        EmployeeRequest.category == RequestCategory.LEAVE,
        EmployeeRequest.period_start <= COMPANY_NOW,
        EmployeeRequest.period_end > COMPANY_NOW,
    )
    .correlate(User)
    .exists()
)

IS_PAUSED = User.pauses_notifications & IS_ON_LEAVE


def build_active_user_id(user_id: SQLColumnExpression[UUID | None]) -> ScalarSelect[UUID]:
    """Build a subquery whose value is `user_id`, or null if that user is deactivated."""
    user = aliased(User)
    return (
        select(user.id).where(user.id == user_id, user.is_active).correlate(User).scalar_subquery()
    )


CHOSEN_DELEGATE_ID = build_active_user_id(User.delegate_id)
DEFAULT_DELEGATE_ID = build_active_user_id(User.manager_id)
DELEGATE_ID = func.coalesce(CHOSEN_DELEGATE_ID, DEFAULT_DELEGATE_ID)


def select_delegator_ids(delegate_id: UserId) -> Select[UUID]:
    """Select the users who are on leave now and whose delegate is `delegate_id`."""
    return (
        select(User.id)
        # The first condition follows from the second, and lets PostgreSQL use the indexes.
        .where((User.delegate_id == delegate_id) | (User.manager_id == delegate_id))
        .where(DELEGATE_ID.is_not_distinct_from(delegate_id), IS_ON_LEAVE)
        .correlate(None)
    )


def has_paused_notifications(user_id: UserId) -> ColumnElement[bool]:
    return select(User.id).where(User.id == user_id, IS_PAUSED).exists()
