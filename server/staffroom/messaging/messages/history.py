"""Pages a conversation or a thread in both directions."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select

from staffroom.api.pagination import PAGE_SIZE, RowPage, encode_cursor, fetch_page
from staffroom.messaging.messages.schemas import HistoryQuery, MessagePage
from staffroom.messaging.messages.statements import SELECT_MESSAGES
from staffroom.messaging.models import Conversation, Message

# Marks a `previousCursor`. The dot is outside the base64url alphabet of other cursors.
NEWER_CURSOR_PREFIX = "newer."
SORT_COLUMNS = [Message.sequence_number]


def fetch_history_page(
    conversation: Conversation, query: HistoryQuery, *, thread_root_id: UUID | None
) -> MessagePage:
    statement = SELECT_MESSAGES.where(
        Message.conversation_id == conversation.id, Message.thread_root_id == thread_root_id
    )
    if query.cursor and query.cursor.startswith(NEWER_CURSOR_PREFIX):
        cursor = query.cursor.removeprefix(NEWER_CURSOR_PREFIX)
        newer = fetch_page(statement, order_by=SORT_COLUMNS, cursor=cursor)
        older = RowPage([], next_cursor=get_reverse_cursor(newer))
    elif query.cursor or query.around is None:
        older = fetch_page(statement, order_by=SORT_COLUMNS, cursor=query.cursor, descending=True)
        newer = RowPage([], next_cursor=get_reverse_cursor(older) if query.cursor else None)
    else:
        older = fetch_half_page(
            statement.where(Message.sequence_number <= query.around), descending=True
        )
        newer = fetch_half_page(
            statement.where(Message.sequence_number > query.around), descending=False
        )

    return MessagePage(
        items=[row._asdict() for row in (*reversed(newer.rows), *older.rows)],
        next_cursor=older.next_cursor,
        previous_cursor=NEWER_CURSOR_PREFIX + newer.next_cursor if newer.next_cursor else None,
        # Read before the messages, so a concurrent change is repeated later and never missed.
        revision=conversation.revision,
    )


def fetch_half_page(statement: Select[*tuple[Any, ...]], *, descending: bool) -> RowPage:
    return fetch_page(
        statement,
        order_by=SORT_COLUMNS,
        cursor=None,
        descending=descending,
        page_size=PAGE_SIZE // 2,
    )


def get_reverse_cursor(page: RowPage) -> str | None:
    """Return the cursor that continues from the first row of `page` in the opposite direction."""
    return encode_cursor([page.rows[0].sequence_number]) if page.rows else None
