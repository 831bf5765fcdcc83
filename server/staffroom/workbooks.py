"""Writes XLSX files in which no text becomes a formula."""

import re
import time
from collections.abc import Sequence
from io import BytesIO
from operator import attrgetter
from typing import NamedTuple

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
FORMULA_PREFIXES = ("=", "+", "-", "@", "#")
INVALID_XML_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


class Column(NamedTuple):
    heading: str
    # The dotted path of the value in a row, such as `user.email`.
    attribute_path: str
    width: int


class Table(NamedTuple):
    sheet_name: str
    columns: Sequence[Column]
    rows: Sequence[object]


def build_workbook(*tables: Table) -> BytesIO:
    workbook = Workbook(write_only=True)
    for table in tables:
        write_table(workbook.create_sheet(table.sheet_name), table)
    content = BytesIO()
    workbook.save(content)
    content.seek(0)
    return content


def write_table(sheet: Worksheet, table: Table) -> None:
    sheet.freeze_panes = "A2"
    sheet.auto_filter.ref = f"A1:{get_column_letter(len(table.columns))}{len(table.rows) + 1}"
    heading_cells = []
    for column_number, column in enumerate(table.columns, start=1):
        sheet.column_dimensions[get_column_letter(column_number)].width = column.width
        cell = WriteOnlyCell(sheet, column.heading)
        cell.font = Font(name="Calibri", size=11, bold=True)
        heading_cells.append(cell)
    sheet.append(heading_cells)

    getters = [attrgetter(column.attribute_path) for column in table.columns]
    for row in table.rows:
        sheet.append([build_cell(sheet, get_value(row)) for get_value in getters])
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
