import pytest

from staffroom.accounts.models import Role
from tests.support.audit import list_audit_events
from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory
from tests.support.leave import create_pending_request

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")


@pytest.fixture
def request_id(employee):
    return create_pending_request(employee).id


def list_states(response):
    return [step["state"] for step in response.json["steps"]]


def test_approval_makes_the_next_step_pending(manager_client, request_id):
    response = manager_client.post(f"/approvals/{request_id}/approve", {"stepOrder": 1})

    assert (response.json["status"], list_states(response)) == ("pending", ["approved", "pending"])


def test_last_approval_approves_the_request(manager_client, hr_user, request_id):
    manager_client.post(f"/approvals/{request_id}/approve", {})

    response = DeviceClient(hr_user).post(f"/approvals/{request_id}/approve", {})

    assert response.json["status"] == "approved"


def test_rejection_skips_the_later_steps(manager_client, request_id):
    response = manager_client.post(f"/approvals/{request_id}/reject", {})

    assert (response.json["status"], list_states(response)) == ("rejected", ["rejected", "skipped"])


def test_step_records_who_decided_when_and_why(manager_client, request_id):
    response = manager_client.post(f"/approvals/{request_id}/reject", {"comment": "Stock count"})

    step = response.json["steps"][0]
    assert (step["approver"]["displayName"], step["comment"]) == ("Maya Chen", "Stock count")
    assert step["decidedAt"].startswith("2027-01-04T12:")


@pytest.mark.parametrize(("action", "state"), [("approve", "approved"), ("reject", "rejected")])
def test_repeated_decision_succeeds_and_is_audited_once(manager_client, request_id, action, state):
    path = f"/approvals/{request_id}/{action}"

    responses = [manager_client.post(path, {"stepOrder": 1}) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert [event.actor for event in list_audit_events(f"request.{state}")] == [manager_client.user]


def test_reversing_an_own_decision_gets_409(manager_client, request_id):
    manager_client.post(f"/approvals/{request_id}/approve", {})

    assert manager_client.post(f"/approvals/{request_id}/reject", {}).status_code == 409


def test_late_decision_does_not_decide_the_next_step(manager, hr_user):
    late_client = DeviceClient(UserFactory(role=Role.HR))
    employee_request = create_pending_request(manager)
    path = f"/approvals/{employee_request.id}/approve"
    DeviceClient(hr_user).post(path, {"stepOrder": 1})

    response = late_client.post(path, {"stepOrder": 1})

    assert (response.status_code, employee_request.status) == (409, "pending")


def test_later_approver_cannot_decide_early(hr_user, request_id):
    assert DeviceClient(hr_user).post(f"/approvals/{request_id}/approve", {}).status_code == 403


@pytest.mark.parametrize("role", list(Role))
def test_nobody_approves_their_own_request(role):
    requester = UserFactory(role=role)
    path = f"/approvals/{create_pending_request(requester).id}/approve"

    assert DeviceClient(requester).post(path, {}).status_code == 403


def test_comment_over_500_characters_is_refused(manager_client, request_id):
    response = manager_client.post(f"/approvals/{request_id}/reject", {"comment": "x" * 501})

    assert list(response.json["details"]["fields"]) == ["comment"]
