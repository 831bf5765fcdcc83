import pytest

from staffroom.employee_requests.service import cancel_approved_request
from tests.support.absences import list_approvals, parse_company_time, update_leave_settings
from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory
from tests.support.leave import (
    approve_pending_step,
    create_approved_request,
    create_pending_request,
)

pytestmark = pytest.mark.usefixtures("hr_user", "manager_leave")


@pytest.fixture
def pending_request(employee):
    return create_pending_request(employee)


def post_approval(user, employee_request):
    return DeviceClient(user).post(f"/approvals/{employee_request.id}/approve", {})


def test_step_is_listed_for_the_approver_and_the_delegate(pending_request, manager, delegate):
    rows = [*list_approvals(manager), *list_approvals(delegate)]

    assert [row["ownStep"] for row in rows] == [{"order": 1, "state": "pending"}] * 2


def test_step_records_who_decided_for_whom(pending_request, delegate):
    step = post_approval(delegate, pending_request).json["steps"][0]

    assert step["approver"]["displayName"] == "Jonas Berg"
    assert step["onBehalfOf"]["displayName"] == "Maya Chen"


def test_approver_on_leave_decides_for_nobody(pending_request, manager):
    assert post_approval(manager, pending_request).json["steps"][0]["onBehalfOf"] is None


def test_chosen_delegate_replaces_the_default(pending_request, manager, delegate):
    chosen_delegate = UserFactory()

    update_leave_settings(manager, delegateId=chosen_delegate.id)

    assert [len(list_approvals(user)) for user in [chosen_delegate, delegate]] == [1, 0]
    assert DeviceClient(chosen_delegate).get("/me").json["isApprover"] is True


def test_delegate_never_decides_their_own_request(pending_request, manager, employee):
    update_leave_settings(manager, delegateId=employee.id)

    assert list_approvals(employee) == []
    assert post_approval(employee, pending_request).status_code == 403


def test_delegate_does_not_decide_two_steps(pending_request, delegate, hr_user):
    update_leave_settings(hr_user, delegateId=delegate.id)
    UserFactory(role="admin")
    create_approved_request(hr_user, "2027-01-04", code="sick")
    post_approval(delegate, pending_request)

    path = f"/approvals/{pending_request.id}/approve"
    assert list_approvals(delegate) == []
    assert DeviceClient(delegate).post(path, {"stepOrder": 2}).status_code == 409


def test_delegate_loses_the_queue_when_the_leave_ends(pending_request, delegate, fixed_clock):
    fixed_clock.move_to(parse_company_time("2027-01-09T00:00"))

    assert list_approvals(delegate) == []
    assert DeviceClient(delegate).get(f"/requests/{pending_request.id}").status_code == 404
    assert post_approval(delegate, pending_request).status_code == 404


def test_delegate_loses_the_queue_when_the_leave_is_cancelled(
    pending_request, manager_leave, delegate, hr_user
):
    socket = DeviceClient(delegate).connect_socket()

    cancel_approved_request(manager_leave.id, "Recovered", actor=hr_user)

    assert list_approvals(delegate) == []
    assert socket.get_payloads("request.updated")[-1]["requestId"] == str(pending_request.id)


def test_duty_delegates_nothing(pending_request, manager, delegate, fixed_clock):
    create_approved_request(manager, "2027-01-11", code="remote")

    fixed_clock.move_to(parse_company_time("2027-01-11T10:00"))

    assert list_approvals(delegate) == []


def test_delegate_cannot_read_what_the_approver_decided(employee, delegate):
    employee_request = create_approved_request(employee, code="sick")

    assert DeviceClient(delegate).get(f"/requests/{employee_request.id}").status_code == 404


def test_late_decision_of_the_delegate_conflicts(pending_request, delegate):
    approve_pending_step(pending_request)

    assert post_approval(delegate, pending_request).status_code == 409


def test_late_decision_of_the_approver_conflicts(pending_request, manager, delegate):
    post_approval(delegate, pending_request)

    assert post_approval(manager, pending_request).status_code == 409
