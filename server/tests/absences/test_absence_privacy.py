import json
from uuid import uuid4

import pytest

from staffroom.employee_requests.service import cancel_request
from tests.support.absences import get_absences, list_statuses
from tests.support.clients import DeviceClient
from tests.support.leave import (
    approve_pending_step,
    create_approved_request,
    create_pending_request,
    reject_pending_step,
)
from tests.support.push import register_phone
from tests.support.uploads import upload_file


def get_profile(user, viewer):
    return DeviceClient(viewer).get(f"/users/{user.id}").json


def test_colleague_sees_only_the_dates_of_leave(employee, colleague):
    leave = create_approved_request(employee, "2027-01-04", "2027-01-08", "sick", reason="Migraine")

    assert get_absences(colleague).json["items"] == [
        {
            "id": str(leave.id),
            "user": {"id": str(employee.id), "displayName": "Omar Haddad"},
            "category": "leave",
            "dutyLabel": None,
            "startDate": "2027-01-04",
            "endDate": "2027-01-08",
            "halfDayPart": None,
            "returnDate": "2027-01-11",
        }
    ]


def test_colleague_sees_the_type_of_duty(employee, colleague):
    create_approved_request(employee, "2027-01-04", code="remote")

    assert [status["dutyLabel"] for status in list_statuses(colleague)] == ["Remote work"]


@pytest.mark.parametrize("code", ["sick", "field"])
def test_no_response_or_event_holds_private_details(employee, employee_client, colleague, code):
    phone, attachment = register_phone(colleague), upload_file(employee_client).json
    fields = {"reason": "Migraine", "destination": "Clinic", "attachmentIds": [attachment["id"]]}

    type_id = create_approved_request(employee, "2027-01-04", code=code, **fields).type_id

    payloads = [
        get_absences(colleague).json["items"],
        list_statuses(colleague),
        get_profile(employee, colleague)["absences"],
        phone.socket.client.queue,
    ]
    private_texts = ["sick", "migraine", "clinic", "plan.pdf", attachment["id"], str(type_id)]
    assert all(payloads)
    assert [text for text in private_texts if text in json.dumps(payloads).lower()] == []
    assert phone.get_previews() == []


def test_colleague_learns_nothing_of_requests_that_were_never_approved(employee, colleague):
    phone = register_phone(colleague)

    approve_pending_step(create_pending_request(employee, "2027-01-04"))
    reject_pending_step(create_pending_request(employee, "2027-01-05"))
    cancel_request(create_pending_request(employee, "2027-01-06").id, requester=employee)

    assert get_absences(colleague).json["items"] == []
    assert list_statuses(colleague) == []
    assert get_profile(employee, colleague)["absences"] == []
    assert phone.socket.client.queue == []


def test_profile_of_an_unknown_user_is_not_found(employee_client):
    assert employee_client.get(f"/users/{uuid4()}").status_code == 404
