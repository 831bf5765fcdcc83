"""Outgoing mail."""

from collections.abc import Sequence

from flask import render_template
from flask_mail import Attachment, Message

from staffroom.accounts.models import User
from staffroom.company.queries import get_company
from staffroom.context import get_infrastructure, get_settings
from staffroom.errors import ServiceUnavailableError


def is_mail_configured() -> bool:
    return get_infrastructure().send_mail is not None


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
