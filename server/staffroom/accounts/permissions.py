"""What HR may not change in an account. An administrator and the command line may change all."""

from collections.abc import Container
from uuid import UUID

from staffroom.accounts.models import Role, User
from staffroom.errors import ForbiddenError

# These decide a user's approvers and leave days.
EMPLOYMENT_FIELDS = {"manager_id", "calendar_id", "hire_date", "annual_days"}


def has_admin_rights(actor: User | None) -> bool:
    return actor is None or actor.role is Role.ADMIN


def can_control_account(user: User, *, actor: User | None) -> bool:
    """Whether `actor` may change the email or status of `user`, which gives access to its role."""
    return has_admin_rights(actor) or user.role is Role.EMPLOYEE


def get_restricted_fields(user: User | None, *, actor: User | None) -> set[str]:
    """Return the `UserInput` fields that `actor` may not change. `user` is None for a new one."""
    if has_admin_rights(actor):
        return set()
    fields = {"role"}
    if user and not can_control_account(user, actor=actor):
        fields.add("email")
    if user and actor and user.id == actor.id:
        fields |= EMPLOYMENT_FIELDS
    return fields


def check_account_control(user: User, *, actor: User | None) -> None:
    if not can_control_account(user, actor=actor):
        raise ForbiddenError(f"Only an administrator changes the status of role={user.role}")


def can_change_leave(user_ids: Container[UUID], *, actor: User | None) -> bool:
    return actor is None or actor.id not in user_ids or has_admin_rights(actor)


def check_not_own_leave(user_ids: Container[UUID], *, actor: User | None) -> None:
    """Refuse a change to the balances or requests of `user_ids` if they include the actor."""
    if not can_change_leave(user_ids, actor=actor):
        raise ForbiddenError("Only an administrator changes their own balances and approvals")
