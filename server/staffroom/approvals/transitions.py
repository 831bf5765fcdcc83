"""The state changes of a request's steps. The caller holds the requester's lock and commits."""

from uuid import UUID

from staffroom.approvals.directory import load_directory
from staffroom.approvals.models import ApprovalStep, StepState
from staffroom.approvals.routing import exclude_earlier_approvers, resolve_step
from staffroom.clock import get_utc_now
from staffroom.employee_requests.models import EmployeeRequest, RequestStatus
from staffroom.errors import NoApproverError
from staffroom.request_types.models import RouteStep


def build_steps(route: list[RouteStep], requester_id: UUID) -> list[ApprovalStep]:
    directory = load_directory([requester_id], [step.named_user_id for step in route])
    steps = []
    for step in route:
        assignment = resolve_step(step.role, step.named_user_id, requester_id, directory)
        if not assignment.candidate_ids:
            raise NoApproverError(f"Nobody can decide step order={step.order}, role={step.role}")
        steps.append(
            ApprovalStep(
                order=step.order,
                route_role=step.role,
                named_user_id=step.named_user_id,
                role=assignment.role,
                candidate_ids=sorted(assignment.candidate_ids),
                state=StepState.WAITING,
            )
        )
    return steps


def advance_request(employee_request: EmployeeRequest) -> None:
    """Make the next step that needs a decision pending. With none left, approve the request."""
    for step in employee_request.open_steps:
        approver_ids = employee_request.approver_ids
        step.candidate_ids = exclude_earlier_approvers(step.candidate_ids, approver_ids)
        if approver_ids.isdisjoint(step.candidate_ids):
            step.state = StepState.PENDING
            step.pending_since = step.pending_since or get_utc_now()
            return
        step.is_automatic = True
        record_decision(step, StepState.APPROVED, approver_id=step.candidate_ids[0])
    employee_request.status = RequestStatus.APPROVED


def close_request(employee_request: EmployeeRequest, status: RequestStatus) -> None:
    employee_request.status = status
    for step in employee_request.open_steps:
        step.state = StepState.SKIPPED


def record_decision(
    step: ApprovalStep, state: StepState, *, approver_id: UUID, comment: str | None = None
) -> None:
    step.state = state
    step.approver_id = approver_id
    step.comment = comment
    step.decided_at = get_utc_now()
