from sqlalchemy import func, select

from staffroom.accounts.models import User
from staffroom.api.pagination import fetch_page
from staffroom.approvals.models import ApprovalStep, StepState
from staffroom.approvals.permissions import is_decidable_by, is_decided_by
from staffroom.approvals.schemas import ApprovalQuery
from staffroom.employee_requests.models import EmployeeRequest
from staffroom.employee_requests.responses import load_responses
from staffroom.employee_requests.schemas import ApprovalPage
from staffroom.extensions import db

# Keeps the cost of a page independent of how many decisions an approver has made.
MAX_TOTAL_COUNT = 1000


def list_approvals(query: ApprovalQuery, *, approver: User) -> ApprovalPage:
    state = StepState(query.status)
    statement = select(ApprovalStep.request_id)
    if state is StepState.PENDING:
        sort_column = ApprovalStep.pending_since
        statement = statement.where(is_decidable_by(approver.id))
    else:
        sort_column = ApprovalStep.decided_at
        statement = statement.where(is_decided_by(approver.id), ApprovalStep.state == state)
    if query.category:
        statement = statement.join(EmployeeRequest).filter_by(category=query.category)

    page = fetch_page(
        statement,
        order_by=[sort_column, ApprovalStep.request_id],
        cursor=query.cursor,
        descending=state is not StepState.PENDING,
    )
    total_count = len(page.rows)
    if query.cursor or page.next_cursor:
        steps = statement.limit(MAX_TOTAL_COUNT).subquery()
        total_count = db.session.execute(select(func.count()).select_from(steps)).scalar_one()
    return ApprovalPage(
        items=load_responses([row.request_id for row in page.rows], viewer=approver),
        next_cursor=page.next_cursor,
        total_count=total_count,
    )
