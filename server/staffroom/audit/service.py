from collections.abc import Mapping
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import Uuid, cast, func, insert, literal, select
from sqlalchemy.dialects.postgresql import JSONB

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
    # One statement with one parameter, which is several times faster than an insert per subject.
    document = {str(subject_id): details for subject_id, details in details_by_subject_id.items()}
    entries = func.jsonb_each(cast(to_jsonable_python(document), JSONB)).table_valued(
        "key", "value"
    )
    rows = select(
        literal(action),
        literal(actor.id if actor else None, Uuid),
        cast(entries.c.key, Uuid),
        entries.c.value,
    )
    db.session.execute(
        insert(AuditEvent).from_select(["action", "actor_id", "subject_id", "details"], rows)
    )
