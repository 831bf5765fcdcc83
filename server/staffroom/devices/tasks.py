from celery import shared_task

from staffroom.devices.replay_protection import delete_expired_nonces


@shared_task
def prune_nonces() -> None:
    delete_expired_nonces()
