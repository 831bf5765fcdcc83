"""The user's words for stored values."""

from staffroom.accounts.models import Role
from staffroom.devices.models import DevicePlatform, SecurityLevel

ROLE_LABELS: dict[str, str] = {
    Role.EMPLOYEE: "Employee",
    Role.HR: "HR",
    Role.ADMIN: "Administrator",
}

PLATFORM_LABELS: dict[str, str] = {DevicePlatform.IOS: "iOS", DevicePlatform.ANDROID: "Android"}

SECURITY_LEVEL_LABELS: dict[str, str] = {
    SecurityLevel.HARDWARE: "Secure hardware",
    SecurityLevel.SOFTWARE: "Software only",
}
