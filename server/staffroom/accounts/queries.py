from uuid import UUID

from sqlalchemy import ColumnElement, select

from staffroom.accounts.models import User
from staffroom.accounts.schemas import ColleagueQuery, CurrentUserResponse, UserPage
from staffroom.api.pagination import fetch_page
from staffroom.approvals.permissions import is_approver
from staffroom.company.queries import get_company
from staffroom.database import contains_text
from staffroom.errors import NotFoundError
from staffroom.extensions import db


def get_user(user_id: UUID) -> User:
    user = db.session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"No user has user_id={user_id}")
    return user


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email.strip().lower()))


def get_user_by_email(email: str) -> User:
    user = find_user_by_email(email)
    if user is None:
        raise NotFoundError(f"No user has email={email!r}")
    return user


def list_colleagues(query: ColleagueQuery, *, user: User) -> UserPage:
    return list_active_users(query, User.id != user.id)


def list_active_users(query: ColleagueQuery, condition: ColumnElement[bool]) -> UserPage:
    statement = select(User.id, User.display_name, User.job_title, User.department).where(
        User.is_active, condition
    )
    if query.query:
        statement = statement.where(contains_text(User.display_name, query.query))
    page = fetch_page(statement, order_by=[User.display_name, User.id], cursor=query.cursor)
    return UserPage(items=[row._asdict() for row in page.rows], next_cursor=page.next_cursor)


def get_profile(user: User) -> CurrentUserResponse:
    company = get_company()
    return CurrentUserResponse(
        id=user.id,
        display_name=user.display_name,
        job_title=user.job_title,
        department=user.department,
        email=user.email,
        role=user.role,
        is_approver=is_approver(user),
        server_name=company.name,
        time_zone=company.time_zone,
    )
