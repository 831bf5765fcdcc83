from celery import shared_task

from staffroom.attachments.service import delete_unattached_uploads


@shared_task
def prune_uploads() -> None:
    delete_unattached_uploads()
