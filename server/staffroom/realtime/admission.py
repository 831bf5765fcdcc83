"""Paces the phones that reconnect together, as after a restart.

A phone refetches its screens once its socket is accepted. A worker authenticates one handshake at a
time, and that one waits for a database connection behind those calls. Phones are therefore accepted
as fast as they can be served, while every other call stays prompt.
"""

from collections.abc import Iterator
from contextlib import contextmanager

from gevent.lock import Semaphore

from staffroom.errors import ServiceUnavailableError

# A waiting socket reads no pong, so Engine.IO would close it after 45 s.
HANDSHAKE_TIMEOUT_SECONDS = 40

handshake_lock = Semaphore()


@contextmanager
def lock_handshakes() -> Iterator[None]:
    if not handshake_lock.acquire(timeout=HANDSHAKE_TIMEOUT_SECONDS):
        raise ServiceUnavailableError(
            f"The handshake waited {HANDSHAKE_TIMEOUT_SECONDS} s behind other handshakes"
        )
    try:
        yield
    finally:
        handshake_lock.release()
