import pytest

from staffroom.employee_requests.service import cancel_approved_request, cancel_request
from tests.support.factories import UserFactory
from tests.support.leave import (
    approve_pending_step,
    build_request_body,
    change_user,
    create_approved_request,
    create_pending_request,
    reject_pending_step,
)
from tests.support.push import list_titles, register_phone

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")


def test_submission_notifies_the_first_approver(employee, manager):
    phone = register_phone(manager)

    employee_request = create_pending_request(employee, "2027-01-18", "2027-01-29")

    assert phone.get_previews() == [
        {
            "type": "approval",
            "title": "Omar Haddad needs your approval",
            "body": "Annual leave · 18 Jan – 29 Jan · 10 days",
            "requestId": str(employee_request.id),
        }
    ]


def test_repeated_submission_notifies_once(employee_client, manager):
    phone, body = register_phone(manager), build_request_body()

    for _ in range(2):
        employee_client.post("/requests", body)

    assert len(phone.get_previews()) == 1


def test_later_approver_is_notified_when_the_step_becomes_theirs(employee, hr_user):
    phone = register_phone(hr_user)
    employee_request = create_pending_request(employee)
    titles_before = list_titles(phone)

    approve_pending_step(employee_request)

    assert (titles_before, list_titles(phone)) == ([], ["Omar Haddad needs your approval"])


def test_requester_is_notified_only_of_the_final_approval(employee):
    phone = register_phone(employee)

    create_approved_request(employee)

    assert list_titles(phone) == ["Your request was approved"]


def test_requester_is_notified_of_a_rejection(employee):
    phone = register_phone(employee)

    reject_pending_step(create_pending_request(employee))

    assert list_titles(phone) == ["Your request was rejected"]


def test_requester_is_notified_of_a_cancellation_by_hr(employee, hr_user):
    employee_request = create_approved_request(employee)
    phone = register_phone(employee)

    cancel_approved_request(employee_request.id, "Was ill", actor=hr_user)

    assert list_titles(phone) == ["Your request was cancelled"]


def test_actor_is_not_notified(employee):
    phone = register_phone(employee)

    cancel_request(create_pending_request(employee).id, requester=employee)

    assert list_titles(phone) == []


def test_reassignment_notifies_only_the_new_candidate(employee, hr_user):
    approve_pending_step(create_pending_request(employee))
    promoted_user = UserFactory()
    phones = [register_phone(hr_user), register_phone(promoted_user)]

    change_user(promoted_user, role="hr")

    assert [len(phone.get_previews()) for phone in phones] == [0, 1]
