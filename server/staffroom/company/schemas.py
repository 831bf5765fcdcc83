from zoneinfo import available_timezones

from pydantic import Field, field_validator

from staffroom.api.schemas import ApiInput

TIME_ZONES = available_timezones()


class CompanyInput(ApiInput):
    name: str = Field(min_length=1, max_length=100)
    time_zone: str

    @field_validator("time_zone")
    @classmethod
    def check_time_zone(cls, time_zone: str) -> str:
        if time_zone not in TIME_ZONES:
            raise ValueError("expected an IANA time zone, such as Europe/Berlin")
        return time_zone
