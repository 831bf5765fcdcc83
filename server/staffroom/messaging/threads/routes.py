from uuid import UUID

from staffroom.api.schemas import PageQuery
from staffroom.devices.request_guards import create_signed_blueprint, get_current_user
from staffroom.messaging.conversations.schemas import ConversationResponse, ReadInput
from staffroom.messaging.messages.schemas import HistoryQuery, MessagePage
from staffroom.messaging.threads import queries, service
from staffroom.messaging.threads.schemas import UnreadThreadPage

blueprint = create_signed_blueprint("threads", __name__)


@blueprint.get("/messages/<uuid:message_id>/replies")
@blueprint.input(HistoryQuery, location="query", arg_name="query")
@blueprint.output(MessagePage)
def list_replies(message_id: UUID, query: HistoryQuery) -> MessagePage:
    """List the replies to a message, newest first, paged like a conversation's messages."""
    return queries.list_replies(message_id, query, user=get_current_user())


@blueprint.post("/messages/<uuid:message_id>/replies/read")
@blueprint.input(ReadInput, arg_name="body")
@blueprint.output(ConversationResponse)
def mark_thread_read(message_id: UUID, body: ReadInput) -> ConversationResponse:
    """Mark the replies up to `sequenceNumber` as read, and get the conversation's new counts."""
    return service.mark_thread_read(message_id, body.sequence_number, user=get_current_user())


@blueprint.get("/conversations/<uuid:conversation_id>/unread-threads")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(UnreadThreadPage)
def list_unread_threads(conversation_id: UUID, query: PageQuery) -> UnreadThreadPage:
    """List the threads with replies that the user has not read, newest reply first.

    A user takes part in every thread of a DM, and in a channel's thread by writing or being
    mentioned in it. Each reply sends the participants a `conversation.updated` event.
    """
    return queries.list_unread_threads(conversation_id, query, user=get_current_user())
