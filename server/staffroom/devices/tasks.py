from uuid import UUID

from celery import shared_task

from staffroom.devices.models import Device
from staffroom.devices.replay_protection import delete_expired_nonces
from staffroom.extensions import db
from staffroom.mail_queue.service import create_mail_task
from staffroom.mailing import send_mail


@shared_task
def prune_nonces() -> None:
    delete_expired_nonces()


@create_mail_task
def mail_enrollment_notice(device_id: UUID) -> None:
    device = db.session.get_one(Device, device_id)
    subject = "A phone was added to your Staffroom account"
    send_mail(device.user, subject, "enrollment_notice", device=device)
