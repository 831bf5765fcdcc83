from collections.abc import Callable

import click
from flask_mail import Message
from socketio import Manager

from staffroom.infrastructure import Infrastructure


def print_mail(message: Message) -> None:
    click.echo(f"Mail to {message.recipients[0]}: {message.subject}\n{message.body}")


def create_in_process_infrastructure(
    send_mail: Callable[[Message], None] = print_mail,
) -> Infrastructure:
    """Deliver events, run tasks and count rate limits in this process."""
    socket_manager = Manager()
    return Infrastructure(
        socket_manager=socket_manager,
        event_publisher=socket_manager,
        celery_config={
            "broker_url": "memory://",
            "task_always_eager": True,
            "task_eager_propagates": True,
        },
        rate_limit_config={"RATELIMIT_STORAGE_URI": "memory://"},
        send_mail=send_mail,
    )
