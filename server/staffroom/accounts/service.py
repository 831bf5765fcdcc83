from uuid import UUID, uuid4

from staffroom.accounts import permissions, validation
from staffroom.accounts.locking import lock_accounts
from staffroom.accounts.models import Role, User
from staffroom.accounts.queries import get_user
from staffroom.accounts.schemas import UserInput
from staffroom.accounts.storage import store_new_users, store_user_changes
from staffroom.approvals.reassignment import reassign_open_steps
from staffroom.audit.service import record_audit_event
from staffroom.balances.queries import get_annual_allowances
from staffroom.devices.service import publish_revocation, revoke_user_devices
from staffroom.employee_requests.updates import publish_updates
from staffroom.errors import ForbiddenError, NotFoundError
from staffroom.extensions import db
from staffroom.messaging.memberships import recount_conversations_of_user
from staffroom.revocations.records import delete_revocation_record, write_revocation_record


def create_user(user_input: UserInput, *, actor: User | None) -> User:
    if user_input.role is not Role.EMPLOYEE and not permissions.has_admin_rights(actor):
        raise ForbiddenError(f"Only an administrator grants role={user_input.role}")
    lock_accounts()
    validation.check_email_available(user_input.email)
    if user_input.manager_id:
        validation.check_manager_active(user_input.manager_id)

    user_id = uuid4()
    store_new_users({user_id: user_input}, actor=actor)
    user = get_user(user_id)
    request_updates = [] if user.role is Role.EMPLOYEE else reassign_open_steps(actor=actor)
    db.session.commit()
    publish_updates(request_updates)
    return user


def update_user(user_id: UUID, user_input: UserInput, *, actor: User | None) -> User:
    """Change the fields that are set in `user_input`."""
    user = get_user_for_update(user_id)
    changes = {
        name: value
        for name, value in user_input
        if name in user_input.model_fields_set and value != get_field_value(user, name)
    }
    if restricted_fields := changes.keys() & permissions.get_restricted_fields(user, actor=actor):
        raise ForbiddenError(f"Only an administrator changes fields={sorted(restricted_fields)}")
    if "email" in changes:
        validation.check_email_available(user_input.email)
    if "role" in changes:
        validation.check_not_last_admin(user)
    if "manager_id" in changes and user_input.manager_id:
        validation.check_manager_active(user_input.manager_id)
        validation.check_no_manager_cycle(user, user_input.manager_id)

    request_updates = store_user_changes({user: changes}, actor=actor)
    db.session.commit()
    publish_updates(request_updates)
    return user


def deactivate_user(user_id: UUID, *, actor: User | None) -> User:
    """End the user's access from every device and browser. Their history stays."""
    user = get_user_for_update(user_id)
    permissions.check_account_control(user, actor=actor)
    validation.check_not_last_admin(user)
    if not user.is_active:
        return user

    user.is_active = False
    recount_conversations_of_user(user.id)
    user.credential_version += 1
    revocations = revoke_user_devices(user, actor=actor)
    record_audit_event("user.deactivated", actor=actor, subject=user)
    write_revocation_record("user", user.id)
    request_updates = reassign_open_steps(actor=actor)
    db.session.commit()
    publish_updates(request_updates)
    for revocation in revocations:
        publish_revocation(revocation)
    return user


def reactivate_user(user_id: UUID, *, actor: User | None) -> User:
    """Restore the account. Its devices stay revoked."""
    user = get_user_for_update(user_id)
    permissions.check_account_control(user, actor=actor)
    if user.is_active:
        return user

    user.is_active = True
    recount_conversations_of_user(user.id)
    record_audit_event("user.reactivated", actor=actor, subject=user)
    delete_revocation_record("user", user.id)
    request_updates = reassign_open_steps(actor=actor)
    db.session.commit()
    publish_updates(request_updates)
    return user


def get_field_value(user: User, name: str) -> object:
    """Return the stored value of the `UserInput` field `name`."""
    if name == "annual_days":
        return get_annual_allowances([user.id])[user.id]
    return getattr(user, name)


def get_user_for_update(user_id: UUID) -> User:
    lock_accounts()
    user = db.session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise NotFoundError(f"No user has user_id={user_id}")
    return user
