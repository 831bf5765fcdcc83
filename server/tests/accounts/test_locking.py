from functools import partial
from threading import Event
from uuid import UUID

import pytest
from sqlalchemy import text

from dev.processes import wait_until
from staffroom.accounts.invitations import issue_password_links
from staffroom.accounts.invitees import list_invitees
from staffroom.accounts.locking import lock_users
from staffroom.accounts.queries import get_user
from staffroom.accounts.schemas import UserInput
from staffroom.accounts.service import deactivate_user, get_user_for_update, update_user
from staffroom.accounts.storage import store_new_users
from staffroom.calendars.schemas import CalendarInput
from staffroom.calendars.service import create_calendar
from staffroom.employee_requests.locking import get_request_for_update
from staffroom.errors import ValidationFailedError
from staffroom.extensions import db
from staffroom.request_types.schemas import RequestTypeInput
from staffroom.request_types.service import create_request_type
from tests.support.concurrency import run_concurrently
from tests.support.leave import (
    add_calendar_exceptions,
    approve_pending_step,
    create_pending_request,
)

IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


@pytest.mark.usefixtures("fixed_clock")
def test_deactivation_and_calendar_change_do_not_deadlock(manager, hr_user):
    manager_id, requester_id = manager.id, UUID(int=1)
    requester_input = UserInput(
        email="omar@acme.example", display_name="Omar", manager_id=manager_id
    )
    store_new_users({requester_id: requester_input}, actor=None)
    employee_request = create_pending_request(get_user(requester_id), code="sick")
    is_manager_locked = Event()

    def deactivate_manager():
        get_user_for_update(manager_id)
        is_manager_locked.set()
        wait_until(lambda: db.session.scalar(IS_BLOCKING))
        deactivate_user(manager_id, actor=None)

    def add_holiday():
        is_manager_locked.wait()
        add_calendar_exceptions("2027-06-14")

    run_concurrently(deactivate_manager, add_holiday)

    db.session.expire_all()
    assert (employee_request.steps[0].candidate_ids, employee_request.days) == ([hr_user.id], 0)


@pytest.mark.usefixtures("fixed_clock", "hr_user")
def test_email_change_and_decision_do_not_deadlock(manager, employee):
    manager_id, request_id = manager.id, create_pending_request(employee).id
    is_requester_locked = Event()

    def approve_step():
        employee_request = get_request_for_update(request_id)
        is_requester_locked.set()
        wait_until(lambda: db.session.scalar(IS_BLOCKING))
        return approve_pending_step(employee_request).steps[0].state

    def change_manager():
        is_requester_locked.wait()
        user_input = UserInput(email="maya@acme.example", display_name="Maya", role="hr")
        return update_user(manager_id, user_input, actor=None).email

    assert run_concurrently(approve_step, change_manager) == ["approved", "maya@acme.example"]


def test_bulk_invitation_and_change_of_many_users_do_not_deadlock(manager, employee):
    first_id, second_id = sorted([manager.id, employee.id])
    is_second_user_locked = Event()

    def lock_in_reverse_order():
        lock_users([second_id])
        is_second_user_locked.set()
        wait_until(lambda: db.session.scalar(IS_BLOCKING))
        lock_users([first_id])

    def invite_users():
        is_second_user_locked.wait()
        return len(issue_password_links(list_invitees(), actor=None))

    assert run_concurrently(lock_in_reverse_order, invite_users) == [None, 2]


@pytest.mark.parametrize(
    "create",
    [
        partial(create_calendar, CalendarInput(name="Night", working_weekdays={1}), actor=None),
        partial(
            create_request_type,
            RequestTypeInput(code="study", category="leave", label="Study leave", route=[]),
            actor=None,
        ),
    ],
    ids=["calendar", "request type"],
)
def test_second_of_two_concurrent_creations_is_refused(create):
    with pytest.raises(ValidationFailedError, match="exists"):
        run_concurrently(create, create)
