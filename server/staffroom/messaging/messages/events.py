from typing import Literal

from staffroom.messaging.access import select_member_ids
from staffroom.messaging.messages.queries import load_message_response
from staffroom.messaging.messages.schemas import MessageResponse
from staffroom.messaging.models import Message
from staffroom.realtime.publisher import publish_to_users

MessageEventName = Literal["message.created", "message.updated", "reaction.changed"]


def publish_message(event_name: MessageEventName, message: Message) -> MessageResponse:
    """Send the committed `message` to the members of its conversation, and return the payload."""
    response = load_message_response(message.id)
    publish_to_users(event_name, response, select_member_ids(message.conversation_id))
    return response
