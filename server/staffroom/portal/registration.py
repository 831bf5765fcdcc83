"""Mounts the portal's pages under /portal, with the extensions that only they use."""

from datetime import timedelta

from apiflask import APIBlueprint, APIFlask
from flask import Response, request
from flask_bootstrap import Bootstrap5

from staffroom.config import Settings
from staffroom.portal.access import csrf, login_manager
from staffroom.portal.error_pages import register_error_pages
from staffroom.portal.static_files import register_static_caching
from staffroom.portal.templating import register_template_helpers
from staffroom.portal.views import (
    audit,
    authentication,
    balances,
    calendar_import,
    calendars,
    channels,
    company,
    devices,
    employee_requests,
    enrollment_codes,
    home,
    invitations,
    overview,
    payroll,
    request_types,
    security,
    user_import,
    users,
)
from staffroom.transactions import end_read_transaction

BLUEPRINTS = [
    audit.blueprint,
    authentication.blueprint,
    balances.blueprint,
    calendar_import.blueprint,
    calendars.blueprint,
    channels.blueprint,
    company.blueprint,
    devices.blueprint,
    employee_requests.blueprint,
    enrollment_codes.blueprint,
    home.blueprint,
    invitations.blueprint,
    overview.blueprint,
    payroll.blueprint,
    request_types.blueprint,
    security.blueprint,
    user_import.blueprint,
    users.blueprint,
]

SESSION_LIFETIME = timedelta(hours=12)
# QR codes and Bootstrap's form controls are `data:` images.
CONTENT_SECURITY_POLICY = (
    "default-src 'self'; img-src 'self' data:; object-src 'none'; base-uri 'none'; "
    "form-action 'self'; frame-ancestors 'none'"
)


def register_portal(app: APIFlask, settings: Settings) -> None:
    app.config.update(
        BOOTSTRAP_SERVE_LOCAL=True,
        PERMANENT_SESSION_LIFETIME=SESSION_LIFETIME,
        SESSION_COOKIE_PATH="/portal",
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=settings.public_url.scheme == "https",
        # The API uses no cookie, so only `PortalBlueprint` checks the token.
        WTF_CSRF_CHECK_DEFAULT=False,
        # The token lasts as long as its session, so that a form left open can still be saved.
        WTF_CSRF_TIME_LIMIT=None,
    )
    Bootstrap5(app)
    csrf.init_app(app)
    # The context processor would query the database, also for the page that reports its outage.
    login_manager.init_app(app, add_context_processor=False)
    register_template_helpers(app)
    register_static_caching(app)

    portal = APIBlueprint(
        "portal", __name__, url_prefix="/portal", template_folder="templates", enable_openapi=False
    )
    portal.after_request(add_security_headers)
    portal.after_request(end_page_view)
    register_error_pages(portal)
    for blueprint in BLUEPRINTS:
        portal.register_blueprint(blueprint)
    app.register_blueprint(portal)


def end_page_view(response: Response) -> Response:
    # A refused POST can have a status below 400, and still needs the rollback.
    if request.method == "GET" and response.status_code < 400:
        end_read_transaction()
    return response


def add_security_headers(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    response.headers["Referrer-Policy"] = "same-origin"
    return response
