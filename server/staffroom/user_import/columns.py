"""The columns of an import file, and the headings that identify them."""

import csv
import io
import re
from typing import NamedTuple

from staffroom.accounts.schemas import MAX_NAME_LENGTH

EMAIL_HINT = "Enter one email address, such as name@company.com."
TEXT_HINT = f"Use at most {MAX_NAME_LENGTH} characters."
DAYS_HINT = "Enter a number from 0 to 366 with at most 2 decimal places, such as 22.5."


class Column(NamedTuple):
    heading: str
    other_headings: list[str]
    # How to correct an invalid cell.
    hint: str
    is_required: bool = False


# By the name of the `ImportRow` field.
COLUMNS = {
    "email": Column("Email", ["Email address", "Work email"], EMAIL_HINT, is_required=True),
    "display_name": Column(
        "Name", ["Full name", "Display name", "Employee name"], TEXT_HINT, is_required=True
    ),
    "job_title": Column("Job title", ["Position"], TEXT_HINT),
    "department": Column("Department", ["Dept"], TEXT_HINT),
    "manager_email": Column("Manager email", ["Manager’s email", "Manager"], EMAIL_HINT),
    "hire_date": Column(
        "Hire date", ["Date of hire", "Start date"], "Enter a date, such as 2024-03-31."
    ),
    "annual_days": Column("Annual days", ["Annual leave days", "Annual leave"], DAYS_HINT),
    "carry_over_days": Column(
        "Carried-over days", ["Carry-over days", "Carried over", "Carry-over"], DAYS_HINT
    ),
}


def normalize_heading(heading: str) -> str:
    """Ignore case, spacing and punctuation."""
    return re.sub(r"[\W_]", "", heading.casefold())


def find_column_indexes(headings: list[str]) -> dict[str, list[int]]:
    """Return the indexes of each column that `headings` has, under its most exact heading."""
    keys = [normalize_heading(heading) for heading in headings]
    indexes_by_field = {}
    for field_name, column in COLUMNS.items():
        known_keys = map(normalize_heading, [column.heading, *column.other_headings])
        if match := next((key for key in known_keys if key in keys), None):
            indexes_by_field[field_name] = [index for index, key in enumerate(keys) if key == match]
    return indexes_by_field


def build_template() -> bytes:
    """Build a CSV file with only the headings. Its BOM makes Excel save it as UTF-8 again."""
    output = io.StringIO()
    csv.writer(output).writerow(column.heading for column in COLUMNS.values())
    return output.getvalue().encode("utf-8-sig")
