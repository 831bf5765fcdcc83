"""A service queues mail inside its transaction, and dispatches it after the commit."""

import logging
from collections.abc import Callable, Iterable
from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import Task, shared_task
from celery import current_app as celery
from sqlalchemy import delete, select

from staffroom.clock import get_utc_now
from staffroom.errors import ServiceUnavailableError
from staffroom.extensions import db
from staffroom.jobs import enqueue_task
from staffroom.mail_queue.models import PendingMail
from staffroom.mailing import is_mail_configured

# Longer than an attempt, so that no second worker starts the same mail.
MIN_RETRY_DELAY = timedelta(minutes=2)
MAX_RETRY_DELAY = timedelta(hours=1)
MAX_RETRY_AGE = timedelta(hours=24)
# Keeps a backlog from being enqueued whole at each run of the periodic task.
RETRY_BATCH_SIZE = 100

logger = logging.getLogger(__name__)


def create_mail_task(send: Callable[[UUID], None]) -> Task[Any, Any]:
    """Create a task that calls `send` with the `resource_id` of a pending mail."""

    @shared_task(name=f"{send.__module__}.{send.__name__}")
    def deliver_mail(mail_id: UUID) -> None:
        if pending := claim_mail(mail_id):
            send(pending.resource_id)
            delete_mail(mail_id)

    return deliver_mail


def queue_mails(task: Task[Any, Any], resource_ids: Iterable[UUID]) -> list[PendingMail]:
    if not is_mail_configured():
        raise ServiceUnavailableError("MAIL_SERVER is not set")
    mails = [PendingMail(task_name=task.name, resource_id=item) for item in resource_ids]
    db.session.add_all(mails)
    return mails


def dispatch_mails(mails: Iterable[PendingMail]) -> None:
    """Start the delivery of committed rows. After a broker failure, a periodic task does."""
    for pending in mails:
        enqueue_task(celery.tasks[pending.task_name], pending.id)


def dispatch_due_mails() -> None:
    mails = db.session.scalars(
        select(PendingMail)
        .where(PendingMail.due_at <= get_utc_now())
        .order_by(PendingMail.due_at)
        .limit(RETRY_BATCH_SIZE)
    )
    dispatch_mails(mails.all())


def claim_mail(mail_id: UUID) -> PendingMail | None:
    """Return the mail if it is due. Its retry is committed first, in case this worker dies."""
    now = get_utc_now()
    pending = db.session.get(PendingMail, mail_id, with_for_update=True)
    if pending is None or pending.due_at > now:
        return None
    if (age := now - pending.created_at) >= MAX_RETRY_AGE:
        logger.error("Dropped task=%s for resource_id=%s", pending.task_name, pending.resource_id)
        delete_mail(mail_id)
        return None

    # A delay that equals the age doubles with each attempt.
    pending.due_at = now + min(max(age, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
    db.session.commit()
    return pending


def delete_mail(mail_id: UUID) -> None:
    db.session.execute(delete(PendingMail).where(PendingMail.id == mail_id))
    db.session.commit()
