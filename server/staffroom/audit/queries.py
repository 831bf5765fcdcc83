from collections.abc import Iterable, Sequence
from datetime import datetime, time
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import joinedload

from staffroom.accounts.directory import list_users_by_id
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
    # Steps from each action to the next in the index, whereas DISTINCT would read the whole log.
    first_action = select(func.min(AuditEvent.action).label("action"))
    actions = first_action.cte(recursive=True)
    next_action = first_action.where(AuditEvent.action > actions.c.action).scalar_subquery()
    has_action = actions.c.action.is_not(None)
    all_actions = actions.union_all(select(next_action).where(has_action))
    return [action for action in db.session.scalars(select(all_actions.c.action)) if action]


def get_member_names(events: Iterable[AuditEvent]) -> dict[str, str]:
    """Return the display name of each ID in the `user_ids` details of `events`."""
    user_ids = {UUID(user_id) for event in events for user_id in event.details.get("user_ids", [])}
    return {str(user.id): user.display_name for user in list_users_by_id(user_ids)}
