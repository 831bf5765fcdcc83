from uuid import UUID

from staffroom.devices.models import Device, DeviceStatus
from staffroom.extensions import db
from staffroom.messaging.access import find_joined_conversation, select_member_ids
from staffroom.messaging.models import Membership
from staffroom.messaging.typing_indicators.schemas import TypingEvent, TypingInput
from staffroom.realtime.publisher import publish_to_users

# In a larger channel, typing events would be most of the socket traffic.
MAX_MEMBER_COUNT = 250


def publish_typing(typing_input: TypingInput, *, device_id: UUID) -> None:
    # A socket stays open after its device is revoked.
    device = db.session.get_one(Device, device_id)
    if device.status is not DeviceStatus.ACTIVE:
        return
    conversation = find_joined_conversation(typing_input.conversation_id, device.user)
    if conversation is None or conversation.member_count > MAX_MEMBER_COUNT:
        return

    other_member_ids = select_member_ids(conversation.id).where(
        Membership.user_id != device.user_id
    )
    event = TypingEvent(**dict(typing_input), user=device.user)
    publish_to_users("typing", event, other_member_ids)
