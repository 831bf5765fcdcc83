from typing import Any

from staffroom.accounts.locking import lock_accounts, lock_users
from staffroom.accounts.models import User
from staffroom.accounts.schemas import UserInput
from staffroom.accounts.storage import store_new_users, store_user_changes
from staffroom.balances.service import store_opening_carry_overs
from staffroom.employee_requests.updates import RequestUpdate, publish_updates
from staffroom.extensions import db
from staffroom.user_import.parsing import parse_file
from staffroom.user_import.plan import ImportPlan, PlannedRow, RowAction
from staffroom.user_import.planning import build_plan


def preview_import(content: bytes, *, actor: User | None) -> ImportPlan:
    return build_plan(parse_file(content), actor=actor)


def import_users(content: bytes, *, actor: User | None) -> ImportPlan:
    """Store every row of a CSV or XLSX file, or none if the returned plan has errors."""
    parsed_file = parse_file(content)
    lock_accounts()
    plan = build_plan(parsed_file, actor=actor)
    if plan.errors:
        db.session.rollback()
        return plan

    request_updates = store_plan(plan, actor)
    db.session.commit()
    publish_updates(request_updates)
    return plan


def store_plan(plan: ImportPlan, actor: User | None) -> list[RequestUpdate]:
    inputs_by_id = {
        plan.user_ids_by_email[row.email]: UserInput(email=row.email, **get_user_fields(row, plan))
        for row in plan.list_rows(RowAction.CREATE)
    }
    changes_by_user = {
        row.user: get_user_fields(row, plan) for row in plan.rows if row.user and row.changes
    }
    carry_overs = {
        plan.user_ids_by_email[row.email]: row.changes["carry_over_days"]
        for row in plan.rows
        if "carry_over_days" in row.changes
    }
    lock_users([user.id for user in changes_by_user])
    store_new_users(inputs_by_id, actor=actor)
    store_opening_carry_overs(carry_overs, actor=actor)
    return store_user_changes(changes_by_user, actor=actor)


def get_user_fields(row: PlannedRow, plan: ImportPlan) -> dict[str, Any]:
    """Return the row's changes as `UserInput` fields."""
    fields = {name: value for name, value in row.changes.items() if name != "carry_over_days"}
    if manager_email := fields.pop("manager_email", None):
        fields["manager_id"] = plan.user_ids_by_email[manager_email]
    return fields
