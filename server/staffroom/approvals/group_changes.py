"""Someone joins or leaves HR or the administrators, while the others keep their open steps.

This can concern thousands of requests and moves none of them, so it loads no entity, writes no
audit event and sends no event to the requesters.
"""

from collections import Counter
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from staffroom.absences.expressions import IS_PAUSED
from staffroom.accounts.models import User
from staffroom.approvals.models import ApprovalStep
from staffroom.approvals.outdated_steps import OpenStep, OutdatedStep
from staffroom.approvals.routing import FALLBACK_ROLES, Assignment, exclude_earlier_approvers
from staffroom.bulk_writes import update_rows
from staffroom.employee_requests.models import RequestStatus
from staffroom.employee_requests.notifications import NotificationIds, queue_summary
from staffroom.employee_requests.schemas import RequestUpdatedEvent
from staffroom.employee_requests.updates import RequestUpdate
from staffroom.extensions import db


def is_group_change(step: OpenStep, assignment: Assignment) -> bool:
    if assignment.role is not step.role or step.role not in FALLBACK_ROLES:
        return False
    remaining_ids = assignment.candidate_ids.intersection(step.candidate_ids)
    return not remaining_ids.issubset(step.approver_ids)


def store_group_changes(
    outdated_steps: Collection[OutdatedStep], *, actor: User | None
) -> list[RequestUpdate]:
    """Store the new candidates. Each one who joins gets one notification."""
    if not outdated_steps:
        return []

    paused_ids = set(db.session.scalars(select(User.id).where(IS_PAUSED)))
    rows = []
    new_step_counts: Counter[UUID] = Counter()
    for step, assignment in outdated_steps:
        candidate_ids = exclude_earlier_approvers(assignment.candidate_ids, step.approver_ids)
        removed_ids = set(step.candidate_ids) - assignment.candidate_ids
        notified_ids = set(step.notified_ids) - removed_ids
        if step.is_pending:
            added_ids = set(candidate_ids).difference(step.candidate_ids) - paused_ids
            notified_ids |= added_ids
            new_step_counts.update(added_ids)
        key = {"request_id": step.request_id, "order": step.order}
        rows.append({**key, "candidate_ids": candidate_ids, "notified_ids": sorted(notified_ids)})
    update_rows(ApprovalStep, rows)

    if actor:
        del new_step_counts[actor.id]
    notification_ids = {queue_summary(user_id, count) for user_id, count in new_step_counts.items()}
    return [build_group_update(*item, notification_ids) for item in outdated_steps]


def build_group_update(
    step: OpenStep, assignment: Assignment, notification_ids: NotificationIds
) -> RequestUpdate:
    event = RequestUpdatedEvent(
        request_id=step.request_id, requester_id=step.requester_id, status=RequestStatus.PENDING
    )
    return RequestUpdate(
        event,
        recipient_ids={*step.candidate_ids, *step.notified_ids, *assignment.candidate_ids},
        changes_absence=False,
        notification_ids=notification_ids,
    )
