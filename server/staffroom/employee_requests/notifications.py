"""Queues the notifications about requests. A decider of many gets one summary instead."""

from collections import Counter
from collections.abc import Iterable, Sequence
from itertools import chain
from typing import NamedTuple
from uuid import UUID

from staffroom.employee_requests.previews import build_approval_summary_preview
from staffroom.notifications.schemas import NotificationPreview
from staffroom.notifications.service import dispatch_notification, queue_notification

MAX_SEPARATE_NOTIFICATION_COUNT = 5

# None stands for a notification that no device receives.
NotificationIds = set[UUID | None]


class Notification(NamedTuple):
    preview: NotificationPreview
    recipient_ids: set[UUID]


def queue_notifications(notifications: Sequence[Notification]) -> list[NotificationIds]:
    """Return, for each of `notifications`, its ID and those of the summaries that replace it."""
    summary_ids = queue_summaries(item for item in notifications if item.preview.type == "approval")
    id_sets = []
    for preview, recipient_ids in notifications:
        summarized_ids = summary_ids.keys() & recipient_ids if preview.type == "approval" else set()
        notification_id = queue_notification(preview, recipient_ids - summarized_ids)
        id_sets.append({notification_id, *(summary_ids[user_id] for user_id in summarized_ids)})
    return id_sets


def queue_summaries(notifications: Iterable[Notification]) -> dict[UUID, UUID | None]:
    """Return the ID of each summary, by the user ID of its recipient."""
    counts = Counter(user_id for item in notifications for user_id in item.recipient_ids)
    return {
        user_id: queue_summary(user_id, request_count)
        for user_id, request_count in counts.items()
        if request_count > MAX_SEPARATE_NOTIFICATION_COUNT
    }


def queue_summary(user_id: UUID, request_count: int) -> UUID | None:
    return queue_notification(build_approval_summary_preview(request_count), [user_id])


def dispatch_notifications(id_sets: Iterable[NotificationIds]) -> None:
    for notification_id in dict.fromkeys(chain.from_iterable(id_sets)):
        dispatch_notification(notification_id)
