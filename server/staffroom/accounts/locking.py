"""Locks that last until the commit. The lock on a user's row also guards all of their requests.

To prevent deadlocks, a transaction locks in the order: accounts, users, conversations. Only the
holder of the accounts lock locks or updates more than one user.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select

from staffroom.accounts.models import User
from staffroom.extensions import db

UserIds = Collection[UUID] | Select[UUID]

ALL_USER_IDS = select(User.id)
# FOR NO KEY UPDATE does not block the foreign key checks of other tables.
LOCKED_USER_IDS = ALL_USER_IDS.with_for_update(key_share=True)
LOCK_USER = LOCKED_USER_IDS.where(User.id == bindparam("user_id"))


def lock_accounts() -> None:
    """Serialize the changes of accounts, and of the calendars and request types that they share."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("accounts"))))


def lock_user(user_id: UUID) -> None:
    db.session.execute(LOCK_USER, {"user_id": user_id})


def lock_users(user_ids: UserIds) -> None:
    lock_accounts()
    db.session.execute(LOCKED_USER_IDS.where(User.id.in_(user_ids)))
