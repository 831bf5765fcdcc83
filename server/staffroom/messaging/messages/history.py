"""Pages a conversation or a thread in both directions."""

from functools import cache
from uuid import UUID

from staffroom.accounts.models import User
from staffroom.api.pagination import PAGE_SIZE, DictPage, Pager, encode_cursor
from staffroom.messaging.access import IS_MEMBER, get_joined_conversation
from staffroom.messaging.messages.schemas import HistoryQuery, MessagePage
from staffroom.messaging.messages.statements import SELECT_MESSAGES
from staffroom.messaging.models import Message
from staffroom.messaging.parameters import CONVERSATION_ID, THREAD_ROOT_ID

# Marks a `previousCursor`. The dot is outside the base64url alphabet of other cursors.
NEWER_CURSOR_PREFIX = "newer."


def fetch_history_page(
    conversation_id: UUID, query: HistoryQuery, *, user: User, thread_root_id: UUID | None
) -> MessagePage:
    """Fetch a page, which has no message unless `user` is a member of the conversation."""

    def fetch_items(cursor: str | None, *, descending: bool, size: int = PAGE_SIZE) -> DictPage:
        pager = build_pager(size, is_thread=bool(thread_root_id), descending=descending)
        return pager.fetch_dicts(
            cursor, conversation_id=conversation_id, user_id=user.id, thread_root_id=thread_root_id
        )

    if query.cursor and query.cursor.startswith(NEWER_CURSOR_PREFIX):
        cursor = query.cursor.removeprefix(NEWER_CURSOR_PREFIX)
        newer = fetch_items(cursor, descending=False)
        older = DictPage([], next_cursor=get_reverse_cursor(newer))
    elif query.cursor or query.around is None:
        older = fetch_items(query.cursor, descending=True)
        newer = DictPage([], next_cursor=get_reverse_cursor(older) if query.cursor else None)
    else:
        conversation = get_joined_conversation(conversation_id, user)
        around = min(query.around, conversation.last_sequence_number)
        older = fetch_items(encode_cursor([around + 1]), descending=True, size=PAGE_SIZE // 2)
        newer = fetch_items(encode_cursor([around]), descending=False, size=PAGE_SIZE // 2)

    return MessagePage(
        items=[*reversed(newer.items), *older.items],
        next_cursor=older.next_cursor,
        previous_cursor=NEWER_CURSOR_PREFIX + newer.next_cursor if newer.next_cursor else None,
    )


@cache
def build_pager(page_size: int, *, is_thread: bool, descending: bool) -> Pager:
    statement = SELECT_MESSAGES.where(
        IS_MEMBER,
        Message.conversation_id == CONVERSATION_ID,
        Message.thread_root_id == (THREAD_ROOT_ID if is_thread else None),
    )
    return Pager(
        statement, order_by=[Message.sequence_number], descending=descending, page_size=page_size
    )


def get_reverse_cursor(page: DictPage) -> str | None:
    """Return the cursor that continues from the first item of `page` in the opposite direction."""
    return encode_cursor([page.items[0]["sequence_number"]]) if page.items else None
