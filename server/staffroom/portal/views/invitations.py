from base64 import b64encode
from collections.abc import Sequence
from uuid import UUID

from flask import render_template
from flask.typing import ResponseReturnValue

from staffroom.accounts import invitations
from staffroom.accounts.invitees import list_invitees
from staffroom.accounts.models import User
from staffroom.accounts.queries import get_user
from staffroom.mailing import is_mail_configured
from staffroom.portal.access import HR_ROLES, PortalBlueprint, get_portal_user
from staffroom.portal.formatting import format_count
from staffroom.portal.responses import redirect_with_message
from staffroom.workbooks import XLSX_MIME, Column, Table, build_workbook

LINK_COLUMNS = [
    Column("Name", "user.display_name", width=26),
    Column("Email", "user.email", width=32),
    Column("Link", "url", width=80),
]

blueprint = PortalBlueprint("invitations", __name__, roles=HR_ROLES)


@blueprint.post("/people/invitations")
def invite_users() -> ResponseReturnValue:
    users = list_invitees()
    return deliver_links(users) if users else redirect_with_message("Everyone is already invited.")


@blueprint.post("/people/<uuid:user_id>/password-link")
def send_password_link(user_id: UUID) -> ResponseReturnValue:
    return deliver_links([get_user(user_id)])


def deliver_links(users: Sequence[User]) -> ResponseReturnValue:
    return mail_links(users) if is_mail_configured() else show_links(users)


def mail_links(users: Sequence[User]) -> ResponseReturnValue:
    invitations.mail_password_links(users, actor=get_portal_user())
    recipients = users[0].email if len(users) == 1 else format_count(len(users), "person", "people")
    return redirect_with_message(f"Emailing a link to {recipients}.")


def show_links(users: Sequence[User]) -> ResponseReturnValue:
    """The page embeds the workbook, because the server stores no link."""
    links = invitations.issue_password_links(users, actor=get_portal_user())
    workbook = build_workbook(Table("Invitations", LINK_COLUMNS, links))
    workbook_url = f"data:{XLSX_MIME};base64,{b64encode(workbook.read()).decode()}"
    return render_template("users/password_links.html", links=links, workbook_url=workbook_url)
