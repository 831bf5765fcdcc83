"""The rules of an account that depend on other accounts."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import select

from staffroom.accounts.models import Role, User
from staffroom.accounts.queries import find_user_by_email
from staffroom.errors import ValidationFailedError
from staffroom.extensions import db


def check_email_available(email: str) -> None:
    if find_user_by_email(email):
        raise ValidationFailedError(
            f"A user with email={email!r} exists", field="email", reason="email_taken"
        )


def check_user_active(user: User) -> None:
    if not user.is_active:
        raise ValidationFailedError(
            f"email={user.email!r} is deactivated", field="userId", reason="user_deactivated"
        )


def check_manager_active(manager_id: UUID) -> None:
    if not find_active_user_ids([manager_id]):
        raise ValidationFailedError(
            f"manager_id={manager_id} is not an active user",
            field="managerId",
            reason="user_deactivated",
        )


def find_active_user_ids(user_ids: Collection[UUID]) -> set[UUID]:
    return set(db.session.scalars(select(User.id).where(User.id.in_(user_ids), User.is_active)))


def check_no_manager_cycle(user: User, manager_id: UUID) -> None:
    if find_manager_cycle_members({user.id: manager_id}):
        raise ValidationFailedError(
            f"manager_id={manager_id} is or reports to user_id={user.id}",
            field="managerId",
            reason="manager_cycle",
        )


def find_manager_cycle_members(new_manager_ids: Mapping[UUID, UUID]) -> set[UUID]:
    """Return the users who would report to themselves. `new_manager_ids` is by user ID."""
    manager_ids = {**load_manager_chains(set(new_manager_ids.values())), **new_manager_ids}
    member_ids: set[UUID] = set()
    for user_id in new_manager_ids:
        chain = []
        # Removing each visited user ends the walk at a cycle, and keeps the total time linear.
        while user_id in manager_ids:
            chain.append(user_id)
            user_id = manager_ids.pop(user_id)
        if user_id in chain:
            member_ids.update(chain[chain.index(user_id) :])
    return member_ids


def load_manager_chains(user_ids: Collection[UUID]) -> dict[UUID, UUID]:
    """Return the stored manager ID of each of `user_ids` and of everyone above them."""
    chain = select(User.id, User.manager_id).where(User.id.in_(user_ids)).cte(recursive=True)
    chain = chain.union(select(User.id, User.manager_id).join(chain, User.id == chain.c.manager_id))
    return {row.id: row.manager_id for row in db.session.execute(select(chain)) if row.manager_id}


def check_not_last_admin(user: User) -> None:
    admin_ids = db.session.scalars(select(User.id).where(User.role == Role.ADMIN, User.is_active))
    if list(admin_ids) == [user.id]:
        raise ValidationFailedError(
            f"email={user.email!r} is the last administrator", field="role", reason="last_admin"
        )
