from datetime import date

import pytest

from staffroom.employee_requests.service import cancel_approved_request
from tests.support.leave import (
    add_calendar_exceptions,
    create_approved_request,
    create_pending_request,
)

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")


@pytest.fixture
def friday_leave(employee):
    return create_approved_request(employee, "2027-06-18")


def test_return_date_skips_the_weekend_and_a_new_holiday(friday_leave):
    add_calendar_exceptions("2027-06-21")

    assert friday_leave.return_date == date(2027, 6, 22)


def test_morning_off_returns_on_the_same_date(employee):
    employee_request = create_pending_request(employee, "2027-06-14", halfDay=True)

    assert employee_request.return_date == date(2027, 6, 14)


def test_return_date_skips_adjoining_approved_leave(employee, friday_leave):
    create_approved_request(employee, "2027-06-21", "2027-06-22", "unpaid")

    assert friday_leave.return_date == date(2027, 6, 23)


def test_return_date_ignores_pending_leave_and_duty(employee, friday_leave):
    create_pending_request(employee, "2027-06-21")
    create_approved_request(employee, "2027-06-21", code="remote")

    assert friday_leave.return_date == date(2027, 6, 21)


def test_cancelling_the_adjoining_leave_restores_the_return_date(employee, friday_leave, hr_user):
    monday_leave = create_approved_request(employee, "2027-06-21")

    cancel_approved_request(monday_leave.id, "Plans changed", actor=hr_user)

    assert friday_leave.return_date == date(2027, 6, 21)
