"""Compares the open steps with the current managers, roles and active users."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select

from staffroom.accounts.locking import UserIds
from staffroom.approvals.directory import load_directory
from staffroom.approvals.models import ApprovalStep
from staffroom.approvals.permissions import IS_OPEN, IS_PENDING, OtherStep
from staffroom.approvals.routing import (
    ApproverRole,
    Assignment,
    exclude_earlier_approvers,
    resolve_step,
)
from staffroom.employee_requests.models import EmployeeRequest, RequestStatus
from staffroom.extensions import db


class OpenStep(NamedTuple):
    request_id: UUID
    order: int
    is_pending: bool
    route_role: ApproverRole
    named_user_id: UUID | None
    role: ApproverRole
    candidate_ids: list[UUID]
    notified_ids: list[UUID]
    requester_id: UUID
    # The users who have decided an earlier step.
    approver_ids: list[UUID]


class OutdatedStep(NamedTuple):
    step: OpenStep
    assignment: Assignment


APPROVER_IDS = select(OtherStep.approver_id).where(
    OtherStep.request_id == ApprovalStep.request_id, OtherStep.approver_id.is_not(None)
)
OPEN_STEPS = (
    select(
        ApprovalStep.request_id,
        ApprovalStep.order,
        IS_PENDING,
        ApprovalStep.route_role,
        ApprovalStep.named_user_id,
        ApprovalStep.role,
        ApprovalStep.candidate_ids,
        ApprovalStep.notified_ids,
        EmployeeRequest.requester_id,
        func.array(APPROVER_IDS.scalar_subquery()),
    )
    .join_from(ApprovalStep, EmployeeRequest)
    .where(IS_OPEN, EmployeeRequest.status == RequestStatus.PENDING)
)


def list_outdated_steps(requester_ids: UserIds) -> list[OutdatedStep]:
    rows = db.session.execute(OPEN_STEPS.where(EmployeeRequest.requester_id.in_(requester_ids)))
    steps = [OpenStep._make(row) for row in rows]
    directory = load_directory(
        {step.requester_id for step in steps}, {step.named_user_id for step in steps}
    )
    outdated_steps = []
    for step in steps:
        assignment = resolve_step(step.route_role, step.named_user_id, step.requester_id, directory)
        expected_ids = exclude_earlier_approvers(assignment.candidate_ids, step.approver_ids)
        current_ids = exclude_earlier_approvers(step.candidate_ids, step.approver_ids)
        if (assignment.role, expected_ids) != (step.role, current_ids):
            outdated_steps.append(OutdatedStep(step, assignment))
    return outdated_steps
