from flask import request
from flask.typing import ResponseReturnValue

from staffroom.company.queries import get_company
from staffroom.company.service import update_company
from staffroom.portal.access import ADMIN_ROLES, PortalBlueprint, get_portal_user
from staffroom.portal.forms.company import CompanyForm
from staffroom.portal.responses import redirect_with_message, render_form_page

blueprint = PortalBlueprint("company", __name__, roles=ADMIN_ROLES)


@blueprint.route("/settings", methods=["GET", "POST"])
def edit_company() -> ResponseReturnValue:
    form = CompanyForm(get_company())
    if form.is_submitted():
        with form.capture_errors():
            update_company(form.parse_input(), actor=get_portal_user())
            return redirect_with_message("Changes saved.", request.path)
    return render_form_page("company/edit.html", form)
