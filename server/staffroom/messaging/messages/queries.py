from uuid import UUID

from sqlalchemy import bindparam

from staffroom.accounts.models import User
from staffroom.api.pagination import Pager
from staffroom.extensions import db
from staffroom.messaging.access import get_conversation_of_message, get_joined_conversation
from staffroom.messaging.messages.history import fetch_history_page
from staffroom.messaging.messages.schemas import (
    ChangeQuery,
    HistoryQuery,
    MessageChangePage,
    MessagePage,
    MessageResponse,
)
from staffroom.messaging.messages.statements import MESSAGE_BY_ID, SELECT_MESSAGES
from staffroom.messaging.models import Message
from staffroom.messaging.parameters import CONVERSATION_ID

CHANGE_PAGER = Pager(
    SELECT_MESSAGES.where(
        Message.conversation_id == CONVERSATION_ID, Message.revision > bindparam("after_revision")
    ),
    order_by=[Message.revision],
)


def list_messages(conversation_id: UUID, query: HistoryQuery, *, user: User) -> MessagePage:
    conversation = get_joined_conversation(conversation_id, user)
    return fetch_history_page(conversation, query, thread_root_id=None)


def list_changes(conversation_id: UUID, query: ChangeQuery, *, user: User) -> MessageChangePage:
    conversation = get_joined_conversation(conversation_id, user)
    page = CHANGE_PAGER.fetch_page(
        query.cursor, conversation_id=conversation.id, after_revision=query.after_revision
    )
    return MessageChangePage(
        items=[row._asdict() for row in page.rows], next_cursor=page.next_cursor
    )


def get_message(message_id: UUID, *, user: User) -> MessageResponse:
    get_conversation_of_message(message_id, user)
    return load_message_response(message_id)


def load_message_response(message_id: UUID) -> MessageResponse:
    """Load a message that the caller has authorized."""
    row = db.session.execute(MESSAGE_BY_ID, {"message_id": message_id}).one()
    return MessageResponse(**row._asdict())
