from collections.abc import Collection
from datetime import datetime, time
from functools import lru_cache
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import any_, bindparam

from staffroom.absences import statements
from staffroom.absences.expressions import IS_TEAM_MEMBER, TeamOwner
from staffroom.absences.schemas import (
    AbsencePage,
    AbsenceQuery,
    LeaveSettingsResponse,
    ProfileResponse,
    StatusPage,
    StatusResponse,
    TeamOverlapResponse,
)
from staffroom.accounts.models import User
from staffroom.api.pagination import Pager
from staffroom.employee_requests.models import EmployeeRequest
from staffroom.errors import NotFoundError, ValidationFailedError
from staffroom.extensions import db
from staffroom.json_queries import select_json_text
from staffroom.prepared_statements import bind_id_array

# The app shows a range only once it has all of its pages.
ABSENCE_PAGE_SIZE = 500
MAX_RANGE_DAYS = 366

TEAM_ABSENCE_PAGER = Pager(
    statements.ABSENCES.join(TeamOwner, IS_TEAM_MEMBER).where(
        TeamOwner.id == bindparam("user_id"),
        EmployeeRequest.period_end > bindparam("range_start"),
        EmployeeRequest.period_start < bindparam("range_end"),
    ),
    order_by=statements.ABSENCE_ORDER,
    page_size=ABSENCE_PAGE_SIZE,
)

ALL_STATUSES = select_json_text(statements.STATUSES)
USER_STATUSES = select_json_text(
    statements.STATUSES.where(EmployeeRequest.requester_id == any_(bind_id_array("user_ids")))
)
STATUSES_ADAPTER = TypeAdapter(list[StatusResponse])


def list_team_absences(query: AbsenceQuery, *, user: User) -> AbsencePage:
    check_date_range(query)
    page = TEAM_ABSENCE_PAGER.fetch_dicts(
        query.cursor,
        user_id=user.id,
        range_start=datetime.combine(query.start_date, time.min),
        range_end=datetime.combine(query.end_date, time.max),
    )
    return AbsencePage(items=page.items, next_cursor=page.next_cursor)


def check_date_range(query: AbsenceQuery) -> None:
    if query.end_date < query.start_date:
        raise ValidationFailedError(
            f"endDate={query.end_date} is before startDate={query.start_date}",
            field="endDate",
            reason="end_before_start",
        )
    if (query.end_date - query.start_date).days >= MAX_RANGE_DAYS:
        raise ValidationFailedError(
            f"startDate to endDate spans over {MAX_RANGE_DAYS} days",
            field="endDate",
            reason="span_too_long",
        )


def list_statuses(user_ids: Collection[UUID]) -> list[StatusResponse]:
    document = db.session.execute(USER_STATUSES, {"user_ids": list(user_ids)}).scalar_one()
    return STATUSES_ADAPTER.validate_json(document)


def get_status_page_json() -> str:
    return render_status_page(db.session.execute(ALL_STATUSES).scalar_one())


# Every phone fetches the same page when it connects, and a large company's has 1,000 items.
@lru_cache(maxsize=1)
def render_status_page(document: str) -> str:
    page = StatusPage(items=STATUSES_ADAPTER.validate_json(document), next_cursor=None)
    return page.model_dump_json()


def load_team_overlaps(request_ids: Collection[UUID]) -> dict[UUID, TeamOverlapResponse]:
    if not request_ids:
        return {}
    rows = db.session.execute(statements.TEAM_OVERLAPS, {"request_ids": list(request_ids)})
    return {row.id: TeamOverlapResponse(**row._asdict()) for row in rows}


def get_colleague_profile(user_id: UUID) -> ProfileResponse:
    row = db.session.execute(statements.PROFILES.where(User.id == user_id)).mappings().first()
    if row is None:
        raise NotFoundError(f"No user has user_id={user_id}")
    absences = db.session.execute(statements.NEXT_ABSENCES.where(User.id == user_id)).all()
    return ProfileResponse(**row, absences=absences)


def get_leave_settings(user: User) -> LeaveSettingsResponse:
    row = db.session.execute(statements.LEAVE_SETTINGS.where(User.id == user.id)).one()
    return LeaveSettingsResponse.model_validate(row)
