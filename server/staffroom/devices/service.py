"""The status changes of a device."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select

from staffroom.accounts.models import User
from staffroom.audit.service import record_audit_event
from staffroom.clock import get_utc_now
from staffroom.devices.access_tokens import create_access_token
from staffroom.devices.models import ENROLLED_STATUSES, Device, DeviceStatus, EnrollmentCode
from staffroom.devices.schemas import DeviceRevokedEvent, SessionResponse
from staffroom.errors import AlreadyDecidedError, NotFoundError
from staffroom.extensions import db
from staffroom.notifications.service import dispatch_notification, queue_revocation
from staffroom.realtime.publisher import publish_to_devices
from staffroom.revocations.records import write_revocation_record


@dataclass(frozen=True)
class Revocation:
    device_id: UUID
    notification_id: UUID | None


def approve_device(device_id: UUID, *, actor: User | None) -> Device:
    device = get_pending_device_for_update(device_id)
    mark_device_approved(device, actor)
    db.session.commit()
    return device


def approve_pending_devices(device_ids: Sequence[UUID], *, actor: User) -> Sequence[Device]:
    """Approve those of `device_ids` that are still pending."""
    devices = db.session.scalars(
        select(Device)
        .where(Device.id.in_(device_ids), Device.status == DeviceStatus.PENDING)
        .order_by(Device.id)
        .with_for_update(of=Device)
    ).all()
    for device in devices:
        mark_device_approved(device, actor)
    db.session.commit()
    return devices


def reject_device(device_id: UUID, *, actor: User | None) -> Device:
    device = get_pending_device_for_update(device_id)
    device.status = DeviceStatus.REJECTED
    record_device_event("device.rejected", device, actor)
    write_revocation_record("device", device.id)
    db.session.commit()
    return device


def revoke_device(device_id: UUID, *, actor: User | None) -> Device:
    device = get_device_for_update(device_id)
    if device.revoked_at is not None:
        return device

    revocation = mark_device_revoked(device, actor)
    db.session.commit()
    publish_revocation(revocation)
    return device


def revoke_user_devices(user: User, *, actor: User | None) -> list[Revocation]:
    """Revoke in the caller's transaction. The caller commits, then calls `publish_revocation`."""
    # The delete waits for an enrollment in progress, so the select below includes its device.
    db.session.execute(delete(EnrollmentCode).where(EnrollmentCode.user_id == user.id))
    devices = db.session.scalars(
        select(Device)
        .where(Device.user_id == user.id, Device.status.in_(ENROLLED_STATUSES))
        .order_by(Device.id)
        .with_for_update(of=Device)
    ).all()
    return [mark_device_revoked(device, actor) for device in devices]


def mark_device_approved(device: Device, actor: User | None) -> None:
    device.status = DeviceStatus.ACTIVE
    record_device_event("device.approved", device, actor)


def mark_device_revoked(device: Device, actor: User | None) -> Revocation:
    device.status = DeviceStatus.REVOKED
    device.revoked_at = get_utc_now()
    record_device_event("device.revoked", device, actor)
    write_revocation_record("device", device.id)
    return Revocation(device.id, queue_revocation(device))


def publish_revocation(revocation: Revocation) -> None:
    device_id = revocation.device_id
    publish_to_devices("device.revoked", DeviceRevokedEvent(device_id=device_id), [device_id])
    dispatch_notification(revocation.notification_id)


def sign_out_device(device: Device) -> None:
    device.status = DeviceStatus.SIGNED_OUT
    device.revoked_at = get_utc_now()
    record_device_event("device.signed_out", device, actor=device.user)
    write_revocation_record("device", device.id)
    db.session.commit()


def start_session(device: Device) -> SessionResponse:
    device.last_seen_at = get_utc_now()
    db.session.commit()
    return create_access_token(device)


def get_pending_device_for_update(device_id: UUID) -> Device:
    device = get_device_for_update(device_id)
    if device.status is not DeviceStatus.PENDING:
        raise AlreadyDecidedError(f"device_id={device_id} has status={device.status}")
    return device


def get_device_for_update(device_id: UUID) -> Device:
    device = db.session.get(
        Device, device_id, with_for_update={"of": Device}, populate_existing=True
    )
    if device is None:
        raise NotFoundError(f"No device has device_id={device_id}")
    return device


def record_device_event(action: str, device: Device, actor: User | None) -> None:
    record_audit_event(
        action, actor=actor, subject=device.user, device_id=device.id, device_name=device.name
    )
