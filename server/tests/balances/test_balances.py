import pytest

from staffroom.balances.history_query import load_history
from staffroom.errors import InsufficientBalanceError
from tests.support.leave import (
    add_calendar_exceptions,
    build_request_body,
    change_request_type,
    create_approved_request,
    create_pending_request,
    get_balance,
    reject_pending_step,
    set_working_weekdays,
)

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")


def test_new_user_has_the_default_balances(employee_client):
    balances = employee_client.get("/balance").json["items"]

    assert [(item["type"]["code"], item["remaining"]) for item in balances] == [
        ("annual", 20),
        ("excused", 5),
    ]


def test_approved_and_pending_days_are_totalled_separately(employee):
    set_working_weekdays(range(1, 7))
    change_request_type("annual", accrual={"annual_days": 30})
    create_approved_request(employee, "2027-02-08", "2027-02-11")
    create_pending_request(employee, "2027-02-12")

    balance = get_balance(employee)

    assert (balance.used, balance.pending, balance.remaining) == (4, 1, 25)


def test_used_days_are_split_at_month_boundaries(employee):
    add_calendar_exceptions("2028-05-02")
    annual_request = create_approved_request(
        employee, "2028-04-27", "2028-05-04", halfDay=True, halfDayPart="afternoon"
    )
    create_approved_request(employee, "2028-05-12", "2028-05-15")
    create_approved_request(employee, "2028-05-26", "2028-06-02")
    create_approved_request(employee, "2028-05-18", code="sick")
    create_pending_request(employee, "2028-05-24")

    charges = load_history(employee.id, annual_request.type_id).charges

    used_days = {charge.month_start.month: charge.days for charge in charges if charge.is_approved}
    assert used_days == {4: 1.5, 5: 9, 6: 2}


def test_request_across_new_year_charges_each_date_to_its_year(employee_client):
    response = employee_client.post("/requests", build_request_body("2027-12-29", "2028-01-04"))

    assert response.json["balancesAfter"] == [
        {"year": 2027, "remaining": 17},
        {"year": 2028, "remaining": 18},
    ]


def test_next_year_does_not_fund_the_dates_of_this_year(employee):
    create_pending_request(employee, "2027-06-07", "2027-07-02")

    with pytest.raises(InsufficientBalanceError):
        create_pending_request(employee, "2027-12-31", "2028-01-04")


def test_rejection_returns_the_days(employee):
    reject_pending_step(create_pending_request(employee))

    assert get_balance(employee).remaining == 20


def test_request_over_the_balance_is_refused(employee_client):
    set_working_weekdays(range(1, 7))
    change_request_type("annual", accrual={"annual_days": 2})

    response = employee_client.post("/requests", build_request_body("2027-01-04", "2027-01-06"))

    assert (response.status_code, response.json["code"]) == (422, "insufficient_balance")
    assert response.json["details"] == {"year": 2027, "missingDays": 1}


def test_balance_can_fall_to_the_negative_limit(employee_client):
    change_request_type("annual", accrual={"annual_days": 1, "max_negative_days": 5})
    ranges = [("2027-10-11", "2027-10-15"), ("2027-10-18", "2027-10-22"), ("2027-10-25",)]

    responses = [employee_client.post("/requests", build_request_body(*dates)) for dates in ranges]

    assert [response.status_code for response in responses] == [200, 422, 200]


def test_ledger_lists_the_accrual_period_and_taken_ranges(employee, employee_client):
    create_approved_request(employee, "2027-01-04", "2027-01-06")
    create_pending_request(employee, "2027-02-15")

    entries = employee_client.get("/annual-ledger?year=2027").json["items"]

    assert [(item["kind"], item["date"], item["endDate"], item["days"]) for item in entries] == [
        ("accrual", "2027-01-01", "2027-12-31", 20),
        ("taken", "2027-01-04", "2027-01-06", -3),
    ]


@pytest.mark.parametrize("path", ["/balance", "/annual-ledger"])
@pytest.mark.parametrize("year", ["0", "10000", "next"])
def test_invalid_year_is_refused(employee_client, path, year):
    assert employee_client.get(f"{path}?year={year}").status_code == 422
