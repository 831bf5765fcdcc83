import pytest

from staffroom.employee_requests.service import record_request
from staffroom.errors import RequestOverlapError, ValidationFailedError
from tests.support.audit import list_audit_events
from tests.support.leave import build_request_input, create_pending_request, get_balance

pytestmark = pytest.mark.usefixtures("fixed_clock")


def test_recorded_request_is_approved_by_the_actor(employee, hr_user):
    employee_request = record_request(employee.id, build_request_input(), actor=hr_user)

    assert (employee_request.status, employee_request.approver_ids) == ("approved", {hr_user.id})


def test_recording_twice_charges_the_balance_once(employee, hr_user):
    request_input = build_request_input()

    for _ in range(2):
        record_request(employee.id, request_input, actor=hr_user)

    assert get_balance(employee).used == 1


def test_recording_is_audited(employee, hr_user):
    record_request(employee.id, build_request_input(), actor=hr_user)

    [event] = list_audit_events("request.recorded")
    assert (event.actor, event.subject) == (hr_user, employee)


def test_recorded_request_is_checked_like_a_submitted_one(employee, hr_user):
    create_pending_request(employee)

    with pytest.raises(RequestOverlapError):
        record_request(employee.id, build_request_input(), actor=hr_user)


def test_administrator_cannot_record_their_own_request(admin):
    with pytest.raises(ValidationFailedError, match="their own request"):
        record_request(admin.id, build_request_input(), actor=admin)
