from celery import shared_task

from staffroom.mail_queue.service import dispatch_due_mails


@shared_task
def retry_mails() -> None:
    dispatch_due_mails()
