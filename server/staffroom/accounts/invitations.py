"""Delivers password links: an invitation to a user without a password, a reset to the others."""

from collections.abc import Sequence

from sqlalchemy import update

from staffroom.accounts.locking import lock_accounts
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
from staffroom.audit.service import record_audit_events
from staffroom.clock import get_utc_now
from staffroom.database import equals_any
from staffroom.errors import ForbiddenError
from staffroom.extensions import db
from staffroom.mail_queue.service import dispatch_mails, queue_mails
from staffroom.mailing import is_mail_configured
from staffroom.threads import run_in_thread


def mail_password_links(users: Sequence[User], *, actor: User) -> None:
    record_password_links(users, actor)
    mails = queue_mails(mail_password_link, [user.id for user in users])
    db.session.commit()
    dispatch_mails(mails)


def issue_password_links(users: Sequence[User], *, actor: User | None) -> list[PasswordLink]:
    """Return the links to `actor`. Each one gives control of its account."""
    if not has_admin_rights(actor):
        raise ForbiddenError("Only an administrator sees a password link")
    record_password_links(users, actor)
    db.session.commit()
    return create_password_links(users)


@run_in_thread
def create_password_links(users: Sequence[User]) -> list[PasswordLink]:
    return [create_password_link(user) for user in users]


def request_password_reset(email: str) -> None:
    """Mail a link if `email` has an active account, without revealing whether it has."""
    user = find_user_by_email(email)
    if user and user.is_active and is_mail_configured():
        mails = queue_mails(mail_password_link, [user.id])
        db.session.commit()
        dispatch_mails(mails)


def record_password_links(users: Sequence[User], actor: User | None) -> None:
    for user in users:
        check_user_active(user)
    invitee_ids = [user.id for user in users if not user.password_hash]
    registered_ids = [user.id for user in users if user.password_hash]

    lock_accounts()
    db.session.execute(
        update(User)
        .where(equals_any(User.id, invitee_ids))
        .values(invitation_expires_at=get_utc_now() + INVITATION_LIFETIME)
    )
    record_audit_events("user.invited", {key: {} for key in invitee_ids}, actor=actor)
    record_audit_events(
        "user.password_link_issued", {key: {} for key in registered_ids}, actor=actor
    )
