from uuid import UUID

from flask import render_template, url_for
from flask.typing import ResponseReturnValue

from staffroom.portal.access import HR_ROLES, PortalBlueprint, get_portal_user
from staffroom.portal.forms.request_types import RequestTypeFilterForm, RequestTypeForm
from staffroom.portal.responses import redirect_with_message, render_form_page
from staffroom.request_types import queries, service

blueprint = PortalBlueprint("request_types", __name__, roles=HR_ROLES)


@blueprint.get("/request-types")
def list_types() -> ResponseReturnValue:
    query = RequestTypeFilterForm().parse_input()
    page = queries.list_types_with_rules(query)
    return render_template("request_types/list.html", query=query, page=page)


@blueprint.route("/request-types/new", methods=["GET", "POST"])
def create_type() -> ResponseReturnValue:
    form = RequestTypeForm(None)
    if form.is_submitted():
        with form.capture_errors():
            request_type = service.create_request_type(form.parse_input(), actor=get_portal_user())
            return redirect_with_message(f"Added {request_type.label}.", url_for(".list_types"))
    return render_form_page("request_types/edit.html", form, request_type=None)


@blueprint.route("/request-types/<uuid:type_id>", methods=["GET", "POST"])
def edit_type(type_id: UUID) -> ResponseReturnValue:
    request_type = queries.get_request_type(type_id)
    form = RequestTypeForm(request_type)
    if form.is_submitted():
        with form.capture_errors():
            service.update_request_type(type_id, form.parse_input(), actor=get_portal_user())
            return redirect_with_message(f"Saved {request_type.label}.", url_for(".list_types"))
    return render_form_page("request_types/edit.html", form, request_type=request_type)


@blueprint.post("/request-types/<uuid:type_id>/archive", defaults={"is_archived": True})
@blueprint.post("/request-types/<uuid:type_id>/restore", defaults={"is_archived": False})
def set_archived(type_id: UUID, is_archived: bool) -> ResponseReturnValue:
    actor, verb = get_portal_user(), "Archived" if is_archived else "Restored"
    request_type = service.set_request_type_archived(type_id, is_archived=is_archived, actor=actor)
    return redirect_with_message(f"{verb} {request_type.label}.")
