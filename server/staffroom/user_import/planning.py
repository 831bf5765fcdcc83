"""Compares a parsed file with the stored accounts, in a constant number of queries."""

from collections.abc import Collection
from typing import Any
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from staffroom.accounts.models import User
from staffroom.balances.queries import get_annual_allowances, get_opening_carry_overs
from staffroom.database import equals_any
from staffroom.extensions import db
from staffroom.user_import.columns import COLUMNS
from staffroom.user_import.parsing import ParsedFile
from staffroom.user_import.plan import ImportPlan, PlannedRow
from staffroom.user_import.plan_warnings import list_warnings
from staffroom.user_import.schemas import CellError
from staffroom.user_import.validation import find_row_errors


def build_plan(parsed_file: ParsedFile, *, actor: User | None) -> ImportPlan:
    users_by_email = load_referenced_users(parsed_file)
    rows = list_planned_rows(parsed_file, users_by_email)
    user_ids_by_email = {email: user.id for email, user in users_by_email.items()}
    user_ids_by_email |= {row.email: uuid4() for row in rows if row.user is None}
    errors = [*parsed_file.errors, *find_row_errors(rows, user_ids_by_email, actor=actor)]
    return ImportPlan(
        rows=rows,
        user_ids_by_email=user_ids_by_email,
        errors=select_first_cell_errors(errors),
        warnings=list_warnings(parsed_file, rows),
    )


def load_referenced_users(parsed_file: ParsedFile) -> dict[str, User]:
    rows = parsed_file.rows_by_number.values()
    emails = {email for row in rows for email in (row.email, row.manager_email) if email}
    users = db.session.scalars(
        select(User)
        .where(equals_any(User.email, emails))
        .options(joinedload(User.manager))
        .execution_options(populate_existing=True)
    )
    return {user.email: user for user in users}


def list_planned_rows(parsed_file: ParsedFile, users_by_email: dict[str, User]) -> list[PlannedRow]:
    stored_values_by_email = load_stored_values(users_by_email.values())
    planned_rows = []
    for row_number, row in parsed_file.rows_by_number.items():
        if row.email is None:
            continue
        stored_values = stored_values_by_email.get(row.email, {})
        values = row.model_dump(by_alias=False, exclude={"email"}, exclude_none=True)
        changes = {name: item for name, item in values.items() if item != stored_values.get(name)}
        user = users_by_email.get(row.email)
        planned_rows.append(PlannedRow(row_number, row.email, user, stored_values, changes))
    return planned_rows


def load_stored_values(users: Collection[User]) -> dict[str, dict[str, Any]]:
    """Return the users' current values, by email and `ImportRow` field name."""
    user_ids = [user.id for user in users]
    allowances, carry_overs = get_annual_allowances(user_ids), get_opening_carry_overs(user_ids)
    return {
        user.email: {
            "display_name": user.display_name,
            "job_title": user.job_title,
            "department": user.department,
            "manager_email": user.manager.email if user.manager else None,
            "hire_date": user.hire_date,
            "annual_days": allowances[user.id],
            "carry_over_days": carry_overs.get(user.id),
        }
        for user in users
    }


def select_first_cell_errors(errors: list[CellError]) -> list[CellError]:
    """Keep each cell's first error, from which its others follow, ordered by row and column."""
    field_names = list(COLUMNS)
    errors_by_position: dict[tuple[int, int], CellError] = {}
    for error in errors:
        position = (error.row_number, field_names.index(error.field_name))
        errors_by_position.setdefault(position, error)
    return [errors_by_position[position] for position in sorted(errors_by_position)]
