from typing import Any

from sqlalchemy import ColumnElement, Text, cast, func
from sqlalchemy.dialects.postgresql import TSQUERY

from staffroom.accounts.models import User
from staffroom.api.pagination import fetch_page
from staffroom.messaging.conversations.statements import IS_OTHER_USER, TITLE, OtherUser
from staffroom.messaging.messages.schemas import MessageSearchPage, MessageSearchQuery
from staffroom.messaging.messages.statements import SELECT_MESSAGES
from staffroom.messaging.models import TEXT_SEARCH_CONFIGURATION, Conversation, Membership, Message

SELECT_SEARCH_RESULTS = (
    SELECT_MESSAGES.add_columns(
        Conversation.kind.label("conversation_kind"), TITLE.label("conversation_title")
    )
    .join(Conversation, Conversation.id == Message.conversation_id)
    .join(Membership, Membership.conversation_id == Message.conversation_id)
    .outerjoin(OtherUser, IS_OTHER_USER)
)


def search_messages(query: MessageSearchQuery, *, user: User) -> MessageSearchPage:
    statement = SELECT_SEARCH_RESULTS.where(
        Membership.user_id == user.id,
        Message.search_vector.bool_op("@@")(build_prefix_query(query.query)),
    )
    if query.conversation_id:
        statement = statement.where(Message.conversation_id == query.conversation_id)
    page = fetch_page(
        statement, order_by=[Message.sent_at, Message.id], cursor=query.cursor, descending=True
    )
    return MessageSearchPage(
        items=[row._asdict() for row in page.rows], next_cursor=page.next_cursor
    )


def build_prefix_query(text: str) -> ColumnElement[Any]:
    """Match every word of `text`, the last one as a prefix. Text with no word matches nothing."""
    all_words = cast(func.plainto_tsquery(TEXT_SEARCH_CONFIGURATION, text), Text)
    return cast(func.nullif(all_words, "", type_=Text) + ":*", TSQUERY)
