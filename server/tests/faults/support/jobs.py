from datetime import timedelta

from sqlalchemy import func, select, update

from dev.processes import wait_until
from staffroom.devices.enrollment import issue_enrollment_code
from staffroom.extensions import db
from staffroom.mail_queue.models import PendingMail
from staffroom.notifications.models import PendingNotification

NOTICE_SUBJECT = "A phone was added to your Staffroom account"


def enqueue_enrollment_notice(client):
    code = issue_enrollment_code(client.user, actor=None).code
    assert client.enroll_new_key(code).status_code == 200


def skip_retry_delay():
    """Move every retry two minutes earlier, as if that time had passed."""
    for column in (PendingNotification.retry_at, PendingMail.due_at):
        db.session.execute(update(column.class_).values({column: column - timedelta(minutes=2)}))
    db.session.commit()


def wait_for_delivery():
    wait_until(lambda: db.session.scalar(select(func.count(PendingNotification.id))) == 0)


def wait_for_mails(installation):
    """Return the subject of each sent mail, once none is pending."""
    wait_until(lambda: db.session.scalar(select(func.count(PendingMail.id))) == 0)
    return installation.mail_server.subjects


def wait_for_notifications(push_client):
    """Return the body of each notification of `push_client`, once none is pending."""
    wait_until(push_client.get_previews)
    wait_for_delivery()
    return [preview["body"] for preview in push_client.get_previews()]
