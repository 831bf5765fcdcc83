from datetime import timedelta

from sqlalchemy import ColumnElement, Date, DateTime, and_, case, cast, func, select

from staffroom.absences.expressions import IS_APPROVED
from staffroom.accounts.models import User
from staffroom.approvals.permissions import is_visible_to
from staffroom.company.queries import get_company_today
from staffroom.database import inline_constant
from staffroom.employee_requests.models import EmployeeRequest, RequestDay, RequestStatus
from staffroom.employee_requests.redaction import REDACTED_LEAVE_TYPE, is_type_visible_to
from staffroom.extensions import db
from staffroom.json_queries import AnySelect
from staffroom.payroll.schemas import MonthSummary, PayrollLine, PayrollPeriod
from staffroom.prepared_statements import start_custom_plan_transaction
from staffroom.request_types.models import RequestCategory, RequestType

MONTH_START = cast(func.date_trunc("month", cast(RequestDay.date, DateTime)), Date)
IS_PENDING = EmployeeRequest.status == inline_constant(RequestStatus.PENDING)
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
        .order_by(parts.c.month_start, User.display_name, User.id, parts.c.start_date)
        # The worker serves other calls between two batches.
        .execution_options(yield_per=1000)
    )
    return [PayrollLine._make(row) for row in rows]


def list_month_summaries(year: int) -> list[MonthSummary]:
    start_custom_plan_transaction()
    rows = db.session.execute(
        select(
            MONTH_START.label("month_start"),
            func.count(EmployeeRequest.requester_id.distinct()).filter(IS_APPROVED),
            func.coalesce(func.sum(RequestDay.days).filter(IS_APPROVED, ~IS_DUTY), 0),
            func.coalesce(func.sum(RequestDay.days).filter(IS_APPROVED, IS_DUTY), 0),
            func.count(EmployeeRequest.id.distinct()).filter(IS_PENDING),
        )
        .join_from(RequestDay, EmployeeRequest)
        .where(IS_APPROVED | IS_PENDING, is_payroll_day(PayrollPeriod(year=year)))
        .group_by("month_start")
        .order_by("month_start")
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
    """Select one row for each approved request and month."""
    return (
        select(
            RequestDay.request_id,
            MONTH_START.label("month_start"),
            func.min(RequestDay.date).label("start_date"),
            func.max(RequestDay.date).label("end_date"),
            func.sum(RequestDay.days).label("days"),
        )
        .join(EmployeeRequest)
        .where(IS_APPROVED, is_payroll_day(period))
        .group_by(RequestDay.request_id, "month_start")
    )


def is_payroll_day(period: PayrollPeriod) -> ColumnElement[bool]:
    """Build the condition that a `RequestDay` counts in `period`. Duty does on free days too."""
    return and_(
        RequestDay.date.between(period.start_date, period.end_date),
        (RequestDay.days > 0) | IS_DUTY,
        # These follow from the first condition, and let PostgreSQL skip the other requests.
        EmployeeRequest.period_end > period.start_date,
        EmployeeRequest.period_start < period.end_date + timedelta(days=1),
    )
