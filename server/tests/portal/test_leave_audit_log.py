import re

import pytest

from staffroom.accounts.service import deactivate_user
from staffroom.approvals.reassignment import reassign_step
from staffroom.balances.schemas import AdjustmentInput, AllowanceInput
from staffroom.balances.service import adjust_balance, set_allowance
from staffroom.employee_requests.service import cancel_approved_request, record_request
from staffroom.request_types.queries import get_request_type_by_code
from tests.support import leave
from tests.support.portal import read_text

pytestmark = pytest.mark.usefixtures("fixed_clock")


def get_latest_entry(portal):
    table = portal.get("/portal/audit-log").text.partition("<tbody>")[2]
    title, details = re.search(r'"row-title"[^>]*>(.+?)<.+\s+<small>(.*)</small>', table).groups()
    return f"{title}: {read_text(details)}"


def test_recording_names_the_dates(admin_portal, admin, employee):
    record_request(employee.id, leave.build_request_input("2027-06-28", "2027-07-02"), actor=admin)

    assert get_latest_entry(admin_portal) == "Request recorded: 28 Jun – 2 Jul 2027"


def test_cancellation_names_its_reason(admin_portal, admin, employee):
    cancel_approved_request(leave.create_approved_request(employee).id, "Moved", actor=admin)

    assert get_latest_entry(admin_portal) == "Request cancelled: 14 Jun 2027 · Moved"


def test_reassignment_names_the_new_approver(admin_portal, admin, hr_user, employee):
    reassign_step(leave.create_pending_request(employee).id, 1, hr_user.id, actor=admin)

    expected_entry = "Approval step reassigned: 14 Jun 2027 · Step 1 · Aylin Demir"
    assert get_latest_entry(admin_portal) == expected_entry


def test_step_that_loses_its_last_candidate_is_named(admin_portal, admin, hr_user):
    leave.create_pending_request(admin, code="sick")

    deactivate_user(hr_user.id, actor=admin)

    assert get_latest_entry(admin_portal).endswith("Step 1 · No approver left")


def test_adjustment_names_its_days_and_reason(admin_portal, admin, employee):
    type_id = get_request_type_by_code("annual").id
    adjustment = AdjustmentInput(type_id=type_id, year=2027, days=-2, reason="Paid out")

    adjust_balance(employee.id, adjustment, actor=admin)

    expected_entry = "Balance adjusted: Annual leave · 2027 · -2 days · Paid out"
    assert get_latest_entry(admin_portal) == expected_entry


@pytest.mark.parametrize(
    ("annual_days", "expected_text"), [(0, "0 days"), (None, "The company’s allowance")]
)
def test_allowance_names_its_days(admin_portal, admin, employee, annual_days, expected_text):
    type_id = get_request_type_by_code("annual").id

    set_allowance(
        employee.id, AllowanceInput(type_id=type_id, annual_days=annual_days), actor=admin
    )

    assert get_latest_entry(admin_portal) == f"Allowance changed: Annual leave · {expected_text}"


def test_type_change_names_the_type(admin_portal):
    leave.change_request_type("sick", route=[])

    assert get_latest_entry(admin_portal) == "Request type changed: Sick leave"


def test_export_names_its_period(admin_portal):
    admin_portal.get("/portal/payroll/export?year=2027&month=2")

    assert get_latest_entry(admin_portal) == "Payroll exported: 1–28 Feb 2027"
