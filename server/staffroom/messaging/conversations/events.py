from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select

from staffroom.accounts.models import User
from staffroom.messaging.conversations.queries import get_conversation
from staffroom.messaging.conversations.schemas import ConversationResponse, ConversationUpdatedEvent
from staffroom.realtime.publisher import publish_to_users


def publish_conversation(conversation_id: UUID, user: User) -> ConversationResponse:
    """Send the conversation as `user` sees it to that user's devices, and return it."""
    conversation = get_conversation(conversation_id, user=user)
    event = ConversationUpdatedEvent(
        conversation_id=conversation_id, is_member=True, conversation=conversation
    )
    publish_to_users("conversation.updated", event, [user.id])
    return conversation


def publish_invalidation(
    conversation_id: UUID, user_ids: Collection[UUID] | Select[UUID], *, is_member: bool = True
) -> None:
    """Tell the devices of `user_ids` to fetch the conversation again, or to remove it."""
    event = ConversationUpdatedEvent(
        conversation_id=conversation_id, is_member=is_member, conversation=None
    )
    publish_to_users("conversation.updated", event, user_ids)
