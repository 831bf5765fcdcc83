"""Pages a conversation or a thread in both directions."""

from functools import cache
from uuid import UUID

from staffroom.api.pagination import PAGE_SIZE, Pager, RowPage, encode_cursor
from staffroom.messaging.messages.schemas import HistoryQuery, MessagePage
from staffroom.messaging.messages.statements import SELECT_MESSAGES
from staffroom.messaging.models import Conversation, Message
from staffroom.messaging.parameters import CONVERSATION_ID, THREAD_ROOT_ID

# Marks a `previousCursor`. The dot is outside the base64url alphabet of other cursors.
NEWER_CURSOR_PREFIX = "newer."


def fetch_history_page(
    conversation: Conversation, query: HistoryQuery, *, thread_root_id: UUID | None
) -> MessagePage:
    def fetch_rows(cursor: str | None, *, descending: bool, page_size: int = PAGE_SIZE) -> RowPage:
        pager = build_pager(page_size, is_thread=bool(thread_root_id), descending=descending)
        return pager.fetch_page(
            cursor, conversation_id=conversation.id, thread_root_id=thread_root_id
        )

    if query.cursor and query.cursor.startswith(NEWER_CURSOR_PREFIX):
        cursor = query.cursor.removeprefix(NEWER_CURSOR_PREFIX)
        newer = fetch_rows(cursor, descending=False)
        older = RowPage([], next_cursor=get_reverse_cursor(newer))
    elif query.cursor or query.around is None:
        older = fetch_rows(query.cursor, descending=True)
        newer = RowPage([], next_cursor=get_reverse_cursor(older) if query.cursor else None)
    else:
        around = min(query.around, conversation.last_sequence_number)
        older = fetch_rows(encode_cursor([around + 1]), descending=True, page_size=PAGE_SIZE // 2)
        newer = fetch_rows(encode_cursor([around]), descending=False, page_size=PAGE_SIZE // 2)

    return MessagePage(
        items=[row._asdict() for row in (*reversed(newer.rows), *older.rows)],
        next_cursor=older.next_cursor,
        previous_cursor=NEWER_CURSOR_PREFIX + newer.next_cursor if newer.next_cursor else None,
    )


@cache
def build_pager(page_size: int, *, is_thread: bool, descending: bool) -> Pager:
    statement = SELECT_MESSAGES.where(
        Message.conversation_id == CONVERSATION_ID,
        Message.thread_root_id == (THREAD_ROOT_ID if is_thread else None),
    )
    return Pager(
        statement, order_by=[Message.sequence_number], descending=descending, page_size=page_size
    )


def get_reverse_cursor(page: RowPage) -> str | None:
    """Return the cursor that continues from the first row of `page` in the opposite direction."""
    return encode_cursor([page.rows[0].sequence_number]) if page.rows else None
