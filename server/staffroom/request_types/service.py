from datetime import MINYEAR
from uuid import UUID

from staffroom.accounts.locking import ALL_USER_IDS, lock_accounts
from staffroom.accounts.models import User
from staffroom.accounts.validation import find_active_user_ids
from staffroom.audit.service import record_audit_event
from staffroom.company.queries import get_company_today
from staffroom.employee_requests.recounting import recount_requests
from staffroom.employee_requests.updates import publish_updates
from staffroom.errors import ValidationFailedError
from staffroom.extensions import db
from staffroom.request_types.defaults import DEFAULT_REQUEST_TYPES
from staffroom.request_types.models import AccrualPolicy, RequestType, RouteStep
from staffroom.request_types.queries import find_request_type_by_code, get_request_type
from staffroom.request_types.schemas import RequestTypeInput


def add_default_request_types() -> None:
    """Add the types of a new company to the caller's transaction."""
    for type_input in DEFAULT_REQUEST_TYPES:
        request_type = RequestType()
        apply_type_input(request_type, type_input, first_year=MINYEAR)
        db.session.add(request_type)


def create_request_type(type_input: RequestTypeInput, *, actor: User | None) -> RequestType:
    lock_accounts()
    if find_request_type_by_code(type_input.code):
        raise ValidationFailedError(
            f"A type with code={type_input.code!r} exists", field="code", reason="code_taken"
        )
    check_named_users_active(type_input)

    request_type = RequestType()
    apply_type_input(request_type, type_input, first_year=get_company_today().year)
    db.session.add(request_type)
    record_audit_event("request_type.created", actor=actor, label=request_type.label)
    db.session.commit()
    return request_type


def update_request_type(
    type_id: UUID, type_input: RequestTypeInput, *, actor: User | None
) -> RequestType:
    """Apply the route to new requests, and the accrual from the current year on."""
    lock_accounts()
    request_type = get_request_type(type_id)
    for field in ("code", "category"):
        if getattr(type_input, field) != getattr(request_type, field):
            raise ValidationFailedError(
                f"The {field} of a type cannot change", field=field, reason="field_immutable"
            )
    check_named_users_active(type_input)

    needs_recount = type_input.counts_calendar_days != request_type.counts_calendar_days
    apply_type_input(request_type, type_input, first_year=get_company_today().year)
    updates = recount_requests(ALL_USER_IDS) if needs_recount else []
    record_audit_event("request_type.updated", actor=actor, label=request_type.label)
    db.session.commit()
    publish_updates(updates)
    return request_type


def set_request_type_archived(
    type_id: UUID, *, is_archived: bool, actor: User | None
) -> RequestType:
    """Close a type to new requests, or open it again. Its existing requests stay as they are."""
    request_type = get_request_type(type_id)
    request_type.is_archived = is_archived
    action = "request_type.archived" if is_archived else "request_type.restored"
    record_audit_event(action, actor=actor, label=request_type.label)
    db.session.commit()
    return request_type


def check_named_users_active(type_input: RequestTypeInput) -> None:
    named_ids = {step.named_user_id for step in type_input.route if step.named_user_id}
    if named_ids != find_active_user_ids(named_ids):
        raise ValidationFailedError(
            "Each namedUserId must be an active user", field="route", reason="approver_inactive"
        )


def apply_type_input(
    request_type: RequestType, type_input: RequestTypeInput, *, first_year: int
) -> None:
    for name, value in type_input.model_dump(by_alias=False, exclude={"route", "accrual"}).items():
        setattr(request_type, name, value)
    request_type.route = [
        RouteStep(order=order, **dict(step)) for order, step in enumerate(type_input.route, start=1)
    ]
    request_type.uses_balance = type_input.accrual is not None
    if type_input.accrual:
        request_type.policies = [
            *(policy for policy in request_type.policies if policy.first_year < first_year),
            AccrualPolicy(first_year=first_year, **dict(type_input.accrual)),
        ]
