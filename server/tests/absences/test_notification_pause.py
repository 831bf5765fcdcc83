import pytest

from staffroom.devices.service import revoke_device
from tests.support.absences import parse_company_time, update_leave_settings
from tests.support.clients import DeviceClient
from tests.support.leave import create_approved_request, create_pending_request, reject_pending_step
from tests.support.messaging import open_dm, send_message
from tests.support.push import PushClient, list_titles, register_phone


def is_notified_of_message(recipient, author):
    phone, author_client = register_phone(recipient), DeviceClient(author)
    send_message(author_client, open_dm(author_client, recipient).json["id"])
    return bool(phone.get_previews())


@pytest.mark.parametrize(
    ("half_day_part", "local_time", "expected"),
    [
        (None, "2027-01-04T23:59", True),
        (None, "2027-01-05T00:00", False),
        (None, "2027-01-05T23:59", False),
        (None, "2027-01-06T00:00", True),
        ("morning", "2027-01-05T12:59", False),
        ("morning", "2027-01-05T13:00", True),
        ("afternoon", "2027-01-05T12:59", True),
        ("afternoon", "2027-01-05T13:00", False),
    ],
)
def test_pause_follows_the_company_clock(
    employee, manager, fixed_clock, half_day_part, local_time, expected
):
    create_approved_request(
        employee, "2027-01-05", halfDay=bool(half_day_part), halfDayPart=half_day_part
    )

    fixed_clock.move_to(parse_company_time(local_time))

    assert is_notified_of_message(employee, manager) is expected


def test_setting_turns_the_pause_off(employee, manager):
    create_approved_request(employee, "2027-01-04")

    update_leave_settings(employee, pausesNotifications=False)

    assert is_notified_of_message(employee, manager)


def test_only_the_own_approved_leave_pauses(employee, manager):
    create_approved_request(employee, "2027-01-04", code="remote")
    create_pending_request(employee, "2027-01-04")
    create_approved_request(manager, "2027-01-04")

    assert is_notified_of_message(employee, manager)


def test_outcome_of_an_own_request_arrives_during_the_pause(employee):
    create_approved_request(employee, "2027-01-04")
    phone = register_phone(employee)

    reject_pending_step(create_pending_request(employee))

    assert list_titles(phone) == ["Your request was rejected"]


def test_revocation_arrives_during_the_pause(employee, employee_client):
    create_approved_request(employee, "2027-01-04")
    phone = PushClient(employee_client)

    revoke_device(employee_client.device_id, actor=None)

    assert [preview["type"] for preview in phone.get_previews()] == ["revocation"]
