from staffroom.accounts.models import User
from staffroom.accounts.queries import find_user_by_email
from staffroom.accounts.schemas import UserInput
from staffroom.audit.service import record_audit_event
from staffroom.errors import ValidationFailedError
from staffroom.extensions import db


def create_user(user_input: UserInput, *, actor: User | None) -> User:
    if find_user_by_email(user_input.email):
        raise ValidationFailedError(
            f"A user with email={user_input.email!r} exists", field="email", reason="email_taken"
        )

    user = User(**dict(user_input))
    db.session.add(user)
    record_audit_event("user.created", actor=actor, subject=user, role=user.role)
    db.session.commit()
    return user
