from uuid import uuid4

from staffroom.accounts.service import deactivate_user
from tests.support.absences import update_leave_settings
from tests.support.clients import DeviceClient
from tests.support.leave import create_approved_request
from tests.support.messaging import get_refusal


def get_delegate_name(user):
    return DeviceClient(user).get(f"/users/{user.id}").json["delegate"]["displayName"]


def test_defaults_are_the_pause_and_the_manager(employee_client, manager):
    assert employee_client.get("/me/leave-settings").json == {
        "pausesNotifications": True,
        "isPaused": False,
        "chosenDelegate": None,
        "defaultDelegate": {"id": str(manager.id), "displayName": "Maya Chen"},
    }


def test_pause_is_in_effect_during_leave(employee, employee_client):
    create_approved_request(employee, "2027-01-04")

    assert employee_client.get("/me/leave-settings").json["isPaused"] is True


def test_omitted_field_keeps_its_value(employee, colleague):
    update_leave_settings(employee, delegateId=colleague.id)

    update_leave_settings(employee, pausesNotifications=False)

    assert get_delegate_name(employee) == "Lena Fischer"


def test_null_restores_the_manager_as_delegate(employee, colleague):
    update_leave_settings(employee, delegateId=colleague.id)

    update_leave_settings(employee, delegateId=None)

    assert get_delegate_name(employee) == "Maya Chen"


def test_manager_replaces_a_deactivated_delegate(employee, colleague):
    update_leave_settings(employee, delegateId=colleague.id)

    deactivate_user(colleague.id, actor=None)

    assert get_delegate_name(employee) == "Maya Chen"


def test_own_id_is_refused_as_delegate(employee):
    response = update_leave_settings(employee, delegateId=employee.id)

    assert get_refusal(response) == (422, "delegate_is_self")


def test_deactivated_user_is_refused_as_delegate(employee, colleague):
    deactivate_user(colleague.id, actor=None)

    response = update_leave_settings(employee, delegateId=colleague.id)

    assert get_refusal(response) == (422, "delegate_inactive")


def test_unknown_user_is_refused_as_delegate(employee):
    response = update_leave_settings(employee, delegateId=uuid4())

    assert get_refusal(response) == (422, "delegate_unknown")
