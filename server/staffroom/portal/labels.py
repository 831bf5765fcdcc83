"""The user's words for stored values."""

from calendar import day_name

from staffroom.accounts.models import Role
from staffroom.calendars.models import CalendarExceptionKind
from staffroom.devices.models import DevicePlatform, SecurityLevel

ROLE_LABELS: dict[str, str] = {
    Role.EMPLOYEE: "Employee",
    Role.HR: "HR",
    Role.ADMIN: "Administrator",
}

WEEKDAY_LABELS = dict(enumerate(day_name, start=1))

EXCEPTION_KIND_LABELS: dict[str, str] = {
    CalendarExceptionKind.HOLIDAY: "Holiday",
    CalendarExceptionKind.HALF_DAY: "Half day",
    CalendarExceptionKind.WORKING_DAY: "Working day",
}

PLATFORM_LABELS: dict[str, str] = {DevicePlatform.IOS: "iOS", DevicePlatform.ANDROID: "Android"}

SECURITY_LEVEL_LABELS: dict[str, str] = {
    SecurityLevel.HARDWARE: "Secure hardware",
    SecurityLevel.SOFTWARE: "Software only",
}
