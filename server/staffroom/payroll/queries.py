from sqlalchemy import Date, DateTime, case, cast, func, select

from staffroom.accounts.models import User
from staffroom.approvals.permissions import is_visible_to
from staffroom.company.queries import get_company_today
from staffroom.employee_requests.models import (
    ACTIVE_STATUSES,
    EmployeeRequest,
    RequestDay,
    RequestStatus,
)
from staffroom.employee_requests.redaction import REDACTED_LEAVE_TYPE, is_type_visible_to
from staffroom.extensions import db
from staffroom.json_queries import AnySelect
from staffroom.payroll.schemas import MonthSummary, PayrollLine, PayrollPeriod
from staffroom.request_types.models import RequestCategory, RequestType

MONTH_START = cast(func.date_trunc("month", cast(RequestDay.date, DateTime)), Date)
IS_APPROVED = EmployeeRequest.status == RequestStatus.APPROVED
IS_DUTY = EmployeeRequest.category == RequestCategory.DUTY


def list_payroll_lines(period: PayrollPeriod, *, viewer: User) -> list[PayrollLine]:
    parts = select_monthly_parts(period).subquery()
    is_visible, is_type_visible = is_visible_to(viewer), is_type_visible_to(viewer)
    rows = db.session.execute(
        select(
            func.to_char(parts.c.month_start, "YYYY-MM"),
            User.display_name,
            User.email,
            User.department,
            func.initcap(EmployeeRequest.category),
            case((is_type_visible, RequestType.label), else_=REDACTED_LEAVE_TYPE.label),
            case((is_type_visible, RequestType.code), else_=REDACTED_LEAVE_TYPE.code),
            parts.c.days,
            case((RequestType.uses_balance, parts.c.days), else_=0),
            parts.c.start_date,
            parts.c.end_date,
            case((is_visible, EmployeeRequest.destination)),
            case((is_visible, EmployeeRequest.reason)),
        )
        .join_from(parts, EmployeeRequest)
        .join(EmployeeRequest.requester)
        .join(EmployeeRequest.type)
        .where(IS_APPROVED)
        .order_by(parts.c.month_start, User.display_name, User.id, parts.c.start_date)
        # The worker serves other calls between two batches.
        .execution_options(yield_per=1000)
    )
    return [PayrollLine._make(row) for row in rows]


def list_month_summaries(year: int) -> list[MonthSummary]:
    parts = select_monthly_parts(PayrollPeriod(year=year)).subquery()
    rows = db.session.execute(
        select(
            parts.c.month_start,
            func.count(EmployeeRequest.requester_id.distinct()).filter(IS_APPROVED),
            func.coalesce(func.sum(parts.c.days).filter(IS_APPROVED, ~IS_DUTY), 0),
            func.coalesce(func.sum(parts.c.days).filter(IS_APPROVED, IS_DUTY), 0),
            func.count().filter(EmployeeRequest.status == RequestStatus.PENDING),
        )
        .join_from(parts, EmployeeRequest)
        .where(EmployeeRequest.status.in_(ACTIVE_STATUSES))
        .group_by(parts.c.month_start)
        .order_by(parts.c.month_start)
    )
    return [
        MonthSummary(PayrollPeriod(year=year, month=row.month_start.month), *row[1:])
        for row in rows
    ]


def list_payroll_years() -> range:
    """List the years from the first requested date to the last, and the current one."""
    today = get_company_today()
    first_date, last_date = db.session.execute(
        select(
            func.least(func.min(RequestDay.date), today),
            func.greatest(func.max(RequestDay.date), today),
        )
    ).one()
    return range(first_date.year, last_date.year + 1)


def select_monthly_parts(period: PayrollPeriod) -> AnySelect:
    """Select one row for each request and month. Duty on free days is kept, with 0 days."""
    return (
        select(
            RequestDay.request_id,
            MONTH_START.label("month_start"),
            func.min(RequestDay.date).label("start_date"),
            func.max(RequestDay.date).label("end_date"),
            func.sum(RequestDay.days).label("days"),
        )
        .join(EmployeeRequest)
        .where(
            RequestDay.date.between(period.start_date, period.end_date),
            (RequestDay.days > 0) | IS_DUTY,
        )
        .group_by(RequestDay.request_id, "month_start")
    )
