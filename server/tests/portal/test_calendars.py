import pytest

from staffroom.accounts.service import deactivate_user
from staffroom.calendars.queries import find_calendar_by_name
from staffroom.calendars.schemas import CalendarInput
from staffroom.calendars.service import create_calendar
from staffroom.extensions import db
from tests.support.calendars import get_stored_kinds
from tests.support.factories import UserFactory
from tests.support.leave import add_calendar_exceptions, create_pending_request

pytestmark = pytest.mark.usefixtures("fixed_clock")


@pytest.fixture
def part_time_calendar():
    return create_calendar(CalendarInput(name="Part time", working_weekdays={1, 2}), actor=None)


def test_hr_creates_a_calendar(hr_portal):
    hr_portal.post("/portal/calendars/new", {"name": "Dubai", "working_weekdays": ["7", "1"]})

    assert "Mon, Sun" in hr_portal.get("/portal/calendars").text


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"name": "Default", "working_weekdays": "1"}, "A calendar with this name already exists."),
        ({"name": "Dubai"}, "Choose at least one day."),
    ],
)
def test_invalid_change_is_refused(hr_portal, part_time_calendar, values, expected_message):
    response = hr_portal.post(f"/portal/calendars/{part_time_calendar.id}", values)

    assert response.status_code == 422
    assert expected_message in response.text


def test_hr_changes_the_name_and_weekdays(hr_portal, part_time_calendar):
    values = {"name": "Fridays", "working_weekdays": "5"}

    hr_portal.post(f"/portal/calendars/{part_time_calendar.id}", values)

    db.session.refresh(part_time_calendar)
    assert (part_time_calendar.name, part_time_calendar.working_weekdays) == ("Fridays", [5])


def test_new_default_recounts_pending_requests(hr_portal, employee, part_time_calendar):
    employee_request = create_pending_request(employee, "2027-06-14", "2027-06-18")

    hr_portal.post(f"/portal/calendars/{part_time_calendar.id}/default")

    db.session.refresh(employee_request)
    assert employee_request.days == 2


def test_calendar_of_only_deactivated_users_is_deleted(hr_portal, part_time_calendar):
    deactivate_user(UserFactory(calendar_id=part_time_calendar.id).id, actor=None)

    hr_portal.post(f"/portal/calendars/{part_time_calendar.id}/delete")

    assert find_calendar_by_name("Part time") is None


def test_calendar_of_an_active_user_is_not_deleted(hr_portal, part_time_calendar):
    UserFactory(calendar_id=part_time_calendar.id)

    hr_portal.post(f"/portal/calendars/{part_time_calendar.id}/delete")

    assert "This calendar is in use." in hr_portal.get("/portal/calendars").text
    assert find_calendar_by_name("Part time") is not None


def test_page_lists_the_dates_of_the_selected_year(hr_portal, calendar_path):
    add_calendar_exceptions("2027-05-03", "2028-05-01")

    page = hr_portal.get(f"{calendar_path}?year=2028").text

    assert "2027-05-03" not in page
    assert "2028-05-01" in page


def test_hr_adds_a_date(hr_portal, calendar_path):
    values = {"date": "2028-12-24", "name": "Christmas Eve", "kind": "half_day"}

    response = hr_portal.post(f"{calendar_path}/dates/new", values)

    assert get_stored_kinds() == {"2028-12-24": "half_day"}
    assert response.location == f"{calendar_path}?year=2028"


def test_hr_removes_a_date(hr_portal, calendar_path):
    add_calendar_exceptions("2027-05-03", "2027-05-04")

    hr_portal.post(f"{calendar_path}/dates/remove", {"date": "2027-05-03"})

    assert get_stored_kinds() == {"2027-05-04": "holiday"}
