from uuid import UUID

from celery import shared_task

from staffroom.jobs import enqueue_task
from staffroom.notifications import delivery, queries


@shared_task
def deliver_notification(notification_id: UUID) -> None:
    delivery.deliver_notification(notification_id)


@shared_task
def retry_notifications() -> None:
    for notification_id in queries.list_due_notification_ids():
        enqueue_task(deliver_notification, notification_id)
