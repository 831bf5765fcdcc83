from uuid import UUID

from sqlalchemy import select

from staffroom.accounts.models import User
from staffroom.api.pagination import Pager
from staffroom.api.schemas import PageQuery
from staffroom.messaging.access import get_conversation_of_message, get_joined_conversation
from staffroom.messaging.messages.history import fetch_history_page
from staffroom.messaging.messages.schemas import HistoryQuery, MessagePage
from staffroom.messaging.messages.statements import SELECT_MESSAGES
from staffroom.messaging.models import Message, ThreadSubscription
from staffroom.messaging.parameters import CONVERSATION_ID, THREAD_ROOT_ID, USER_ID
from staffroom.messaging.threads.schemas import UnreadThreadPage, UnreadThreadResponse

SUBSCRIBER_IDS = select(ThreadSubscription.user_id).filter_by(thread_root_id=THREAD_ROOT_ID)

UNREAD_THREADS = (
    SELECT_MESSAGES.add_columns(
        ThreadSubscription.unread_count, ThreadSubscription.last_read_sequence_number
    )
    .join(ThreadSubscription, ThreadSubscription.thread_root_id == Message.id)
    .where(
        ThreadSubscription.conversation_id == CONVERSATION_ID,
        ThreadSubscription.user_id == USER_ID,
        ThreadSubscription.unread_count > 0,
    )
)
UNREAD_THREAD_PAGER = Pager(
    UNREAD_THREADS, order_by=[Message.last_reply_at, Message.id], descending=True
)


def list_replies(thread_root_id: UUID, query: HistoryQuery, *, user: User) -> MessagePage:
    conversation = get_conversation_of_message(thread_root_id, user)
    return fetch_history_page(conversation.id, query, user=user, thread_root_id=thread_root_id)


def list_unread_threads(conversation_id: UUID, query: PageQuery, *, user: User) -> UnreadThreadPage:
    conversation = get_joined_conversation(conversation_id, user)
    page = UNREAD_THREAD_PAGER.fetch_page(
        query.cursor, conversation_id=conversation.id, user_id=user.id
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
