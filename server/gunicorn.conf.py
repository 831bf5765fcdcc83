"""Lets `gunicorn` run from this directory with no argument."""

from staffroom.gunicorn_config import (
    backlog,
    bind,
    graceful_timeout,
    preload_app,
    worker_class,
    worker_connections,
    workers,
    wsgi_app,
)

__all__ = [
    "backlog",
    "bind",
    "graceful_timeout",
    "preload_app",
    "worker_class",
    "worker_connections",
    "workers",
    "wsgi_app",
]
