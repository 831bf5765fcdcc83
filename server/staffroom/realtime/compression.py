from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment


def disable_socket_compression(app: WSGIApplication) -> WSGIApplication:
    """Decline permessage-deflate, whose state would more than double the memory of a socket."""

    def call_app(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        # simple-websocket has no option for this: it accepts whenever a client offers.
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return app(environ, start_response)

    return call_app
