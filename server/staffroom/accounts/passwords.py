"""Portal passwords, stored as Argon2id hashes."""

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from staffroom.accounts.models import User
from staffroom.accounts.queries import find_user_by_email
from staffroom.accounts.schemas import NewPasswordInput, PasswordChangeInput, SignInInput
from staffroom.audit.service import record_audit_event
from staffroom.errors import ValidationFailedError
from staffroom.extensions import db
from staffroom.threads import ThreadRunner
from staffroom.transactions import end_read_transaction

hasher = PasswordHasher()
run_in_hasher_thread = ThreadRunner()


def authenticate_user(credentials: SignInInput) -> User:
    user = find_user_by_email(credentials.email)
    password_hash = user.password_hash if user and user.is_active else None
    # Otherwise a burst of sign-ins would hold every pooled connection while it waits to hash.
    end_read_transaction()
    is_match = verify_password(password_hash, credentials.password)
    if not (user and password_hash and is_match):
        raise ValidationFailedError(
            "email and password match no active user", field="password", reason="sign_in_failed"
        )

    if hasher.check_needs_rehash(password_hash):
        user.password_hash = hash_password(credentials.password)
        db.session.commit()
    return user


def set_password(user: User, password_input: NewPasswordInput) -> None:
    """Store the password, which ends the user's portal sessions and invalidates their links."""
    user.password_hash = hash_password(password_input.new_password)
    user.credential_version += 1
    record_audit_event("user.password_set", actor=user, subject=user)
    db.session.commit()


def change_password(user: User, password_input: PasswordChangeInput) -> None:
    if not verify_password(user.password_hash, password_input.current_password):
        raise ValidationFailedError(
            "current_password does not match", field="currentPassword", reason="password_incorrect"
        )
    set_password(user, password_input)


@run_in_hasher_thread
def hash_password(password: str) -> str:
    return hasher.hash(password)


@run_in_hasher_thread
def verify_password(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        # Takes as long as a verification, so that the response time does not reveal accounts.
        hasher.hash(password)
        return False
    try:
        return hasher.verify(password_hash, password)
    except VerifyMismatchError:
        return False
