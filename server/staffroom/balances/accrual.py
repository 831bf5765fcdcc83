"""Divides an annual allowance into the grants of one year."""

import calendar
from dataclasses import dataclass
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum, auto

YEARLY_PRECISION = Decimal("0.5")
MONTHLY_PRECISION = Decimal("0.01")


class AccrualMethod(StrEnum):
    YEARLY = auto()
    MONTHLY = auto()


@dataclass(frozen=True)
class Accrual:
    """The days for one period, which are granted on its `start_date`."""

    start_date: date
    end_date: date
    days: Decimal


def list_accruals(
    method: AccrualMethod, annual_days: Decimal, year: int, hire_date: date | None
) -> list[Accrual]:
    if method is AccrualMethod.YEARLY:
        precision = YEARLY_PRECISION
        accruals = [Accrual(date(year, 1, 1), date(year, 12, 31), annual_days)]
    else:
        precision = MONTHLY_PRECISION
        accruals = [build_monthly_accrual(annual_days, year, month) for month in range(1, 13)]

    employment_start = hire_date or date.min
    return [
        prorate_accrual(accrual, employment_start, precision)
        for accrual in accruals
        if accrual.days and accrual.end_date >= employment_start
    ]


def build_monthly_accrual(annual_days: Decimal, year: int, month: int) -> Accrual:
    # Rounding the running total, not each month, makes twelve months sum to `annual_days`.
    previous_total = round_days(annual_days * (month - 1) / 12, MONTHLY_PRECISION)
    total = round_days(annual_days * month / 12, MONTHLY_PRECISION)
    return Accrual(date(year, month, 1), get_month_end(year, month), total - previous_total)


def prorate_accrual(accrual: Accrual, hire_date: date, precision: Decimal) -> Accrual:
    if hire_date <= accrual.start_date:
        return accrual
    period_day_count = (accrual.end_date - accrual.start_date).days + 1
    employed_day_count = (accrual.end_date - hire_date).days + 1
    days = round_days(accrual.days * employed_day_count / period_day_count, precision)
    return Accrual(hire_date, accrual.end_date, days)


def round_days(days: Decimal, precision: Decimal) -> Decimal:
    return (days / precision).quantize(Decimal(1), ROUND_HALF_UP) * precision


def get_month_end(year: int, month: int) -> date:
    _, day_count = calendar.monthrange(year, month)
    return date(year, month, day_count)
