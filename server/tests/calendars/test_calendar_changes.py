from datetime import date

import pytest
from pydantic import ValidationError

from staffroom.calendars.schemas import CalendarInput
from staffroom.calendars.service import create_calendar, remove_calendar_exceptions
from staffroom.errors import ValidationFailedError
from tests.support.audit import list_audit_events
from tests.support.clients import DeviceClient
from tests.support.leave import (
    add_calendar_exceptions,
    change_user,
    create_approved_request,
    create_pending_request,
    get_balance,
    set_working_weekdays,
)

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")


@pytest.fixture
def part_time_calendar():
    return create_calendar(CalendarInput(name="Part-time", working_weekdays={1, 2, 3}), actor=None)


def test_calendar_lists_weekdays_and_exceptions(employee_client):
    add_calendar_exceptions("2027-12-24", kind="half_day")

    assert employee_client.get("/calendar").json == {
        "name": "Default",
        "workingWeekdays": [1, 2, 3, 4, 5],
        "exceptions": [{"date": "2027-12-24", "kind": "half_day", "name": "Festival"}],
        "today": "2027-01-04",
        "timeZone": "Europe/Berlin",
    }


def test_today_is_in_the_company_time_zone(employee, fixed_clock):
    fixed_clock.move_to("2027-12-31T23:30:00+00:00")

    assert DeviceClient(employee).get("/calendar").json["today"] == "2028-01-01"


def test_user_with_an_own_calendar_gets_that_one(employee, employee_client, part_time_calendar):
    change_user(employee, calendar_id=part_time_calendar.id)

    assert employee_client.get("/calendar").json["workingWeekdays"] == [1, 2, 3]


@pytest.mark.parametrize("create_request", [create_pending_request, create_approved_request])
def test_new_holiday_recounts_a_future_request(employee, create_request):
    employee_request = create_request(employee, "2027-12-06", "2027-12-10")

    add_calendar_exceptions("2027-12-07")

    assert (employee_request.days, get_balance(employee).remaining) == (4, 16)


def test_removed_holiday_recounts_a_request(employee, company):
    add_calendar_exceptions("2027-12-07")
    employee_request = create_pending_request(employee, "2027-12-06", "2027-12-10")

    remove_calendar_exceptions(company.default_calendar_id, [date(2027, 12, 7)], actor=None)

    assert employee_request.days == 5


def test_recount_keeps_the_past_dates_of_an_approved_request(employee, fixed_clock):
    employee_request = create_approved_request(employee, "2027-06-14", "2027-06-18")
    fixed_clock.move_to(date(2027, 6, 16))

    set_working_weekdays([3])

    assert [row.days for row in employee_request.day_rows] == [1, 1, 1, 0, 0]


def test_recount_leaves_users_of_another_calendar_alone(employee, part_time_calendar):
    change_user(employee, calendar_id=part_time_calendar.id)
    employee_request = create_pending_request(employee, "2027-06-14")

    add_calendar_exceptions("2027-06-14")

    assert employee_request.days == 1


def test_assigning_a_calendar_recounts_the_requests_of_the_user(employee, part_time_calendar):
    employee_request = create_pending_request(employee, "2027-06-14", "2027-06-18")

    change_user(employee, calendar_id=part_time_calendar.id)

    assert employee_request.days == 3


def test_recount_publishes_only_changed_requests(employee, employee_client):
    changed_request = create_pending_request(employee, "2027-06-14", "2027-06-18")
    create_pending_request(employee, "2027-08-02")
    socket = employee_client.connect_socket()

    add_calendar_exceptions("2027-06-15")

    [event] = socket.get_payloads("request.updated")
    assert event["requestId"] == str(changed_request.id)


def test_exception_replaces_one_of_the_same_date(company):
    add_calendar_exceptions("2027-12-24")

    add_calendar_exceptions("2027-12-24", "2027-12-24", kind="half_day")

    assert [exception.kind for exception in company.default_calendar.exceptions] == ["half_day"]


def test_setting_exceptions_is_audited():
    add_calendar_exceptions("2027-12-24", "2027-12-31")

    [event] = list_audit_events("calendar.dates_set")
    assert event.details == {"name": "Default", "date_count": 2}


def test_duplicate_calendar_name_is_refused():
    with pytest.raises(ValidationFailedError, match="name='Default' exists"):
        create_calendar(CalendarInput(name="Default", working_weekdays={1}), actor=None)


@pytest.mark.parametrize("working_weekdays", [[], [0], [8]])
def test_invalid_working_week_is_refused(working_weekdays):
    with pytest.raises(ValidationError):
        CalendarInput(name="Site", working_weekdays=working_weekdays)
