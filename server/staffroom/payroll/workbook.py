"""Writes payroll lines as an XLSX file."""

import re
import time
from collections.abc import Iterable, Sequence
from io import BytesIO

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from staffroom.payroll.schemas import PayrollLine

# The heading and width of a column, by its `PayrollLine` field.
Columns = dict[str, tuple[str, int]]

TOTAL_COLUMNS: Columns = {
    "month": ("Month", 11),
    "display_name": ("Name", 26),
    "email": ("Email", 32),
    "department": ("Department", 18),
    "category": ("Category", 12),
    "type_label": ("Type", 20),
    "type_code": ("Code", 14),
    "days": ("Days", 9),
    "balance_days": ("Days from balance", 21),
}
REQUEST_COLUMNS: Columns = {
    **TOTAL_COLUMNS,
    "start_date": ("From", 12),
    "end_date": ("To", 12),
    "destination": ("Destination", 26),
    "reason": ("Reason", 60),
}

FORMULA_PREFIXES = ("=", "+", "-", "@", "#")
INVALID_XML_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def build_workbook(lines: Sequence[PayrollLine]) -> BytesIO:
    workbook = Workbook(write_only=True)
    write_sheet(workbook.create_sheet("Monthly totals"), TOTAL_COLUMNS, sum_lines(lines))
    write_sheet(workbook.create_sheet("Requests"), REQUEST_COLUMNS, lines)
    content = BytesIO()
    workbook.save(content)
    content.seek(0)
    return content


def sum_lines(lines: Iterable[PayrollLine]) -> list[PayrollLine]:
    """Sum the days of each month, person and type."""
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


def write_sheet(sheet: Worksheet, columns: Columns, lines: Sequence[PayrollLine]) -> None:
    sheet.freeze_panes = "A2"
    sheet.auto_filter.ref = f"A1:{get_column_letter(len(columns))}{len(lines) + 1}"
    heading_cells = []
    for column_number, (heading, width) in enumerate(columns.values(), start=1):
        sheet.column_dimensions[get_column_letter(column_number)].width = width
        cell = WriteOnlyCell(sheet, heading)
        cell.font = Font(name="Calibri", size=11, bold=True)
        heading_cells.append(cell)

    sheet.append(heading_cells)
    for line in lines:
        sheet.append([build_cell(sheet, getattr(line, field_name)) for field_name in columns])
        # Yields to the gevent worker's other calls and sockets, since a large export takes seconds.
        time.sleep(0)


def build_cell(sheet: Worksheet, value: object) -> object:
    if not isinstance(value, str):
        return value
    text = INVALID_XML_CHARACTERS.sub(" ", value)
    if not text.startswith(FORMULA_PREFIXES):
        return text or None
    cell = WriteOnlyCell(sheet, text)
    cell.data_type = "s"
    # Keeps the cell text after someone edits it, as a typed apostrophe does.
    cell.quotePrefix = True
    return cell
