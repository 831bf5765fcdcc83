"""The parts of the application that need Redis or an SMTP server."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from flask_mail import Message
from redis import RedisError
from redis.backoff import ConstantBackoff
from redis.retry import Retry
from socketio import Manager, RedisManager

from staffroom.config import Settings
from staffroom.extensions import mail

REDIS_TIMEOUTS = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}
# Socket.IO's own reconnection delay grows to 60 s, and what is published meanwhile is lost.
SUBSCRIBER_RETRY = Retry(ConstantBackoff(0.1), retries=-1)


class RedisPublisher(RedisManager):
    """Raises for a failed publish, which `RedisManager` only logs."""

    def _publish(self, data: dict[str, Any]) -> None:
        if super()._publish(data) is None:
            raise RedisError(f"Could not publish event={data['event']}")


@dataclass(frozen=True)
class Infrastructure:
    socket_manager: Manager
    event_publisher: Manager
    celery_config: dict[str, Any]
    rate_limit_config: dict[str, Any]
    # None when MAIL_SERVER is not set.
    send_mail: Callable[[Message], None] | None


def create_infrastructure(settings: Settings) -> Infrastructure:
    channel = f"{settings.redis_key_prefix}events"
    return Infrastructure(
        socket_manager=RedisManager(
            settings.redis_url, channel, redis_options={"retry": SUBSCRIBER_RETRY}
        ),
        # A separate connection, because a socket timeout would also end the idle subscriber's read.
        event_publisher=RedisPublisher(
            settings.redis_url, channel, write_only=True, redis_options=REDIS_TIMEOUTS
        ),
        celery_config={
            "broker_url": settings.redis_url,
            "broker_transport_options": {
                **REDIS_TIMEOUTS,
                "max_retries": 0,
                "global_keyprefix": settings.redis_key_prefix,
            },
            # By default, the worker and its scheduler give up on a long outage.
            "broker_connection_max_retries": None,
            "task_acks_late": True,
            "task_reject_on_worker_lost": True,
            "task_ignore_result": True,
        },
        rate_limit_config={
            "RATELIMIT_STORAGE_URI": settings.redis_url,
            "RATELIMIT_STORAGE_OPTIONS": {
                **REDIS_TIMEOUTS,
                "key_prefix": f"{settings.redis_key_prefix}limits",
            },
            "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
            "RATELIMIT_SWALLOW_ERRORS": True,
        },
        send_mail=mail.send if settings.mail_server else None,
    )
