from datetime import date, datetime, time
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, NaiveDatetime, WithJsonSchema

from staffroom.absences.schemas import TeamOverlapResponse
from staffroom.accounts.schemas import UserSummary
from staffroom.api.schemas import ApiInput, ApiModel, Days, Page, PageQuery
from staffroom.approvals.schemas import ApprovalStepResponse, OwnStepResponse, RouteStepResponse
from staffroom.attachments.schemas import AttachmentIds, AttachmentResponse
from staffroom.balances.schemas import BalanceResponse
from staffroom.calendars.day_counting import DayPart
from staffroom.calendars.schemas import CalendarResponse
from staffroom.employee_requests.models import RequestStatus
from staffroom.request_types.models import RequestCategory
from staffroom.request_types.schemas import RequestTypeResponse

WORKDAY_START, MIDDAY, WORKDAY_END = time(9), time(13), time(17)

# OpenAPI's `date-time` format requires an offset.
LocalDateTime = Annotated[
    NaiveDatetime, WithJsonSchema({"type": "string", "examples": ["2027-03-23T09:00:00"]})
]


class EmployeeRequestInput(ApiInput):
    idempotency_key: UUID
    type_id: UUID
    start: LocalDateTime
    end: LocalDateTime
    half_day: bool = False
    half_day_part: DayPart | None = Field(
        default=None,
        description="`morning` (the default) of the last date, or `afternoon` of the first date.",
    )
    reason: str = Field(default="", description="At most 500 characters.")
    destination: str | None = Field(default=None, description="At most 200 characters.")
    attachment_ids: AttachmentIds = Field(default_factory=list)


class RecordingInput(ApiInput):
    """A request that HR enters for an employee, by its dates alone."""

    idempotency_key: UUID
    user_id: UUID
    type_id: UUID
    start: date
    # None selects `start`.
    end: date | None = None
    half_day: DayPart | None = None
    reason: str = ""
    destination: str | None = None

    def build_request_input(self) -> EmployeeRequestInput:
        start_time = MIDDAY if self.half_day is DayPart.AFTERNOON else WORKDAY_START
        end_time = MIDDAY if self.half_day is DayPart.MORNING else WORKDAY_END
        return EmployeeRequestInput(
            idempotency_key=self.idempotency_key,
            type_id=self.type_id,
            start=datetime.combine(self.start, start_time),
            end=datetime.combine(self.end or self.start, end_time),
            half_day=self.half_day is not None,
            half_day_part=self.half_day,
            reason=self.reason,
            destination=self.destination,
        )


class CancellationInput(ApiInput):
    reason: str


class RequestDirectoryQuery(PageQuery):
    status: RequestStatus | Literal["no_approver"] | None = None
    # A whole category, or the ID of one type.
    type: RequestCategory | UUID | None = None
    user_id: UUID | None = None
    # These two select the requests that cover any date in the range.
    start_date: date | None = None
    end_date: date | None = None


class EmployeeRequestQuery(PageQuery):
    status: RequestStatus | None = None


class BalanceAfterResponse(ApiModel):
    """What remains, with the days that will have accrued by the request's last date."""

    year: int
    remaining: Days


class EmployeeRequestResponse(ApiModel):
    id: UUID
    requester_id: UUID
    requester: UserSummary
    type_id: UUID
    type: RequestTypeResponse
    category: RequestCategory
    start: LocalDateTime
    end: LocalDateTime
    half_day: bool
    half_day_part: DayPart | None
    days: Days
    return_date: date = Field(description="Skips weekends, holidays and adjoining approved leave.")
    reason: str
    destination: str | None
    status: RequestStatus
    created_at: datetime
    cancelled_at: datetime | None
    cancelled_by: UserSummary | None
    cancellation_reason: str | None
    attachments: list[AttachmentResponse]
    steps: list[ApprovalStepResponse]
    own_step: OwnStepResponse | None
    balances_after: list[BalanceAfterResponse] = Field(
        default=[], description="One for each year of a pending request that uses a balance."
    )
    team_overlap: TeamOverlapResponse | None = Field(
        default=None, description="Set on a pending request of another user."
    )


class EmployeeRequestPage(Page[EmployeeRequestResponse]):
    pass


class ApprovalPage(Page[EmployeeRequestResponse]):
    total_count: int = Field(description="Counting stops at 1,000.")


class RequestUpdatedEvent(ApiModel):
    """A request was created or changed. Its content depends on the viewer, who fetches it."""

    request_id: UUID
    requester_id: UUID
    status: RequestStatus


class RequestsInvalidatedEvent(ApiModel):
    """Many requests changed at once. The client fetches all that it shows."""


class RequestFormType(RequestTypeResponse):
    route: list[RouteStepResponse] = Field(description="Empty when no approval is needed.")


class BookedRequest(ApiModel):
    """One of the user's pending or approved requests."""

    id: UUID
    label: str
    category: RequestCategory
    status: RequestStatus
    start: LocalDateTime
    end: LocalDateTime
    half_day_part: DayPart | None


class RequestFormResponse(ApiModel):
    """Everything that the form needs to compute its figures with no further call."""

    calendar: CalendarResponse
    earliest_date: date
    latest_date: date
    max_span_days: int = Field(description="Counts both the first and the last date.")
    types: list[RequestFormType]
    balances: list[BalanceResponse] = Field(description="For each year that can be requested.")
    booked_requests: list[BookedRequest]
