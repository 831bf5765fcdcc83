"""The signed-in user's own devices, password and session."""

from uuid import UUID

from flask import render_template, url_for
from flask.typing import ResponseReturnValue

from staffroom.accounts import passwords
from staffroom.devices import queries, service
from staffroom.devices.enrollment import issue_enrollment_code
from staffroom.portal import rate_limits
from staffroom.portal.access import (
    ALL_ROLES,
    PortalBlueprint,
    end_portal_session,
    get_portal_user,
    start_portal_session,
)
from staffroom.portal.forms.authentication import PasswordChangeForm
from staffroom.portal.responses import redirect_with_message, render_form_page

blueprint = PortalBlueprint("security", __name__, roles=ALL_ROLES)


@blueprint.get("/security/devices")
def list_devices() -> ResponseReturnValue:
    devices = queries.list_user_devices(get_portal_user())
    return render_template("security/devices.html", devices=devices)


@blueprint.post("/security/devices")
def generate_code() -> ResponseReturnValue:
    """Respond with the code itself: only its hash is stored, so no later page can show it."""
    user = get_portal_user()
    return render_template("security/code.html", issued=issue_enrollment_code(user, actor=user))


@blueprint.post("/security/devices/<uuid:device_id>/remove")
def remove_device(device_id: UUID) -> ResponseReturnValue:
    user = get_portal_user()
    service.revoke_device(queries.get_user_device(device_id, user).id, actor=user)
    return redirect_with_message("Phone removed. Its data is erased when it next connects.")


@blueprint.route("/security/password", methods=["GET", "POST"])
@rate_limits.limit_attempts_by_user
def change_password() -> ResponseReturnValue:
    user = get_portal_user()
    form = PasswordChangeForm()
    if form.is_submitted():
        with form.capture_errors():
            passwords.change_password(user, form.parse_input())
            rate_limits.clear_attempts(user.email)
            start_portal_session(user)
            return redirect_with_message("Password changed.", url_for(".change_password"))
    return render_form_page("security/password.html", form)


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    end_portal_session()
    return redirect_with_message("You are signed out.", url_for("portal.authentication.sign_in"))
