"""Stores validated accounts and their effects, for any number of users. The caller commits."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select

from staffroom.accounts.models import User
from staffroom.accounts.schemas import UserInput
from staffroom.approvals.reassignment import reassign_open_steps
from staffroom.audit.service import record_audit_event, record_audit_events
from staffroom.balances.service import store_annual_allowances
from staffroom.bulk_writes import build_insert
from staffroom.employee_requests.recounting import recount_requests
from staffroom.employee_requests.updates import RequestUpdate
from staffroom.extensions import db
from staffroom.messaging.memberships import join_default_channels

# New values, by the name of their `UserInput` field.
UserChanges = Mapping[str, Any]


def store_new_users(inputs_by_id: Mapping[UUID, UserInput], *, actor: User | None) -> None:
    if not inputs_by_id:
        return

    rows = [
        {"id": user_id, **user_input.model_dump(by_alias=False, exclude={"annual_days"})}
        for user_id, user_input in inputs_by_id.items()
    ]
    db.session.execute(build_insert(User, rows))
    join_default_channels(inputs_by_id.keys())
    record_audit_events(
        "user.created", {row["id"]: {"role": row["role"]} for row in rows}, actor=actor
    )
    allowances = {
        user_id: user_input.annual_days
        for user_id, user_input in inputs_by_id.items()
        if user_input.annual_days is not None
    }
    store_annual_allowances(allowances, actor=actor)


def store_user_changes(
    changes_by_user: Mapping[User, UserChanges], *, actor: User | None
) -> list[RequestUpdate]:
    """The caller passes the result to `publish_updates` after the commit."""
    for user, changes in changes_by_user.items():
        for name in changes.keys() - {"annual_days"}:
            setattr(user, name, changes[name])
    record_changes(changes_by_user, actor)
    store_annual_allowances(get_changed_values(changes_by_user, "annual_days"), actor=actor)

    request_updates = []
    if user_ids := get_changed_values(changes_by_user, "calendar_id").keys():
        request_updates += recount_requests(user_ids)
    if get_changed_values(changes_by_user, "role"):
        request_updates += reassign_open_steps(actor=actor)
    elif user_ids := get_changed_values(changes_by_user, "manager_id").keys():
        # A new manager is also the second manager of the user's direct reports.
        requester_ids = select(User.id).where(User.id.in_(user_ids) | User.manager_id.in_(user_ids))
        request_updates += reassign_open_steps(requester_ids, actor=actor)
    return request_updates


def record_changes(changes_by_user: Mapping[User, UserChanges], actor: User | None) -> None:
    details_by_user_id = {}
    for user, changes in changes_by_user.items():
        if "role" in changes:
            record_audit_event("user.role_changed", actor=actor, subject=user, role=user.role)
        if profile_fields := [name for name in changes if name != "role"]:
            details_by_user_id[user.id] = {"fields": profile_fields}
    record_audit_events("user.updated", details_by_user_id, actor=actor)


def get_changed_values(
    changes_by_user: Mapping[User, UserChanges], field_name: str
) -> dict[UUID, Any]:
    return {
        user.id: changes[field_name]
        for user, changes in changes_by_user.items()
        if field_name in changes
    }
