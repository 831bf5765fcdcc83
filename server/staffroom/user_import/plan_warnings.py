"""User-facing messages for the parts of a valid file that have no effect."""

from collections.abc import Iterator

from staffroom.balances.accrual import get_month_end
from staffroom.company.queries import get_company_today
from staffroom.request_types.models import ANNUAL_TYPE_CODE
from staffroom.request_types.queries import get_request_type_by_code
from staffroom.user_import.parsing import ParsedFile
from staffroom.user_import.plan import PlannedRow


def list_warnings(parsed_file: ParsedFile, rows: list[PlannedRow]) -> list[str]:
    return [*describe_omissions(parsed_file, rows), *describe_expired_carry_over(rows)]


def describe_omissions(parsed_file: ParsedFile, rows: list[PlannedRow]) -> Iterator[str]:
    names_by_label = {
        "Columns that aren’t imported": parsed_file.ignored_headings,
        "Sheets that aren’t imported": parsed_file.ignored_sheet_names,
        "Accounts that stay deactivated": [
            row.email for row in rows if row.user and not row.user.is_active
        ],
    }
    for label, names in names_by_label.items():
        if names:
            yield f"{label}: {', '.join(names).removesuffix('.')}."


def describe_expired_carry_over(rows: list[PlannedRow]) -> Iterator[str]:
    if not any(row.changes.get("carry_over_days") for row in rows):
        return
    policy = get_request_type_by_code(ANNUAL_TYPE_CODE).accrual
    if policy is None or policy.carry_over_expiry_month is None:
        return

    today = get_company_today()
    expiry_date = get_month_end(today.year, policy.carry_over_expiry_month)
    if expiry_date < today:
        yield (
            f"Carried-over days expired on {expiry_date.day} {expiry_date:%B %Y}, so the ones in "
            "this file add nothing to anyone’s balance. To keep them, choose a later expiry for "
            "annual leave under Request types."
        )
