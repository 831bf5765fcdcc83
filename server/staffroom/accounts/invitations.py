"""Delivers password links: an invitation to a user without a password, a reset to the others."""

from collections.abc import Sequence

from staffroom.accounts.models import User
from staffroom.accounts.password_links import (
    INVITATION_LIFETIME,
    PasswordLink,
    create_password_link,
)
from staffroom.accounts.permissions import has_admin_rights
from staffroom.accounts.queries import find_user_by_email
from staffroom.accounts.tasks import mail_password_link
from staffroom.accounts.validation import check_user_active
from staffroom.audit.service import record_audit_event
from staffroom.clock import get_utc_now
from staffroom.errors import ForbiddenError
from staffroom.extensions import db
from staffroom.mail_queue.service import dispatch_mails, queue_mails
from staffroom.mailing import is_mail_configured


def mail_password_links(users: Sequence[User], *, actor: User) -> None:
    for user in users:
        record_password_link(user, actor)
    mails = queue_mails(mail_password_link, [user.id for user in users])
    db.session.commit()
    dispatch_mails(mails)


def issue_password_links(users: Sequence[User], *, actor: User | None) -> list[PasswordLink]:
    """Return the links to `actor`. Each one gives control of its account."""
    if not has_admin_rights(actor):
        raise ForbiddenError("Only an administrator sees a password link")
    for user in users:
        record_password_link(user, actor)
    db.session.commit()
    return [create_password_link(user) for user in users]


def request_password_reset(email: str) -> None:
    """Mail a link if `email` has an active account, without revealing whether it has."""
    user = find_user_by_email(email)
    if user and user.is_active and is_mail_configured():
        mails = queue_mails(mail_password_link, [user.id])
        db.session.commit()
        dispatch_mails(mails)


def record_password_link(user: User, actor: User | None) -> None:
    check_user_active(user)
    if user.password_hash:
        record_audit_event("user.password_link_issued", actor=actor, subject=user)
    else:
        user.invitation_expires_at = get_utc_now() + INVITATION_LIFETIME
        record_audit_event("user.invited", actor=actor, subject=user)
