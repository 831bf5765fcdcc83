"""Selects the devices that receive the events and notifications of users."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, any_, select

from staffroom.accounts.locking import UserIds
from staffroom.database import inline_constant
from staffroom.devices.models import Device, DeviceStatus
from staffroom.extensions import db
from staffroom.prepared_statements import bind_id_array

IS_ACTIVE = Device.status == inline_constant(DeviceStatus.ACTIVE)

ACTIVE_DEVICE_IDS = select(Device.id).where(
    Device.user_id == any_(bind_id_array("user_ids")), IS_ACTIVE
)


def select_active_device_ids(user_ids: Select[UUID]) -> Select[UUID]:
    return select(Device.id).where(Device.user_id.in_(user_ids), IS_ACTIVE)


def list_active_device_ids(user_ids: UserIds) -> Sequence[UUID]:
    if isinstance(user_ids, Select):
        return db.session.scalars(select_active_device_ids(user_ids)).all()
    return db.session.scalars(ACTIVE_DEVICE_IDS, {"user_ids": list(user_ids)}).all()
