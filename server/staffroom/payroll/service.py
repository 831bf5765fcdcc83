from io import BytesIO

from staffroom.accounts.models import User
from staffroom.audit.service import record_audit_event
from staffroom.extensions import db
from staffroom.payroll.queries import list_payroll_lines
from staffroom.payroll.schemas import PayrollPeriod
from staffroom.payroll.workbook import build_payroll_workbook


def export_payroll(period: PayrollPeriod, *, actor: User) -> BytesIO:
    lines = list_payroll_lines(period, viewer=actor)
    record_audit_event(
        "payroll.exported", actor=actor, start_date=period.start_date, end_date=period.end_date
    )
    db.session.commit()
    return build_payroll_workbook(lines)
