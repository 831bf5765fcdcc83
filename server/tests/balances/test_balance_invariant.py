from contextlib import suppress
from datetime import date, timedelta

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from staffroom.employee_requests.service import cancel_request
from staffroom.errors import InsufficientBalanceError, NoWorkingDaysError, RequestOverlapError
from tests.support.factories import UserFactory
from tests.support.leave import (
    approve_pending_step,
    create_pending_request,
    get_balance,
    list_ledger_entries,
    reject_pending_step,
)

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")


def cancel_own_request(employee_request):
    cancel_request(employee_request.id, requester=employee_request.requester)


def submit_drawn_request(data, user):
    start_date = data.draw(st.dates(date(2027, 3, 1), date(2027, 4, 30)))
    end_date = start_date + timedelta(days=data.draw(st.integers(0, 9)))
    part = data.draw(st.sampled_from([None, "morning", "afternoon"]))
    return create_pending_request(user, start_date, end_date, halfDay=bool(part), halfDayPart=part)


def sum_request_days(employee_requests, status):
    return sum(item.days for item in employee_requests if item.status == status)


@seed(2027)
@settings(
    max_examples=12,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(data=st.data())
def test_balance_and_ledger_agree_after_any_sequence(manager, data):
    user = UserFactory(manager_id=manager.id, annual_days=10)
    actions = [approve_pending_step, approve_pending_step, reject_pending_step, cancel_own_request]
    employee_requests = []

    for _ in range(12):
        pending_requests = [item for item in employee_requests if item.status == "pending"]
        if pending_requests and data.draw(st.booleans()):
            data.draw(st.sampled_from(actions))(data.draw(st.sampled_from(pending_requests)))
        else:
            with suppress(InsufficientBalanceError, NoWorkingDaysError, RequestOverlapError):
                employee_requests.append(submit_drawn_request(data, user))

    balance = get_balance(user)
    assert balance.used == sum_request_days(employee_requests, "approved")
    assert balance.pending == sum_request_days(employee_requests, "pending")
    assert balance.remaining == 10 - balance.used - balance.pending >= 0
    assert sum(entry.days for entry in list_ledger_entries(user)) == 10 - balance.used
