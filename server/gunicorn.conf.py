"""Lets `gunicorn` run from this directory with no argument."""

from staffroom.gunicorn_config import (
    bind,
    graceful_timeout,
    preload_app,
    worker_class,
    worker_connections,
    workers,
    wsgi_app,
)

__all__ = [
    "bind",
    "graceful_timeout",
    "preload_app",
    "worker_class",
    "worker_connections",
    "workers",
    "wsgi_app",
]
