"""Reports a change of a request as an event and as a notification."""

from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select

from staffroom.absences.events import publish_absence_changes
from staffroom.accounts.locking import lock_users
from staffroom.accounts.models import Role, User
from staffroom.approvals.deciders import (
    AbsentCandidates,
    list_notifiable_ids,
    load_absent_candidates,
)
from staffroom.approvals.permissions import has_candidate, list_participant_ids
from staffroom.calendars.queries import get_work_schedules
from staffroom.database import equals_constant
from staffroom.employee_requests.locking import (
    list_pending_request_ids,
    load_pending_steps,
    load_requests,
)
from staffroom.employee_requests.models import EmployeeRequest
from staffroom.employee_requests.notifications import (
    Notification,
    NotificationIds,
    dispatch_notifications,
    queue_notifications,
)
from staffroom.employee_requests.previews import build_approval_preview, build_outcome_preview
from staffroom.employee_requests.return_dates import update_return_dates
from staffroom.employee_requests.schemas import RequestsInvalidatedEvent, RequestUpdatedEvent
from staffroom.extensions import db
from staffroom.realtime.publisher import publish_batch_to_users, publish_to_users
from staffroom.request_types.models import RequestCategory

# A phone fetches its lists again for each event.
MAX_SEPARATE_EVENT_COUNT = 5

HR_USER_IDS = select(User.id).where(equals_constant(User.role, Role.HR))


@dataclass
class RequestUpdate:
    """What `publish_updates` sends once the change is committed."""

    event: RequestUpdatedEvent
    recipient_ids: set[UUID]
    changes_absence: bool
    notification_ids: NotificationIds = field(default_factory=set)


def build_update(employee_request: EmployeeRequest) -> RequestUpdate:
    event = RequestUpdatedEvent(
        request_id=employee_request.id,
        requester_id=employee_request.requester_id,
        status=employee_request.status,
    )
    recipient_ids = list_participant_ids(employee_request)
    return RequestUpdate(event, recipient_ids, changes_absence=employee_request.was_approved)


def queue_updates(
    employee_requests: Collection[EmployeeRequest], *, actor: User | None
) -> list[RequestUpdate]:
    """Build updates that also notify the new deciders, or the requester of the outcome.

    An approval or its cancellation can change the return date of adjoining requests, which then
    get an update too.
    """
    absent_user_ids = {item.requester_id for item in employee_requests if item.was_approved}
    changed_ids = update_return_dates(get_work_schedules(absent_user_ids))
    adjoining_requests = set(load_requests(changed_ids)).difference(employee_requests)
    absent_candidates = load_absent_candidates(employee_requests)
    # Built before `notified_ids` changes, so that whoever loses a step gets a last event.
    updates = [build_update(item) for item in employee_requests]
    id_sets = queue_notifications(
        [prepare_notification(item, absent_candidates, actor) for item in employee_requests]
    )
    for item, update, notification_ids in zip(employee_requests, updates, id_sets, strict=True):
        update.recipient_ids |= list_participant_ids(item)
        update.notification_ids = notification_ids
    return updates + [build_update(item) for item in adjoining_requests]


def prepare_notification(
    employee_request: EmployeeRequest, absent_candidates: AbsentCandidates, actor: User | None
) -> Notification:
    """Build the notification of a changed request, and set the `notified_ids` of its steps."""
    decider_ids = list_notifiable_ids(employee_request, absent_candidates)
    if pending_step := employee_request.pending_step:
        preview = build_approval_preview(employee_request)
        notified_ids = set(decider_ids).difference(pending_step.notified_ids)
    else:
        preview = build_outcome_preview(employee_request)
        notified_ids = {employee_request.requester_id}
    if actor:
        notified_ids.discard(actor.id)

    for step in employee_request.steps:
        step.notified_ids = decider_ids if step is pending_step else []
    return Notification(preview, notified_ids)


def commit_request_change(employee_request: EmployeeRequest, *, actor: User | None) -> None:
    updates = queue_updates([employee_request], actor=actor)
    db.session.commit()
    publish_updates(updates)
    if employee_request.was_approved and employee_request.category is RequestCategory.LEAVE:
        is_requester_step = has_candidate(employee_request.requester_id)
        notify_changed_deciders(list_pending_request_ids(is_requester_step))


def notify_changed_deciders(request_ids: Collection[UUID]) -> None:
    """Report the pending steps whose deciders changed with a leave or a delegate, and commit."""
    employee_requests = list_requests_with_changed_deciders(request_ids)
    if not employee_requests:
        return

    # The first pass only selects whom to lock; a step can be decided until the lock is held.
    lock_users({item.requester_id for item in employee_requests})
    locked_ids = [item.id for item in employee_requests]
    updates = queue_updates(list_requests_with_changed_deciders(locked_ids), actor=None)
    db.session.commit()
    publish_updates(updates)


def list_requests_with_changed_deciders(request_ids: Collection[UUID]) -> list[EmployeeRequest]:
    steps = load_pending_steps(request_ids)
    absent_candidates = load_absent_candidates(steps)
    return [
        item
        for item, step in steps.items()
        if step.notified_ids != list_notifiable_ids(item, absent_candidates)
    ]


def publish_updates(updates: Collection[RequestUpdate]) -> None:
    if not updates:
        return
    hr_ids = db.session.scalars(HR_USER_IDS).all()
    if len(updates) > MAX_SEPARATE_EVENT_COUNT:
        recipient_ids = set(hr_ids).union(*(item.recipient_ids for item in updates))
        publish_to_users("requests.invalidated", RequestsInvalidatedEvent(), recipient_ids)
    else:
        publish_batch_to_users(
            "request.updated", [(item.event, item.recipient_ids.union(hr_ids)) for item in updates]
        )
    absence_events = [item.event for item in updates if item.changes_absence]
    publish_absence_changes({event.request_id: event.requester_id for event in absence_events})
    dispatch_notifications(item.notification_ids for item in updates)
