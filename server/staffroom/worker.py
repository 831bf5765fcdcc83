"""The Celery entry point, with the schedule of the periodic tasks."""

from datetime import timedelta

from celery import Celery

from staffroom.app import create_app
from staffroom.approvals.tasks import reassign_outdated_steps
from staffroom.attachments.tasks import prune_uploads
from staffroom.devices.tasks import prune_nonces
from staffroom.notifications.tasks import retry_notifications

PERIODIC_TASKS = [
    (prune_nonces, timedelta(minutes=5)),
    (retry_notifications, timedelta(seconds=15)),
    (prune_uploads, timedelta(hours=1)),
    (reassign_outdated_steps, timedelta(hours=1)),
]

celery: Celery = create_app().extensions["celery"]
celery.conf.beat_schedule = {
    task.name: {"task": task.name, "schedule": schedule} for task, schedule in PERIODIC_TASKS
}
