"""Sends a notification to each device by one route: the push gateway, or else its socket."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import update

from staffroom.context import get_settings
from staffroom.devices.models import DeviceStatus
from staffroom.extensions import db
from staffroom.notifications.encryption import encrypt_plaintext
from staffroom.notifications.gateway import INVALID_TOKEN_ERRORS, Push, send_pushes
from staffroom.notifications.models import PushRegistration
from staffroom.notifications.queries import list_registrations
from staffroom.notifications.schemas import NotificationEnvelope, NotificationPreview
from staffroom.realtime.publisher import publish_to_devices


def send_to_devices(plaintext: str, device_ids: Sequence[UUID]) -> list[UUID]:
    """Encrypt and send `plaintext`, and return the IDs of the devices that need a retry."""
    is_revocation = NotificationPreview.model_validate_json(plaintext).type == "revocation"
    device_status = DeviceStatus.REVOKED if is_revocation else DeviceStatus.ACTIVE

    registrations = list_registrations(device_ids, device_status)
    envelopes = [create_envelope(plaintext, registration) for registration in registrations]
    pushes, failed_device_ids = [], []
    for registration, envelope in zip(registrations, envelopes, strict=True):
        if get_settings().push_gateway_url and registration.token:
            pushes.append(Push(registration.token, registration.platform, envelope, is_revocation))
        elif not publish_envelope(envelope):
            failed_device_ids.append(envelope.device_id)
    if pushes:
        failed_device_ids += send_through_gateway(pushes)
    return failed_device_ids


def send_through_gateway(pushes: Sequence[Push]) -> list[UUID]:
    errors = send_pushes(pushes)
    failed_device_ids = []
    for push in pushes:
        error = errors.get(push.envelope.device_id)
        if error in INVALID_TOKEN_ERRORS:
            clear_token(push)
            if not publish_envelope(push.envelope):
                failed_device_ids.append(push.envelope.device_id)
        elif error is not None:
            failed_device_ids.append(push.envelope.device_id)
    return failed_device_ids


def clear_token(push: Push) -> None:
    """Clear the token of `push`, unless the device has registered another one since."""
    db.session.execute(
        update(PushRegistration)
        .filter_by(device_id=push.envelope.device_id, token=push.token)
        .values(token=None)
    )


def create_envelope(plaintext: str, registration: PushRegistration) -> NotificationEnvelope:
    ciphertext = encrypt_plaintext(
        plaintext, public_key=registration.public_key, auth_secret=registration.auth_secret
    )
    return NotificationEnvelope(device_id=registration.device_id, ciphertext=ciphertext)


def publish_envelope(envelope: NotificationEnvelope) -> bool:
    return publish_to_devices("notification.created", envelope, [envelope.device_id])
