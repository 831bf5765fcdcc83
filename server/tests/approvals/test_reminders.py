"""Each step is pending since Monday 4 January at 13:00."""

import pytest

from staffroom.approvals.tasks import notify_deciders
from tests.support.absences import parse_company_time
from tests.support.leave import (
    add_calendar_exceptions,
    approve_pending_step,
    create_pending_request,
)
from tests.support.push import list_titles, register_phone

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")

REMINDER_TITLE = "Omar Haddad is still waiting for your decision"


@pytest.fixture
def pending_request(employee):
    return create_pending_request(employee)


@pytest.fixture
def phone(pending_request, manager):
    return register_phone(manager)


@pytest.fixture
def run_job_at(fixed_clock):
    def run_job(*local_times):
        for local_time in local_times:
            fixed_clock.move_to(parse_company_time(local_time))
            notify_deciders()

    return run_job


@pytest.mark.parametrize(
    ("local_time", "expected_count"),
    [
        pytest.param("2027-01-06T12:45", 0, id="before two working days"),
        pytest.param("2027-01-06T13:15", 1, id="after two working days"),
        pytest.param("2027-01-07T03:00", 0, id="at night"),
        pytest.param("2027-01-09T10:00", 0, id="on a Saturday"),
    ],
)
def test_reminder_is_sent_in_working_time(phone, run_job_at, local_time, expected_count):
    run_job_at(local_time)

    assert list_titles(phone) == [REMINDER_TITLE] * expected_count


def test_holiday_does_not_count_towards_the_delay(phone, run_job_at):
    add_calendar_exceptions("2027-01-05")

    run_job_at("2027-01-06T14:00")

    assert list_titles(phone) == []


def test_repeated_runs_send_one_reminder_a_day(phone, run_job_at):
    run_job_at("2027-01-07T09:00", "2027-01-07T09:00", "2027-01-07T17:45", "2027-01-08T09:00")

    assert list_titles(phone) == [REMINDER_TITLE] * 2


def test_decided_step_sends_no_reminder(phone, pending_request, run_job_at):
    approve_pending_step(pending_request)

    run_job_at("2027-01-07T09:00")

    assert list_titles(phone) == []


def test_delegate_is_reminded_instead_of_the_approver_on_leave(
    phone, manager_leave, delegate, run_job_at
):
    delegate_phone = register_phone(delegate)

    run_job_at("2027-01-07T09:00")

    assert list_titles(delegate_phone) == [REMINDER_TITLE]
    assert REMINDER_TITLE not in list_titles(phone)
