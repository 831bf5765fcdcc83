from datetime import date

import pytest

from staffroom.errors import InsufficientBalanceError
from tests.support.factories import UserFactory
from tests.support.leave import (
    change_request_type,
    create_approved_request,
    create_pending_request,
    get_balance,
    list_ledger_entries,
    reject_pending_step,
    set_working_weekdays,
)

pytestmark = pytest.mark.usefixtures("hr_user")


@pytest.fixture(autouse=True)
def start_in_2026(fixed_clock):
    fixed_clock.move_to(date(2026, 11, 2))


def set_15_day_policy(max_carry_over_days, carry_over_expiry_month):
    set_working_weekdays(range(1, 8))
    accrual = {
        "annual_days": 15,
        "max_carry_over_days": max_carry_over_days,
        "carry_over_expiry_month": carry_over_expiry_month,
    }
    change_request_type("annual", accrual=accrual)


def test_unused_days_above_the_cap_are_not_carried(employee, fixed_clock):
    set_15_day_policy(max_carry_over_days=10, carry_over_expiry_month=None)

    fixed_clock.move_to(date(2027, 1, 1))

    balance = get_balance(employee)
    assert (balance.unused_carry_over_days, balance.entitlement) == (10, 25)


@pytest.mark.parametrize(
    ("approved_ranges", "today", "used", "expired", "remaining"),
    [
        pytest.param([], date(2027, 4, 1), 0, 15, 15, id="nothing taken"),
        pytest.param([("2027-03-15", "2027-04-03")], date(2027, 4, 4), 20, 0, 10, id="across"),
        pytest.param([("2027-04-01", "2027-04-04")], date(2027, 4, 4), 4, 15, 11, id="after"),
        pytest.param([("2027-03-28", "2027-03-31")], date(2027, 4, 1), 4, 11, 15, id="before"),
        pytest.param([], date(2027, 3, 31), 0, 0, 30, id="last valid date"),
    ],
)
def test_only_unused_carried_days_expire(
    employee, fixed_clock, approved_ranges, today, used, expired, remaining
):
    set_15_day_policy(max_carry_over_days=None, carry_over_expiry_month=3)
    fixed_clock.move_to(date(2027, 1, 1))
    for dates in approved_ranges:
        create_approved_request(employee, *dates)

    fixed_clock.move_to(today)

    balance = get_balance(employee)
    assert (balance.entitlement, balance.used, balance.remaining) == (30 - expired, used, remaining)


def test_expiry_is_a_negative_adjustment_with_a_note(employee, fixed_clock):
    fixed_clock.move_to(date(2027, 4, 1))

    assert [(entry.kind, entry.days, entry.note) for entry in list_ledger_entries(employee)] == [
        ("carryover", 5, "Carried over from 2026"),
        ("accrual", 20, "Yearly allowance"),
        ("adjustment", -5, "Carried-over days expired"),
    ]


def test_balance_shows_the_unused_carried_days_and_their_expiry(employee, fixed_clock):
    fixed_clock.move_to(date(2027, 1, 9))

    create_approved_request(employee, "2027-01-04", "2027-01-06")

    balance = get_balance(employee)
    assert (balance.unused_carry_over_days, balance.carry_over_expires_on) == (2, date(2027, 3, 31))


def test_carried_days_cannot_fund_dates_after_their_expiry(employee, fixed_clock):
    fixed_clock.move_to(date(2027, 1, 4))

    with pytest.raises(InsufficientBalanceError, match="from 2027-04-01 to 2027-12-31 lacks 1"):
        create_pending_request(employee, "2027-06-07", "2027-07-05")


def test_nothing_is_carried_before_the_year_starts(employee):
    assert get_balance(employee, 2027).entitlement == 20


def test_nothing_is_carried_from_before_the_user_existed(fixed_clock):
    fixed_clock.move_to(date(2027, 1, 4))

    assert get_balance(UserFactory(hire_date="2020-01-01")).unused_carry_over_days == 0


def test_late_rejection_corrects_the_carry_over(employee, fixed_clock):
    employee_request = create_pending_request(employee, "2026-12-01", "2026-12-24")
    fixed_clock.move_to(date(2027, 1, 11))
    days_before = get_balance(employee).unused_carry_over_days

    reject_pending_step(employee_request)

    assert (days_before, get_balance(employee).unused_carry_over_days) == (2, 5)


def test_rejection_after_the_expiry_does_not_revive_carried_days(employee, fixed_clock):
    employee_request = create_pending_request(employee, "2027-03-22", "2027-03-24")
    fixed_clock.move_to(date(2027, 4, 5))

    reject_pending_step(employee_request)

    assert get_balance(employee).remaining == 20


def test_backdated_request_cannot_take_carried_days_that_are_spent(employee, fixed_clock):
    create_approved_request(employee, "2026-11-02", "2026-11-20")
    fixed_clock.move_to(date(2027, 1, 4))
    create_approved_request(employee, "2027-02-01", "2027-03-05")

    with pytest.raises(InsufficientBalanceError):
        create_pending_request(employee, "2026-12-28")
