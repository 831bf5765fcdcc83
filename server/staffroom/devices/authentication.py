"""Decides which device made a signed call, over HTTP or Socket.IO."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select, true

from staffroom.clock import get_utc_now
from staffroom.company.models import Company
from staffroom.company.queries import cache_company
from staffroom.devices.access_tokens import verify_access_token
from staffroom.devices.models import Device, DeviceStatus
from staffroom.devices.replay_protection import reject_replay
from staffroom.devices.signatures import SignedRequest, verify_signature
from staffroom.errors import AuthenticationError, ErrorCode
from staffroom.extensions import db
from staffroom.transactions import start_autocommit

DEVICE_AND_COMPANY = (
    select(Device, Company).join(Company, true()).where(Device.id == bindparam("device_id"))
)

ERROR_CODES_BY_STATUS = {
    DeviceStatus.PENDING: ErrorCode.DEVICE_PENDING,
    DeviceStatus.REJECTED: ErrorCode.DEVICE_REJECTED,
    DeviceStatus.REVOKED: ErrorCode.DEVICE_REVOKED,
    DeviceStatus.SIGNED_OUT: ErrorCode.DEVICE_REVOKED,
}


def authenticate_session(signed: SignedRequest) -> Device:
    """Return the active device that signed the request and holds a valid access token."""
    device = authenticate_device(signed, allowed_statuses=[DeviceStatus.ACTIVE])
    verify_access_token(signed.authorization.removeprefix("Bearer "), device)
    return device


def authenticate_device(
    signed: SignedRequest, *, allowed_statuses: Collection[DeviceStatus]
) -> Device:
    # A GET call stays in autocommit. For any other, the commit of its nonce ends it.
    start_autocommit()
    device = load_device(signed.device_id)
    verify_signature(signed, device.public_key_pem)
    # The status precedes the replay checks, so that a revoked phone with a wrong clock still wipes.
    if device.status not in allowed_statuses:
        record_revocation_delivery(device)
        raise AuthenticationError(
            ERROR_CODES_BY_STATUS[device.status], f"device_id={device.id} is {device.status}"
        )
    reject_replay(signed)
    return device


def load_device(device_id: UUID | None) -> Device:
    """Load the device with its user, and with the company, whose time zone many calls need."""
    row = db.session.execute(DEVICE_AND_COMPANY, {"device_id": device_id}).first()
    if row is None:
        raise AuthenticationError(
            ErrorCode.DEVICE_UNKNOWN, f"No device has X-Device-Id={device_id}"
        )
    device, company = row
    cache_company(company)
    return device


def record_revocation_delivery(device: Device) -> None:
    if device.status is DeviceStatus.REVOKED and device.revocation_delivered_at is None:
        device.revocation_delivered_at = get_utc_now()
        db.session.commit()
