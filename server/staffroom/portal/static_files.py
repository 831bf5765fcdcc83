"""Lets browsers cache the static files. A changed file gets a new URL."""

from datetime import timedelta
from pathlib import Path
from typing import Any

from flask import Flask, Response, request

STATIC_DIRECTORY = Path(__file__).parent / "static"
CACHE_LIFETIME = timedelta(days=7)


def register_static_caching(app: Flask) -> None:
    app.url_defaults(add_file_version)
    app.after_request(set_cache_lifetime)


def add_file_version(endpoint: str, values: dict[str, Any]) -> None:
    if endpoint == "static":
        values["version"] = int((STATIC_DIRECTORY / values["filename"]).stat().st_mtime)


def set_cache_lifetime(response: Response) -> Response:
    if request.endpoint == "static" and response.status_code < 400:
        response.headers["Cache-Control"] = f"max-age={CACHE_LIFETIME.total_seconds():.0f}"
    return response
