import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from staffroom.accounts.schemas import DirectoryQuery
from staffroom.api.schemas import ApiInput, ApiModel, Days, Page
from staffroom.request_types.schemas import AllowanceDays, RequestTypeResponse

Year = Annotated[int, Field(ge=2000, le=2999)]


class BalanceQuery(ApiInput):
    year: Year | None = Field(default=None, description="Defaults to the current year.")


class LedgerQuery(BalanceQuery):
    type_id: UUID | None = Field(default=None, description="Defaults to annual leave.")


class BalanceDirectoryQuery(DirectoryQuery):
    type_id: UUID
    year: Year


class AdjustmentInput(ApiInput):
    type_id: UUID
    year: Year
    days: Decimal = Field(ge=-366, le=366, decimal_places=2)
    reason: str = Field(min_length=1, max_length=500)


class AllowanceInput(ApiInput):
    type_id: UUID
    # None selects the type's allowance.
    annual_days: AllowanceDays | None = None


class AccrualResponse(ApiModel):
    """The days for one period, which are granted on its `startDate`."""

    start_date: datetime.date
    end_date: datetime.date
    days: Days


class BalanceLimitResponse(ApiModel):
    """A request is refused if its days in this range are above both 0 and `availableDays`."""

    start_date: datetime.date
    end_date: datetime.date
    available_days: Days


class BalanceResponse(ApiModel):
    user_id: UUID
    type_id: UUID
    type: RequestTypeResponse
    is_annual: bool = Field(description="Whether this is the balance that Home shows.")
    year: int
    entitlement: Days
    used: Days
    pending: Days
    remaining: Days
    unused_carry_over_days: Days = Field(description="0 after `carryOverExpiresOn`.")
    carry_over_expires_on: datetime.date | None = Field(description="The last valid date.")
    upcoming_accruals: list[AccrualResponse] = Field(description="Not yet in `entitlement`.")
    max_negative_days: Days
    limits: list[BalanceLimitResponse]


class BalancePage(Page[BalanceResponse]):
    year: int
    years: list[int] = Field(description="The years that the user has a balance for, ascending.")


class LedgerEntryKind(StrEnum):
    ACCRUAL = auto()
    CARRYOVER = auto()
    TAKEN = auto()
    ADJUSTMENT = auto()


class LedgerEntryResponse(ApiModel):
    kind: LedgerEntryKind
    days: Days = Field(description="Negative for days that leave the balance.")
    date: datetime.date
    end_date: datetime.date | None = Field(
        description="The last date of an accrual period, a taken range or a carry-over's validity."
    )
    note: str | None = Field(description="The text for the user. Null for `taken`.")
    request_id: UUID | None = None


class LedgerPage(Page[LedgerEntryResponse]):
    year: int
    type_id: UUID
