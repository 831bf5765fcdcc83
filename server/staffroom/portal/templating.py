"""The filters and globals that every template and macro can use."""

from collections.abc import Callable
from urllib.parse import urlencode

from flask import Flask, request

from staffroom.accounts.permissions import has_admin_rights
from staffroom.company.queries import get_company
from staffroom.context import get_settings
from staffroom.devices.code_delivery import create_qr_code
from staffroom.mailing import is_mail_configured
from staffroom.portal import audit_descriptions, formatting, labels
from staffroom.portal.access import can_open_endpoint, get_portal_user
from staffroom.portal.navigation import get_navigation
from staffroom.portal.responses import get_next_path


def build_page_url(**changes: str | None) -> str:
    """Return the current URL with `changes` applied to its query. None removes a parameter."""
    parameters = {
        name: value for name, value in (request.args.to_dict() | changes).items() if value
    }
    return f"{request.path}?{urlencode(parameters)}".removesuffix("?")


def get_history_url() -> str | None:
    """Return the URL that replaces a POST in the browser's history."""
    if request.method != "POST":
        return None
    # Only an action button sends `next`, and its own URL has no page.
    return get_next_path() if "next" in request.form else build_page_url()


def can_deliver_password_links() -> bool:
    return is_mail_configured() or has_admin_rights(get_portal_user())


def get_base_url() -> str:
    return get_settings().base_url


FILTERS: list[Callable[..., object]] = [
    audit_descriptions.describe_action,
    audit_descriptions.describe_details,
    formatting.format_age,
    formatting.format_count,
    formatting.format_date,
    formatting.format_date_range,
    formatting.format_days,
    formatting.format_instant,
    formatting.get_avatar_color_index,
    formatting.get_initials,
    formatting.join_details,
]

GLOBALS: list[Callable[..., object]] = [
    build_page_url,
    can_deliver_password_links,
    can_open_endpoint,
    create_qr_code,
    get_base_url,
    get_company,
    get_history_url,
    get_navigation,
    get_portal_user,
    is_mail_configured,
]


def register_template_helpers(app: Flask) -> None:
    app.jinja_env.globals["labels"] = labels
    for function in FILTERS:
        app.add_template_filter(function)
    for function in GLOBALS:
        app.add_template_global(function)
