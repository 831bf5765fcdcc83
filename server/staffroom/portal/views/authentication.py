from flask import redirect, render_template
from flask.typing import ResponseReturnValue

from staffroom.accounts import invitations, passwords
from staffroom.accounts.password_links import PasswordLinkInvalidError, get_link_user_for_update
from staffroom.portal import rate_limits
from staffroom.portal.access import PortalBlueprint, start_portal_session
from staffroom.portal.forms.authentication import NewPasswordForm, PasswordResetForm, SignInForm
from staffroom.portal.responses import get_next_path, redirect_with_message, render_form_page

blueprint = PortalBlueprint("authentication", __name__, roles=None)


@blueprint.route("/sign-in", methods=["GET", "POST"])
@rate_limits.limit_attempts_by_email
@rate_limits.limit_failures_by_address
def sign_in() -> ResponseReturnValue:
    form = SignInForm()
    if form.is_submitted():
        with form.capture_errors():
            user = passwords.authenticate_user(form.parse_input())
            rate_limits.clear_attempts(user.email)
            start_portal_session(user)
            return redirect(get_next_path())
    return render_form_page("authentication/sign_in.html", form)


@blueprint.route("/reset-password", methods=["GET", "POST"])
@rate_limits.limit_submissions_by_email
@rate_limits.limit_submissions_by_address
def request_password_reset() -> ResponseReturnValue:
    form = PasswordResetForm()
    if form.is_submitted():
        with form.capture_errors():
            email = form.parse_input().email
            invitations.request_password_reset(email)
            return render_template("authentication/reset_requested.html", email=email)
    return render_form_page("authentication/reset_password.html", form)


@blueprint.route("/set-password/<token>", methods=["GET", "POST"])
def set_password(token: str) -> ResponseReturnValue:
    user = get_link_user_for_update(token)
    form = NewPasswordForm()
    if form.is_submitted():
        with form.capture_errors():
            passwords.set_password(user, form.parse_input())
            start_portal_session(user)
            return redirect_with_message("Your password is set.")
    return render_form_page("authentication/set_password.html", form, user=user)


@blueprint.errorhandler(PasswordLinkInvalidError)
def show_invalid_link(error: PasswordLinkInvalidError) -> ResponseReturnValue:
    return render_template("authentication/link_invalid.html"), error.status_code
