"""Builds the API's view of any number of requests with a constant number of statements."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ScalarSelect, SQLColumnExpression, Uuid, any_, bindparam, func, select

from staffroom.absences.queries import load_team_overlaps
from staffroom.accounts.models import User
from staffroom.approvals.models import ApprovalStep
from staffroom.approvals.permissions import is_decidable_by, is_decided_by
from staffroom.attachments.models import Attachment
from staffroom.balances.arithmetic import compute_balance
from staffroom.balances.history_query import BalanceKey, load_histories
from staffroom.company.queries import get_company_today
from staffroom.employee_requests.models import EmployeeRequest, RequestStatus
from staffroom.employee_requests.schemas import BalanceAfterResponse, EmployeeRequestResponse
from staffroom.errors import NotFoundError
from staffroom.extensions import db
from staffroom.json_queries import build_array_subquery, build_object_subquery, select_json_text
from staffroom.prepared_statements import bind_id_array
from staffroom.request_types.models import RequestType

# A phone shows about five requests at once, and each pending one needs a balance and an overlap.
REQUEST_PAGE_SIZE = 20

REQUEST_IDS = bind_id_array("request_ids")
VIEWER_ID = bindparam("viewer_id", type_=Uuid)
USER_SUMMARIES = select(User.id, User.display_name).correlate_except(User)


def build_user_summary(user_id: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    return build_object_subquery(USER_SUMMARIES.where(User.id == user_id))


CANDIDATES = USER_SUMMARIES.where(User.id == any_(ApprovalStep.candidate_ids))

STEPS = (
    select(
        ApprovalStep.order,
        ApprovalStep.role,
        ApprovalStep.state,
        ApprovalStep.pending_since,
        ApprovalStep.approver_id,
        ApprovalStep.is_automatic,
        ApprovalStep.comment,
        ApprovalStep.decided_at,
        build_array_subquery(CANDIDATES.order_by(User.display_name)).label("candidates"),
        build_user_summary(ApprovalStep.approver_id).label("approver"),
        build_user_summary(ApprovalStep.on_behalf_of_id).label("on_behalf_of"),
    )
    .where(ApprovalStep.request_id == EmployeeRequest.id)
    .order_by(ApprovalStep.order)
    .correlate(EmployeeRequest)
)

OWN_STEP = (
    STEPS.with_only_columns(ApprovalStep.order, ApprovalStep.state)
    # IS TRUE keeps the planner from reading all of the viewer's decisions for each request.
    .where((is_decided_by(VIEWER_ID) | is_decidable_by(VIEWER_ID)).is_(True))
    .limit(1)
)

ATTACHMENTS = (
    select(Attachment)
    .where(Attachment.request_id == EmployeeRequest.id)
    .order_by(Attachment.sort_index)
    .correlate(EmployeeRequest)
)

REQUEST_TYPE = select(RequestType).filter_by(id=EmployeeRequest.type_id).correlate(EmployeeRequest)

RESPONSES = select_json_text(
    select(
        EmployeeRequest,
        EmployeeRequest.half_day_part.is_not(None).label("half_day"),
        build_user_summary(EmployeeRequest.requester_id).label("requester"),
        build_user_summary(EmployeeRequest.cancelled_by_id).label("cancelled_by"),
        build_object_subquery(REQUEST_TYPE).label("type"),
        build_array_subquery(ATTACHMENTS).label("attachments"),
        build_array_subquery(STEPS).label("steps"),
        build_object_subquery(OWN_STEP).label("own_step"),
    )
    .where(EmployeeRequest.id == any_(REQUEST_IDS))
    .order_by(func.array_position(REQUEST_IDS, EmployeeRequest.id))
)

RESPONSES_ADAPTER = TypeAdapter(list[EmployeeRequestResponse])


def load_responses(request_ids: Sequence[UUID], *, viewer: User) -> list[EmployeeRequestResponse]:
    """Load requests in the order of `request_ids`. The caller has authorized `viewer`."""
    responses = load_basic_responses(request_ids, viewer=viewer)
    pending_responses = [item for item in responses if item.status is RequestStatus.PENDING]
    add_balances_after([item for item in pending_responses if item.type.uses_balance])
    add_team_overlaps([item for item in pending_responses if item.requester_id != viewer.id])
    return responses


def load_basic_responses(
    request_ids: Sequence[UUID], *, viewer: User
) -> list[EmployeeRequestResponse]:
    """Like `load_responses`, but without `balances_after` and `team_overlap`."""
    if not request_ids:
        return []
    parameters = {"request_ids": request_ids, "viewer_id": viewer.id}
    return RESPONSES_ADAPTER.validate_json(db.session.execute(RESPONSES, parameters).scalar_one())


def load_response(request_id: UUID, *, viewer: User) -> EmployeeRequestResponse:
    responses = load_responses([request_id], viewer=viewer)
    if not responses:
        raise NotFoundError(f"No request has request_id={request_id}")
    return responses[0]


def add_team_overlaps(responses: Sequence[EmployeeRequestResponse]) -> None:
    overlaps = load_team_overlaps([item.id for item in responses])
    for response in responses:
        response.team_overlap = overlaps[response.id]


def add_balances_after(responses: Sequence[EmployeeRequestResponse]) -> None:
    if not responses:
        return
    today = get_company_today()
    histories = load_histories({BalanceKey(item.requester_id, item.type_id) for item in responses})
    for response in responses:
        history = histories[BalanceKey(response.requester_id, response.type_id)]
        for year in range(response.start.year, response.end.year + 1):
            balance = compute_balance(history, year, today)
            remaining = balance.remaining + balance.sum_upcoming_accruals(response.end.date())
            response.balances_after.append(BalanceAfterResponse(year=year, remaining=remaining))
