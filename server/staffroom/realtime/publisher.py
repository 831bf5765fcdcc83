"""Sends events to explicit recipients. Services call it after their commit."""

from collections.abc import Collection
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Select, select

from staffroom.context import get_infrastructure
from staffroom.devices.models import Device, DeviceStatus
from staffroom.extensions import db


def publish_to_users(
    event_name: str, payload: BaseModel, user_ids: Collection[UUID] | Select[UUID]
) -> None:
    """Send an event to the active devices of `user_ids`, which can be a subquery."""
    device_ids = db.session.scalars(
        select(Device.id).where(Device.user_id.in_(user_ids), Device.status == DeviceStatus.ACTIVE)
    ).all()
    publish_to_devices(event_name, payload, device_ids)


def publish_to_devices(event_name: str, payload: BaseModel, device_ids: Collection[UUID]) -> None:
    # Socket.IO treats an empty list of rooms as a broadcast.
    if not device_ids:
        return
    get_infrastructure().event_publisher.emit(
        event_name,
        payload.model_dump(mode="json"),
        namespace="/",
        room=[get_device_room(device_id) for device_id in device_ids],
    )


def get_device_room(device_id: UUID) -> str:
    return device_id.hex
