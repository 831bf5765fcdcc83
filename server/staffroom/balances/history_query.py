"""Loads the histories of any number of balances with one statement."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Date, DateTime, bindparam, cast, func, select

from staffroom.accounts.models import User
from staffroom.balances.history import BalanceHistory
from staffroom.balances.models import BalanceAdjustment, OpeningCarryOver, UserAllowance
from staffroom.company.queries import get_company
from staffroom.employee_requests.models import (
    IS_ACTIVE_REQUEST,
    EmployeeRequest,
    RequestDay,
    RequestStatus,
)
from staffroom.extensions import db
from staffroom.json_queries import build_array_subquery, select_json_text
from staffroom.prepared_statements import bind_id_array
from staffroom.request_types.models import AccrualPolicy


class BalanceKey(NamedTuple):
    user_id: UUID
    type_id: UUID


KEYS = (
    func.unnest(bind_id_array("user_ids"), bind_id_array("type_ids"))
    .table_valued("user_id", "type_id")
    .render_derived()
)

POLICIES = (
    select(AccrualPolicy)
    .filter_by(type_id=KEYS.c.type_id)
    .order_by(AccrualPolicy.first_year.desc())
    .correlate(KEYS)
)

ALLOWANCES = (
    select(UserAllowance.first_year, UserAllowance.annual_days)
    .filter_by(user_id=KEYS.c.user_id, type_id=KEYS.c.type_id)
    .order_by(UserAllowance.first_year.desc())
    .correlate(KEYS)
)

OPENING_CARRY_OVERS = (
    select(OpeningCarryOver.year, OpeningCarryOver.days)
    .filter_by(user_id=KEYS.c.user_id, type_id=KEYS.c.type_id)
    .correlate(KEYS)
)

ADJUSTMENTS = (
    select(BalanceAdjustment.year, BalanceAdjustment.days)
    .filter_by(user_id=KEYS.c.user_id, type_id=KEYS.c.type_id)
    .correlate(KEYS)
)

CHARGES = (
    select(
        cast(func.date_trunc("month", cast(RequestDay.date, DateTime)), Date).label("month_start"),
        func.sum(RequestDay.days).label("days"),
        (EmployeeRequest.status == RequestStatus.APPROVED).label("is_approved"),
    )
    .join_from(EmployeeRequest, RequestDay)
    .where(
        EmployeeRequest.requester_id == KEYS.c.user_id,
        EmployeeRequest.type_id == KEYS.c.type_id,
        IS_ACTIVE_REQUEST,
    )
    .group_by("month_start", EmployeeRequest.status)
    .correlate(KEYS)
)

HISTORIES = select_json_text(
    select(
        KEYS.c.user_id,
        KEYS.c.type_id,
        func.extract("year", func.timezone(bindparam("time_zone"), User.created_at)).label(
            "first_year"
        ),
        User.hire_date,
        build_array_subquery(POLICIES).label("policies"),
        build_array_subquery(ALLOWANCES).label("allowances"),
        build_array_subquery(OPENING_CARRY_OVERS).label("opening_carry_overs"),
        build_array_subquery(ADJUSTMENTS).label("adjustments"),
        build_array_subquery(CHARGES).label("charges"),
    ).join_from(KEYS, User, User.id == KEYS.c.user_id)
)

HISTORIES_ADAPTER = TypeAdapter(list[BalanceHistory])


def load_histories(keys: Collection[BalanceKey]) -> dict[BalanceKey, BalanceHistory]:
    parameters = {
        "user_ids": [key.user_id for key in keys],
        "type_ids": [key.type_id for key in keys],
        "time_zone": get_company().time_zone,
    }
    document = db.session.execute(HISTORIES, parameters).scalar_one()
    histories = HISTORIES_ADAPTER.validate_json(document)
    return {BalanceKey(history.user_id, history.type_id): history for history in histories}


def load_history(user_id: UUID, type_id: UUID) -> BalanceHistory:
    key = BalanceKey(user_id, type_id)
    return load_histories([key])[key]
