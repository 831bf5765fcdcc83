"""Colleagues receive these models, so none has a leave type, reason, destination or attachment."""

from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from staffroom.accounts.schemas import UserResponse, UserSummary
from staffroom.api.schemas import ApiInput, ApiModel, Page, PageQuery
from staffroom.calendars.day_counting import DayPart
from staffroom.request_types.models import RequestCategory


class AbsenceQuery(PageQuery):
    start_date: date
    end_date: date = Field(description="Inclusive. The range has at most 366 dates.")


class AbsenceResponse(ApiModel):
    id: UUID
    user: UserSummary
    category: RequestCategory
    duty_label: str | None = Field(description="Null for leave.")
    start_date: date
    end_date: date
    half_day_part: DayPart | None
    return_date: date


class AbsencePage(Page[AbsenceResponse]):
    pass


class StatusResponse(ApiModel):
    """An absence as a period of instants, so that a client starts and ends it with no call."""

    user_id: UUID
    duty_label: str | None = Field(description="Null for leave.")
    starts_at: datetime
    ends_at: datetime = Field(description="Exclusive.")
    return_date: date


class StatusPage(Page[StatusResponse]):
    pass


class AbsenceUpdatedEvent(ApiModel):
    id: UUID
    absence: AbsenceResponse | None = Field(description="Null after a cancellation.")


class StatusesUpdatedEvent(ApiModel):
    """`statuses` replaces every status of the users in `userIds`."""

    user_ids: list[UUID]
    statuses: list[StatusResponse]


class TeamOverlapResponse(ApiModel):
    """The requester's teammates who are away during a request. No figure counts the requester."""

    teammate_count: int
    absent_count: int
    absences: list[AbsenceResponse] = Field(description="The first 10 by start.")


class ProfileResponse(UserResponse):
    is_active: bool
    delegate: UserSummary | None
    absences: list[AbsenceResponse] = Field(description="The first 3 that have not ended.")


class LeaveSettingsInput(ApiInput):
    """A field that is left out keeps its value."""

    pauses_notifications: bool | None = None
    delegate_id: UUID | None = Field(default=None, description="Null selects the manager.")


class LeaveSettingsResponse(ApiModel):
    pauses_notifications: bool
    is_paused: bool = Field(description="Whether the pause is in effect now.")
    chosen_delegate: UserSummary | None
    default_delegate: UserSummary | None = Field(description="The manager.")
