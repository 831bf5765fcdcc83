from collections.abc import Callable

import click
from flask_mail import Message
from socketio import Manager

from staffroom.infrastructure import Infrastructure

latest_mail_by_recipient: dict[str, Message] = {}


def record_mail(message: Message) -> None:
    latest_mail_by_recipient[str(message.recipients[0])] = message
    click.echo(f"Mail to {message.recipients[0]}: {message.subject}\n{message.body}")


def create_in_process_infrastructure(
    send_mail: Callable[[Message], None] = record_mail,
) -> Infrastructure:
    """Deliver events, run tasks and count rate limits in this process."""
    socket_manager = Manager()
    return Infrastructure(
        socket_manager=socket_manager,
        event_publisher=socket_manager,
        celery_config={
            "broker_url": "memory://localhost",
            "task_always_eager": True,
            "task_eager_propagates": True,
        },
        rate_limit_config={"RATELIMIT_STORAGE_URI": "memory://"},
        send_mail=send_mail,
    )
