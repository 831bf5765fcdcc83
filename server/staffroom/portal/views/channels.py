from uuid import UUID

from flask import render_template, request, url_for
from flask.typing import ResponseReturnValue

from staffroom.messaging.channels import administration, directory
from staffroom.portal.access import ADMIN_ROLES, PortalBlueprint, get_portal_user
from staffroom.portal.forms.channels import (
    ChannelFilterForm,
    ChannelForm,
    MemberFilterForm,
    MembersForm,
)
from staffroom.portal.responses import redirect_with_message, render_form_page

blueprint = PortalBlueprint("channels", __name__, roles=ADMIN_ROLES)


@blueprint.get("/channels")
def list_channels() -> ResponseReturnValue:
    filters = ChannelFilterForm()
    page = directory.list_channels(filters.parse_input())
    return render_template("channels/list.html", filters=filters, page=page)


@blueprint.route("/channels/new", methods=["GET", "POST"])
def create_channel() -> ResponseReturnValue:
    form = ChannelForm()
    if form.is_submitted():
        with form.capture_errors():
            channel = administration.create_channel(form.parse_input(), actor=get_portal_user())
            location = url_for(".edit_channel", channel_id=channel.id)
            return redirect_with_message(f"Created #{channel.title}.", location)
    return render_form_page("channels/new.html", form)


@blueprint.route("/channels/<uuid:channel_id>", methods=["GET", "POST"])
def edit_channel(channel_id: UUID) -> ResponseReturnValue:
    channel = directory.get_channel(channel_id)
    form, filters = ChannelForm(channel), MemberFilterForm()
    if form.is_submitted():
        with form.capture_errors():
            administration.update_channel(channel_id, form.parse_input(), actor=get_portal_user())
            return redirect_with_message("Changes saved.", request.path)
    page = directory.list_channel_members(channel, filters.parse_input())
    return render_form_page("channels/edit.html", form, channel=channel, filters=filters, page=page)


@blueprint.route("/channels/<uuid:channel_id>/members", methods=["GET", "POST"])
def add_members(channel_id: UUID) -> ResponseReturnValue:
    channel = directory.get_channel(channel_id)
    form = MembersForm()
    if form.is_submitted():
        with form.capture_errors():
            member_ids = form.parse_input().member_ids
            administration.add_channel_members(channel_id, member_ids, actor=get_portal_user())
            location = url_for(".edit_channel", channel_id=channel_id)
            return redirect_with_message(f"Added to #{channel.title}.", location)
    return render_form_page("channels/add_members.html", form, channel=channel)


@blueprint.post("/channels/<uuid:channel_id>/members/<uuid:user_id>/remove")
def remove_member(channel_id: UUID, user_id: UUID) -> ResponseReturnValue:
    administration.remove_channel_member(channel_id, user_id, actor=get_portal_user())
    return redirect_with_message("Member removed.")


@blueprint.post("/channels/<uuid:channel_id>/archive", defaults={"is_archived": True})
@blueprint.post("/channels/<uuid:channel_id>/restore", defaults={"is_archived": False})
def set_archived(channel_id: UUID, is_archived: bool) -> ResponseReturnValue:
    channel = administration.set_channel_archived(
        channel_id, is_archived=is_archived, actor=get_portal_user()
    )
    return redirect_with_message(f"{'Archived' if is_archived else 'Restored'} #{channel.title}.")
