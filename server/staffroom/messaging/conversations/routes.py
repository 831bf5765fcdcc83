from uuid import UUID

from staffroom.devices.request_guards import create_signed_blueprint, get_current_user
from staffroom.messaging.conversations import queries, service
from staffroom.messaging.conversations.schemas import (
    ConversationInput,
    ConversationPage,
    ConversationQuery,
    ConversationResponse,
    NotificationLevelInput,
    ReadInput,
    UnreadCountResponse,
)

blueprint = create_signed_blueprint("conversations", __name__)


@blueprint.get("/conversations")
@blueprint.input(ConversationQuery, location="query", arg_name="query")
@blueprint.output(ConversationPage)
def list_conversations(query: ConversationQuery) -> ConversationPage:
    """List the user's conversations, newest `lastActivityAt` first.

    `query` matches titles, ignoring case and accents. Only a `query` finds archived channels.
    """
    return queries.list_conversations(query, user=get_current_user())


@blueprint.post("/conversations")
@blueprint.input(ConversationInput, arg_name="body")
@blueprint.output(ConversationResponse)
def create_conversation(body: ConversationInput) -> ConversationResponse:
    """Create a channel or a DM. A DM that exists is returned.

    Only HR and administrators create an announcement channel. A 422 has `details.reason`:
    `title_required`, `title_taken`, `dm_member_count` or `member_unavailable`.
    """
    return service.create_conversation(body, creator=get_current_user())


@blueprint.get("/conversations/unread-count")
@blueprint.output(UnreadCountResponse)
def get_unread_count() -> UnreadCountResponse:
    """Sum `unreadCount` over the user's conversations that are neither muted nor archived."""
    return UnreadCountResponse(total_unread_count=queries.count_unread_messages(get_current_user()))


@blueprint.get("/conversations/<uuid:conversation_id>")
@blueprint.output(ConversationResponse)
def get_conversation(conversation_id: UUID) -> ConversationResponse:
    """Get one of the user's conversations."""
    return queries.get_conversation(conversation_id, user=get_current_user())


@blueprint.post("/conversations/<uuid:conversation_id>/read")
@blueprint.input(ReadInput, arg_name="body")
@blueprint.output(ConversationResponse)
def mark_conversation_read(conversation_id: UUID, body: ReadInput) -> ConversationResponse:
    """Mark the messages up to `sequenceNumber` as read. Thread replies are marked per thread."""
    return service.mark_conversation_read(
        conversation_id, body.sequence_number, user=get_current_user()
    )


@blueprint.put("/conversations/<uuid:conversation_id>/notification-level")
@blueprint.input(NotificationLevelInput, arg_name="body")
@blueprint.output(ConversationResponse)
def set_notification_level(
    conversation_id: UUID, body: NotificationLevelInput
) -> ConversationResponse:
    """Choose what notifies. `mentions` includes replies in the user's threads; `none` mutes."""
    return service.set_notification_level(
        conversation_id, body.notification_level, user=get_current_user()
    )
