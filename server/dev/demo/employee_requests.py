"""Submits and decides the demo requests through the services, with the clock set to the past."""

from bisect import bisect_left
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from uuid import uuid4
from zoneinfo import ZoneInfo

import holidays
import time_machine

from dev.demo.request_plans import LIVE_SERVER_PLANS, TEST_SERVER_PLANS, RequestPlan
from staffroom.accounts.models import User
from staffroom.accounts.queries import get_user
from staffroom.approvals.schemas import DecisionInput
from staffroom.approvals.service import approve_request, reject_request
from staffroom.balances.service import store_opening_carry_overs
from staffroom.calendars.models import CalendarExceptionKind
from staffroom.calendars.queries import build_work_schedule
from staffroom.calendars.schemas import CalendarExceptionInput
from staffroom.calendars.service import set_calendar_exceptions
from staffroom.company.queries import get_company, get_company_today
from staffroom.employee_requests.models import EmployeeRequest
from staffroom.employee_requests.schemas import EmployeeRequestInput
from staffroom.employee_requests.service import cancel_request, submit_request
from staffroom.request_types.queries import get_request_type_by_code

CARRY_OVER_DAYS = {"maya": 5, "omar": 0, "jonas": 4, "aylin": 2}
WORKING_DAYS_PER_WEEK = 5
FIRST_DECISION_DELAY = timedelta(hours=19, minutes=7)
NEXT_DECISION_DELAY = timedelta(hours=2, minutes=26)


def seed_requests(users: dict[str, User], *, is_live: bool) -> None:
    seed_balances(users)
    seed_holidays()
    if is_live:
        users["priya"].delegate_id = users["sofia"].id
    working_dates = list_working_dates()
    for index, plan in enumerate(LIVE_SERVER_PLANS if is_live else TEST_SERVER_PLANS):
        request_input = build_request_input(plan, working_dates)
        submitted_at = get_submission_time(plan, request_input.start.date())
        with time_machine.travel(submitted_at + timedelta(minutes=index * 5)) as clock:
            employee_request = submit_request(request_input, requester=users[plan.username])
            clock.shift(FIRST_DECISION_DELAY)
            apply_first_decision(employee_request, plan, users)
            if plan.outcome == "approved" and (step := employee_request.pending_step):
                clock.shift(NEXT_DECISION_DELAY)
                approver = get_user(step.candidate_ids[0])
                approve_request(employee_request.id, DecisionInput(), approver=approver)


def seed_balances(users: dict[str, User]) -> None:
    """Date the accounts back, so that last year has balances too."""
    last_year_start = date(get_company_today().year - 1, 1, 1)
    for user in users.values():
        creation_date = max(last_year_start, user.hire_date or last_year_start)
        user.created_at = datetime.combine(creation_date, time(8), UTC)
    days_by_user_id = {users[name].id: Decimal(days) for name, days in CARRY_OVER_DAYS.items()}
    store_opening_carry_overs(days_by_user_id, actor=None)


def seed_holidays() -> None:
    year = get_company_today().year
    names_by_date = holidays.country_holidays(
        "DE", years=range(year - 1, year + 2), language="en_US"
    )
    exceptions = [
        CalendarExceptionInput(date=day, kind=CalendarExceptionKind.HOLIDAY, name=name)
        for day, name in names_by_date.items()
    ]
    set_calendar_exceptions(get_company().default_calendar_id, exceptions, actor=None)


def list_working_dates() -> list[date]:
    today, schedule = get_company_today(), build_work_schedule(get_company().default_calendar)
    dates = (today + timedelta(days=offset) for offset in range(-365, 365))
    return [day for day in dates if schedule.get_working_parts(day)]


def build_request_input(plan: RequestPlan, working_dates: list[date]) -> EmployeeRequestInput:
    start_index = bisect_left(working_dates, get_company_today()) + plan.start_offset
    if plan.day_count % WORKING_DAYS_PER_WEEK == 0:
        monday = working_dates[start_index] - timedelta(days=working_dates[start_index].weekday())
        start_index = bisect_left(working_dates, monday)
    start_date = get_company_today() if plan.starts_today else working_dates[start_index]
    end_date = working_dates[start_index + plan.day_count - 1]
    return EmployeeRequestInput(
        idempotency_key=uuid4(),
        type_id=get_request_type_by_code(plan.type_code).id,
        start=datetime.combine(start_date, time(9)),
        end=datetime.combine(end_date, time(13 if plan.half_day else 17)),
        half_day=plan.half_day,
        reason=plan.reason,
        destination=plan.destination,
    )


def get_submission_time(plan: RequestPlan, start_date: date) -> datetime:
    """Return an instant that leaves room for the plan's decisions before today."""
    latest_date = get_company_today() - timedelta(days=1 if plan.outcome == "pending" else 2)
    submission_date = min(start_date - timedelta(days=plan.notice_days), latest_date)
    local_time = datetime.combine(submission_date, time(14, 5), ZoneInfo(get_company().time_zone))
    return local_time.astimezone(UTC)


def apply_first_decision(
    employee_request: EmployeeRequest, plan: RequestPlan, users: dict[str, User]
) -> None:
    manager = get_user(employee_request.steps[0].candidate_ids[0])
    approver = users[plan.delegate_username] if plan.delegate_username else manager
    decision = DecisionInput(comment=plan.comment)
    match plan.outcome:
        case "approved" | "with_hr":
            approve_request(employee_request.id, decision, approver=approver)
        case "rejected":
            reject_request(employee_request.id, decision, approver=approver)
        case "cancelled":
            cancel_request(employee_request.id, requester=employee_request.requester)
