import re
from io import BytesIO
from pathlib import Path
from urllib.parse import urlsplit

from flask import flash, redirect, render_template, request, send_file, url_for
from flask.typing import ResponseReturnValue
from wtforms import Form

# Printable ASCII only, because browsers drop tabs and line breaks from a URL.
PORTAL_PATH_PATTERN = re.compile(r"/portal/[!-~]*")


def render_form_page(template_name: str, form: Form, **context: object) -> ResponseReturnValue:
    return render_template(template_name, form=form, **context), 422 if form.errors else 200


def send_download(
    content: Path | BytesIO, file_name: str, mime: str = "application/octet-stream"
) -> ResponseReturnValue:
    response = send_file(content, mimetype=mime, as_attachment=True, download_name=file_name)
    # The `no-cache` of `send_file` lets a cache store the file.
    response.headers["Cache-Control"] = "no-store"
    return response


def get_next_path() -> str:
    """Return the request's `next` value if it is a portal path, and the home page otherwise."""
    next_path = request.values.get("next", "")
    if PORTAL_PATH_PATTERN.fullmatch(next_path):
        return next_path
    return url_for("portal.home.redirect_to_start_page")


def redirect_with_message(message: str, location: str | None = None) -> ResponseReturnValue:
    """Confirm an action at `location`, by default on the page that holds its button."""
    flash(message, "success")
    return redirect(location or get_next_path())


def redirect_to_sign_in() -> ResponseReturnValue:
    """The sign-in returns to the requested page, or to the one that submitted the form."""
    if request.method == "POST":
        flash("Your session had ended, so nothing was changed. Sign in to continue.", "warning")
        referrer = urlsplit(request.referrer or "")
        next_path = f"{referrer.path}?{referrer.query}"
    else:
        next_path = request.full_path
    return redirect(url_for("portal.authentication.sign_in", next=next_path.removesuffix("?")))
