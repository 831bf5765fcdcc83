from collections.abc import Sequence
from uuid import UUID

from flask import render_template, url_for
from flask.typing import ResponseReturnValue

from staffroom.accounts.directory import list_users_by_id
from staffroom.accounts.models import User
from staffroom.accounts.queries import get_user
from staffroom.devices import enrollment
from staffroom.devices.code_delivery import mail_enrollment_codes
from staffroom.devices.queries import list_users_without_device
from staffroom.devices.schemas import CodeDistributionInput
from staffroom.errors import ValidationFailedError
from staffroom.portal.access import ADMIN_ROLES, PortalBlueprint, get_portal_user
from staffroom.portal.formatting import format_count
from staffroom.portal.forms.devices import CodeDistributionForm
from staffroom.portal.responses import redirect_with_message, render_form_page

# Drawing QR codes blocks the worker's other requests.
MAX_PRINTED_CODE_COUNT = 1000

blueprint = PortalBlueprint("enrollment_codes", __name__, roles=ADMIN_ROLES)


@blueprint.post("/people/<uuid:user_id>/code")
def issue_code(user_id: UUID) -> ResponseReturnValue:
    issued = enrollment.issue_enrollment_code(get_user(user_id), actor=get_portal_user())
    return render_template("devices/code.html", issued=issued)


@blueprint.route("/devices/codes", methods=["GET", "POST"])
def distribute_codes() -> ResponseReturnValue:
    form = CodeDistributionForm()
    if form.is_submitted():
        with form.capture_errors():
            distribution = form.parse_input()
            users = list_recipients(distribution)
            return mail_codes(users) if distribution.delivery == "mail" else show_codes(users)
    return render_form_page("devices/distribute_codes.html", form)


def list_recipients(distribution: CodeDistributionInput) -> Sequence[User]:
    if distribution.audience == "selected":
        users, field = list_users_by_id(distribution.user_ids), "userIds"
    else:
        users, field = list_users_without_device(), "audience"
    if not users:
        raise ValidationFailedError(f"{field} selects no user", field=field, reason="no_recipients")
    return users


def mail_codes(users: Sequence[User]) -> ResponseReturnValue:
    mail_enrollment_codes(users, actor=get_portal_user())
    return redirect_with_message(
        f"Emailing a code to {format_count(len(users), 'person', 'people')}.",
        url_for("portal.devices.list_devices"),
    )


def show_codes(users: Sequence[User]) -> ResponseReturnValue:
    if len(users) > MAX_PRINTED_CODE_COUNT:
        raise ValidationFailedError(
            f"user_count={len(users)} exceeds {MAX_PRINTED_CODE_COUNT}",
            field="delivery",
            reason="too_many_printed_codes",
        )
    issued_codes = enrollment.issue_enrollment_codes(
        users, actor=get_portal_user(), lifetime=enrollment.DISTRIBUTED_CODE_LIFETIME
    )
    return render_template("devices/code_sheet.html", issued_codes=issued_codes)
