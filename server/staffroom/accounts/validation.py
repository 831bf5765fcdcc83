"""The rules of an account that depend on other accounts."""

from uuid import UUID

from sqlalchemy import exists, func, select

from staffroom.accounts.models import Role, User
from staffroom.accounts.queries import find_user_by_email
from staffroom.errors import ValidationFailedError
from staffroom.extensions import db


def lock_accounts() -> None:
    """Serialize account changes until the commit: two that are valid alone can form a cycle."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("accounts"))))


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
    manager = db.session.get(User, manager_id)
    if manager is None or not manager.is_active:
        raise ValidationFailedError(
            f"manager_id={manager_id} is not an active user",
            field="managerId",
            reason="user_deactivated",
        )


def check_no_manager_cycle(user: User, manager_id: UUID) -> None:
    chain = select(User.id, User.manager_id).where(User.id == manager_id).cte(recursive=True)
    chain = chain.union(select(User.id, User.manager_id).join(chain, User.id == chain.c.manager_id))
    if db.session.scalar(select(exists().where(chain.c.id == user.id))):
        raise ValidationFailedError(
            f"manager_id={manager_id} is or reports to user_id={user.id}",
            field="managerId",
            reason="manager_cycle",
        )


def check_not_last_admin(user: User) -> None:
    admin_ids = db.session.scalars(select(User.id).where(User.role == Role.ADMIN, User.is_active))
    if list(admin_ids) == [user.id]:
        raise ValidationFailedError(
            f"email={user.email!r} is the last administrator", field="role", reason="last_admin"
        )
