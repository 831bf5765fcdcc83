from sqlalchemy import select

from staffroom.audit.models import AuditEvent
from staffroom.extensions import db


def list_audit_events(action):
    statement = select(AuditEvent).where(AuditEvent.action == action).order_by(AuditEvent.id)
    return db.session.scalars(statement).all()
