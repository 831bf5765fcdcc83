"""These events carry the change, because a refetch would come from every phone at once."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import any_, func, select

from staffroom.absences.expressions import IS_TEAM_MEMBER, TeamOwner
from staffroom.absences.queries import list_statuses
from staffroom.absences.schemas import AbsenceUpdatedEvent, StatusesUpdatedEvent
from staffroom.absences.statements import ABSENCES
from staffroom.accounts.models import User
from staffroom.employee_requests.models import EmployeeRequest
from staffroom.extensions import db
from staffroom.prepared_statements import bind_id_array
from staffroom.realtime.publisher import publish_batch_to_users, publish_to_users

ABSENCES_BY_ID = ABSENCES.where(EmployeeRequest.id == any_(bind_id_array("request_ids")))

TEAM_OWNER_IDS = (
    select(User.id, func.array_agg(TeamOwner.id).label("owner_ids"))
    .join_from(User, TeamOwner, IS_TEAM_MEMBER)
    .where(User.id == any_(bind_id_array("user_ids")))
    .group_by(User.id)
)


def publish_absence_changes(user_ids_by_request_id: Mapping[UUID, UUID]) -> None:
    """Report requests that are approved, or that were until their cancellation."""
    if not user_ids_by_request_id:
        return
    user_ids = set(user_ids_by_request_id.values())
    rows = db.session.execute(ABSENCES_BY_ID, {"request_ids": list(user_ids_by_request_id)})
    absences = {row.id: row for row in rows}
    owner_ids = load_team_owner_ids(user_ids)
    events = [
        (AbsenceUpdatedEvent(id=key, absence=absences.get(key)), owner_ids.get(user_id, []))
        for key, user_id in user_ids_by_request_id.items()
    ]
    publish_batch_to_users("absence.updated", events)

    statuses = list_statuses(user_ids)
    has_cancellation = len(absences) < len(user_ids_by_request_id)
    if statuses or has_cancellation:
        event = StatusesUpdatedEvent(user_ids=sorted(user_ids), statuses=statuses)
        publish_to_users("statuses.updated", event, select(User.id))


def load_team_owner_ids(user_ids: set[UUID]) -> dict[UUID, list[UUID]]:
    """Return, for each of `user_ids`, the users whose team includes them."""
    rows = db.session.execute(TEAM_OWNER_IDS, {"user_ids": list(user_ids)})
    return {row.id: row.owner_ids for row in rows}
