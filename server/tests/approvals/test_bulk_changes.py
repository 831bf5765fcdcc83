"""One change of an account, or one run of a job, concerns many requests."""

import pytest

from staffroom.accounts.models import Role
from staffroom.approvals.tasks import notify_deciders
from staffroom.extensions import db
from tests.support.absences import parse_company_time
from tests.support.audit import list_audit_events
from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory
from tests.support.leave import (
    approve_pending_step,
    change_user,
    create_approved_request,
    create_pending_request,
)
from tests.support.push import list_titles, register_phone

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")

MONDAYS = ["2027-05-03", "2027-05-10", "2027-05-17", "2027-05-24", "2027-05-31", "2027-06-07"]


@pytest.fixture
def six_requests(employee, hr_user):
    return [create_pending_request(employee, day) for day in MONDAYS]


@pytest.mark.parametrize(
    ("request_count", "expected_titles"),
    [(5, ["Omar Haddad needs your approval"] * 5), (6, ["6 requests need your approval"])],
)
def test_more_than_five_new_steps_give_one_notification(employee, request_count, expected_titles):
    for day in MONDAYS[:request_count]:
        create_pending_request(employee, day)
    new_manager = UserFactory()
    phone = register_phone(new_manager)

    change_user(employee, manager_id=new_manager.id)

    assert list_titles(phone) == expected_titles


@pytest.mark.usefixtures("six_requests")
def test_reminders_are_summarized_only_for_the_decider_of_many(fixed_clock, manager):
    other_manager = UserFactory()
    create_pending_request(UserFactory(display_name="Li Wei", manager_id=other_manager.id))
    phones = [register_phone(manager), register_phone(other_manager)]
    fixed_clock.move_to(parse_company_time("2027-01-07T09:00"))

    notify_deciders()

    assert [list_titles(phone) for phone in phones] == [
        ["6 requests need your approval"],
        ["Li Wei is still waiting for your decision"],
    ]


@pytest.mark.usefixtures("six_requests")
def test_change_of_more_than_five_requests_gives_one_event(employee, manager_client):
    socket = manager_client.connect_socket()

    change_user(employee, manager_id=UserFactory().id)

    assert socket.get_payloads("requests.invalidated") == [{}]
    assert socket.get_payloads("request.updated") == []


@pytest.mark.parametrize(
    ("pending_count", "expected_titles"),
    [(0, []), (1, ["1 request needs your approval"]), (2, ["2 requests need your approval"])],
)
def test_new_hr_user_is_notified_once(six_requests, pending_count, expected_titles):
    for employee_request in six_requests[:pending_count]:
        approve_pending_step(employee_request)
    user = UserFactory()
    phone = register_phone(user)

    change_user(user, role=Role.HR)
    notify_deciders()

    assert list_titles(phone) == expected_titles


def test_new_hr_user_on_leave_is_not_notified(employee):
    approve_pending_step(create_pending_request(employee))
    user = UserFactory()
    create_approved_request(user, "2027-01-04")
    phone = register_phone(user)

    change_user(user, role=Role.HR)

    assert list_titles(phone) == []


def test_new_hr_user_does_not_join_after_approving_an_earlier_step(employee, manager, hr_user):
    employee_request = approve_pending_step(create_pending_request(employee))

    change_user(manager, role=Role.HR)
    other_hr_user = UserFactory(role=Role.HR)

    db.session.expire_all()
    assert set(employee_request.pending_step.candidate_ids) == {hr_user.id, other_hr_user.id}


def test_former_hr_user_leaves_the_step(employee, hr_user):
    other_hr_user = UserFactory(role=Role.HR)
    step = approve_pending_step(create_pending_request(employee)).pending_step

    change_user(other_hr_user, role=Role.EMPLOYEE)

    db.session.expire_all()
    assert step.candidate_ids == step.notified_ids == [hr_user.id]


@pytest.mark.usefixtures("six_requests")
def test_new_hr_user_adds_no_audit_event_for_a_step():
    UserFactory(role=Role.HR)

    assert list_audit_events("request.reassigned") == []


@pytest.mark.usefixtures("six_requests")
def test_new_hr_user_causes_no_event_for_a_requester(employee_client):
    socket = employee_client.connect_socket()

    UserFactory(role=Role.HR)

    assert socket.get_payloads("requests.invalidated") == []


def test_delegate_of_a_user_who_leaves_hr_gets_an_event(employee):
    delegate = UserFactory()
    absent_hr_user = UserFactory(role=Role.HR, manager_id=delegate.id)
    create_approved_request(absent_hr_user, "2027-01-04", code="sick")
    approve_pending_step(create_pending_request(employee))
    socket = DeviceClient(delegate).connect_socket()

    change_user(absent_hr_user, role=Role.EMPLOYEE)

    assert len(socket.get_payloads("request.updated")) == 1
