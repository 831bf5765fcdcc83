import re

import pytest

from staffroom.request_types.queries import get_request_type_by_code
from tests.support.factories import UserFactory
from tests.support.leave import change_request_type, create_approved_request, get_balance
from tests.support.statements import count_statements

pytestmark = pytest.mark.usefixtures("fixed_clock")


def build_balance_path(user, last_segment=2027, code="annual"):
    return f"/portal/balances/{user.id}/{get_request_type_by_code(code).id}/{last_segment}"


def list_remaining_days(portal, query_string=""):
    page = portal.get(f"/portal/balances?{query_string}").text
    return re.findall(r'"balance-cell">\s*<span[^>]+>(.+?)<', page)


@pytest.mark.parametrize(("year", "expected_days"), [(2027, "15.5"), (2028, "20")])
def test_list_shows_the_remaining_days_of_a_year(hr_portal, employee, year, expected_days):
    create_approved_request(employee, "2027-06-14", "2027-06-18", halfDay=True)

    assert list_remaining_days(hr_portal, f"query=omar&year={year}") == [expected_days]


def test_list_shows_the_selected_type(hr_portal):
    type_id = get_request_type_by_code("excused").id

    assert list_remaining_days(hr_portal, f"type_id={type_id}") == ["5"]


def test_list_explains_that_no_type_has_a_balance(hr_portal):
    change_request_type("annual", accrual=None)
    change_request_type("excused", accrual=None)

    assert "No type has a balance" in hr_portal.get("/portal/balances").text


def test_list_uses_a_constant_number_of_statements(hr_portal):
    expected_count = count_statements(lambda: list_remaining_days(hr_portal))
    for user in UserFactory.create_batch(3):
        create_approved_request(user)

    assert count_statements(lambda: list_remaining_days(hr_portal)) == expected_count


def test_ledger_links_taken_days_to_their_request(hr_portal, employee):
    request_id = create_approved_request(employee).id

    assert f"/portal/requests/{request_id}" in hr_portal.get(build_balance_path(employee)).text


def test_adjustment_changes_only_the_year_of_its_page(hr_portal, employee):
    hr_portal.post(build_balance_path(employee, 2028), {"days": "-1,5", "reason": "Paid out"})

    assert [get_balance(employee, year).remaining for year in (2027, 2028)] == [20, 18.5]


def test_ledger_shows_the_reason_of_an_adjustment(hr_portal, employee):
    hr_portal.post(build_balance_path(employee), {"days": "2", "reason": "Ten years of service"})

    assert "Ten years of service" in hr_portal.get(build_balance_path(employee)).text


@pytest.mark.parametrize(
    ("days", "reason", "expected_message"),
    [
        ("2", "", "Fill in this field."),
        ("0", "Bonus", "Enter more or less than 0."),
        ("two", "Bonus", "Enter a number"),
        ("400", "Bonus", "Enter 366 or less."),
    ],
)
def test_invalid_adjustment_is_explained(hr_portal, employee, days, reason, expected_message):
    response = hr_portal.post(build_balance_path(employee), {"days": days, "reason": reason})

    assert expected_message in response.text


def test_hr_cannot_adjust_their_own_balance(hr_portal, hr_user):
    response = hr_portal.post(build_balance_path(hr_user), {"days": "2", "reason": "Bonus"})

    assert response.status_code == 403


def test_year_outside_the_calendar_is_refused(hr_portal, employee):
    assert hr_portal.get(build_balance_path(employee, 99999)).status_code == 400


def test_own_allowance_replaces_that_of_the_type(hr_portal, employee):
    hr_portal.post(build_balance_path(employee, "allowance", "excused"), {"annual_days": "8"})

    assert get_balance(employee, code="excused").entitlement == 8


def test_empty_allowance_returns_to_that_of_the_type(hr_portal):
    user = UserFactory(annual_days=30)

    hr_portal.post(build_balance_path(user, "allowance"), {"annual_days": ""})

    assert get_balance(user).entitlement == 20
