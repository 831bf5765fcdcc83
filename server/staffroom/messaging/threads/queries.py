from uuid import UUID

from sqlalchemy import Select, select

from staffroom.accounts.models import User
from staffroom.api.pagination import fetch_page
from staffroom.api.schemas import PageQuery
from staffroom.messaging.access import get_conversation_of_message, get_joined_conversation
from staffroom.messaging.messages.history import fetch_history_page
from staffroom.messaging.messages.schemas import HistoryQuery, MessagePage
from staffroom.messaging.messages.statements import SELECT_MESSAGES
from staffroom.messaging.models import Message, ThreadSubscription
from staffroom.messaging.threads.schemas import UnreadThreadPage, UnreadThreadResponse


def list_replies(thread_root_id: UUID, query: HistoryQuery, *, user: User) -> MessagePage:
    conversation = get_conversation_of_message(thread_root_id, user)
    return fetch_history_page(conversation, query, thread_root_id=thread_root_id)


def list_unread_threads(conversation_id: UUID, query: PageQuery, *, user: User) -> UnreadThreadPage:
    conversation = get_joined_conversation(conversation_id, user)
    statement = (
        SELECT_MESSAGES.add_columns(
            ThreadSubscription.unread_count, ThreadSubscription.last_read_sequence_number
        )
        .join(ThreadSubscription, ThreadSubscription.thread_root_id == Message.id)
        .where(
            ThreadSubscription.conversation_id == conversation.id,
            ThreadSubscription.user_id == user.id,
            ThreadSubscription.unread_count > 0,
        )
    )
    page = fetch_page(
        statement,
        order_by=[Message.last_reply_at, Message.id],
        cursor=query.cursor,
        descending=True,
    )
    items = [
        UnreadThreadResponse(
            root=row._asdict(),
            unread_count=row.unread_count,
            last_read_sequence_number=row.last_read_sequence_number,
        )
        for row in page.rows
    ]
    return UnreadThreadPage(items=items, next_cursor=page.next_cursor)


def select_subscriber_ids(thread_root_id: UUID) -> Select[UUID]:
    return select(ThreadSubscription.user_id).filter_by(thread_root_id=thread_root_id)
