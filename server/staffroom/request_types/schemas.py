from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from staffroom.api.schemas import ApiInput, ApiModel, Page, PageQuery
from staffroom.approvals.routing import ApproverRole
from staffroom.balances.accrual import AccrualMethod
from staffroom.request_types.models import RequestCategory, RequestTypeIcon

MAX_ROUTE_STEP_COUNT = 5

AllowanceDays = Annotated[Decimal, Field(ge=0, le=366, decimal_places=2)]


class RouteStepInput(ApiInput):
    role: ApproverRole
    named_user_id: UUID | None = None

    @model_validator(mode="after")
    def check_named_user(self) -> Self:
        if (self.role is ApproverRole.NAMED_USER) != (self.named_user_id is not None):
            raise ValueError("namedUserId must be set if and only if role is named_user")
        return self


class AccrualInput(ApiInput):
    method: AccrualMethod = AccrualMethod.YEARLY
    annual_days: AllowanceDays
    max_carry_over_days: AllowanceDays | None = Decimal(0)
    carry_over_expiry_month: int | None = Field(default=None, ge=1, le=12)
    max_negative_days: AllowanceDays = Decimal(0)


class RequestTypeInput(ApiInput):
    code: str = Field(pattern=r"^[a-z][a-z0-9_]*$", max_length=40)
    category: RequestCategory
    label: str = Field(min_length=1, max_length=60)
    icon: RequestTypeIcon = RequestTypeIcon.CALENDAR
    allows_half_day: bool = True
    needs_destination: bool = False
    counts_calendar_days: bool = False
    route: list[RouteStepInput] = Field(max_length=MAX_ROUTE_STEP_COUNT)
    # None for a type that uses no balance.
    accrual: AccrualInput | None = None


class RequestTypeQuery(PageQuery):
    is_archived: bool = False


class RequestTypeResponse(ApiModel):
    id: UUID
    category: RequestCategory
    code: str
    label: str
    icon: RequestTypeIcon
    allows_half_day: bool
    uses_balance: bool
    needs_destination: bool
    counts_calendar_days: bool


class RequestTypePage(Page[RequestTypeResponse]):
    pass
