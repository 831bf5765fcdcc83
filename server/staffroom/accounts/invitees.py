"""Selects the recipients of a bulk invitation."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, func, select

from staffroom.accounts.directory import build_portal_status
from staffroom.accounts.models import User
from staffroom.extensions import db
from staffroom.mailing import is_mail_configured


def list_invitees() -> Sequence[User]:
    return db.session.scalars(select(User).where(is_invitee()).order_by(User.display_name)).all()


def count_invitees() -> int:
    return db.session.execute(select(func.count()).where(is_invitee())).scalar_one()


def is_invitee() -> ColumnElement[bool]:
    # Without mail, an issued link was only displayed, and may not have reached its user.
    statuses = ["uninvited"] if is_mail_configured() else ["uninvited", "invited"]
    return build_portal_status().in_(statuses)
