"""Single-use codes, and their exchange for a pending device."""

import hmac
import re
import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from staffroom.accounts.models import User
from staffroom.accounts.validation import check_user_active
from staffroom.audit.service import record_audit_event
from staffroom.clock import get_utc_now
from staffroom.context import get_settings
from staffroom.devices.models import Device, EnrollmentCode
from staffroom.devices.schemas import EnrollmentInput
from staffroom.devices.signatures import derive_verification_code
from staffroom.devices.tasks import mail_enrollment_notice
from staffroom.errors import EnrollmentCodeInvalidError
from staffroom.extensions import db
from staffroom.mail_queue.service import dispatch_mails, queue_mails
from staffroom.mailing import is_mail_configured

# Omits the look-alikes 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 10
CODE_LIFETIME = timedelta(minutes=15)
# For a code that is mailed or printed.
DISTRIBUTED_CODE_LIFETIME = timedelta(hours=72)


@dataclass(frozen=True)
class IssuedCode:
    user: User
    code: str
    expires_at: datetime

    @property
    def formatted_code(self) -> str:
        return f"{self.code[: CODE_LENGTH // 2]}-{self.code[CODE_LENGTH // 2 :]}"


def issue_enrollment_code(
    user: User, *, actor: User | None, lifetime: timedelta = CODE_LIFETIME
) -> IssuedCode:
    return issue_enrollment_codes([user], actor=actor, lifetime=lifetime)[0]


def issue_enrollment_codes(
    users: Sequence[User], *, actor: User | None, lifetime: timedelta
) -> list[IssuedCode]:
    issued_codes = [add_enrollment_code(user, lifetime) for user in users]
    for user in users:
        record_audit_event("enrollment_code.issued", actor=actor, subject=user)
    db.session.commit()
    return issued_codes


def add_enrollment_code(user: User, lifetime: timedelta) -> IssuedCode:
    """Add a new code to the caller's transaction."""
    check_user_active(user)
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    expires_at = get_utc_now() + lifetime
    db.session.add(EnrollmentCode(code_hash=hash_code(code), user=user, expires_at=expires_at))
    return IssuedCode(user, code, expires_at)


def enroll_device(enrollment: EnrollmentInput) -> Device:
    """Exchange a code for a pending device. A repeat with the same key returns the same device."""
    code = db.session.get(EnrollmentCode, hash_code(enrollment.code), with_for_update=True)
    if code and code.device and is_repeated_enrollment(code.device, enrollment):
        return code.device
    if code is None or code.device or code.expires_at <= get_utc_now() or not code.user.is_active:
        raise EnrollmentCodeInvalidError("code is unknown, expired or already used")

    code.device = Device(
        user=code.user,
        public_key_pem=enrollment.public_key_pem,
        verification_code=derive_verification_code(enrollment.public_key_pem),
        name=enrollment.device_name,
        platform=enrollment.platform,
        security_level=enrollment.security_level,
    )
    record_audit_event(
        "device.enrolled", actor=code.user, subject=code.user, device_name=code.device.name
    )
    db.session.flush()
    mails = queue_mails(mail_enrollment_notice, [code.device.id]) if is_mail_configured() else []
    db.session.commit()
    dispatch_mails(mails)
    return code.device


def is_repeated_enrollment(device: Device, enrollment: EnrollmentInput) -> bool:
    return device.public_key_pem == enrollment.public_key_pem and device.revoked_at is None


def hash_code(code: str) -> str:
    """Hash `code` without its case, spaces and hyphens. The key prevents offline guessing."""
    normalized_code = re.sub(r"[\s-]", "", code).upper()
    return hmac.digest(get_settings().secret_key.encode(), normalized_code.encode(), "sha256").hex()
