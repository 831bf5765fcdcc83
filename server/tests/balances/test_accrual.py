from datetime import date
from decimal import Decimal

import pytest

from staffroom.balances.accrual import AccrualMethod, list_accruals
from staffroom.errors import InsufficientBalanceError
from tests.support.factories import UserFactory
from tests.support.leave import change_request_type, create_pending_request, get_balance

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")


@pytest.fixture
def monthly_accrual():
    change_request_type("annual", accrual={"method": "monthly", "annual_days": 12})


@pytest.mark.parametrize(
    ("method", "annual_days", "hire_date", "today", "expected_entitlement"),
    [
        pytest.param("yearly", 20, None, date(2027, 7, 20), "20", id="no hire date"),
        pytest.param("yearly", 20, "2020-04-01", date(2027, 7, 20), "20", id="hired years ago"),
        pytest.param("yearly", 20, "2027-04-01", date(2027, 7, 20), "15", id="hired in april"),
        pytest.param("yearly", 20, "2027-09-01", date(2027, 7, 20), "6.5", id="not yet started"),
        pytest.param("yearly", 20, "2028-02-01", date(2027, 7, 20), "0", id="starts next year"),
        pytest.param("monthly", 12, "2027-03-15", date(2027, 5, 16), "2.55", id="partial month"),
        pytest.param("monthly", 19, "2027-01-01", date(2028, 12, 31), "19", id="indivisible"),
    ],
)
def test_entitlement_follows_the_accrual_method(
    fixed_clock, method, annual_days, hire_date, today, expected_entitlement
):
    change_request_type("annual", accrual={"method": method, "annual_days": annual_days})
    user = UserFactory(hire_date=hire_date)

    fixed_clock.move_to(today)

    assert get_balance(user, today.year).entitlement == Decimal(expected_entitlement)


@pytest.mark.parametrize("annual_days", ["0.05", "14", "20", "22.5", "26"])
def test_twelve_months_sum_to_the_allowance(annual_days):
    accruals = list_accruals(AccrualMethod.MONTHLY, Decimal(annual_days), 2027, hire_date=None)

    assert sum(accrual.days for accrual in accruals) == Decimal(annual_days)


@pytest.mark.usefixtures("monthly_accrual")
def test_request_can_use_what_will_have_accrued_by_its_dates(employee):
    assert create_pending_request(employee, "2027-05-03", "2027-05-07").days == 5


@pytest.mark.usefixtures("monthly_accrual")
def test_request_cannot_use_what_accrues_after_its_dates(employee):
    with pytest.raises(InsufficientBalanceError):
        create_pending_request(employee, "2027-04-05", "2027-04-09")


@pytest.mark.usefixtures("monthly_accrual")
def test_request_cannot_take_the_days_that_a_later_request_needs(employee):
    create_pending_request(employee, "2027-05-03", "2027-05-07")

    with pytest.raises(InsufficientBalanceError):
        create_pending_request(employee, "2027-02-01")


@pytest.mark.usefixtures("monthly_accrual")
def test_balance_after_a_request_includes_what_accrues_until_then(employee, manager_client):
    create_pending_request(employee, "2027-05-03", "2027-05-04")

    [row] = manager_client.get("/approvals").json["items"]
    assert row["balancesAfter"] == [{"year": 2027, "remaining": 3}]


def test_january_can_be_booked_in_december(employee, fixed_clock):
    create_pending_request(employee, "2027-06-07", "2027-07-02")
    fixed_clock.move_to(date(2027, 12, 15))

    create_pending_request(employee, "2028-01-10", "2028-01-14")

    assert get_balance(employee, 2028).remaining == 15
