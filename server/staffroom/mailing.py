"""Outgoing mail. A mail task takes only an ID, so that no code or link passes the broker."""

from collections.abc import Callable, Iterable, Sequence
from typing import Any
from uuid import UUID

from celery import Task, shared_task
from flask import render_template
from flask_mail import Attachment, Message
from sqlalchemy.exc import OperationalError

from staffroom.accounts.models import User
from staffroom.company.queries import get_company
from staffroom.context import get_infrastructure, get_settings
from staffroom.errors import ServiceUnavailableError
from staffroom.infrastructure import VISIBILITY_TIMEOUT_SECONDS
from staffroom.jobs import enqueue_task
from staffroom.redis_calls import REDIS_OUTAGE_MESSAGE


def is_mail_configured() -> bool:
    return get_infrastructure().send_mail is not None


def create_mail_task(function: Callable[[UUID], None]) -> Task[Any, Any]:
    """Create a task that retries after a database outage, or a socket or SMTP error (`OSError`)."""
    return shared_task(
        autoretry_for=(OperationalError, OSError),
        retry_backoff=2,
        # A task that waits for longer than the visibility timeout runs twice.
        retry_backoff_max=VISIBILITY_TIMEOUT_SECONDS // 2,
        max_retries=50,
    )(function)


def enqueue_mail_tasks(task: Task[Any, Any], users: Iterable[User]) -> None:
    if not is_mail_configured():
        raise ServiceUnavailableError("MAIL_SERVER is not set")
    if not all(enqueue_task(task, user.id) for user in users):
        raise ServiceUnavailableError(REDIS_OUTAGE_MESSAGE)


def send_mail(
    user: User,
    subject: str,
    template_name: str,
    attachments: Sequence[Attachment] = (),
    **context: object,
) -> None:
    send_message = get_infrastructure().send_mail
    if send_message is None:
        raise ServiceUnavailableError("MAIL_SERVER is not set for the worker")
    body = render_template(
        f"mail/{template_name}.txt",
        user=user,
        company=get_company(),
        base_url=get_settings().base_url,
        **context,
    )
    send_message(Message(subject, [user.email], body, attachments=list(attachments)))
