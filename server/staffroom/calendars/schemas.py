import datetime
from typing import Annotated

from pydantic import Field

from staffroom.api.schemas import ApiInput, ApiModel
from staffroom.calendars.models import CalendarExceptionKind

MAX_EXCEPTION_NAME_LENGTH = 200

IsoWeekday = Annotated[int, Field(ge=1, le=7)]


class CalendarInput(ApiInput):
    name: str = Field(min_length=1, max_length=100)
    working_weekdays: set[IsoWeekday] = Field(min_length=1)


class CalendarExceptionInput(ApiInput):
    date: datetime.date
    kind: CalendarExceptionKind
    name: str = Field(min_length=1, max_length=MAX_EXCEPTION_NAME_LENGTH)


class RegionInput(ApiInput):
    region_code: str


class CalendarExceptionResponse(ApiModel):
    """On a `half_day`, only the morning is worked."""

    date: datetime.date
    kind: CalendarExceptionKind
    name: str


class CalendarResponse(ApiModel):
    name: str
    working_weekdays: list[int] = Field(description="ISO weekday numbers: Monday is 1.")
    exceptions: list[CalendarExceptionResponse]
    today: datetime.date = Field(description="The date in the company's time zone.")
    time_zone: str
