"""Turns every failure under /portal into a user-facing page or flash message."""

import logging
from typing import NoReturn

from flask import Blueprint, abort, flash, redirect, render_template, request
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFError
from pydantic import ValidationError
from sqlalchemy import exc as database_errors
from werkzeug.exceptions import HTTPException

from staffroom.errors import ServiceError
from staffroom.portal.error_messages import describe_service_error, is_input_error
from staffroom.portal.responses import get_next_path

# Icon, title and hint.
PAGES_BY_STATUS = {
    400: ("alert-circle", "This address isn’t valid", "Check the link, or start again."),
    403: ("lock", "You don’t have access to this", "Ask your administrator if you need it."),
    404: ("compass", "Page not found", "It may have moved, or the link may be incomplete."),
    413: ("upload", "That is too large", "Go back and try again with less."),
    429: ("clock", "Too many attempts", "Wait 15 minutes, then try again."),
    500: ("alert-triangle", "Something went wrong", "Try again, or tell your administrator."),
    503: ("cloud-off", "Staffroom is unavailable right now", "Try again in a few minutes."),
}
EXPIRED_FORM_PAGE = ("refresh-cw", "This page has expired", "Go back, reload it and try again.")

logger = logging.getLogger(__name__)


def register_error_pages(portal: Blueprint) -> None:
    portal.register_error_handler(ServiceError, handle_service_error)
    portal.register_error_handler(ValidationError, lambda _: render_error_page(400))
    portal.register_error_handler(CSRFError, lambda _: render_error_page(400, EXPIRED_FORM_PAGE))
    portal.register_error_handler(HTTPException, lambda error: render_error_page(error.code))
    portal.register_error_handler(database_errors.DataError, lambda _: render_error_page(400))
    portal.register_error_handler(database_errors.OperationalError, handle_database_outage)
    portal.register_error_handler(database_errors.TimeoutError, handle_database_outage)
    # A routing failure belongs to no blueprint, and would get the API's JSON response.
    portal.add_url_rule("/<path:path>", view_func=reject_unknown_path, methods=["GET", "POST"])


def reject_unknown_path(path: str) -> NoReturn:
    abort(404, f"No portal page has path={path!r}")


def handle_service_error(error: ServiceError) -> ResponseReturnValue:
    if request.method == "POST" and is_input_error(error):
        flash(describe_service_error(error), "danger")
        return redirect(get_next_path())
    return render_error_page(error.status_code)


def handle_database_outage(error: database_errors.SQLAlchemyError) -> ResponseReturnValue:
    logger.error("Database unavailable: %s", error)
    return render_error_page(503)


def render_error_page(
    status_code: int, page: tuple[str, str, str] | None = None
) -> ResponseReturnValue:
    icon_name, title, hint = page or PAGES_BY_STATUS.get(status_code, PAGES_BY_STATUS[400])
    html = render_template("error.html", icon_name=icon_name, title=title, hint=hint)
    return html, status_code
