from uuid import UUID

from staffroom.accounts.models import User
from staffroom.extensions import db
from staffroom.messaging.access import get_conversation_of_message, get_joined_conversation
from staffroom.messaging.messages.history import fetch_history_page
from staffroom.messaging.messages.schemas import HistoryQuery, MessagePage, MessageResponse
from staffroom.messaging.messages.statements import MESSAGE_BY_ID


def list_messages(conversation_id: UUID, query: HistoryQuery, *, user: User) -> MessagePage:
    page = fetch_history_page(conversation_id, query, user=user, thread_root_id=None)
    if not page.items:
        # Raises unless the user is a member.
        get_joined_conversation(conversation_id, user)
    return page


def get_message(message_id: UUID, *, user: User) -> MessageResponse:
    get_conversation_of_message(message_id, user)
    return load_message_response(message_id)


def load_message_response(message_id: UUID) -> MessageResponse:
    """Load a message that the caller has authorized."""
    row = db.session.execute(MESSAGE_BY_ID, {"message_id": message_id}).one()
    return MessageResponse(**row._asdict())
