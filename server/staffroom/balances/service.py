from collections.abc import Mapping
from decimal import Decimal
from uuid import UUID

from staffroom.accounts.models import User
from staffroom.accounts.permissions import check_not_own_leave
from staffroom.accounts.queries import get_user
from staffroom.audit.service import record_audit_event, record_audit_events
from staffroom.balances.models import BalanceAdjustment, OpeningCarryOver, UserAllowance
from staffroom.balances.schemas import AdjustmentInput, AllowanceInput
from staffroom.bulk_writes import build_insert
from staffroom.company.queries import get_company_today
from staffroom.errors import ValidationFailedError
from staffroom.extensions import db
from staffroom.request_types.models import ANNUAL_TYPE_CODE, RequestType
from staffroom.request_types.queries import get_request_type, get_request_type_by_code


def adjust_balance(user_id: UUID, adjustment: AdjustmentInput, *, actor: User | None) -> None:
    user = get_user(user_id)
    check_not_own_leave([user.id], actor=actor)
    request_type = get_balance_type(adjustment.type_id)
    if adjustment.days == 0:
        raise ValidationFailedError("days must not be 0", field="days", reason="days_zero")

    db.session.add(BalanceAdjustment(user_id=user.id, date=get_company_today(), **dict(adjustment)))
    record_audit_event(
        "balance.adjusted",
        actor=actor,
        subject=user,
        type=request_type.label,
        year=adjustment.year,
        days=adjustment.days,
        reason=adjustment.reason,
    )
    db.session.commit()


def set_allowance(user_id: UUID, allowance: AllowanceInput, *, actor: User | None) -> None:
    """Set the user's allowance for one type, from the current year on."""
    request_type = get_balance_type(allowance.type_id)
    store_allowances(request_type, {get_user(user_id).id: allowance.annual_days}, actor=actor)
    db.session.commit()


def store_annual_allowances(
    days_by_user_id: Mapping[UUID, Decimal | None], *, actor: User | None
) -> None:
    """Set annual leave allowances in the caller's transaction. None selects the type's."""
    if days_by_user_id:
        store_allowances(get_request_type_by_code(ANNUAL_TYPE_CODE), days_by_user_id, actor=actor)


def store_opening_carry_overs(
    days_by_user_id: Mapping[UUID, Decimal], *, actor: User | None
) -> None:
    """Set the annual leave carried into the current year, in the caller's transaction."""
    if not days_by_user_id:
        return
    check_not_own_leave(days_by_user_id, actor=actor)

    type_id, year = get_request_type_by_code(ANNUAL_TYPE_CODE).id, get_company_today().year
    rows = [
        {"user_id": user_id, "type_id": type_id, "year": year, "days": days}
        for user_id, days in days_by_user_id.items()
    ]
    statement = build_insert(OpeningCarryOver, rows)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=["user_id", "type_id", "year"], set_={"days": statement.excluded.days}
        )
    )
    record_audit_events(
        "balance.carry_over_set",
        {user_id: {"year": year, "days": days} for user_id, days in days_by_user_id.items()},
        actor=actor,
    )


def store_allowances(
    request_type: RequestType, days_by_user_id: Mapping[UUID, Decimal | None], *, actor: User | None
) -> None:
    check_not_own_leave(days_by_user_id, actor=actor)

    type_id, year, label = request_type.id, get_company_today().year, request_type.label
    rows = [
        {"user_id": user_id, "type_id": type_id, "first_year": year, "annual_days": days}
        for user_id, days in days_by_user_id.items()
    ]
    statement = build_insert(UserAllowance, rows)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=["user_id", "type_id", "first_year"],
            set_={"annual_days": statement.excluded.annual_days},
        )
    )
    record_audit_events(
        "balance.allowance_set",
        {user_id: {"type": label, "days": days} for user_id, days in days_by_user_id.items()},
        actor=actor,
    )


def get_balance_type(type_id: UUID) -> RequestType:
    request_type = get_request_type(type_id)
    if not request_type.uses_balance:
        raise ValidationFailedError(
            f"code={request_type.code!r} uses no balance", field="typeId", reason="no_balance"
        )
    return request_type
