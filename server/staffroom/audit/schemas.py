from datetime import date
from uuid import UUID

from staffroom.api.schemas import PageQuery


class AuditQuery(PageQuery):
    action: str | None = None
    # Matches the actor and the subject.
    user_id: UUID | None = None
    start_date: date | None = None
    end_date: date | None = None
