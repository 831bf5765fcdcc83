from flask import render_template
from flask.typing import ResponseReturnValue

from staffroom.audit.queries import get_member_names, list_audit_events
from staffroom.portal.access import ADMIN_ROLES, PortalBlueprint
from staffroom.portal.forms.audit import AuditFilterForm

blueprint = PortalBlueprint("audit", __name__, roles=ADMIN_ROLES)


@blueprint.get("/audit-log")
def list_events() -> ResponseReturnValue:
    filters = AuditFilterForm()
    page = list_audit_events(filters.parse_input())
    member_names = get_member_names(row.AuditEvent for row in page.rows)
    return render_template("audit/list.html", filters=filters, page=page, member_names=member_names)
