from functools import cache
from typing import NamedTuple

from sqlalchemy import Select, Uuid, bindparam, func, select

from staffroom.accounts.models import User
from staffroom.api.pagination import Pager
from staffroom.approvals.models import ApprovalStep, StepState
from staffroom.approvals.permissions import is_decidable_by, is_decided_by
from staffroom.approvals.schemas import ApprovalQuery
from staffroom.database import inline_constant
from staffroom.employee_requests.models import EmployeeRequest
from staffroom.employee_requests.responses import REQUEST_PAGE_SIZE, load_responses
from staffroom.employee_requests.schemas import ApprovalPage
from staffroom.extensions import db
from staffroom.request_types.models import RequestCategory

# Keeps the cost of a page independent of how many decisions an approver has made.
MAX_TOTAL_COUNT = 1000

APPROVER_ID = bindparam("approver_id", type_=Uuid)


class ApprovalStatements(NamedTuple):
    pager: Pager
    total_count: Select[int]


def list_approvals(query: ApprovalQuery, *, approver: User) -> ApprovalPage:
    descending = query.newest_first or query.status != "pending"
    statements = build_statements(StepState(query.status), query.category, descending=descending)
    parameters = {"approver_id": approver.id}
    page = statements.pager.fetch_page(query.cursor, **parameters)
    total_count = len(page.rows)
    if query.cursor or page.next_cursor:
        total_count = db.session.execute(statements.total_count, parameters).scalar_one()
    return ApprovalPage(
        items=load_responses([row.request_id for row in page.rows], viewer=approver),
        next_cursor=page.next_cursor,
        total_count=total_count,
    )


@cache
def build_statements(
    state: StepState, category: RequestCategory | None, *, descending: bool
) -> ApprovalStatements:
    statement = select(ApprovalStep.request_id)
    if state is StepState.PENDING:
        sort_column = ApprovalStep.pending_since
        statement = statement.where(is_decidable_by(APPROVER_ID))
    else:
        sort_column = ApprovalStep.decided_at
        statement = statement.where(is_decided_by(APPROVER_ID), ApprovalStep.state == state)
    if category:
        statement = statement.join(EmployeeRequest).filter_by(category=category)

    order_by = [sort_column, ApprovalStep.request_id]
    counted_steps = statement.limit(inline_constant(MAX_TOTAL_COUNT)).subquery()
    return ApprovalStatements(
        pager=Pager(
            statement,
            order_by=order_by,
            descending=descending,
            page_size=REQUEST_PAGE_SIZE,
        ),
        total_count=select(func.count()).select_from(counted_steps),
    )
