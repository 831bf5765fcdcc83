import pytest

from staffroom.approvals.tasks import notify_deciders
from tests.support.absences import parse_company_time, update_leave_settings
from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory
from tests.support.leave import (
    approve_pending_step,
    create_approved_request,
    create_pending_request,
)
from tests.support.push import list_titles, register_phone

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")

APPROVAL_TITLE = "Omar Haddad needs your approval"


def test_new_step_notifies_the_delegate_instead(manager_leave, employee, manager, delegate):
    phones = [register_phone(delegate), register_phone(manager)]

    create_pending_request(employee)

    assert [list_titles(phone) for phone in phones] == [[APPROVAL_TITLE], []]


def test_approver_on_leave_is_notified_when_nobody_else_can_decide(
    manager_leave, employee, manager
):
    update_leave_settings(manager, delegateId=employee.id)
    phone = register_phone(manager)

    create_pending_request(employee)

    assert list_titles(phone) == [APPROVAL_TITLE]


@pytest.mark.parametrize(("time", "expected_titles"), [("00:15", []), ("09:00", [APPROVAL_TITLE])])
def test_start_of_the_leave_notifies_the_delegate_once_in_the_morning(
    employee, manager, delegate, fixed_clock, time, expected_titles
):
    create_approved_request(manager, "2027-01-05")
    create_pending_request(employee)
    phone = register_phone(delegate)

    fixed_clock.move_to(parse_company_time(f"2027-01-05T{time}"))
    notify_deciders()
    notify_deciders()

    assert list_titles(phone) == expected_titles


def test_delegate_chosen_during_the_leave_is_notified_at_once(manager_leave, employee, manager):
    create_pending_request(employee)
    chosen_delegate = UserFactory()
    phone = register_phone(chosen_delegate)

    update_leave_settings(manager, delegateId=chosen_delegate.id)

    assert list_titles(phone) == [APPROVAL_TITLE]


def test_delegate_gets_events_only_until_their_step_is_decided(manager_leave, employee, delegate):
    employee_request = create_pending_request(employee)
    socket = DeviceClient(delegate).connect_socket()

    approve_pending_step(approve_pending_step(employee_request))

    assert [event["status"] for event in socket.get_payloads("request.updated")] == ["pending"]
