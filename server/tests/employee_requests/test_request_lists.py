from urllib.parse import quote

import pytest

from tests.support.leave import create_pending_request, reject_pending_step
from tests.support.statements import count_statements

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")


def list_reasons(response):
    return [item["reason"] for item in response.json["items"]]


def test_own_requests_are_paged_newest_first(employee, employee_client):
    for index in range(22):
        create_pending_request(employee, code="remote", reason=str(index))
    cursor = employee_client.get("/requests").json["nextCursor"]

    assert list_reasons(employee_client.get(f"/requests?cursor={quote(cursor)}")) == ["1", "0"]


def test_status_filter_selects_own_requests(employee, employee_client):
    reject_pending_step(create_pending_request(employee, reason="First"))
    create_pending_request(employee, reason="Second")

    assert list_reasons(employee_client.get("/requests?status=rejected")) == ["First"]


@pytest.mark.parametrize("path", ["/requests", "/request-form", "/balance"])
def test_statement_count_does_not_grow_with_the_requests(employee, employee_client, path):
    create_pending_request(employee, "2027-06-14")
    expected_count = count_statements(lambda: employee_client.get(path))

    for day in range(15, 19):
        create_pending_request(employee, f"2027-06-{day}", code="excused")

    assert count_statements(lambda: employee_client.get(path)) == expected_count


def test_form_has_the_allowed_date_range(employee_client):
    form = employee_client.get("/request-form").json

    assert (form["earliestDate"], form["latestDate"]) == ("2026-11-05", "2028-12-31")


def test_form_names_who_will_approve(employee_client):
    route = employee_client.get("/request-form").json["types"][0]["route"]

    assert [(step["role"], step["candidates"][0]["displayName"]) for step in route] == [
        ("manager", "Maya Chen"),
        ("hr", "Aylin Demir"),
    ]


def test_form_has_a_balance_for_each_year_that_can_be_requested(employee_client):
    balances = employee_client.get("/request-form").json["balances"]

    assert [item["year"] for item in balances if item["isAnnual"]] == [2026, 2027, 2028]


def test_form_lists_only_requests_that_occupy_their_dates(employee, employee_client):
    reject_pending_step(create_pending_request(employee, "2027-06-14"))
    create_pending_request(employee, "2027-06-15")

    booked_requests = employee_client.get("/request-form").json["bookedRequests"]

    assert [item["start"] for item in booked_requests] == ["2027-06-15T09:00:00"]
