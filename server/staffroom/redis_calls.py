"""Keeps a Redis outage from failing or stalling the request or task that meets it."""

import logging
from collections.abc import Callable

from flask import g
from kombu.exceptions import OperationalError
from redis import RedisError

REDIS_OUTAGE_MESSAGE = "Redis is unreachable at REDIS_URL"

logger = logging.getLogger(__name__)


def call_redis(function: Callable[[], object]) -> bool:
    """Call `function` and return whether it reached Redis.

    After a failure, the request or task skips its other calls, which would each wait for a timeout.
    """
    if "has_redis_failed" in g:
        return False
    try:
        function()
    except (OperationalError, RedisError) as error:
        logger.error("%s: %s", REDIS_OUTAGE_MESSAGE, error)
        g.has_redis_failed = True
        return False
    return True
