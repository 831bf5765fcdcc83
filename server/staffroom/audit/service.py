from collections.abc import Mapping
from uuid import UUID

from pydantic_core import to_jsonable_python

from staffroom.accounts.models import User
from staffroom.audit.models import AuditEvent
from staffroom.extensions import db


def record_audit_event(
    action: str, *, actor: User | None, subject: User | None = None, **details: object
) -> None:
    """Add an event to the caller's transaction, so that it is stored only if the change is."""
    db.session.add(
        AuditEvent(action=action, actor=actor, subject=subject, details=to_jsonable_python(details))
    )


def record_audit_events(
    action: str, details_by_subject_id: Mapping[UUID, Mapping[str, object]], *, actor: User | None
) -> None:
    """Add one event for each subject to the caller's transaction."""
    db.session.add_all(
        AuditEvent(
            action=action, actor=actor, subject_id=subject_id, details=to_jsonable_python(details)
        )
        for subject_id, details in details_by_subject_id.items()
    )
