"""Lists the entries behind a balance. They sum to its entitlement minus its used days."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import func, select

from staffroom.accounts.models import User
from staffroom.balances.accrual import AccrualMethod
from staffroom.balances.arithmetic import Balance, compute_balance
from staffroom.balances.history_query import load_history
from staffroom.balances.models import BalanceAdjustment
from staffroom.balances.schemas import LedgerEntryKind, LedgerEntryResponse, LedgerPage, LedgerQuery
from staffroom.company.queries import get_company_today
from staffroom.employee_requests.models import EmployeeRequest, RequestDay, RequestStatus
from staffroom.extensions import db
from staffroom.request_types.models import ANNUAL_TYPE_CODE
from staffroom.request_types.queries import get_request_type, get_request_type_by_code

ACCRUAL_NOTES = {
    AccrualMethod.YEARLY: "Yearly allowance",
    AccrualMethod.MONTHLY: "Monthly allowance",
}


def get_ledger(query: LedgerQuery, *, user: User) -> LedgerPage:
    today = get_company_today()
    year = query.year or today.year
    if query.type_id:
        request_type = get_request_type(query.type_id)
    else:
        request_type = get_request_type_by_code(ANNUAL_TYPE_CODE)
    if not request_type.uses_balance:
        return LedgerPage(items=[], next_cursor=None, year=year, type_id=request_type.id)

    history = load_history(user.id, request_type.id)
    balance = compute_balance(history, year, today)
    entries = [
        *list_carry_over_entries(balance),
        *list_accrual_entries(balance, history.get_policy(year).method),
        *list_adjustment_entries(user.id, request_type.id, year),
        *list_taken_entries(user.id, request_type.id, year),
    ]
    entries.sort(key=lambda entry: entry.date)
    return LedgerPage(items=entries, next_cursor=None, year=year, type_id=request_type.id)


def list_carry_over_entries(balance: Balance) -> list[LedgerEntryResponse]:
    if not balance.carry_over_days:
        return []
    carry_over = LedgerEntryResponse(
        kind=LedgerEntryKind.CARRYOVER,
        days=balance.carry_over_days,
        date=date(balance.year, 1, 1),
        end_date=balance.carry_over_expires_on,
        note=f"Carried over from {balance.year - 1}",
    )
    if not (balance.carry_over_expires_on and balance.expired_days):
        return [carry_over]
    expiry = LedgerEntryResponse(
        kind=LedgerEntryKind.ADJUSTMENT,
        days=-balance.expired_days,
        date=balance.carry_over_expires_on + timedelta(days=1),
        end_date=None,
        note="Carried-over days expired",
    )
    return [carry_over, expiry]


def list_accrual_entries(balance: Balance, method: AccrualMethod) -> list[LedgerEntryResponse]:
    return [
        LedgerEntryResponse(
            kind=LedgerEntryKind.ACCRUAL,
            days=accrual.days,
            date=accrual.start_date,
            end_date=accrual.end_date,
            note=ACCRUAL_NOTES[method],
        )
        for accrual in balance.granted_accruals
    ]


def list_adjustment_entries(user_id: UUID, type_id: UUID, year: int) -> list[LedgerEntryResponse]:
    adjustments = db.session.scalars(
        select(BalanceAdjustment)
        .filter_by(user_id=user_id, type_id=type_id, year=year)
        .order_by(BalanceAdjustment.created_at)
    )
    return [
        LedgerEntryResponse(
            kind=LedgerEntryKind.ADJUSTMENT,
            days=adjustment.days,
            date=adjustment.date,
            end_date=None,
            note=adjustment.reason,
        )
        for adjustment in adjustments
    ]


def list_taken_entries(user_id: UUID, type_id: UUID, year: int) -> list[LedgerEntryResponse]:
    rows = db.session.execute(
        select(
            RequestDay.request_id,
            func.min(RequestDay.date),
            func.max(RequestDay.date),
            func.sum(RequestDay.days),
        )
        .join(EmployeeRequest)
        .where(
            EmployeeRequest.requester_id == user_id,
            EmployeeRequest.type_id == type_id,
            EmployeeRequest.status == RequestStatus.APPROVED,
            RequestDay.date.between(date(year, 1, 1), date(year, 12, 31)),
            RequestDay.days > 0,
        )
        .group_by(RequestDay.request_id)
    )
    return [
        LedgerEntryResponse(
            kind=LedgerEntryKind.TAKEN,
            days=-days,
            date=start_date,
            end_date=end_date,
            note=None,
            request_id=request_id,
        )
        for request_id, start_date, end_date, days in rows
    ]
