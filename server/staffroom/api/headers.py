from flask import Response


def add_default_headers(response: Response) -> Response:
    """Keep responses out of HTTP caches, which a device wipe does not reach."""
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
