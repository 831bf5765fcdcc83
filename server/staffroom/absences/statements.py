"""The statements that turn approved requests into absences."""

from datetime import timedelta
from typing import Any

from sqlalchemy import (
    Date,
    ScalarSelect,
    SQLColumnExpression,
    any_,
    case,
    cast,
    func,
    select,
    true,
)
from sqlalchemy.orm import aliased

from staffroom.absences.expressions import (
    CHOSEN_DELEGATE_ID,
    COMPANY_NOW,
    COMPANY_TIME_ZONE,
    DEFAULT_DELEGATE_ID,
    DELEGATE_ID,
    IS_APPROVED,
    IS_PAUSED,
    IS_TEAM_MEMBER,
    TeamOwner,
)
from staffroom.accounts.models import User
from staffroom.employee_requests.models import EmployeeRequest
from staffroom.json_queries import EMPTY_JSON_ARRAY, build_json_object, build_object_subquery
from staffroom.prepared_statements import bind_id_array
from staffroom.request_types.models import RequestCategory, RequestType

STATUS_LOOKAHEAD = timedelta(days=7)
MAX_OVERLAP_ABSENCE_COUNT = 10
MAX_PROFILE_ABSENCE_COUNT = 3

IS_DUTY = EmployeeRequest.category == RequestCategory.DUTY
DUTY_LABEL = case((IS_DUTY, RequestType.label)).label("duty_label")
HAS_NOT_ENDED = EmployeeRequest.period_end > COMPANY_NOW
ABSENCE_ORDER = (EmployeeRequest.period_start, EmployeeRequest.id)

ABSENCES = (
    select(
        EmployeeRequest.id,
        build_json_object(id=User.id, display_name=User.display_name).label("user"),
        EmployeeRequest.category,
        DUTY_LABEL,
        cast(EmployeeRequest.start, Date).label("start_date"),
        cast(EmployeeRequest.end, Date).label("end_date"),
        EmployeeRequest.half_day_part,
        EmployeeRequest.return_date,
    )
    .select_from(EmployeeRequest)
    .join(EmployeeRequest.requester)
    .join(EmployeeRequest.type)
    .where(IS_APPROVED, User.is_active)
)

STATUSES = (
    select(
        EmployeeRequest.requester_id.label("user_id"),
        DUTY_LABEL,
        func.timezone(COMPANY_TIME_ZONE, EmployeeRequest.period_start).label("starts_at"),
        func.timezone(COMPANY_TIME_ZONE, EmployeeRequest.period_end).label("ends_at"),
        EmployeeRequest.return_date,
    )
    .join(EmployeeRequest.type)
    .where(
        IS_APPROVED,
        # The deactivated users are few, so this is faster than a join with the active ones.
        ~EmployeeRequest.requester.has(~User.is_active),
        HAS_NOT_ENDED,
        EmployeeRequest.period_start < COMPANY_NOW + STATUS_LOOKAHEAD,
    )
)

NEXT_ABSENCES = (
    ABSENCES.where(HAS_NOT_ENDED).order_by(*ABSENCE_ORDER).limit(MAX_PROFILE_ABSENCE_COUNT)
)

PendingRequest = aliased(EmployeeRequest, name="pending_request")
IS_TEAMMATE = IS_TEAM_MEMBER & (User.id != TeamOwner.id)

TEAMMATE_COUNT = select(func.count(User.id)).where(IS_TEAMMATE).correlate(TeamOwner)

OVERLAPPING_ABSENCES = (
    ABSENCES.add_columns(EmployeeRequest.requester_id)
    .where(
        IS_TEAMMATE,
        EmployeeRequest.period_start < PendingRequest.period_end,
        EmployeeRequest.period_end > PendingRequest.period_start,
    )
    .add_columns(func.row_number().over(order_by=ABSENCE_ORDER).label("row_number"))
    .correlate(PendingRequest, TeamOwner)
    .subquery()
)

FIRST_ABSENCES = (
    func.json_agg(OVERLAPPING_ABSENCES.table_valued())
    .aggregate_order_by(OVERLAPPING_ABSENCES.c.row_number)
    .filter(OVERLAPPING_ABSENCES.c.row_number <= MAX_OVERLAP_ABSENCE_COUNT)
)

OVERLAP_SUMMARY = select(
    func.count(OVERLAPPING_ABSENCES.c.requester_id.distinct()).label("absent_count"),
    func.coalesce(FIRST_ABSENCES, EMPTY_JSON_ARRAY).label("absences"),
).lateral()

TEAM_OVERLAPS = (
    select(PendingRequest.id, TEAMMATE_COUNT.label("teammate_count"), OVERLAP_SUMMARY)
    .join_from(PendingRequest, TeamOwner, TeamOwner.id == PendingRequest.requester_id)
    .join(OVERLAP_SUMMARY, true())
    .where(PendingRequest.id == any_(bind_id_array("request_ids")))
)


def build_delegate_summary(delegate_id: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    delegate = aliased(User)
    return build_object_subquery(
        select(delegate.id, delegate.display_name).where(delegate.id == delegate_id).correlate(User)
    )


PROFILES = select(
    User.id,
    User.display_name,
    User.job_title,
    User.department,
    User.is_active,
    build_delegate_summary(DELEGATE_ID).label("delegate"),
)

LEAVE_SETTINGS = select(
    User.pauses_notifications,
    IS_PAUSED.label("is_paused"),
    build_delegate_summary(CHOSEN_DELEGATE_ID).label("chosen_delegate"),
    build_delegate_summary(DEFAULT_DELEGATE_ID).label("default_delegate"),
)
