from uuid import uuid4

import pytest

from staffroom.approvals.schemas import DecisionInput
from staffroom.approvals.service import approve_request
from staffroom.request_types.queries import get_request_type_by_code
from tests.support.factories import UserFactory
from tests.support.leave import (
    change_user,
    create_approved_request,
    create_pending_request,
    get_balance,
)

pytestmark = pytest.mark.usefixtures("fixed_clock")


def post_recording(portal, user, code="annual", **values):
    type_id = get_request_type_by_code(code).id
    data = {"user_id": user.id, "type_id": type_id, "start": "2027-06-14", **values}
    return portal.post("/portal/requests/new", data, follow_redirects=True)


def post_reassignment(portal, employee_request, approver):
    path = f"/portal/requests/{employee_request.id}/steps/1"
    return portal.post(path, {"approver_id": approver.id}, follow_redirects=True)


def post_cancellation(portal, employee_request, reason="Was ill"):
    path = f"/portal/requests/{employee_request.id}/cancel"
    return portal.post(path, {"reason": reason}, follow_redirects=True)


def test_timeline_names_who_recorded_a_request(hr_portal, employee):
    assert "Aylin Demir recorded and approved it" in post_recording(hr_portal, employee).text


@pytest.mark.parametrize("part", ["morning", "afternoon"])
def test_recorded_half_day_is_charged(hr_portal, employee, part):
    post_recording(hr_portal, employee, end="2027-06-16", half_day=part)

    assert get_balance(employee).used == 2.5


def test_form_submitted_twice_records_one_request(hr_portal, employee):
    idempotency_key = uuid4()

    first, second = (
        post_recording(hr_portal, employee, "remote", idempotency_key=idempotency_key)
        for _ in range(2)
    )

    assert first.history[0].location == second.history[0].location


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"start": ""}, "Fill in this field."),
        ({"start": "2026-06-01"}, "Choose a day at most 60 days ago."),
        ({"start": "2027-06-12"}, "They don’t work on any of these days."),
        ({"end": "2027-06-11"}, "Choose the first day or a later one."),
        ({"end": "2027-08-31"}, "Their balance is too low."),
        ({"code": "field"}, "This type needs a destination."),
        ({"code": "out_of_town", "half_day": "morning"}, "This type has no half days."),
    ],
)
def test_refused_recording_keeps_the_typed_text(hr_portal, employee, values, expected_message):
    page = post_recording(hr_portal, employee, reason="Called at 8", **values).text

    assert expected_message in page
    assert "Called at 8" in page


def test_own_request_cannot_be_recorded(hr_portal, hr_user):
    assert "Send your own requests from the app." in post_recording(hr_portal, hr_user).text


def test_recording_form_preselects_the_linked_user(hr_portal, employee):
    assert "Omar Haddad" in hr_portal.get(f"/portal/requests/new?user_id={employee.id}").text


def test_reassigned_step_waits_for_the_new_approver(hr_portal, employee):
    approver = UserFactory(display_name="Jonas Berg")

    response = post_reassignment(hr_portal, create_pending_request(employee), approver)

    assert "Waiting for Jonas Berg" in response.text


def test_step_cannot_go_to_the_requester(hr_portal, employee):
    response = post_reassignment(hr_portal, create_pending_request(employee), employee)

    assert "nobody decides their own request" in response.text


def test_decided_step_cannot_be_reassigned(hr_portal, employee, admin):
    response = post_reassignment(hr_portal, create_approved_request(employee), admin)

    assert "Already decided" in response.text


def test_cancellation_returns_the_days(hr_portal, employee):
    post_cancellation(hr_portal, create_approved_request(employee))

    assert get_balance(employee).remaining == 20


def test_timeline_shows_the_cancellation_reason_as_text(hr_portal, employee):
    response = post_cancellation(hr_portal, create_approved_request(employee), "<b>Ill</b>")

    assert "&lt;b&gt;Ill&lt;/b&gt;" in response.text


def test_timeline_names_the_delegate_and_the_approver(hr_portal, hr_user, employee, manager):
    change_user(manager, manager_id=hr_user.id)
    create_approved_request(manager, "2027-01-04")
    employee_request = create_pending_request(employee, code="sick")

    approve_request(employee_request.id, DecisionInput(), approver=hr_user)

    response = hr_portal.get(f"/portal/requests/{employee_request.id}")
    assert "Aylin Demir approved for Maya Chen" in response.text


def test_cancellation_needs_a_reason(hr_portal, employee):
    employee_request = create_approved_request(employee)

    response = post_cancellation(hr_portal, employee_request, " ")

    assert (response.status_code, employee_request.status) == (422, "approved")


def test_hr_cannot_cancel_their_own_request(hr_portal, hr_user, admin):
    assert post_cancellation(hr_portal, create_approved_request(hr_user)).status_code == 403
