"""The development entry: the production application with stand-ins for Redis and SMTP."""

from pathlib import Path

from apiflask import APIFlask
from flask import Response, request
from flask_cors import CORS
from sqlalchemy import URL

import staffroom.app
from dev import routes
from dev.databases import get_database_url
from dev.infrastructure import create_in_process_infrastructure
from staffroom.config import Settings


def create_app(settings: Settings | None = None) -> APIFlask:
    """Create the application, by default on the live server's database."""
    settings = settings or create_settings(get_database_url("live"), Path("instance/live"))
    app = staffroom.app.create_app(settings, create_in_process_infrastructure())
    app.register_blueprint(routes.blueprint)
    # The browser preview of the app has another origin than the server.
    CORS(app, max_age=3600)
    app.before_request(handle_preflight)
    return app


def create_settings(database_url: URL, upload_directory: Path, port: int = 8000) -> Settings:
    return Settings(
        database_url=database_url.render_as_string(hide_password=False),
        redis_url="redis://unused.invalid",
        secret_key="development-secret-key-that-is-not-secret",
        public_url=f"http://localhost:{port}",
        upload_directory=upload_directory,
    )


def handle_preflight() -> Response | None:
    """Answer a browser's unsigned CORS preflight before a blueprint asks for its signature."""
    return Response(status=204) if request.method == "OPTIONS" else None
