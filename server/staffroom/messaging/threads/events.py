from pydantic import BaseModel

from staffroom.devices.recipients import select_active_device_ids
from staffroom.extensions import db
from staffroom.messaging.conversations.events import build_invalidation_event
from staffroom.messaging.messages.events import build_message_event
from staffroom.messaging.models import Message
from staffroom.messaging.threads.queries import SUBSCRIBER_IDS
from staffroom.realtime.publisher import Event

SUBSCRIBER_DEVICE_IDS = select_active_device_ids(SUBSCRIBER_IDS)


def build_thread_events(root: Message) -> list[Event[BaseModel]]:
    device_ids = db.session.scalars(SUBSCRIBER_DEVICE_IDS, {"thread_root_id": root.id}).all()
    return [
        build_message_event("message.updated", root),
        # A device cannot derive its unread reply count, because it does not know who is subscribed.
        build_invalidation_event(root.conversation_id, device_ids),
    ]
