"""Turns a file into validated rows and cell errors, without reading the database."""

from dataclasses import dataclass
from datetime import date

from openpyxl.cell.cell import ERROR_CODES
from pydantic import ValidationError

from staffroom.errors import ImportFileError
from staffroom.threads import run_in_thread
from staffroom.user_import.columns import COLUMNS, find_column_indexes
from staffroom.user_import.dates import find_date_candidates
from staffroom.user_import.schemas import CellError, ImportRow
from staffroom.user_import.spreadsheets import (
    MAX_HEADER_ROW_NUMBER,
    MAX_USER_COUNT,
    SAVE_HINT,
    Sheet,
    read_sheet,
)

EMPTY_CELL_TEXTS = {"", "-", "–", "—", "n/a", "null"}
MAX_EXCERPT_LENGTH = 60


@dataclass(frozen=True)
class Header:
    row_number: int
    headings: list[str]
    field_names_by_index: dict[int, str]


@dataclass(frozen=True)
class ParsedFile:
    rows_by_number: dict[int, ImportRow]
    errors: list[CellError]
    ignored_headings: list[str]
    ignored_sheet_names: list[str]


@run_in_thread
def parse_file(content: bytes) -> ParsedFile:
    sheet = read_sheet(content)
    header = find_header(sheet)
    records = read_records(sheet, header)
    date_candidates = find_date_candidates(item.get("hire_date", "") for item in records.values())

    rows_by_number, errors = {}, []
    for row_number, record in records.items():
        rows_by_number[row_number], messages = parse_record(record, date_candidates)
        errors += [CellError(row_number, name, message) for name, message in messages.items()]
    ignored_headings = [
        heading
        for index, heading in enumerate(header.headings)
        if heading and index not in header.field_names_by_index
    ]
    return ParsedFile(rows_by_number, errors, ignored_headings, sheet.ignored_sheet_names)


def find_header(sheet: Sheet) -> Header:
    rows = sheet.cells_by_row_number
    row_number = max(
        range(1, MAX_HEADER_ROW_NUMBER + 1),
        key=lambda number: len(find_column_indexes(rows.get(number, []))),
    )
    indexes_by_field = find_column_indexes(rows.get(row_number, []))
    if not indexes_by_field:
        raise ImportFileError(
            f"This file needs a row with the headings “Email” and “Name”. {SAVE_HINT}"
        )
    for field_name, column in COLUMNS.items():
        column_count = len(indexes_by_field.get(field_name, []))
        if column.is_required and column_count == 0:
            raise ImportFileError(f"Row {row_number} needs a column headed “{column.heading}”.")
        if column_count > 1:
            raise ImportFileError(
                f"Row {row_number} has {column_count} “{column.heading}” columns. Keep only one."
            )
    field_names_by_index = {indexes[0]: name for name, indexes in indexes_by_field.items()}
    return Header(row_number, rows[row_number], field_names_by_index)


def read_records(sheet: Sheet, header: Header) -> dict[int, dict[str, str]]:
    """Return the filled cells below the header, by row number and field name."""
    records = {}
    for row_number, cells in sheet.cells_by_row_number.items():
        if row_number <= header.row_number or cells == header.headings:
            continue
        if any(cells[len(header.headings) :]):
            raise ImportFileError(
                f"Row {row_number} has more cells than there are headings. "
                "Put quotation marks around a value that contains a comma or semicolon."
            )
        records[row_number] = {
            field_name: cells[index]
            for index, field_name in header.field_names_by_index.items()
            if index < len(cells) and cells[index].lower() not in EMPTY_CELL_TEXTS
        }
    if not records:
        raise ImportFileError("This file has no people. Add one row for each below the headings.")
    if len(records) > MAX_USER_COUNT:
        raise ImportFileError(
            f"This file has more than {MAX_USER_COUNT:,} people. Split it into smaller files."
        )
    return records


def parse_record(
    record: dict[str, str], date_candidates: dict[str, list[date]]
) -> tuple[ImportRow, dict[str, str]]:
    """Return the valid cells, and a message for each of the others by field name."""
    values: dict[str, object] = dict(record)
    messages = {
        name: f"This cell holds the formula error {text}. Correct it or leave it empty."
        for name, text in record.items()
        if text in ERROR_CODES
    }
    if "email" not in record:
        messages["email"] = "Every row needs an email address."
    if date_text := record.get("hire_date"):
        candidates = date_candidates[date_text]
        values["hire_date"] = candidates[0] if candidates else None
        if len(candidates) != 1:
            messages.setdefault("hire_date", describe_date_error(date_text, candidates))

    try:
        row = ImportRow.model_validate(values)
    except ValidationError as error:
        for name in (str(item["loc"][0]) for item in error.errors()):
            messages.setdefault(name, describe_invalid_cell(name, record[name]))
    if messages:
        row = ImportRow.model_validate({name: values[name] for name in values.keys() - messages})
    return row, messages


def describe_date_error(text: str, candidates: list[date]) -> str:
    if not candidates:
        return describe_invalid_cell("hire_date", text)
    interpretations = " or ".join(f"{day.day} {day:%B %Y}" for day in candidates)
    iso_dates = " or ".join(day.isoformat() for day in candidates)
    return f"“{text}” is ambiguous: it could be {interpretations}. Write it as {iso_dates}."


def describe_invalid_cell(field_name: str, text: str) -> str:
    excerpt = text if len(text) <= MAX_EXCERPT_LENGTH else f"{text[:MAX_EXCERPT_LENGTH]}…"
    return f"“{excerpt}” isn’t valid. {COLUMNS[field_name].hint}"
