from celery import shared_task

from staffroom.approvals.reassignment import reassign_open_steps
from staffroom.employee_requests.updates import publish_updates
from staffroom.extensions import db


@shared_task
def reassign_outdated_steps() -> None:
    """Correct a request that was submitted while its approver was being replaced."""
    updates = reassign_open_steps(actor=None)
    db.session.commit()
    publish_updates(updates)
