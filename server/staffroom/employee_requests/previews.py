"""The text of the notifications about a request."""

from staffroom.employee_requests.models import EmployeeRequest
from staffroom.notifications.schemas import NotificationPreview


def build_approval_preview(employee_request: EmployeeRequest) -> NotificationPreview:
    return NotificationPreview(
        type="approval",
        title=f"{employee_request.requester.display_name} needs your approval",
        body=format_summary(employee_request),
        request_id=employee_request.id,
    )


def build_reminder_preview(employee_request: EmployeeRequest) -> NotificationPreview:
    title = f"{employee_request.requester.display_name} is still waiting for your decision"
    return build_approval_preview(employee_request).model_copy(update={"title": title})


def build_approval_summary_preview(request_count: int) -> NotificationPreview:
    subject = "1 request needs" if request_count == 1 else f"{request_count:,} requests need"
    return NotificationPreview(
        type="approval", title=f"{subject} your approval", body="Open Approvals to decide."
    )


def build_outcome_preview(employee_request: EmployeeRequest) -> NotificationPreview:
    return NotificationPreview(
        type="request",
        title=f"Your request was {employee_request.status}",
        body=format_summary(employee_request),
        request_id=employee_request.id,
    )


def format_summary(employee_request: EmployeeRequest) -> str:
    start, end, days = employee_request.start, employee_request.end, employee_request.days
    dates = f"{start.day} {start:%b}"
    if end.date() != start.date():
        dates += f" – {end.day} {end:%b}"
    unit = "day" if days == 1 else "days"
    return f"{employee_request.type.label} · {dates} · {days.normalize():f} {unit}"
