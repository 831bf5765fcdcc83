from flask import render_template, request
from flask.typing import ResponseReturnValue

from staffroom.company.queries import get_company_today
from staffroom.payroll import queries, service
from staffroom.payroll.schemas import PayrollPeriod
from staffroom.portal.access import HR_ROLES, PortalBlueprint, get_portal_user
from staffroom.portal.responses import send_download
from staffroom.workbooks import XLSX_MIME

blueprint = PortalBlueprint("payroll", __name__, roles=HR_ROLES)


@blueprint.get("/payroll")
def list_months() -> ResponseReturnValue:
    today = get_company_today()
    year = PayrollPeriod(year=request.args.get("year", today.year)).year
    return render_template(
        "payroll/list.html",
        year=year,
        years=queries.list_payroll_years(),
        current_month=today.replace(day=1),
        summaries=queries.list_month_summaries(year),
    )


@blueprint.get("/payroll/export")
def export_payroll() -> ResponseReturnValue:
    period = PayrollPeriod.model_validate(request.args.to_dict())
    content = service.export_payroll(period, actor=get_portal_user())
    return send_download(content, f"payroll-{period.name}.xlsx", XLSX_MIME)
