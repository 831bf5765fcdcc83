from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, Text, cast, func, select
from sqlalchemy.dialects.postgresql import TSQUERY

from staffroom.accounts.models import User
from staffroom.api.pagination import fetch_page
from staffroom.extensions import db
from staffroom.messaging.conversations.statements import IS_OTHER_USER, TITLE, OtherUser
from staffroom.messaging.messages.schemas import MessageSearchPage, MessageSearchQuery
from staffroom.messaging.messages.statements import SELECT_MESSAGES
from staffroom.messaging.models import TEXT_SEARCH_CONFIGURATION, Conversation, Membership, Message


def search_messages(query: MessageSearchQuery, *, user: User) -> MessageSearchPage:
    conversations = get_searched_conversations(query.conversation_id, user)
    # Literal IDs let the planner use each conversation's own size. With a join it assumes the
    # average size, and scans every message of a large channel.
    statement = SELECT_MESSAGES.where(
        Message.conversation_id.in_(list(conversations)),
        Message.search_vector.bool_op("@@")(build_prefix_query(query.query)),
    )
    page = fetch_page(
        statement, order_by=[Message.sent_at, Message.id], cursor=query.cursor, descending=True
    )
    items = [{**row._asdict(), **conversations[row.conversation_id]} for row in page.rows]
    return MessageSearchPage(items=items, next_cursor=page.next_cursor)


def get_searched_conversations(conversation_id: UUID | None, user: User) -> dict[UUID, RowMapping]:
    """Return the conversation fields of `MessageSearchResult` for each conversation in scope."""
    statement = (
        select(
            Membership.conversation_id,
            Conversation.kind.label("conversation_kind"),
            TITLE.label("conversation_title"),
        )
        .join_from(Membership, Conversation)
        .outerjoin(OtherUser, IS_OTHER_USER)
        .where(Membership.user_id == user.id)
    )
    if conversation_id:
        statement = statement.where(Membership.conversation_id == conversation_id)
    return {row["conversation_id"]: row for row in db.session.execute(statement).mappings()}


def build_prefix_query(text: str) -> ColumnElement[Any]:
    """Match every word of `text`, the last one as a prefix. Text with no word matches nothing."""
    all_words = cast(func.plainto_tsquery(TEXT_SEARCH_CONFIGURATION, text), Text)
    return cast(func.nullif(all_words, "", type_=Text) + ":*", TSQUERY)
