"""Paces the phones that connect together, as after a restart.

A socket receives events at once, but its phone waits for `connection.ready` to refetch its screens.
"""

from uuid import UUID

import gevent
from gevent.lock import Semaphore

from staffroom.extensions import socketio
from staffroom.realtime.publisher import get_device_room
from staffroom.realtime.schemas import ConnectionReadyEvent

# Limits how many phones are released before the calls of the first one arrive.
MIN_INTERVAL_SECONDS = 0.02
# A worker that is never idle still releases phones, too slowly to sustain its overload.
IDLE_TIMEOUT_SECONDS = 2

pacing_lock = Semaphore()


def send_ready_event(device_id: UUID) -> None:
    """Send the event after those of the earlier sockets, once the worker has nothing else to do."""
    with pacing_lock:
        gevent.sleep(MIN_INTERVAL_SECONDS)
        with gevent.Timeout(IDLE_TIMEOUT_SECONDS, exception=False):
            gevent.idle()
    payload = ConnectionReadyEvent().model_dump()
    # The socket is on this worker, so the event also arrives during a Redis outage.
    socketio.emit("connection.ready", payload, to=get_device_room(device_id), ignore_queue=True)
