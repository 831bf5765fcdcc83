"""Writes XLSX files in which no text becomes a formula."""

import re
from collections.abc import Sequence
from datetime import date
from io import BytesIO
from operator import attrgetter
from typing import NamedTuple

from xlsxwriter import Workbook

from staffroom.threads import run_in_thread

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


@run_in_thread
def build_workbook(*tables: Table) -> BytesIO:
    content = BytesIO()
    with Workbook(content, {"constant_memory": True}) as workbook:
        for table in tables:
            write_table(workbook, table)
    content.seek(0)
    return content


def write_table(workbook: Workbook, table: Table) -> None:
    heading_format = workbook.add_format({"bold": True})
    date_format = workbook.add_format({"num_format": "yyyy-mm-dd"})
    # Keeps the cell text after someone edits it, as a typed apostrophe does.
    quoted_format = workbook.add_format({"quote_prefix": True})

    sheet = workbook.add_worksheet(table.sheet_name)
    sheet.freeze_panes(1, 0)
    sheet.autofilter(0, 0, len(table.rows), len(table.columns) - 1)
    for column_index, column in enumerate(table.columns):
        sheet.set_column(column_index, column_index, column.width)
        sheet.write_string(0, column_index, column.heading, heading_format)

    getters = [attrgetter(column.attribute_path) for column in table.columns]
    for row_index, row in enumerate(table.rows, start=1):
        for column_index, get_value in enumerate(getters):
            value = get_value(row)
            if value is None or value == "":
                continue
            if isinstance(value, str):
                text = INVALID_XML_CHARACTERS.sub(" ", value)
                text_format = quoted_format if text.startswith(FORMULA_PREFIXES) else None
                sheet.write_string(row_index, column_index, text, text_format)
            elif isinstance(value, date):
                sheet.write_datetime(row_index, column_index, value, date_format)
            else:
                sheet.write_number(row_index, column_index, float(value))
