"""Brings an enrollment code to its user, as a QR code or by mail."""

import json
from collections.abc import Sequence
from io import BytesIO
from uuid import UUID

import segno
from flask_mail import Attachment

from staffroom.accounts.models import User
from staffroom.accounts.queries import get_user
from staffroom.accounts.validation import check_user_active
from staffroom.audit.service import record_audit_event
from staffroom.context import get_settings
from staffroom.devices.enrollment import DISTRIBUTED_CODE_LIFETIME, add_enrollment_code
from staffroom.extensions import db
from staffroom.mail_queue.service import create_mail_task, dispatch_mails, queue_mails
from staffroom.mailing import send_mail
from staffroom.threads import run_in_thread


def build_qr_payload(code: str) -> str:
    return json.dumps({"host": get_settings().base_url, "code": code})


@run_in_thread
def create_qr_code(code: str) -> segno.QRCode:
    # A fixed mask skips the comparison of all eight, which dominates a sheet of many codes.
    return segno.make_qr(build_qr_payload(code), error="M", mask=2)


def mail_enrollment_codes(users: Sequence[User], *, actor: User) -> None:
    for user in users:
        check_user_active(user)
        record_audit_event("enrollment_code.mailed", actor=actor, subject=user)
    mails = queue_mails(mail_enrollment_code, [user.id for user in users])
    db.session.commit()
    dispatch_mails(mails)


@create_mail_task
def mail_enrollment_code(user_id: UUID) -> None:
    issued = add_enrollment_code(get_user(user_id), DISTRIBUTED_CODE_LIFETIME)
    db.session.commit()

    image = BytesIO()
    create_qr_code(issued.code).save(image, kind="png", scale=8)
    send_mail(
        issued.user,
        "Your Staffroom enrollment code",
        "enrollment_code",
        [Attachment("enrollment-code.png", "image/png", image.getvalue(), disposition="inline")],
        code=issued.formatted_code,
        lifetime=DISTRIBUTED_CODE_LIFETIME,
    )
