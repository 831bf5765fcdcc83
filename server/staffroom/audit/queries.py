from collections.abc import Sequence
from datetime import datetime, time

from sqlalchemy import or_, select
from sqlalchemy.orm import joinedload

from staffroom.api.pagination import RowPage, fetch_page
from staffroom.audit.models import AuditEvent
from staffroom.audit.schemas import AuditQuery
from staffroom.company.queries import get_company_now
from staffroom.extensions import db


def list_audit_events(query: AuditQuery) -> RowPage:
    """List events, newest first. The dates are inclusive and in the company's time zone."""
    time_zone = get_company_now().tzinfo
    statement = select(AuditEvent).options(
        joinedload(AuditEvent.actor), joinedload(AuditEvent.subject)
    )
    if query.action:
        statement = statement.where(AuditEvent.action == query.action)
    if query.user_id:
        statement = statement.where(
            or_(AuditEvent.actor_id == query.user_id, AuditEvent.subject_id == query.user_id)
        )
    if query.start_date:
        start = datetime.combine(query.start_date, time.min, time_zone)
        statement = statement.where(AuditEvent.created_at >= start)
    if query.end_date:
        end = datetime.combine(query.end_date, time.max, time_zone)
        statement = statement.where(AuditEvent.created_at <= end)
    return fetch_page(statement, order_by=[AuditEvent.id], cursor=query.cursor, descending=True)


def list_recorded_actions() -> Sequence[str]:
    return db.session.scalars(select(AuditEvent.action).distinct()).all()
