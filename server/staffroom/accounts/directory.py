"""Queries over all accounts, for HR and administrators."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, or_, select
from sqlalchemy.orm import joinedload

from staffroom.accounts.models import User
from staffroom.accounts.schemas import DirectoryQuery
from staffroom.api.pagination import RowPage, fetch_page
from staffroom.clock import get_utc_now
from staffroom.database import contains_text
from staffroom.devices.models import DeviceStatus
from staffroom.devices.queries import has_device
from staffroom.extensions import db

SUGGESTION_COUNT = 20


def list_users(query: DirectoryQuery) -> RowPage:
    statement = (
        select(
            User,
            build_portal_status().label("portal_status"),
            has_device([DeviceStatus.ACTIVE]).label("has_active_device"),
        )
        .options(joinedload(User.manager))
        .where(User.is_active == query.is_active)
    )
    if query.query:
        statement = statement.where(matches_search(query.query))
    if query.department:
        statement = statement.where(User.department == query.department)
    if query.role:
        statement = statement.where(User.role == query.role)
    return fetch_page(statement, order_by=[User.display_name, User.id], cursor=query.cursor)


def suggest_users(text: str) -> Sequence[User]:
    statement = select(User).where(User.is_active, matches_search(text))
    return db.session.scalars(statement.order_by(User.display_name).limit(SUGGESTION_COUNT)).all()


def list_users_by_id(user_ids: Collection[UUID]) -> Sequence[User]:
    statement = select(User).where(User.id.in_(user_ids))
    return db.session.scalars(statement.order_by(User.display_name)).all()


def count_active_users() -> int:
    return db.session.execute(select(func.count()).where(User.is_active)).scalar_one()


def get_portal_status(user: User) -> str:
    return db.session.execute(select(build_portal_status()).where(User.id == user.id)).scalar_one()


def list_departments() -> list[str]:
    departments = db.session.scalars(select(User.department).distinct().order_by(User.department))
    return [department for department in departments if department]


def matches_search(text: str) -> ColumnElement[bool]:
    return or_(contains_text(User.display_name, text), contains_text(User.email, text))


def build_portal_status() -> ColumnElement[str]:
    return case(
        (~User.is_active, "deactivated"),
        (User.password_hash.is_not(None), "registered"),
        (User.invitation_expires_at > get_utc_now(), "invited"),
        else_="uninvited",
    )
