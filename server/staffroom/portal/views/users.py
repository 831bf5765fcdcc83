from uuid import UUID

from flask import render_template, request, url_for
from flask.typing import ResponseReturnValue

from staffroom.accounts import directory, service
from staffroom.accounts.invitees import count_invitees
from staffroom.accounts.permissions import can_control_account
from staffroom.accounts.queries import get_user
from staffroom.accounts.schemas import ColleagueQuery
from staffroom.balances.queries import list_balances
from staffroom.company.queries import get_company_today
from staffroom.devices.queries import list_user_devices
from staffroom.employee_requests.directory import list_recent_requests
from staffroom.portal.access import HR_ROLES, PortalBlueprint, get_portal_user
from staffroom.portal.forms.users import UserFilterForm, UserForm
from staffroom.portal.responses import redirect_with_message, render_form_page

blueprint = PortalBlueprint("users", __name__, roles=HR_ROLES)


@blueprint.get("/people")
def list_users() -> ResponseReturnValue:
    filters = UserFilterForm()
    return render_template(
        "users/list.html",
        filters=filters,
        page=directory.list_users(filters.parse_input()),
        active_count=directory.count_active_users(),
        invitee_count=count_invitees(),
    )


@blueprint.get("/people/suggestions")
def suggest_users() -> ResponseReturnValue:
    """List the options of a user picker."""
    text = ColleagueQuery.model_validate(request.args.to_dict()).query
    return [
        {"value": user.id, "text": user.display_name, "email": user.email}
        for user in directory.suggest_users(text)
    ]


@blueprint.route("/people/new", methods=["GET", "POST"])
def create_user() -> ResponseReturnValue:
    form = UserForm(None, actor=get_portal_user())
    if form.is_submitted():
        with form.capture_errors():
            user = service.create_user(form.parse_input(), actor=get_portal_user())
            location = url_for(".edit_user", user_id=user.id)
            return redirect_with_message(f"Added {user.display_name}.", location)
    return render_form_page("users/new.html", form, departments=directory.list_departments())


@blueprint.route("/people/<uuid:user_id>", methods=["GET", "POST"])
def edit_user(user_id: UUID) -> ResponseReturnValue:
    user, actor = get_user(user_id), get_portal_user()
    form = UserForm(user, actor=actor)
    if form.is_submitted():
        with form.capture_errors():
            service.update_user(user_id, form.parse_input(), actor=actor)
            # An administrator who gave up their own role can no longer open this page.
            location = request.path if actor.role in HR_ROLES else None
            return redirect_with_message("Changes saved.", location)
    return render_form_page(
        "users/edit.html",
        form,
        user=user,
        departments=directory.list_departments(),
        devices=list_user_devices(user),
        balances=list_balances([user_id], [get_company_today().year]),
        recent_requests=list_recent_requests(user, viewer=actor),
        portal_status=directory.get_portal_status(user),
        can_change_status=can_control_account(user, actor=actor),
    )


@blueprint.post("/people/<uuid:user_id>/deactivate")
def deactivate_user(user_id: UUID) -> ResponseReturnValue:
    user = service.deactivate_user(user_id, actor=get_portal_user())
    return redirect_with_message(f"Deactivated {user.display_name}.")


@blueprint.post("/people/<uuid:user_id>/reactivate")
def reactivate_user(user_id: UUID) -> ResponseReturnValue:
    user = service.reactivate_user(user_id, actor=get_portal_user())
    return redirect_with_message(f"Reactivated {user.display_name}.")
