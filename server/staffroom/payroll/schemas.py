from datetime import date
from decimal import Decimal
from typing import NamedTuple

from pydantic import Field

from staffroom.api.schemas import ApiInput
from staffroom.balances.accrual import get_month_end
from staffroom.balances.schemas import Year


class PayrollPeriod(ApiInput):
    year: Year
    # None selects the whole year.
    month: int | None = Field(default=None, ge=1, le=12)

    @property
    def start_date(self) -> date:
        return date(self.year, self.month or 1, 1)

    @property
    def end_date(self) -> date:
        return get_month_end(self.year, self.month or 12)

    @property
    def name(self) -> str:
        return f"{self.year}-{self.month:02d}" if self.month else str(self.year)


class PayrollLine(NamedTuple):
    """The part of one approved request that falls in one month."""

    month: str
    display_name: str
    email: str
    department: str | None
    category: str
    type_label: str
    type_code: str
    days: Decimal
    balance_days: Decimal
    start_date: date
    end_date: date
    destination: str | None
    reason: str | None


class MonthSummary(NamedTuple):
    period: PayrollPeriod
    user_count: int
    leave_days: Decimal
    duty_days: Decimal
    pending_request_count: int
