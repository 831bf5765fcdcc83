"""The settings for `gunicorn --config python:staffroom.gunicorn_config`."""

import os

wsgi_app = "staffroom.wsgi:application"
bind = f"127.0.0.1:{os.environ.get('PORT', '8000')}"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gevent"
# Each open socket holds a connection; the default of 1,000 would block HTTP calls.
worker_connections = 10_000
# A stopping worker waits this long, because its sockets never end. The default is 30 s.
graceful_timeout = 5
# psycopg blocks the whole worker on each query if it is imported before gevent's monkey patch.
preload_app = False
