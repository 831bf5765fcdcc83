"""Reminds the deciders of a step that has waited two working days, once a day."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from staffroom.absences.expressions import IS_ON_LEAVE
from staffroom.accounts.locking import lock_users
from staffroom.accounts.models import User
from staffroom.approvals.deciders import find_deciders, load_absent_candidates
from staffroom.approvals.models import ApprovalStep
from staffroom.calendars.day_counting import WorkSchedule
from staffroom.calendars.queries import get_work_schedules
from staffroom.employee_requests.locking import list_pending_request_ids, load_pending_steps
from staffroom.employee_requests.models import EmployeeRequest
from staffroom.employee_requests.notifications import (
    Notification,
    dispatch_notifications,
    queue_notifications,
)
from staffroom.employee_requests.previews import build_reminder_preview
from staffroom.extensions import db

REMINDER_DELAY_DAYS = 2


class Reminder(NamedTuple):
    employee_request: EmployeeRequest
    step: ApprovalStep
    recipient_ids: list[UUID]


def send_due_reminders(company_now: datetime) -> None:
    requester_ids = {item.employee_request.requester_id for item in list_due_reminders(company_now)}
    if not requester_ids:
        return

    # The first pass only selects whom to lock; another run can remind until the lock is held.
    lock_users(requester_ids)
    notifications = []
    for employee_request, step, recipient_ids in list_due_reminders(company_now):
        if employee_request.requester_id in requester_ids:
            step.reminded_on = company_now.date()
            step.notified_ids = sorted({*step.notified_ids, *recipient_ids})
            preview = build_reminder_preview(employee_request)
            notifications.append(Notification(preview, set(recipient_ids)))
    id_sets = queue_notifications(notifications)
    db.session.commit()
    dispatch_notifications(id_sets)


def list_due_reminders(company_now: datetime) -> list[Reminder]:
    request_ids = list_pending_request_ids(
        ApprovalStep.pending_since <= company_now - timedelta(days=REMINDER_DELAY_DAYS),
        ApprovalStep.reminded_on.is_distinct_from(company_now.date()),
    )
    steps = load_pending_steps(request_ids)
    absent_candidates = load_absent_candidates(steps)
    absent_ids = set(db.session.scalars(select(User.id).where(IS_ON_LEAVE)))
    present_ids = {item: set(find_deciders(item, absent_candidates)) - absent_ids for item in steps}
    schedules = get_work_schedules(set().union(*present_ids.values()))

    reminders = []
    for employee_request, step in steps.items():
        recipient_ids = [
            user_id
            for user_id in present_ids[employee_request]
            if step.pending_since and is_due(step.pending_since, company_now, schedules[user_id])
        ]
        if recipient_ids:
            reminders.append(Reminder(employee_request, step, recipient_ids))
    return reminders


def is_due(pending_since: datetime, company_now: datetime, schedule: WorkSchedule) -> bool:
    """Whether today is a working day of `schedule`, and the delay has passed in working days."""
    start_date = pending_since.astimezone(company_now.tzinfo).date()
    elapsed_day_count = (company_now - pending_since).days
    dates = [start_date + timedelta(days=offset + 1) for offset in range(elapsed_day_count)]
    working_day_count = sum(1 for day in dates if schedule.get_working_parts(day))
    is_working_today = bool(schedule.get_working_parts(company_now.date()))
    return is_working_today and working_day_count >= REMINDER_DELAY_DAYS
