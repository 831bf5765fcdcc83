"""Queries over everyone's balances, for HR and administrators."""

from typing import NamedTuple

from sqlalchemy import func, select

from staffroom.accounts.directory import list_users
from staffroom.accounts.models import User
from staffroom.accounts.schemas import DirectoryQuery
from staffroom.balances.arithmetic import Balance, compute_balance
from staffroom.balances.history_query import BalanceKey, load_histories
from staffroom.company.queries import get_company_now, get_company_today
from staffroom.extensions import db
from staffroom.request_types.models import RequestType


class UserBalancePage(NamedTuple):
    rows: list[tuple[User, Balance]]
    next_cursor: str | None


def list_user_balances(
    query: DirectoryQuery, request_type: RequestType, year: int
) -> UserBalancePage:
    page, today = list_users(query), get_company_today()
    keys_by_user = {row.User: BalanceKey(row.User.id, request_type.id) for row in page.rows}
    histories = load_histories(keys_by_user.values())
    rows = [
        (user, compute_balance(histories[key], year, today)) for user, key in keys_by_user.items()
    ]
    return UserBalancePage(rows, page.next_cursor)


def list_balance_years() -> range:
    """List the years from that of the first account to the next one."""
    now = get_company_now()
    first_created_at = db.session.scalar(select(func.min(User.created_at))) or now
    return range(first_created_at.astimezone(now.tzinfo).year, now.year + 2)
