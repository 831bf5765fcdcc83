from flask import render_template
from flask.typing import ResponseReturnValue

from staffroom.accounts.directory import count_active_users
from staffroom.company.queries import get_company_today
from staffroom.company.setup_progress import get_setup_progress
from staffroom.devices import queries as device_queries
from staffroom.devices.schemas import DeviceQuery
from staffroom.employee_requests.directory import count_requests_without_approver
from staffroom.employee_requests.overview import list_absences_today, list_oldest_pending_requests
from staffroom.portal.access import HR_ROLES, PortalBlueprint, get_portal_user

PENDING_DEVICE_LIMIT = 5

blueprint = PortalBlueprint("overview", __name__, roles=HR_ROLES)


@blueprint.get("/overview")
def show_overview() -> ResponseReturnValue:
    device_page = device_queries.list_devices(DeviceQuery(status="pending"), PENDING_DEVICE_LIMIT)
    return render_template(
        "overview/page.html",
        today=get_company_today(),
        setup=get_setup_progress(),
        user_count=count_active_users(),
        unenrolled_count=device_queries.count_users_without_device(),
        devices=[row.Device for row in device_page.rows],
        absences=list_absences_today(viewer=get_portal_user()),
        pending_requests=list_oldest_pending_requests(viewer=get_portal_user()),
        no_approver_count=count_requests_without_approver(),
    )
