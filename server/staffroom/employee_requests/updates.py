"""Reports a change of a request: to the audit log, as an event and as a notification."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from staffroom.accounts.models import Role, User
from staffroom.approvals.permissions import list_decider_ids, list_participant_ids
from staffroom.audit.service import record_audit_event
from staffroom.employee_requests.models import EmployeeRequest, RequestStatus
from staffroom.employee_requests.previews import build_approval_preview, build_outcome_preview
from staffroom.employee_requests.schemas import RequestUpdatedEvent
from staffroom.extensions import db
from staffroom.notifications.models import PendingNotification
from staffroom.notifications.service import dispatch_notification, queue_notification
from staffroom.realtime.publisher import publish_batch_to_users


@dataclass
class RequestUpdate:
    """What `publish_updates` sends once the change is committed."""

    event: RequestUpdatedEvent
    recipient_ids: set[UUID]
    notification: PendingNotification | None = None


def build_update(employee_request: EmployeeRequest) -> RequestUpdate:
    event = RequestUpdatedEvent(
        request_id=employee_request.id,
        requester_id=employee_request.requester_id,
        status=employee_request.status,
    )
    return RequestUpdate(event, list_participant_ids(employee_request))


def queue_update(
    employee_request: EmployeeRequest,
    *,
    actor: User | None,
    previous_decider_ids: Collection[UUID] = (),
) -> RequestUpdate:
    """Build an update that also notifies the next approvers, or the requester of the outcome.

    `previous_decider_ids` had the pending step before a reassignment. They get the event, which
    refreshes their list, and no second notification.
    """
    if employee_request.status is RequestStatus.PENDING:
        preview = build_approval_preview(employee_request)
        notified_ids = list_decider_ids(employee_request).difference(previous_decider_ids)
    else:
        preview = build_outcome_preview(employee_request)
        notified_ids = {employee_request.requester_id}
    if actor:
        notified_ids.discard(actor.id)

    update = build_update(employee_request)
    update.recipient_ids.update(previous_decider_ids)
    update.notification = queue_notification(preview, notified_ids)
    return update


def commit_request_change(employee_request: EmployeeRequest, *, actor: User) -> None:
    update = queue_update(employee_request, actor=actor)
    db.session.commit()
    publish_updates([update])


def publish_updates(updates: Collection[RequestUpdate]) -> None:
    if not updates:
        return
    hr_ids = db.session.scalars(select(User.id).where(User.role == Role.HR)).all()
    publish_batch_to_users(
        "request.updated", [(item.event, item.recipient_ids.union(hr_ids)) for item in updates]
    )
    for update in updates:
        dispatch_notification(update.notification)


def record_request_event(
    action: str, employee_request: EmployeeRequest, actor: User | None, **details: object
) -> None:
    record_audit_event(
        action,
        actor=actor,
        subject=employee_request.requester,
        request_id=employee_request.id,
        **details,
    )
