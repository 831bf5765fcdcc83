import pytest

from staffroom.employee_requests.service import cancel_approved_request
from tests.support.absences import list_statuses, parse_company_time
from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory
from tests.support.leave import (
    add_calendar_exceptions,
    change_request_type,
    create_approved_request,
)


@pytest.mark.parametrize(
    ("half_day_part", "expected_period"),
    [
        (None, ("2027-01-04T23:00:00Z", "2027-01-06T23:00:00Z")),
        ("morning", ("2027-01-04T23:00:00Z", "2027-01-06T12:00:00Z")),
        ("afternoon", ("2027-01-05T12:00:00Z", "2027-01-06T23:00:00Z")),
    ],
)
def test_status_follows_the_company_clock(employee, manager, half_day_part, expected_period):
    create_approved_request(
        employee, "2027-01-05", "2027-01-06", halfDay=bool(half_day_part), halfDayPart=half_day_part
    )

    [status] = list_statuses(manager)

    assert (status["startsAt"], status["endsAt"]) == expected_period


def test_status_follows_a_daylight_saving_change(employee, manager, fixed_clock):
    create_approved_request(employee, "2027-03-26", "2027-03-29")
    fixed_clock.move_to(parse_company_time("2027-03-26T10:00"))

    [status] = list_statuses(manager)

    assert (status["startsAt"], status["endsAt"]) == (
        "2027-03-25T23:00:00Z",
        "2027-03-29T22:00:00Z",
    )


@pytest.mark.parametrize(
    ("local_time", "expected_count"),
    [
        ("2027-01-10T23:59", 0),
        ("2027-01-11T00:01", 1),
        ("2027-01-18T23:59", 1),
        ("2027-01-19T00:00", 0),
    ],
)
def test_status_is_listed_from_a_week_ahead_to_its_end(
    employee, manager, fixed_clock, local_time, expected_count
):
    create_approved_request(employee, "2027-01-18")

    fixed_clock.move_to(parse_company_time(local_time))

    assert len(list_statuses(manager)) == expected_count


def test_return_date_skips_weekends_holidays_and_adjoining_leave(employee, manager):
    create_approved_request(employee, "2027-01-04", "2027-01-08")
    add_calendar_exceptions("2027-01-11")
    create_approved_request(employee, "2027-01-12", code="unpaid")

    [status] = list_statuses(manager)

    assert status["returnDate"] == "2027-01-13"


def test_approval_sends_the_status_to_the_whole_company(employee):
    other_user = UserFactory()
    socket = DeviceClient(other_user).connect_socket()

    create_approved_request(employee, "2027-01-04")

    assert socket.get_payloads("statuses.updated") == [
        {"userIds": [str(employee.id)], "statuses": list_statuses(other_user)}
    ]


def test_approval_of_later_dates_reaches_only_the_team(employee, colleague):
    sockets = [DeviceClient(user).connect_socket() for user in [colleague, UserFactory()]]

    create_approved_request(employee, "2027-06-14")

    assert [len(socket.get_payloads("absence.updated")) for socket in sockets] == [1, 0]
    assert [socket.get_payloads("statuses.updated") for socket in sockets] == [[], []]


def test_cancellation_removes_the_status(employee, colleague, hr_user):
    leave = create_approved_request(employee, "2027-01-04")

    cancel_approved_request(leave.id, "Plans changed", actor=hr_user)

    assert list_statuses(colleague) == []


def test_cancellation_reaches_a_colleague(employee, colleague, hr_user):
    leave = create_approved_request(employee, "2027-01-04")
    socket = DeviceClient(colleague).connect_socket()

    cancel_approved_request(leave.id, "Plans changed", actor=hr_user)

    assert socket.get_payloads("statuses.updated") == [
        {"userIds": [str(employee.id)], "statuses": []}
    ]
    assert socket.get_payloads("absence.updated") == [{"id": str(leave.id), "absence": None}]


def test_new_holiday_sends_the_later_return_date(employee, colleague):
    create_approved_request(employee, "2027-01-04")
    socket = DeviceClient(colleague).connect_socket()

    add_calendar_exceptions("2027-01-05")

    [payload] = socket.get_payloads("statuses.updated")
    assert payload["statuses"][0]["returnDate"] == "2027-01-06"


@pytest.mark.parametrize("route", [[], [{"role": "manager"}]], ids=["no step", "one step"])
def test_adjoining_leave_sends_the_later_return_date(employee, colleague, route):
    change_request_type("sick", route=route)
    first_leave = create_approved_request(employee, "2027-01-04")
    socket = DeviceClient(colleague).connect_socket()

    create_approved_request(employee, "2027-01-05", code="sick")

    absences = {event["id"]: event["absence"] for event in socket.get_payloads("absence.updated")}
    assert absences[str(first_leave.id)]["returnDate"] == "2027-01-06"
