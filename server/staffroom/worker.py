"""The Celery entry point, with the schedule of the periodic tasks."""

import logging
import socket
from datetime import timedelta

from celery import Celery
from celery.app import trace
from celery.signals import after_setup_logger

from staffroom.app import create_app
from staffroom.approvals.tasks import notify_deciders, reassign_outdated_steps
from staffroom.attachments.tasks import prune_uploads
from staffroom.devices.tasks import prune_nonces
from staffroom.mail_queue.tasks import retry_mails
from staffroom.notifications.tasks import retry_notifications
from staffroom.request_logging import RequestLogFormatter

SMTP_TIMEOUT_SECONDS = 30
PERIODIC_TASKS = [
    (prune_nonces, timedelta(minutes=5)),
    (retry_notifications, timedelta(seconds=15)),
    (retry_mails, timedelta(seconds=15)),
    (prune_uploads, timedelta(hours=1)),
    (reassign_outdated_steps, timedelta(hours=1)),
    (notify_deciders, timedelta(minutes=15)),
]


@after_setup_logger.connect
def set_log_formatter(logger: logging.Logger, **_: object) -> None:
    for handler in logger.handlers:
        handler.setFormatter(RequestLogFormatter())


# Celery's default ends with the exception's message, which can quote a notification's text.
trace.LOG_FAILURE = "Task %(name)s[%(id)s] %(description)s"
# Flask-Mail sets no timeout, so a hung SMTP server would block every worker process for good.
socket.setdefaulttimeout(SMTP_TIMEOUT_SECONDS)

celery: Celery = create_app().extensions["celery"]
celery.conf.beat_schedule = {
    task.name: {"task": task.name, "schedule": schedule} for task, schedule in PERIODIC_TASKS
}
