"""Who may decide a step, and who may see a request."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, and_, bindparam, exists, func, or_, select, true
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import aliased

from staffroom.absences.expressions import UserId, select_delegator_ids
from staffroom.accounts.models import Role, User
from staffroom.approvals.models import OPEN_STATES, ApprovalStep, StepState
from staffroom.approvals.routing import ApproverRole
from staffroom.database import equals_constant, inline_constant
from staffroom.employee_requests.models import EmployeeRequest
from staffroom.extensions import db
from staffroom.request_types.models import RequestType, RouteStep

OtherStep = aliased(ApprovalStep, name="other_step")

USER_ID = bindparam("user_id", type_=Uuid)
IS_PENDING = ApprovalStep.state == inline_constant(StepState.PENDING)
IS_OPEN = equals_constant(ApprovalStep.state, *OPEN_STATES)


def is_decidable_by(user_id: UserId) -> ColumnElement[bool]:
    """Build the condition that the user may decide an `ApprovalStep` now."""
    return IS_PENDING & (has_candidate(user_id) | has_delegate(user_id))


def has_delegate(user_id: UserId) -> ColumnElement[bool]:
    """Build the condition that the user acts for a candidate of an `ApprovalStep` now."""
    is_requester = exists().where(
        EmployeeRequest.id == ApprovalStep.request_id, EmployeeRequest.requester_id == user_id
    )
    has_decided = exists().where(
        OtherStep.request_id == ApprovalStep.request_id,
        OtherStep.approver_id == user_id,
        # Selects the partial index. An automatic step always follows a decision of the same user.
        ~OtherStep.is_automatic,
    )
    delegator_ids = func.array(select_delegator_ids(user_id).scalar_subquery())
    return and_(
        ApprovalStep.candidate_ids.overlap(delegator_ids),
        ~is_requester.correlate(ApprovalStep),
        ~has_decided.correlate(ApprovalStep),
    )


def is_decided_by(user_id: UserId) -> ColumnElement[bool]:
    return (ApprovalStep.approver_id == user_id) & ~ApprovalStep.is_automatic


def has_candidate(user_id: UserId) -> ColumnElement[bool]:
    return ApprovalStep.candidate_ids.contains(array([user_id]))


def is_visible_to(user: User) -> ColumnElement[bool]:
    """Build the condition that the user may see an `EmployeeRequest`."""
    return build_visibility_condition(user.id, user.role)


def build_visibility_condition(user_id: UserId, role: Role) -> ColumnElement[bool]:
    if role is Role.HR:
        return true()
    # A closed step keeps its candidates, also those who have since lost the role that it asked for.
    other_roles = [ApproverRole.HR] if role is Role.ADMIN else [ApproverRole.HR, ApproverRole.ADMIN]
    is_candidate = has_candidate(user_id) & ~equals_constant(ApprovalStep.role, *other_roles)
    is_approver_step = is_candidate | is_decided_by(user_id) | is_decidable_by(user_id)
    return (EmployeeRequest.requester_id == user_id) | EmployeeRequest.steps.any(is_approver_step)


def list_participant_ids(employee_request: EmployeeRequest) -> set[UUID]:
    """List the requester, the candidates, the approvers and the notified delegates."""
    return {
        employee_request.requester_id,
        *(user_id for step in employee_request.steps for user_id in step.candidate_ids),
        *(user_id for step in employee_request.steps for user_id in step.notified_ids),
        *employee_request.approver_ids,
    }


def can_view_request(request_id: UUID, user: User) -> bool:
    parameters = {"request_id": request_id, "user_id": user.id}
    return db.session.execute(select_is_visible(user.role), parameters).scalar_one()


@cache
def select_is_visible(role: Role) -> Select[bool]:
    has_id = EmployeeRequest.id == bindparam("request_id")
    return select(exists().where(has_id, build_visibility_condition(USER_ID, role)))


def has_closed_delegated_step(request_id: UUID, user: User) -> bool:
    """Whether the user, as a delegate, could have decided a step that is no longer pending."""
    has_step = exists().where(
        ApprovalStep.request_id == request_id,
        ApprovalStep.state.not_in(OPEN_STATES),
        has_delegate(user.id),
    )
    return db.session.execute(select(has_step)).scalar_one()


def is_possible_approver(user_id: UserId) -> ColumnElement[bool]:
    report = aliased(User)
    has_active_report = exists().where(report.manager_id == User.id, report.is_active)
    return or_(
        exists().where(User.manager_id == user_id, User.is_active | has_active_report),
        exists().where(~RequestType.is_archived, RequestType.route.any(is_named(user_id))),
        exists().where(IS_OPEN, has_candidate(user_id)),
        exists().where(is_decided_by(user_id)),
        exists().where(is_decidable_by(user_id)),
    )


def is_named(user_id: UserId) -> ColumnElement[bool]:
    return RouteStep.named_user_id == user_id


IS_POSSIBLE_APPROVER = select(is_possible_approver(USER_ID))


def is_approver(user: User) -> bool:
    """Whether the user has a step, decided one, or can be given one."""
    if user.role is not Role.EMPLOYEE:
        return True
    return db.session.execute(IS_POSSIBLE_APPROVER, {"user_id": user.id}).scalar_one()
