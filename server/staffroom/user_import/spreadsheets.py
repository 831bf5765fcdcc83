"""Reads a CSV or XLSX file as rows of text."""

import csv
import io
import zlib
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from itertools import islice
from typing import NamedTuple
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

from openpyxl import load_workbook
from openpyxl.xml.constants import MAX_ROW

from staffroom.errors import ImportFileError
from staffroom.import_files import decode_text
from staffroom.user_import.cells import format_cell
from staffroom.user_import.columns import find_column_indexes

MAX_USER_COUNT = 10_000
MAX_HEADER_ROW_NUMBER = 50
MAX_COLUMN_COUNT = 256
MAX_UNPACKED_BYTES = 30 * 1024**2
DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
SAVE_HINT = "Save it from your spreadsheet as “CSV UTF-8” or “Excel Workbook (.xlsx)”."
# openpyxl has no exception of its own for a damaged workbook.
WORKBOOK_ERRORS = (
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    ParseError,
    RuntimeError,
    TypeError,
    ValueError,
    zlib.error,
)

RawRows = Iterable[Sequence[object]]


class Sheet(NamedTuple):
    # Without the empty rows.
    cells_by_row_number: dict[int, list[str]]
    ignored_sheet_names: list[str]


def read_sheet(content: bytes) -> Sheet:
    if not content.startswith(ZIP_SIGNATURE):
        return Sheet(collect_rows(read_csv_rows(decode_text(content, hint=SAVE_HINT))), [])
    try:
        check_unpacked_size(content)
        return read_workbook(content)
    except WORKBOOK_ERRORS as error:
        raise ImportFileError(f"This file isn’t a readable workbook. {SAVE_HINT}") from error


def read_csv_rows(text: str) -> Iterator[list[str]]:
    def create_reader(delimiter: str, *, strict: bool) -> Iterator[list[str]]:
        lines = io.StringIO(text, newline="")
        return csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)

    row_number = 1
    try:
        delimiter = max(
            DELIMITERS, key=lambda item: count_known_columns(create_reader(item, strict=False))
        )
        for cells in create_reader(delimiter, strict=True):
            yield cells
            row_number += 1
    except csv.Error as error:
        raise ImportFileError(
            f"Row {row_number} can’t be read. Check that its quotation marks enclose whole cells."
        ) from error


def check_unpacked_size(content: bytes) -> None:
    with ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise ImportFileError(
                "This workbook unpacks to more than 30 MB. Save the people’s sheet as “CSV UTF-8”."
            )


def read_workbook(content: bytes) -> Sheet:
    """Read the first of the visible sheets that have the most known columns."""
    with closing(load_workbook(io.BytesIO(content), read_only=True, data_only=True)) as workbook:

        def read_rows(sheet_name: str) -> RawRows:
            # Explicit bounds, because some programs store wrong dimensions.
            sheet = workbook[sheet_name]
            return sheet.iter_rows(max_row=MAX_ROW, max_col=MAX_COLUMN_COUNT, values_only=True)

        names = [sheet.title for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        selected_name = max(names, key=lambda name: count_known_columns(read_rows(name)))
        names.remove(selected_name)
        return Sheet(collect_rows(read_rows(selected_name)), names)


def count_known_columns(rows: RawRows) -> int:
    first_rows = collect_rows(islice(rows, MAX_HEADER_ROW_NUMBER)).values()
    return max((len(find_column_indexes(cells)) for cells in first_rows), default=0)


def collect_rows(rows: RawRows) -> dict[int, list[str]]:
    """Return the non-empty rows by row number, reading just past `MAX_USER_COUNT` at most."""
    numbered_rows = (
        (row_number, [format_cell(value) for value in values[:MAX_COLUMN_COUNT]])
        for row_number, values in enumerate(rows, start=1)
        if any(values)
    )
    non_empty_rows = ((row_number, cells) for row_number, cells in numbered_rows if any(cells))
    return dict(islice(non_empty_rows, MAX_HEADER_ROW_NUMBER + MAX_USER_COUNT + 1))
