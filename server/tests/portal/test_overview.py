import pytest

from staffroom.devices.models import DeviceStatus
from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory
from tests.support.leave import create_approved_request, create_pending_request
from tests.support.statements import count_statements

pytestmark = pytest.mark.usefixtures("fixed_clock")


def get_overview(portal):
    return portal.get("/portal/overview").text


def test_absence_shows_its_return_date(hr_portal, employee):
    create_approved_request(employee, "2027-01-04", "2027-01-08")

    assert "Back 11 Jan 2027" in get_overview(hr_portal)


def test_pending_request_is_not_an_absence(hr_portal, employee):
    create_pending_request(employee, "2027-01-04")

    assert "Nobody is away" in get_overview(hr_portal)


def test_oldest_pending_request_comes_first(hr_portal, employee):
    create_pending_request(employee, "2027-06-15")
    create_pending_request(employee, "2027-06-14")

    page = get_overview(hr_portal)

    assert page.index("15 Jun 2027") < page.index("14 Jun 2027")


def test_only_an_admin_sees_the_waiting_devices(admin_portal, hr_portal, employee):
    DeviceClient(employee, DeviceStatus.PENDING)

    assert "Pixel 9" in get_overview(admin_portal)
    assert "Pixel 9" not in get_overview(hr_portal)


def test_overview_uses_a_constant_number_of_statements(admin_portal, employee):
    create_approved_request(employee, "2027-01-04")
    create_pending_request(employee)
    expected_count = count_statements(lambda: get_overview(admin_portal))
    for user in UserFactory.create_batch(3):
        create_approved_request(user, "2027-01-04")
        create_pending_request(user)

    assert count_statements(lambda: get_overview(admin_portal)) == expected_count


def test_new_company_is_offered_the_import(admin_portal):
    assert "Import people" in get_overview(admin_portal)


@pytest.mark.usefixtures("employee_client")
def test_setup_steps_are_hidden_once_complete(admin_portal, calendar_path):
    holiday = {"date": "2027-05-01", "name": "May Day", "kind": "holiday"}

    admin_portal.post(f"{calendar_path}/dates/new", holiday)

    assert "Add your people" not in get_overview(admin_portal)


def test_admin_does_not_see_the_leave_type_of_an_absence(admin_portal, employee):
    create_approved_request(employee, "2027-01-04", code="sick")

    page = get_overview(admin_portal)

    assert ">Leave<" in page
    assert "Sick" not in page
