"""User-facing descriptions of audit events."""

from collections.abc import Mapping
from datetime import date

from staffroom.audit.models import AuditEvent
from staffroom.portal.formatting import format_count, format_date_range
from staffroom.portal.labels import ROLE_LABELS

# Only for the actions whose own name reads badly.
ACTION_LABELS = {
    "balance.allowance_set": "Allowance changed",
    "balance.carry_over_set": "Carried-over days set",
    "calendar.dates_set": "Calendar dates added",
    "calendar.default_changed": "Default calendar changed",
    "company.updated": "Company settings changed",
    "device.enrolled": "Device added",
    "enrollment_code.mailed": "Enrollment code emailed",
    "request.reassigned": "Approval step reassigned",
    "request_type.created": "Request type added",
    "request_type.updated": "Request type changed",
    "user.created": "Person added",
    "user.deactivated": "Person deactivated",
    "user.invited": "Person invited",
    "user.password_link_issued": "Password reset link issued",
    "user.password_set": "Password set",
    "user.reactivated": "Person reactivated",
    "user.role_changed": "Role changed",
    "user.updated": "Profile changed",
}

# The `details` that are shown as they are stored. The others are IDs.
VERBATIM_DETAIL_KEYS = [
    "name",
    "title",
    "label",
    "type",
    "year",
    "device_name",
    "time_zone",
]


def describe_action(action: str) -> str:
    return ACTION_LABELS.get(action, action.replace(".", " ").replace("_", " ").capitalize())


def describe_details(event: AuditEvent, names_by_user_id: Mapping[str, str]) -> list[str]:
    parts = [str(event.details[key]) for key in VERBATIM_DETAIL_KEYS if event.details.get(key)]
    parts += describe_leave_details(event)
    if user_ids := event.details.get("user_ids"):
        parts.append(", ".join(names_by_user_id[user_id] for user_id in user_ids))
    if role := event.details.get("role"):
        parts.append(ROLE_LABELS[role])
    if field_names := event.details.get("fields"):
        parts.append(", ".join(map(describe_field, field_names)).capitalize())
    return parts


def describe_leave_details(event: AuditEvent) -> list[str]:
    parts = []
    if "start_date" in event.details:
        dates = (date.fromisoformat(event.details[key]) for key in ("start_date", "end_date"))
        parts.append(format_date_range(*dates))
    if step_order := event.details.get("step_order"):
        parts.append(f"Step {step_order}")
    if event.action == "request.reassigned" and not event.details["user_ids"]:
        parts.append("No approver left")
    if days := event.details.get("days"):
        parts.append(format_count(float(days), "day"))
    elif event.action == "balance.allowance_set":
        parts.append("The company’s allowance")
    if reason := event.details.get("reason"):
        parts.append(reason)
    return parts


def describe_field(field_name: str) -> str:
    return field_name.removesuffix("_id").removeprefix("is_").replace("_", " ")
