from datetime import date

import pytest

from tests.support.leave import (
    add_calendar_exceptions,
    change_request_type,
    create_pending_request,
    set_working_weekdays,
)

pytestmark = pytest.mark.usefixtures("fixed_clock")

FIVE_DAY_WEEK = range(1, 6)
SIX_DAY_WEEK = range(1, 7)
SEVEN_DAY_WEEK = range(1, 8)


@pytest.fixture
def create_duty(employee):
    return lambda *dates, **fields: create_pending_request(
        employee, *dates, code="remote", **fields
    )


@pytest.mark.parametrize(
    ("weekdays", "start_date", "end_date", "expected_days"),
    [
        pytest.param(FIVE_DAY_WEEK, "2027-06-14", "2027-06-20", 5, id="monday to sunday"),
        pytest.param(FIVE_DAY_WEEK, "2027-01-13", "2027-01-13", 1, id="one wednesday"),
        pytest.param(FIVE_DAY_WEEK, "2027-01-13", "2027-01-20", 6, id="two wednesdays"),
        pytest.param(FIVE_DAY_WEEK, "2027-03-26", "2027-03-29", 2, id="daylight saving change"),
        pytest.param(FIVE_DAY_WEEK, "2027-06-19", "2027-06-20", 0, id="weekend"),
        pytest.param(SIX_DAY_WEEK, "2027-02-07", "2027-02-10", 3, id="starts on the rest day"),
    ],
)
def test_only_working_weekdays_count(create_duty, weekdays, start_date, end_date, expected_days):
    set_working_weekdays(weekdays)

    assert create_duty(start_date, end_date).days == expected_days


@pytest.mark.parametrize(
    "time_zone",
    ["UTC", "Pacific/Midway", "America/Los_Angeles", "Asia/Taipei", "Pacific/Kiritimati"],
)
@pytest.mark.parametrize(("end_date", "expected_days"), [("2027-01-13", 1), ("2027-01-20", 6)])
def test_time_zone_does_not_change_the_count(
    create_duty, company, time_zone, end_date, expected_days
):
    company.time_zone = time_zone

    assert create_duty("2027-01-13", end_date).days == expected_days


def test_times_of_day_do_not_change_the_count(create_duty):
    assert create_duty(start="2027-06-14T23:30:00", end="2027-06-15T00:15:00").days == 2


def test_range_of_holidays_has_zero_days(create_duty):
    add_calendar_exceptions(*(date(2027, 11, day) for day in range(15, 20)))

    assert create_duty("2027-11-15", "2027-11-19").days == 0


def test_working_day_exception_counts_on_a_weekend(create_duty):
    add_calendar_exceptions("2027-06-19", kind="working_day")

    assert create_duty("2027-06-19", "2027-06-20").days == 1


def test_full_day_on_a_half_working_date_counts_half(create_duty):
    add_calendar_exceptions("2027-10-15", kind="half_day")

    assert create_duty("2027-10-15").days == 0.5


def test_afternoon_of_a_half_working_date_counts_zero(create_duty):
    add_calendar_exceptions("2027-10-15", kind="half_day")

    assert create_duty("2027-10-15", halfDay=True, halfDayPart="afternoon").days == 0


def test_month_with_four_half_saturdays_has_24_days(create_duty):
    set_working_weekdays(SIX_DAY_WEEK)
    add_calendar_exceptions("2027-04-03", "2027-04-10", "2027-04-17", "2027-04-24", kind="half_day")

    assert create_duty("2027-04-01", "2027-04-30").days == 24


def test_type_can_count_calendar_days(create_duty):
    set_working_weekdays(SIX_DAY_WEEK)
    change_request_type("remote", counts_calendar_days=True)

    assert create_duty("2027-02-07", "2027-02-10").days == 4


@pytest.mark.parametrize(
    ("start_date", "end_date", "part", "expected_days"),
    [("2027-03-10", "2027-03-10", "morning", 0.5), ("2027-03-23", "2027-04-02", "afternoon", 10.5)],
)
def test_half_day_subtracts_half(create_duty, start_date, end_date, part, expected_days):
    set_working_weekdays(SEVEN_DAY_WEEK)

    assert create_duty(start_date, end_date, halfDay=True, halfDayPart=part).days == expected_days


@pytest.mark.parametrize(
    ("part", "expected_days"), [(None, [1, 0.5]), ("morning", [1, 0.5]), ("afternoon", [0.5, 1])]
)
def test_half_day_part_selects_the_last_or_first_date(create_duty, part, expected_days):
    duty = create_duty("2027-06-14", "2027-06-15", halfDay=True, halfDayPart=part)

    assert [row.days for row in duty.day_rows] == expected_days
