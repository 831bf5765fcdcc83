from collections.abc import Collection, Sequence
from decimal import Decimal
from itertools import product
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from staffroom.accounts.models import User
from staffroom.balances.arithmetic import Balance, compute_balance
from staffroom.balances.history_query import BalanceKey, load_histories
from staffroom.balances.limits import list_limits
from staffroom.balances.models import OpeningCarryOver, UserAllowance
from staffroom.balances.schemas import BalancePage, BalanceQuery, BalanceResponse
from staffroom.company.queries import get_company, get_company_today
from staffroom.database import equals_any
from staffroom.extensions import db
from staffroom.request_types.models import ANNUAL_TYPE_CODE, RequestType
from staffroom.request_types.queries import list_balance_types


def get_balance_page(query: BalanceQuery, *, user: User) -> BalancePage:
    current_year = get_company_today().year
    first_year = user.created_at.astimezone(ZoneInfo(get_company().time_zone)).year
    year = query.year or current_year
    return BalancePage(
        items=list_balances([user.id], [year]),
        next_cursor=None,
        year=year,
        years=list(range(first_year, current_year + 2)),
    )


def list_balances(user_ids: Sequence[UUID], years: Sequence[int]) -> list[BalanceResponse]:
    """List the balances of every type that has one, ordered by year, user and type."""
    today = get_company_today()
    types_by_id = {request_type.id: request_type for request_type in list_balance_types()}
    keys = [BalanceKey(user_id, type_id) for user_id, type_id in product(user_ids, types_by_id)]
    histories = load_histories(keys)
    return [
        build_balance_response(
            compute_balance(histories[key], year, today), key.user_id, types_by_id[key.type_id]
        )
        for year, key in product(years, keys)
    ]


def get_annual_allowances(user_ids: Collection[UUID]) -> dict[UUID, Decimal | None]:
    """Return each user's own annual leave allowance, or None where the type's applies."""
    rows = db.session.execute(
        select(UserAllowance.user_id, UserAllowance.annual_days)
        .join(RequestType)
        .where(equals_any(UserAllowance.user_id, user_ids), RequestType.code == ANNUAL_TYPE_CODE)
        .order_by(UserAllowance.first_year)
    )
    latest_allowances = {row.user_id: row.annual_days for row in rows}
    return {user_id: latest_allowances.get(user_id) for user_id in user_ids}


def get_opening_carry_overs(user_ids: Collection[UUID]) -> dict[UUID, Decimal]:
    """Return the annual leave that was imported into the current year, for the users with any."""
    rows = db.session.execute(
        select(OpeningCarryOver.user_id, OpeningCarryOver.days)
        .join(RequestType)
        .where(
            equals_any(OpeningCarryOver.user_id, user_ids),
            OpeningCarryOver.year == get_company_today().year,
            RequestType.code == ANNUAL_TYPE_CODE,
        )
    )
    return {row.user_id: row.days for row in rows}


def build_balance_response(
    balance: Balance, user_id: UUID, request_type: RequestType
) -> BalanceResponse:
    return BalanceResponse(
        user_id=user_id,
        type_id=request_type.id,
        type=request_type,
        is_annual=request_type.code == ANNUAL_TYPE_CODE,
        year=balance.year,
        entitlement=balance.entitlement,
        used=balance.used,
        pending=balance.pending,
        remaining=balance.remaining,
        unused_carry_over_days=balance.unused_carry_over_days,
        carry_over_expires_on=balance.carry_over_expires_on if balance.carry_over_days else None,
        upcoming_accruals=balance.upcoming_accruals,
        max_negative_days=balance.max_negative_days,
        limits=list_limits(balance),
    )
