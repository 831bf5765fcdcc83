from typing import Literal

from sqlalchemy import func

from staffroom.devices.recipients import select_active_device_ids
from staffroom.extensions import db
from staffroom.messaging.access import select_member_ids
from staffroom.messaging.messages.schemas import MessageResponse
from staffroom.messaging.messages.statements import MESSAGE_BY_ID
from staffroom.messaging.models import Message
from staffroom.messaging.parameters import CONVERSATION_ID
from staffroom.realtime.publisher import Event

MEMBER_DEVICE_IDS = select_active_device_ids(select_member_ids(CONVERSATION_ID))
MESSAGE_WITH_RECIPIENTS = MESSAGE_BY_ID.add_columns(
    func.array(MEMBER_DEVICE_IDS.scalar_subquery()).label("device_ids")
)

MessageEventName = Literal["message.created", "message.updated", "reaction.changed"]


def build_message_event(name: MessageEventName, message: Message) -> Event[MessageResponse]:
    """Build the event that carries `message` to the members of its conversation."""
    parameters = {"message_id": message.id, "conversation_id": message.conversation_id}
    row = db.session.execute(MESSAGE_WITH_RECIPIENTS, parameters).one()
    return Event(name, MessageResponse(**row._asdict()), row.device_ids)
