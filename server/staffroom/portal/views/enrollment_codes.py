from collections.abc import Sequence
from uuid import UUID

from flask import render_template, url_for
from flask.typing import ResponseReturnValue

from staffroom.accounts.models import User
from staffroom.accounts.queries import get_user
from staffroom.devices.code_delivery import mail_enrollment_codes
from staffroom.devices.code_distribution import issue_printed_codes, list_code_recipients
from staffroom.devices.enrollment import issue_enrollment_code
from staffroom.portal.access import ADMIN_ROLES, PortalBlueprint, get_portal_user
from staffroom.portal.formatting import format_count
from staffroom.portal.forms.devices import CodeDistributionForm
from staffroom.portal.responses import redirect_with_message, render_form_page

blueprint = PortalBlueprint("enrollment_codes", __name__, roles=ADMIN_ROLES)


@blueprint.post("/people/<uuid:user_id>/code")
def issue_code(user_id: UUID) -> ResponseReturnValue:
    issued = issue_enrollment_code(get_user(user_id), actor=get_portal_user())
    return render_template("devices/code.html", issued=issued)


@blueprint.route("/devices/codes", methods=["GET", "POST"])
def distribute_codes() -> ResponseReturnValue:
    form = CodeDistributionForm()
    if form.is_submitted():
        with form.capture_errors():
            distribution = form.parse_input()
            users = list_code_recipients(distribution)
            return mail_codes(users) if distribution.delivery == "mail" else show_codes(users)
    return render_form_page("devices/distribute_codes.html", form)


def mail_codes(users: Sequence[User]) -> ResponseReturnValue:
    mail_enrollment_codes(users, actor=get_portal_user())
    return redirect_with_message(
        f"Emailing a code to {format_count(len(users), 'person', 'people')}.",
        url_for("portal.devices.list_devices", status="pending"),
    )


def show_codes(users: Sequence[User]) -> ResponseReturnValue:
    issued_codes = issue_printed_codes(users, actor=get_portal_user())
    return render_template("devices/code_sheet.html", issued_codes=issued_codes)
