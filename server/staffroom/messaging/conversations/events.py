from collections.abc import Collection
from uuid import UUID

from staffroom.accounts.locking import UserIds
from staffroom.accounts.models import User
from staffroom.devices.recipients import list_active_device_ids
from staffroom.extensions import db
from staffroom.messaging.conversations.queries import get_conversation
from staffroom.messaging.conversations.schemas import ConversationResponse, ConversationUpdatedEvent
from staffroom.realtime.publisher import Event, publish_events

EVENT_NAME = "conversation.updated"


def commit_and_publish_conversation(conversation_id: UUID, user: User) -> ConversationResponse:
    """Commit, send the conversation as `user` sees it to that user's devices, and return it."""
    conversation = get_conversation(conversation_id, user=user)
    payload = ConversationUpdatedEvent(
        conversation_id=conversation_id, is_member=True, conversation=conversation
    )
    event = Event(EVENT_NAME, payload, list_active_device_ids([user.id]))
    db.session.commit()
    publish_events(event)
    return conversation


def publish_invalidation(
    conversation_id: UUID, user_ids: UserIds, *, is_member: bool = True
) -> None:
    device_ids = list_active_device_ids(user_ids)
    publish_events(build_invalidation_event(conversation_id, device_ids, is_member=is_member))


def build_invalidation_event(
    conversation_id: UUID, device_ids: Collection[UUID], *, is_member: bool = True
) -> Event[ConversationUpdatedEvent]:
    """Build the event that makes devices fetch the conversation again, or remove it."""
    payload = ConversationUpdatedEvent(
        conversation_id=conversation_id, is_member=is_member, conversation=None
    )
    return Event(EVENT_NAME, payload, device_ids)
