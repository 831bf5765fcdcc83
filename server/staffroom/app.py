"""The application factory."""

import gc
from importlib.metadata import version
from pathlib import Path

from apiflask import APIFlask

from staffroom.api.error_handlers import register_error_handlers
from staffroom.api.headers import add_default_headers
from staffroom.api.json_provider import PydanticJsonProvider
from staffroom.config import Settings, build_flask_config, load_settings
from staffroom.extensions import db, limiter, mail, migrate, socketio
from staffroom.features import register_features
from staffroom.infrastructure import Infrastructure, create_infrastructure
from staffroom.jobs import init_celery
from staffroom.openapi import configure_openapi
from staffroom.portal.registration import register_portal
from staffroom.request_logging import register_request_logging

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"


def create_app(
    settings: Settings | None = None, infrastructure: Infrastructure | None = None
) -> APIFlask:
    settings = settings or load_settings()
    infrastructure = infrastructure or create_infrastructure(settings)

    app = APIFlask(
        "staffroom",
        title="Staffroom API",
        version=version("staffroom"),
        spec_path=None,
        docs_path=None,
        static_folder="portal/static",
        static_url_path="/portal/static",
    )
    app.config.update(build_flask_config(settings), **infrastructure.rate_limit_config)
    app.extensions["infrastructure"] = infrastructure
    app.json = PydanticJsonProvider(app)

    register_request_logging(app)
    init_extensions(app, infrastructure)
    register_error_handlers(app)
    register_features(app)
    register_portal(app, settings)
    configure_openapi(app)
    app.after_request(add_default_headers)
    # Otherwise each full garbage collection pauses the process to scan every imported module.
    gc.freeze()
    return app


def init_extensions(app: APIFlask, infrastructure: Infrastructure) -> None:
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    limiter.init_app(app)
    mail.init_app(app)
    init_celery(app, infrastructure.celery_config)
    socketio.init_app(
        app,
        async_mode="gevent",
        client_manager=infrastructure.socket_manager,
        transports=["websocket"],
        # A socket is authenticated by its signature, never by a cookie, so any origin is safe.
        cors_allowed_origins="*",
    )
