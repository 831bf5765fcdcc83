from collections.abc import Sequence
from uuid import UUID

from flask import render_template
from flask.typing import ResponseReturnValue

from staffroom.accounts import invitations
from staffroom.accounts.directory import list_uninvited_users
from staffroom.accounts.models import User
from staffroom.accounts.queries import get_user
from staffroom.mailing import is_mail_configured
from staffroom.portal.access import HR_ROLES, PortalBlueprint, get_portal_user
from staffroom.portal.formatting import format_count
from staffroom.portal.responses import redirect_with_message

blueprint = PortalBlueprint("invitations", __name__, roles=HR_ROLES)


@blueprint.post("/people/invitations")
def invite_uninvited_people() -> ResponseReturnValue:
    return deliver_password_links(list_uninvited_users())


@blueprint.post("/people/<uuid:user_id>/password-link")
def send_password_link(user_id: UUID) -> ResponseReturnValue:
    return deliver_password_links([get_user(user_id)])


def deliver_password_links(users: Sequence[User]) -> ResponseReturnValue:
    if not is_mail_configured():
        links = invitations.issue_password_links(users, actor=get_portal_user())
        return render_template("people/password_links.html", links=links)

    invitations.mail_password_links(users, actor=get_portal_user())
    recipients = users[0].email if len(users) == 1 else format_count(len(users), "person", "people")
    return redirect_with_message(f"Emailing a link to {recipients}.")
