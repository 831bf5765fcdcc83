"""Each call enrolls a new device, whose token is valid at the test's current time."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from tests.support.clients import DeviceClient


def parse_company_time(local_time):
    instant = datetime.fromisoformat(local_time).replace(tzinfo=ZoneInfo("Europe/Berlin"))
    return instant.astimezone(UTC)


def get_absences(user, start_date="2027-01-01", end_date="2027-01-31"):
    return DeviceClient(user).get(f"/absences?startDate={start_date}&endDate={end_date}")


def list_statuses(user):
    return DeviceClient(user).get("/absences/statuses").json["items"]


def list_approvals(user):
    return DeviceClient(user).get("/approvals").json["items"]


def update_leave_settings(user, **fields):
    return DeviceClient(user).patch("/me/leave-settings", fields)


def list_absent_names(absences):
    return sorted(absence["user"]["displayName"] for absence in absences)
