"""A Socket.IO client that is light enough for thousands of connections in one process."""

import json
from collections.abc import Callable
from typing import Any

import websocket

from dev.processes import HOST, WAIT_TIMEOUT_SECONDS

# Packet types of Engine.IO 4, followed by those of Socket.IO 5.
PING, PONG, CONNECT, EVENT = "2", "3", "40", "42"
# Android's WebSocket client sends this header.
COMPRESSION_OFFER = {"Sec-WebSocket-Extensions": "permessage-deflate"}

EventHandler = Callable[[str, dict[str, Any]], None]


def connect_socket(
    base_url: str, auth: dict[str, str], connect_timeout_seconds: int = WAIT_TIMEOUT_SECONDS
) -> websocket.WebSocket:
    connection = websocket.create_connection(
        f"{base_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket",
        timeout=connect_timeout_seconds,
        header=COMPRESSION_OFFER,
        http_no_proxy=[HOST],
        skip_utf8_validation=True,
    )
    connection.recv()
    connection.settimeout(WAIT_TIMEOUT_SECONDS)
    connection.send(CONNECT + json.dumps(auth))
    if not (packet := receive_packet(connection)).startswith(CONNECT):
        connection.shutdown()
        raise ConnectionRefusedError(f"The server answered the handshake with packet={packet}")
    return connection


def receive_events(connection: websocket.WebSocket, handle_event: EventHandler) -> None:
    """Pass each event to `handle_event`, until the closed connection raises."""
    while True:
        handle_event(*json.loads(receive_packet(connection).removeprefix(EVENT)))


def receive_packet(connection: websocket.WebSocket) -> str:
    while (packet := connection.recv()) == PING:
        connection.send(PONG)
    if not packet:
        raise ConnectionResetError("The server closed the socket")
    return str(packet)
