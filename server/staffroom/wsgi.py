"""The production entry point, served by gunicorn behind one TLS-terminating proxy."""

import logging

from werkzeug.middleware.proxy_fix import ProxyFix

from staffroom.app import create_app
from staffroom.realtime.compression import disable_socket_compression
from staffroom.request_logging import configure_logging

configure_logging(logging.INFO)
application = disable_socket_compression(ProxyFix(create_app(), x_for=1, x_proto=1))
