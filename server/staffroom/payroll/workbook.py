"""Writes payroll lines as an XLSX file."""

from collections.abc import Iterable, Sequence
from io import BytesIO

from staffroom.payroll.schemas import PayrollLine
from staffroom.threads import run_in_thread
from staffroom.workbooks import Column, Table, build_workbook

TOTAL_COLUMNS = [
    Column("Month", "month", width=11),
    Column("Name", "display_name", width=26),
    Column("Email", "email", width=32),
    Column("Department", "department", width=18),
    Column("Category", "category", width=12),
    Column("Type", "type_label", width=20),
    Column("Code", "type_code", width=14),
    Column("Days", "days", width=9),
    Column("Days from balance", "balance_days", width=21),
]
REQUEST_COLUMNS = [
    *TOTAL_COLUMNS,
    Column("From", "start_date", width=12),
    Column("To", "end_date", width=12),
    Column("Destination", "destination", width=26),
    Column("Reason", "reason", width=60),
]


def build_payroll_workbook(lines: Sequence[PayrollLine]) -> BytesIO:
    return build_workbook(
        Table("Monthly totals", TOTAL_COLUMNS, sum_lines(lines)),
        Table("Requests", REQUEST_COLUMNS, lines),
    )


@run_in_thread
def sum_lines(lines: Iterable[PayrollLine]) -> list[PayrollLine]:
    """Sum the days of each month, user and type."""
    totals: dict[tuple[str, str, str], PayrollLine] = {}
    for line in lines:
        key = (line.month, line.email, line.type_code)
        if total := totals.get(key):
            totals[key] = total._replace(
                days=total.days + line.days, balance_days=total.balance_days + line.balance_days
            )
        else:
            totals[key] = line
    return list(totals.values())
