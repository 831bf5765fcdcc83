from uuid import UUID

from staffroom.devices.request_guards import create_signed_blueprint, get_current_user
from staffroom.messaging.messages import queries, search, sending, service
from staffroom.messaging.messages.schemas import (
    HistoryQuery,
    MessageEditInput,
    MessageInput,
    MessagePage,
    MessageResponse,
    MessageSearchPage,
    MessageSearchQuery,
)

blueprint = create_signed_blueprint("messages", __name__)


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@blueprint.input(HistoryQuery, location="query", arg_name="query")
@blueprint.output(MessagePage)
def list_messages(conversation_id: UUID, query: HistoryQuery) -> MessagePage:
    """List messages, newest first, without thread replies. A deleted message has `deletedAt`.

    `around` opens the history at a sequence number. `cursor` takes either cursor of a page.
    """
    return queries.list_messages(conversation_id, query, user=get_current_user())


@blueprint.post("/conversations/<uuid:conversation_id>/messages")
@blueprint.input(MessageInput, arg_name="body")
@blueprint.output(MessageResponse)
def send_message(conversation_id: UUID, body: MessageInput) -> MessageResponse:
    """Send a message. Repeating an `idempotencyKey` returns the stored message.

    `@displayName` mentions each active member with that name, and `@displayName (jobTitle)`
    selects among them. `details.reason` of a 422 is
    `message_empty`, `thread_root_invalid`, `attachment_unavailable` or `idempotency_key_reused`,
    and of a 403 `channel_archived`, `announcement_channel` or `recipient_deactivated`.
    """
    return sending.send_message(conversation_id, body, author=get_current_user())


@blueprint.get("/messages/search")
@blueprint.input(MessageSearchQuery, location="query", arg_name="query")
@blueprint.output(MessageSearchPage)
def search_messages(query: MessageSearchQuery) -> MessageSearchPage:
    """Search the messages and replies of the user's conversations, newest first.

    Every word of `query` must match, the last one as a prefix, ignoring case and accents.
    A word in a script without spaces, such as Chinese, Japanese or Thai, matches anywhere.
    """
    return search.search_messages(query, user=get_current_user())


@blueprint.get("/messages/<uuid:message_id>")
@blueprint.output(MessageResponse)
def get_message(message_id: UUID) -> MessageResponse:
    """Get a message, such as the root of a thread."""
    return queries.get_message(message_id, user=get_current_user())


@blueprint.patch("/messages/<uuid:message_id>")
@blueprint.input(MessageEditInput, arg_name="body")
@blueprint.output(MessageResponse)
def edit_message(message_id: UUID, body: MessageEditInput) -> MessageResponse:
    """Replace the text of one of the user's own messages. An edit notifies nobody."""
    return service.edit_message(message_id, body.body, author=get_current_user())


@blueprint.delete("/messages/<uuid:message_id>")
@blueprint.output(MessageResponse)
def delete_message(message_id: UUID) -> MessageResponse:
    """Erase the text, files and reactions of one of the user's own messages. Its replies stay."""
    return service.delete_message(message_id, author=get_current_user())
