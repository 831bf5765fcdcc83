"""Signed links that set a password. Setting one changes the fingerprint, so each works once."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt

from staffroom.accounts.models import User
from staffroom.clock import get_utc_now
from staffroom.context import get_settings
from staffroom.devices.access_tokens import ALGORITHM, load_token_key
from staffroom.errors import NotFoundError
from staffroom.extensions import db

INVITATION_LIFETIME = timedelta(days=7)
RESET_LIFETIME = timedelta(hours=1)
AUDIENCE = "staffroom-password"


class PasswordLinkInvalidError(NotFoundError):
    pass


@dataclass(frozen=True)
class PasswordLink:
    user: User
    url: str
    expires_at: datetime


def get_link_lifetime(user: User) -> timedelta:
    return RESET_LIFETIME if user.password_hash else INVITATION_LIFETIME


def create_password_link(user: User) -> PasswordLink:
    expires_at = get_utc_now() + get_link_lifetime(user)
    claims = {
        "sub": user.id.hex,
        "aud": AUDIENCE,
        "exp": expires_at,
        "jti": derive_fingerprint(user),
    }
    token = jwt.encode(claims, load_token_key(), ALGORITHM)
    return PasswordLink(user, f"{get_settings().base_url}/portal/set-password/{token}", expires_at)


def get_link_user_for_update(token: str) -> User:
    try:
        claims = jwt.decode(token, load_token_key(), [ALGORITHM], audience=AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise PasswordLinkInvalidError(f"Invalid password link: {error}") from error
    user = db.session.get(
        User, UUID(claims["sub"]), with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None or not user.is_active or claims["jti"] != derive_fingerprint(user):
        raise PasswordLinkInvalidError("The account changed after the password link was issued")
    return user


def derive_fingerprint(user: User) -> str:
    """Include the email, so that correcting an address invalidates the links sent to it."""
    return hashlib.sha256(f"{user.credential_version}:{user.email}".encode()).hexdigest()[:16]
