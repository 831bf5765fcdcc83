"""The user's words for an audit event."""

from collections.abc import Mapping

from staffroom.audit.models import AuditEvent
from staffroom.portal.formatting import format_count
from staffroom.portal.labels import ROLE_LABELS

# Only for the actions whose own name reads badly.
ACTION_LABELS = {
    "calendar.dates_set": "Calendar dates added",
    "calendar.default_changed": "Default calendar changed",
    "company.updated": "Company settings changed",
    "device.enrolled": "Device added",
    "enrollment_code.mailed": "Enrollment code emailed",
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
READABLE_DETAIL_KEYS = [
    "name",
    "title",
    "label",
    "type",
    "year",
    "device_name",
    "time_zone",
    "reason",
]


def describe_action(action: str) -> str:
    return ACTION_LABELS.get(action, action.replace(".", " ").replace("_", " ").capitalize())


def describe_details(event: AuditEvent, names_by_user_id: Mapping[str, str]) -> str:
    parts = [str(event.details[key]) for key in READABLE_DETAIL_KEYS if event.details.get(key)]
    if days := event.details.get("days"):
        parts.append(format_count(float(days), "day"))
    if user_ids := event.details.get("user_ids"):
        parts.append(", ".join(names_by_user_id[user_id] for user_id in user_ids))
    if role := event.details.get("role"):
        parts.append(ROLE_LABELS[role])
    if field_names := event.details.get("fields"):
        parts.append(", ".join(map(describe_field, field_names)).capitalize())
    return " · ".join(parts)


def describe_field(field_name: str) -> str:
    return field_name.removesuffix("_id").removeprefix("is_").replace("_", " ")
