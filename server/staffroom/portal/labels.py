"""User-facing labels of stored values."""

from calendar import day_name

from staffroom.accounts.models import Role
from staffroom.approvals.routing import ApproverRole
from staffroom.balances.accrual import AccrualMethod
from staffroom.calendars.day_counting import DayPart
from staffroom.calendars.models import CalendarExceptionKind
from staffroom.devices.models import DevicePlatform, SecurityLevel
from staffroom.request_types.models import RequestCategory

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

CATEGORY_LABELS: dict[str, str] = {RequestCategory.LEAVE: "Leave", RequestCategory.DUTY: "Duty"}

APPROVER_ROLE_LABELS: dict[str, str] = {
    ApproverRole.MANAGER: "Manager",
    ApproverRole.SECOND_MANAGER: "Manager’s manager",
    ApproverRole.HR: "HR",
    ApproverRole.ADMIN: "Administrator",
    ApproverRole.NAMED_USER: "Named approver",
}

ACCRUAL_METHOD_LABELS: dict[str, str] = {
    AccrualMethod.YEARLY: "At the start of the year",
    AccrualMethod.MONTHLY: "Month by month",
}

HALF_DAY_LABELS: dict[str, str] = {
    DayPart.AFTERNOON: "Only the afternoon of the first day",
    DayPart.MORNING: "Only the morning of the last day",
}
