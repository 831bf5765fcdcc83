"""Sends events to explicit recipients. Services call it after their commit."""

from collections.abc import Collection
from typing import Generic, NamedTuple, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func

from staffroom.accounts.locking import UserIds
from staffroom.context import get_infrastructure
from staffroom.devices.models import Device
from staffroom.devices.recipients import ACTIVE_DEVICE_IDS, list_active_device_ids
from staffroom.extensions import db
from staffroom.redis_calls import call_redis

DEVICE_IDS_BY_USER = ACTIVE_DEVICE_IDS.with_only_columns(
    Device.user_id, func.array_agg(Device.id).label("device_ids")
).group_by(Device.user_id)


PayloadT = TypeVar("PayloadT", bound=BaseModel, covariant=True)


class Event(NamedTuple, Generic[PayloadT]):
    """A frequent write builds its events before its commit, which spares a second transaction."""

    name: str
    payload: PayloadT
    device_ids: Collection[UUID]


def publish_events(*events: Event[BaseModel]) -> None:
    for event in events:
        publish_to_devices(event.name, event.payload, event.device_ids)


def publish_to_users(event_name: str, payload: BaseModel, user_ids: UserIds) -> None:
    publish_to_devices(event_name, payload, list_active_device_ids(user_ids))


def publish_batch_to_users(
    event_name: str, events: Collection[tuple[BaseModel, Collection[UUID]]]
) -> None:
    """Send each payload in `events` to its own user IDs, with one query for all of them."""
    all_user_ids = {user_id for _, user_ids in events for user_id in user_ids}
    rows = db.session.execute(DEVICE_IDS_BY_USER, {"user_ids": list(all_user_ids)})
    devices_by_user = {row.user_id: row.device_ids for row in rows}
    for payload, user_ids in events:
        device_ids = [item for user_id in user_ids for item in devices_by_user.get(user_id, [])]
        publish_to_devices(event_name, payload, device_ids)


def publish_to_devices(event_name: str, payload: BaseModel, device_ids: Collection[UUID]) -> bool:
    """Send an event and return whether Redis took it. A Redis failure is only logged."""
    # Socket.IO treats an empty list of rooms as a broadcast.
    if not device_ids:
        return True
    publisher = get_infrastructure().event_publisher
    data = payload.model_dump(mode="json")
    rooms = [get_device_room(device_id) for device_id in device_ids]
    return call_redis(lambda: publisher.emit(event_name, data, namespace="/", room=rooms))


def get_device_room(device_id: UUID) -> str:
    return device_id.hex
