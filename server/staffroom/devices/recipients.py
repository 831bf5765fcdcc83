"""Selects the devices that receive the events and notifications of users."""

from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, select

from staffroom.devices.models import Device, DeviceStatus

IS_ACTIVE = Device.status == DeviceStatus.ACTIVE
USER_IDS = bindparam("user_ids", type_=ARRAY(Uuid))

ACTIVE_DEVICE_IDS = select(Device.id).where(Device.user_id == any_(USER_IDS), IS_ACTIVE)


def select_active_device_ids(user_ids: Select[UUID]) -> Select[UUID]:
    return select(Device.id).where(Device.user_id.in_(user_ids), IS_ACTIVE)
