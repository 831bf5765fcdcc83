from uuid import UUID

from staffroom.absences.schemas import LeaveSettingsInput
from staffroom.accounts.models import User
from staffroom.approvals.permissions import has_candidate
from staffroom.audit.service import record_audit_event
from staffroom.employee_requests.locking import list_pending_request_ids
from staffroom.employee_requests.updates import notify_changed_deciders
from staffroom.errors import ValidationFailedError
from staffroom.extensions import db


def update_leave_settings(settings_input: LeaveSettingsInput, *, user: User) -> None:
    delegate_id = settings_input.delegate_id
    if delegate_id:
        check_delegate(delegate_id, user)

    if settings_input.pauses_notifications is not None:
        user.pauses_notifications = settings_input.pauses_notifications
    if "delegate_id" in settings_input.model_fields_set and delegate_id != user.delegate_id:
        user.delegate_id = delegate_id
        record_audit_event("user.updated", actor=user, subject=user, fields=["delegate_id"])
    db.session.commit()
    notify_changed_deciders(list_pending_request_ids(has_candidate(user.id)))


def check_delegate(delegate_id: UUID, user: User) -> None:
    delegate = db.session.get(User, delegate_id)
    if delegate is None:
        reason, problem = "delegate_unknown", "is not a user"
    elif delegate.id == user.id:
        reason, problem = "delegate_is_self", "is the caller"
    elif not delegate.is_active:
        reason, problem = "delegate_inactive", "is deactivated"
    else:
        return
    raise ValidationFailedError(
        f"delegateId={delegate_id} {problem}", field="delegateId", reason=reason
    )
