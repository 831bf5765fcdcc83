from typing import Literal

from staffroom.devices.recipients import select_active_device_ids
from staffroom.extensions import db
from staffroom.messaging.access import select_member_ids
from staffroom.messaging.messages.queries import load_message_response
from staffroom.messaging.messages.schemas import MessageResponse
from staffroom.messaging.models import Message
from staffroom.messaging.parameters import CONVERSATION_ID
from staffroom.realtime.publisher import publish_to_devices

MEMBER_DEVICE_IDS = select_active_device_ids(select_member_ids(CONVERSATION_ID))

MessageEventName = Literal["message.created", "message.updated", "reaction.changed"]


def publish_message(event_name: MessageEventName, message: Message) -> MessageResponse:
    """Send the committed `message` to the members of its conversation, and return the payload."""
    response = load_message_response(message.id)
    device_ids = db.session.scalars(MEMBER_DEVICE_IDS, {"conversation_id": message.conversation_id})
    publish_to_devices(event_name, response, device_ids.all())
    return response
