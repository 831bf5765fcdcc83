from datetime import date

import pytest

from staffroom.errors import RequestOverlapError
from tests.support.leave import (
    build_request_body,
    create_approved_request,
    create_pending_request,
    reject_pending_step,
)

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")

MORNING = {"halfDay": True, "halfDayPart": "morning"}
AFTERNOON = {"halfDay": True, "halfDayPart": "afternoon"}


def test_morning_conflicts_with_the_same_morning(employee):
    create_pending_request(employee, "2027-04-08", **MORNING)

    with pytest.raises(RequestOverlapError):
        create_pending_request(employee, "2027-04-08", **MORNING)


def test_morning_leaves_the_afternoon_free(employee):
    create_pending_request(employee, "2027-04-08", **MORNING)

    assert create_pending_request(employee, "2027-04-08", **AFTERNOON).days == 0.5


def test_half_day_conflicts_with_a_full_day_today(employee, fixed_clock):
    fixed_clock.move_to(date(2027, 6, 25))
    create_pending_request(employee, "2027-06-25")

    with pytest.raises(RequestOverlapError):
        create_pending_request(employee, "2027-06-25", **MORNING)


def test_same_range_conflicts_while_the_first_is_pending(employee):
    create_pending_request(employee, "2027-01-12", "2027-01-16")

    with pytest.raises(RequestOverlapError):
        create_pending_request(employee, "2027-01-12", "2027-01-16")


def test_conflict_names_the_request_and_the_first_shared_date(employee, employee_client):
    sick_leave = create_approved_request(employee, "2027-06-16", "2027-06-17", "sick")

    response = employee_client.post("/requests", build_request_body("2027-06-14", "2027-06-18"))

    assert response.json["code"] == "request_overlap"
    assert response.json["details"] == {"requestId": str(sick_leave.id), "date": "2027-06-16"}


def test_rejected_leave_frees_its_dates(employee):
    reject_pending_step(create_pending_request(employee))

    assert create_pending_request(employee).status == "pending"


@pytest.mark.parametrize(
    ("first_code", "second_code"), [("remote", "sick"), ("sick", "remote"), ("remote", "remote")]
)
def test_overlap_with_duty_is_accepted(employee, first_code, second_code):
    create_approved_request(employee, code=first_code)

    assert create_pending_request(employee, code=second_code).status == "pending"
