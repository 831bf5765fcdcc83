"""The production entry point, served by gunicorn behind one TLS-terminating proxy."""

import logging
import sys

import gevent
from werkzeug.middleware.proxy_fix import ProxyFix

from staffroom.app import create_app
from staffroom.realtime.compression import disable_socket_compression
from staffroom.request_logging import configure_logging

# While `run_in_thread` computes, other calls wait this long for the GIL after each system call.
# The default of 5 ms makes them ten times slower.
sys.setswitchinterval(0.0001)
# Otherwise each of a socket's greenlets keeps the stack that spawned it, as a debugging aid.
gevent.config.track_greenlet_tree = False
configure_logging(logging.INFO)
application = disable_socket_compression(ProxyFix(create_app(), x_for=1, x_proto=1))
