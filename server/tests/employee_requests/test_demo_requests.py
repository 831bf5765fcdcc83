from datetime import date

import pytest

from dev.demo.employee_requests import seed_requests
from dev.demo.people import seed_people
from tests.support.absences import get_absences, list_absent_names, list_approvals
from tests.support.clients import DeviceClient
from tests.support.messaging import get_display_names


@pytest.mark.parametrize("today", [date(2027, 3, 28), date(2027, 12, 31), date(2028, 1, 1)])
def test_two_requests_wait_for_the_demo_manager_on_any_date(fixed_clock, today):
    fixed_clock.move_to(today)
    users = seed_people(is_live=True)

    seed_requests(users, is_live=True)

    rows = DeviceClient(users["maya"]).get("/approvals").json["items"]
    assert [row["requester"]["displayName"] for row in rows] == ["Omar Haddad", "Lena Fischer"]


@pytest.mark.parametrize("today", [date(2027, 1, 4), date(2027, 3, 28), date(2028, 1, 1)])
def test_demo_has_absences_and_a_delegated_step_on_any_date(fixed_clock, today):
    fixed_clock.move_to(today)
    users = seed_people(is_live=True)

    seed_requests(users, is_live=True)

    absences = get_absences(users["maya"], today, today).json["items"]
    requesters = [row["requester"] for row in list_approvals(users["jonas"])]
    assert list_absent_names(absences) == ["Priya Nair", "Tom Okafor"]
    assert get_display_names(requesters) == ["Marek Nowak", "Emre Yıldız"]


def test_one_approval_by_the_demo_manager_starts_an_absence_on_a_saturday(fixed_clock):
    today = date(2027, 1, 9)
    fixed_clock.move_to(today)
    users = seed_people(is_live=True)
    seed_requests(users, is_live=True)
    request_id = list_approvals(users["maya"])[-1]["id"]

    DeviceClient(users["maya"]).post(f"/approvals/{request_id}/approve", {})

    absences = get_absences(users["maya"], today, today).json["items"]
    assert "Lena Fischer" in list_absent_names(absences)
