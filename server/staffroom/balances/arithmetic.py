"""Computes one year's balance, with its carry-over and expiry."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from staffroom.balances.accrual import Accrual, get_month_end, list_accruals
from staffroom.balances.history import ZERO, BalanceHistory, Charge, YearTotal


@dataclass(frozen=True)
class Balance:
    year: int
    granted_accruals: list[Accrual]
    upcoming_accruals: list[Accrual]
    carry_over_days: Decimal
    # The last date that carried days can fund.
    carry_over_expires_on: date | None
    is_carry_over_expired: bool
    adjustment_days: Decimal
    max_negative_days: Decimal
    charges: list[Charge]

    @property
    def entitlement(self) -> Decimal:
        valid_carry_over_days = self.carry_over_days - self.expired_days
        return sum_days(self.granted_accruals) + valid_carry_over_days + self.adjustment_days

    @property
    def used(self) -> Decimal:
        return sum_days(charge for charge in self.charges if charge.is_approved)

    @property
    def pending(self) -> Decimal:
        return sum_days(charge for charge in self.charges if not charge.is_approved)

    @property
    def remaining(self) -> Decimal:
        return self.entitlement - sum_days(self.charges)

    @property
    def expired_days(self) -> Decimal:
        """A pending request keeps its carried days from expiring until it is decided."""
        if not self.is_carry_over_expired:
            return ZERO
        return self.subtract_from_carry_over(self.charges)

    @property
    def unused_carry_over_days(self) -> Decimal:
        if self.is_carry_over_expired:
            return ZERO
        return self.subtract_from_carry_over(item for item in self.charges if item.is_approved)

    def subtract_from_carry_over(self, charges: Iterable[Charge]) -> Decimal:
        expires_on = self.carry_over_expires_on or date.max
        funded_days = sum_days(charge for charge in charges if charge.month_start <= expires_on)
        return max(self.carry_over_days - funded_days, ZERO)

    def sum_upcoming_accruals(self, end_date: date) -> Decimal:
        return sum_days(item for item in self.upcoming_accruals if item.start_date <= end_date)


def compute_balance(history: BalanceHistory, year: int, today: date) -> Balance:
    policy = history.get_policy(year)
    accruals = list_accruals(policy.method, policy.annual_days, year, history.hire_date)
    # A future year, or a future employment, is shown as it will be on its first day.
    grant_date = max(today, accruals[0].start_date) if accruals else today
    expiry_month = policy.carry_over_expiry_month
    expires_on = get_month_end(year, expiry_month) if expiry_month else None
    return Balance(
        year=year,
        granted_accruals=[accrual for accrual in accruals if accrual.start_date <= grant_date],
        upcoming_accruals=[accrual for accrual in accruals if accrual.start_date > grant_date],
        carry_over_days=compute_carry_over(history, year, today),
        carry_over_expires_on=expires_on,
        is_carry_over_expired=expires_on is not None and expires_on < today,
        adjustment_days=sum_days(item for item in history.adjustments if item.year == year),
        max_negative_days=policy.max_negative_days,
        charges=[charge for charge in history.charges if charge.month_start.year == year],
    )


def compute_carry_over(history: BalanceHistory, year: int, today: date) -> Decimal:
    """Return the days carried into `year`. Until it starts, they belong to the year before."""
    for opening_carry_over in history.opening_carry_overs:
        if opening_carry_over.year == year:
            return opening_carry_over.days
    if not history.first_year < year <= today.year:
        return ZERO

    unused_days = max(compute_balance(history, year - 1, today).remaining, ZERO)
    max_days = history.get_policy(year - 1).max_carry_over_days
    return unused_days if max_days is None else min(unused_days, max_days)


def sum_days(items: Iterable[Accrual | Charge | YearTotal]) -> Decimal:
    return sum((item.days for item in items), ZERO)
