import pytest

from staffroom.employee_requests.service import cancel_approved_request
from staffroom.errors import AlreadyDecidedError, ForbiddenError, ValidationFailedError
from tests.support.audit import list_audit_events
from tests.support.leave import (
    approve_pending_step,
    create_approved_request,
    create_pending_request,
    get_balance,
)

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")


def test_cancellation_skips_the_open_steps(employee, employee_client):
    employee_request = approve_pending_step(create_pending_request(employee))

    response = employee_client.post(f"/requests/{employee_request.id}/cancel")

    assert response.json["status"] == "cancelled"
    assert [step["state"] for step in response.json["steps"]] == ["approved", "skipped"]


def test_requester_cannot_cancel_an_approved_request(employee, employee_client):
    response = employee_client.post(f"/requests/{create_approved_request(employee).id}/cancel")

    assert (response.status_code, response.json["code"]) == (409, "already_decided")


def test_approver_cannot_cancel_for_the_requester(employee, manager_client):
    response = manager_client.post(f"/requests/{create_pending_request(employee).id}/cancel")

    assert response.status_code == 403


def test_hr_cancellation_returns_the_days(employee, hr_user):
    cancel_approved_request(create_approved_request(employee).id, "Was ill", actor=hr_user)

    assert get_balance(employee).remaining == 20


def test_requester_sees_who_cancelled_and_why(employee, employee_client, hr_user):
    cancel_approved_request(create_approved_request(employee).id, "Was ill", actor=hr_user)

    [row] = employee_client.get("/requests").json["items"]
    assert row["cancelledBy"]["displayName"] == "Aylin Demir"
    assert row["cancellationReason"] == "Was ill"


def test_hr_cancellation_is_audited(employee, hr_user):
    cancel_approved_request(create_approved_request(employee).id, "Was ill", actor=hr_user)

    [event] = list_audit_events("request.cancelled")
    assert (event.actor, event.subject, event.details["reason"]) == (hr_user, employee, "Was ill")


def test_hr_cancellation_needs_a_reason(employee, hr_user):
    employee_request = create_approved_request(employee)

    with pytest.raises(ValidationFailedError, match="reason is empty"):
        cancel_approved_request(employee_request.id, "  ", actor=hr_user)


def test_hr_cancellation_needs_an_approved_request(employee, hr_user):
    employee_request = create_pending_request(employee)

    with pytest.raises(AlreadyDecidedError):
        cancel_approved_request(employee_request.id, "Was ill", actor=hr_user)


@pytest.mark.usefixtures("admin")
def test_hr_user_cannot_cancel_their_own_approved_request(hr_user):
    employee_request = create_approved_request(hr_user)

    with pytest.raises(ForbiddenError):
        cancel_approved_request(employee_request.id, "Was ill", actor=hr_user)


def test_repeated_cancellation_succeeds_and_is_audited_once(employee, employee_client):
    path = f"/requests/{create_pending_request(employee).id}/cancel"
    employee_client.post(path)

    assert employee_client.post(path).status_code == 200
    assert len(list_audit_events("request.cancelled")) == 1
