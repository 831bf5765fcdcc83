"""Applies the account rules to every row, with a user-facing message for each error."""

from collections.abc import Iterator
from uuid import UUID

from staffroom.accounts.models import User
from staffroom.accounts.permissions import get_restricted_fields
from staffroom.accounts.validation import find_active_user_ids, find_manager_cycle_members
from staffroom.user_import.plan import PlannedRow
from staffroom.user_import.schemas import CellError

# The `UserInput` field whose permission a column needs, where their names differ.
PERMISSION_FIELD_NAMES = {"manager_email": "manager_id", "carry_over_days": "annual_days"}


def find_row_errors(
    rows: list[PlannedRow], user_ids_by_email: dict[str, UUID], *, actor: User | None
) -> Iterator[CellError]:
    yield from find_identity_errors(rows)
    yield from find_permission_errors(rows, actor)
    yield from find_manager_errors(rows, user_ids_by_email)


def find_identity_errors(rows: list[PlannedRow]) -> Iterator[CellError]:
    first_row_numbers: dict[str, int] = {}
    for row in rows:
        first_row_number = first_row_numbers.setdefault(row.email, row.row_number)
        if first_row_number != row.row_number:
            message = f"{row.email} is also in row {first_row_number}. Keep only one of the rows."
            yield CellError(row.row_number, "email", message)
        if row.user is None and "display_name" not in row.changes:
            yield CellError(row.row_number, "display_name", "A new person needs a name.")


def find_permission_errors(rows: list[PlannedRow], actor: User | None) -> Iterator[CellError]:
    for row in rows:
        restricted_fields = get_restricted_fields(row.user, actor=actor)
        for name in row.changes:
            if PERMISSION_FIELD_NAMES.get(name, name) in restricted_fields:
                message = "Only an administrator can change this for you. Leave the cell empty."
                yield CellError(row.row_number, name, message)


def find_manager_errors(
    rows: list[PlannedRow], user_ids_by_email: dict[str, UUID]
) -> Iterator[CellError]:
    changed_rows = [row for row in rows if "manager_email" in row.changes]
    manager_ids_by_user_id = {
        user_ids_by_email[row.email]: manager_id
        for row in changed_rows
        if (manager_id := user_ids_by_email.get(row.changes["manager_email"]))
    }
    active_ids = find_active_user_ids(set(manager_ids_by_user_id.values()))
    active_ids |= {user_ids_by_email[row.email] for row in rows if row.user is None}
    cycle_member_ids = find_manager_cycle_members(manager_ids_by_user_id)

    for row in changed_rows:
        manager_email = row.changes["manager_email"]
        if manager_email not in user_ids_by_email:
            message = f"Nobody has the email {manager_email}. Correct it, or add a row for them."
        elif user_ids_by_email[manager_email] not in active_ids:
            message = f"{manager_email} is deactivated. Choose another manager."
        elif manager_email == row.email:
            message = "People can’t be their own manager. Leave the cell empty if they have none."
        elif user_ids_by_email[row.email] in cycle_member_ids:
            message = (
                f"{manager_email} reports to {row.email}, directly or through others, "
                "so the managers would form a cycle. Change one of them."
            )
        else:
            continue
        yield CellError(row.row_number, "manager_email", message)
