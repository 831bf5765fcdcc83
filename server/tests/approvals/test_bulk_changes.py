"""One change of an account, or one run of a job, concerns many requests."""

import pytest

from staffroom.approvals.tasks import notify_deciders
from tests.support.absences import parse_company_time
from tests.support.factories import UserFactory
from tests.support.leave import change_user, create_pending_request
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
