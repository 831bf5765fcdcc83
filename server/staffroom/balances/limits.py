"""Expresses a balance as limits on date ranges, which the server and the app both check."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from datetime import date, timedelta
from decimal import Decimal

from staffroom.balances.arithmetic import Balance, compute_balance, sum_days
from staffroom.balances.history import ZERO, BalanceHistory, Charge

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class BalanceLimit:
    start_date: date
    end_date: date
    available_days: Decimal


def list_limits(balance: Balance) -> list[BalanceLimit]:
    year_start, year_end = date(balance.year, 1, 1), date(balance.year, 12, 31)
    end_dates = [*(accrual.start_date - ONE_DAY for accrual in balance.upcoming_accruals), year_end]
    granted_days = sum_days(balance.granted_accruals) + balance.adjustment_days
    expires_on = balance.carry_over_expires_on

    limits = []
    for end_date in end_dates:
        days = granted_days + balance.sum_upcoming_accruals(end_date) + balance.max_negative_days
        limits.append(build_limit(balance, year_start, end_date, days + balance.carry_over_days))
        if expires_on and expires_on < end_date:
            limits.append(build_limit(balance, expires_on + ONE_DAY, end_date, days))
    return limits


def build_limit(
    balance: Balance, start_date: date, end_date: date, funded_days: Decimal
) -> BalanceLimit:
    charges = (item for item in balance.charges if start_date <= item.month_start <= end_date)
    return BalanceLimit(start_date, end_date, funded_days - sum_days(charges))


def find_exceeded_limit(
    history: BalanceHistory, requested_days: Mapping[date, Decimal], today: date
) -> BalanceLimit | None:
    """Return a limit that `requested_days` would lower to a negative `available_days`."""
    new_charges = [
        Charge(day.replace(day=1), days, is_approved=False) for day, days in requested_days.items()
    ]
    charged_history = replace(history, charges=(*history.charges, *new_charges))
    # Days of last year also reduce this year's carry-over, which may be spent already.
    for year in range(min(requested_days).year, max(*requested_days, today).year + 1):
        limits_before = list_limits(compute_balance(history, year, today))
        limits_after = list_limits(compute_balance(charged_history, year, today))
        for before, after in zip(limits_before, limits_after, strict=True):
            if after.available_days < min(before.available_days, ZERO):
                return after
    return None
