import unicodedata
from datetime import date
from typing import NamedTuple

from pydantic import Field, field_validator

from staffroom.accounts.schemas import MAX_NAME_LENGTH, Email
from staffroom.api.schemas import ApiInput
from staffroom.request_types.schemas import AllowanceDays
from staffroom.user_import.columns import COLUMNS


class ImportRow(ApiInput):
    """The valid cells of one row. A field is None where the file has no valid value."""

    email: Email | None = None
    display_name: str | None = Field(default=None, max_length=MAX_NAME_LENGTH)
    job_title: str | None = Field(default=None, max_length=MAX_NAME_LENGTH)
    department: str | None = Field(default=None, max_length=MAX_NAME_LENGTH)
    manager_email: Email | None = None
    hire_date: date | None = None
    annual_days: AllowanceDays | None = None
    carry_over_days: AllowanceDays | None = None

    @field_validator("annual_days", "carry_over_days", mode="before")
    @classmethod
    def normalize_number(cls, text: str) -> str:
        """Accept full-width digits and a decimal comma."""
        return unicodedata.normalize("NFKC", text).replace(",", ".")

    @field_validator("email", "manager_email", mode="before")
    @classmethod
    def remove_link_prefix(cls, text: str) -> str:
        return text.removeprefix("mailto:")


class CellError(NamedTuple):
    # As a spreadsheet shows it: the first row of the file is 1.
    row_number: int
    field_name: str
    # User-facing.
    message: str

    @property
    def heading(self) -> str:
        return COLUMNS[self.field_name].heading
