from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, select, union
from sqlalchemy.orm import aliased

from staffroom.accounts.models import Role, User
from staffroom.approvals.routing import ApproverDirectory
from staffroom.database import equals_constant
from staffroom.extensions import db
from staffroom.prepared_statements import bind_id_array

Requester = aliased(User, name="requester")
Manager = aliased(User, name="manager")

MANAGER_IDS = select(Requester.manager_id).where(
    Requester.id == any_(bind_id_array("requester_ids"))
)
SECOND_MANAGER_IDS = select(Manager.manager_id).where(Manager.id.in_(MANAGER_IDS))

USERS = select(User.id, User.role, User.manager_id, User.is_active)
DIRECTORY_USERS = union(
    USERS.where(User.id == any_(bind_id_array("user_ids"))),
    USERS.where(User.id.in_(MANAGER_IDS)),
    USERS.where(User.id.in_(SECOND_MANAGER_IDS)),
    USERS.where(equals_constant(User.role, Role.HR, Role.ADMIN)),
)


def load_directory(
    requester_ids: Collection[UUID], named_user_ids: Collection[UUID | None]
) -> ApproverDirectory:
    """Load the users who can appear in the routes of `requester_ids`."""
    rows = db.session.execute(
        DIRECTORY_USERS,
        {"requester_ids": list(requester_ids), "user_ids": [*requester_ids, *named_user_ids]},
    ).all()
    return ApproverDirectory(
        active_ids=frozenset(row.id for row in rows if row.is_active),
        hr_ids=frozenset(row.id for row in rows if row.role is Role.HR),
        admin_ids=frozenset(row.id for row in rows if row.role is Role.ADMIN),
        manager_ids_by_user_id={row.id: row.manager_id for row in rows},
    )
