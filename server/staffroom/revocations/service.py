from sqlalchemy import select

from staffroom.accounts.models import Role, User
from staffroom.accounts.service import deactivate_user
from staffroom.devices.models import ENROLLED_STATUSES, Device
from staffroom.devices.service import revoke_device
from staffroom.extensions import db
from staffroom.revocations.records import list_revoked_ids


def revoke_recorded_devices() -> list[Device]:
    """Revoke the devices that have a revocation record and are enrolled in the database."""
    device_ids = db.session.scalars(
        select(Device.id).where(
            Device.id.in_(list_revoked_ids("device")), Device.status.in_(ENROLLED_STATUSES)
        )
    ).all()
    return [revoke_device(device_id, actor=None) for device_id in device_ids]


def deactivate_recorded_users() -> list[User]:
    """Deactivate the users who have a revocation record and are active in the database."""
    user_ids = db.session.scalars(
        select(User.id)
        .where(User.id.in_(list_revoked_ids("user")), User.is_active)
        # Administrators come last, because deactivating the only one raises an error.
        .order_by(User.role == Role.ADMIN)
    ).all()
    return [deactivate_user(user_id, actor=None) for user_id in user_ids]
