"""Who can decide the pending step of a loaded request, and which of them are notified."""

from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, select

from staffroom.absences.expressions import DELEGATE_ID, IS_ON_LEAVE
from staffroom.accounts.models import User
from staffroom.employee_requests.models import EmployeeRequest
from staffroom.extensions import db
from staffroom.prepared_statements import bind_id_array

USERS_ON_LEAVE = select(User.id, DELEGATE_ID, User.pauses_notifications).where(
    User.id == any_(bind_id_array("user_ids")), IS_ON_LEAVE
)


class AbsentCandidate(NamedTuple):
    delegate_id: UUID | None
    pauses_notifications: bool


AbsentCandidates = dict[UUID, AbsentCandidate]


def load_absent_candidates(employee_requests: Iterable[EmployeeRequest]) -> AbsentCandidates:
    """Load the candidates of the requests' pending steps who are on leave now, by user ID."""
    steps = [item.pending_step for item in employee_requests if item.pending_step]
    candidate_ids = {user_id for step in steps for user_id in step.candidate_ids}
    if not candidate_ids:
        return {}
    rows = db.session.execute(USERS_ON_LEAVE, {"user_ids": list(candidate_ids)})
    return {user_id: AbsentCandidate(delegate_id, pauses) for user_id, delegate_id, pauses in rows}


def find_deciders(
    employee_request: EmployeeRequest, absent_candidates: AbsentCandidates
) -> dict[UUID, UUID | None]:
    """Map each user for whom `is_decidable_by` holds to the candidate they act for, or to None."""
    step = employee_request.pending_step
    if step is None:
        return {}
    excluded_ids = {employee_request.requester_id, *employee_request.approver_ids}
    deciders: dict[UUID, UUID | None] = dict.fromkeys(step.candidate_ids)
    for candidate_id in sorted(absent_candidates.keys() & step.candidate_ids):
        delegate_id = absent_candidates[candidate_id].delegate_id
        if delegate_id and delegate_id not in excluded_ids:
            deciders.setdefault(delegate_id, candidate_id)
    return deciders


def list_notifiable_ids(
    employee_request: EmployeeRequest, absent_candidates: AbsentCandidates
) -> list[UUID]:
    """List the deciders, without candidates whose notifications are paused unless none is left."""
    decider_ids = set(find_deciders(employee_request, absent_candidates))
    paused_ids = {key for key, item in absent_candidates.items() if item.pauses_notifications}
    return sorted((decider_ids - paused_ids) or decider_ids)
