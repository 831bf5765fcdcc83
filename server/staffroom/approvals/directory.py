from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.orm import aliased

from staffroom.accounts.models import Role, User
from staffroom.approvals.routing import ApproverDirectory
from staffroom.extensions import db


def load_directory(
    requester_ids: Collection[UUID], named_user_ids: Collection[UUID | None]
) -> ApproverDirectory:
    """Load the users who can appear in the routes of `requester_ids`."""
    requester, manager = aliased(User), aliased(User)
    manager_ids = select(requester.manager_id).where(requester.id.in_(requester_ids))
    second_manager_ids = select(manager.manager_id).where(manager.id.in_(manager_ids))
    users = select(User.id, User.role, User.manager_id, User.is_active)
    rows = db.session.execute(
        union(
            users.where(User.id.in_([*requester_ids, *named_user_ids])),
            users.where(User.id.in_(manager_ids)),
            users.where(User.id.in_(second_manager_ids)),
            users.where(User.role.in_([Role.HR, Role.ADMIN])),
        )
    ).all()
    return ApproverDirectory(
        active_ids=frozenset(row.id for row in rows if row.is_active),
        hr_ids=frozenset(row.id for row in rows if row.role is Role.HR),
        admin_ids=frozenset(row.id for row in rows if row.role is Role.ADMIN),
        manager_ids_by_user_id={row.id: row.manager_id for row in rows},
    )
