"""The stored facts from which every balance of one user and one type is computed."""

from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal
from uuid import UUID

from staffroom.balances.accrual import AccrualMethod

ZERO = Decimal(0)


@dataclass(frozen=True)
class Policy:
    first_year: int
    method: AccrualMethod = AccrualMethod.YEARLY
    annual_days: Decimal = ZERO
    max_carry_over_days: Decimal | None = ZERO
    carry_over_expiry_month: int | None = None
    max_negative_days: Decimal = ZERO


@dataclass(frozen=True)
class Allowance:
    first_year: int
    annual_days: Decimal | None


@dataclass(frozen=True)
class YearTotal:
    year: int
    days: Decimal


@dataclass(frozen=True)
class Charge:
    """The requested days of one month. Accrual and expiry need no finer resolution."""

    month_start: date
    days: Decimal
    is_approved: bool


@dataclass(frozen=True)
class BalanceHistory:
    user_id: UUID
    type_id: UUID
    # The year in which the user was created. Nothing accrues before it.
    first_year: int
    hire_date: date | None
    # `policies` and `allowances` are ordered from the latest `first_year` to the earliest.
    policies: tuple[Policy, ...]
    allowances: tuple[Allowance, ...] = ()
    opening_carry_overs: tuple[YearTotal, ...] = ()
    adjustments: tuple[YearTotal, ...] = ()
    charges: tuple[Charge, ...] = ()

    def get_policy(self, year: int) -> Policy:
        """Return the type's policy for `year`, with the user's own allowance if they have one."""
        policy = next((item for item in self.policies if item.first_year <= year), None)
        if policy is None or year < self.first_year:
            return Policy(first_year=year)
        allowance = next((item for item in self.allowances if item.first_year <= year), None)
        if allowance is None or allowance.annual_days is None:
            return policy
        return replace(policy, annual_days=allowance.annual_days)
