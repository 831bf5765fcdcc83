from flask import session
from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from staffroom.api.error_handlers import (
    DATABASE_OUTAGE_ERRORS,
    handle_database_outage,
    handle_service_error,
)
from staffroom.devices.authentication import authenticate_session
from staffroom.devices.signatures import parse_signed_request
from staffroom.errors import AuthenticationError
from staffroom.extensions import socketio
from staffroom.realtime.pacing import send_ready_event
from staffroom.realtime.publisher import get_device_room


def connect_device(auth: object) -> None:
    """Accept a socket whose `auth` holds the headers of a signed, empty `POST /socket.io/`."""
    headers = auth if isinstance(auth, dict) else {}
    try:
        device = authenticate_session(parse_signed_request("POST", "/socket.io/", headers))
    except AuthenticationError as error:
        body, _ = handle_service_error(error)
        raise SocketRefusedError(body["message"], body) from error
    except DATABASE_OUTAGE_ERRORS as error:
        # Socket.IO answers no other exception, so the client would wait instead of retrying.
        body, _ = handle_database_outage(error)
        raise SocketRefusedError(body["message"], body) from error
    # Flask-SocketIO keeps one `session` per socket, for the handlers of inbound events.
    session["device_id"] = device.id
    join_room(get_device_room(device.id))
    socketio.start_background_task(send_ready_event, device.id)
