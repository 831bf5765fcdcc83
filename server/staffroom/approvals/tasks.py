from celery import shared_task

from staffroom.approvals.reassignment import reassign_open_steps
from staffroom.approvals.reminders import send_due_reminders
from staffroom.company.queries import get_company_now
from staffroom.employee_requests.locking import list_pending_request_ids
from staffroom.employee_requests.updates import notify_changed_deciders, publish_updates
from staffroom.extensions import db

# On the company's clock. Without it, leave that starts at midnight would wake the delegate.
NOTIFICATION_HOURS = range(9, 18)


@shared_task
def notify_deciders() -> None:
    """Notify those who can decide since a leave started or ended, and send the day's reminders."""
    company_now = get_company_now()
    if company_now.hour in NOTIFICATION_HOURS:
        send_due_reminders(company_now)
        notify_changed_deciders(list_pending_request_ids())


@shared_task
def reassign_outdated_steps() -> None:
    """Correct a request that was submitted while its approver was being replaced."""
    updates = reassign_open_steps(actor=None)
    db.session.commit()
    publish_updates(updates)
