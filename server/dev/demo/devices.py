"""Phones in every status, for the portal. Their private keys are discarded."""

from datetime import timedelta

from dev.signing import export_public_key_pem, generate_private_key
from staffroom.accounts.models import User
from staffroom.clock import get_utc_now
from staffroom.devices.models import Device, DevicePlatform, DeviceStatus, SecurityLevel
from staffroom.devices.signatures import derive_verification_code
from staffroom.extensions import db

# Username, model, status and time since the enrollment.
PHONES = [
    ("zoe", "iPhone 15", DeviceStatus.PENDING, timedelta(minutes=12)),
    ("emre", "Galaxy A55", DeviceStatus.PENDING, timedelta(hours=3)),
    ("lars", "Pixel 9", DeviceStatus.ACTIVE, timedelta(days=2)),
    ("fatima", "Galaxy S24", DeviceStatus.ACTIVE, timedelta(days=20)),
    ("claire", "iPhone 16 Pro", DeviceStatus.ACTIVE, timedelta(days=45)),
    ("hannah", "iPhone 14", DeviceStatus.ACTIVE, timedelta(days=60)),
    ("kenji", "Xperia 10", DeviceStatus.REJECTED, timedelta(days=70)),
    ("lars", "Pixel 6a", DeviceStatus.REVOKED, timedelta(days=300)),
]


def seed_devices(users: dict[str, User]) -> None:
    now = get_utc_now()
    for username, name, status, age in PHONES:
        public_key_pem = export_public_key_pem(generate_private_key())
        device = Device(
            user=users[username],
            status=status,
            public_key_pem=public_key_pem,
            verification_code=derive_verification_code(public_key_pem),
            name=name,
            platform=DevicePlatform.IOS if name.startswith("iPhone") else DevicePlatform.ANDROID,
            security_level=SecurityLevel.HARDWARE,
            created_at=now - age,
            last_seen_at=now - age / 100 if status is DeviceStatus.ACTIVE else None,
            revoked_at=now - timedelta(days=2) if status is DeviceStatus.REVOKED else None,
        )
        db.session.add(device)
    db.session.commit()
