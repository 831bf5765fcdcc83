from uuid import UUID

from sqlalchemy import ARRAY, RowMapping, Text, Uuid, all_, any_, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import TSQUERY

from staffroom.accounts.models import User
from staffroom.api.pagination import Pager
from staffroom.extensions import db
from staffroom.messaging.conversations.statements import IS_OTHER_USER, TITLE, OtherUser
from staffroom.messaging.messages.schemas import MessageSearchPage, MessageSearchQuery
from staffroom.messaging.messages.statements import SELECT_MESSAGES
from staffroom.messaging.models import Conversation, Membership, Message
from staffroom.messaging.parameters import SEARCH_TEXT, USER_ID
from staffroom.messaging.text_search import (
    TEXT_SEARCH_CONFIGURATION,
    list_unspaced_words,
    separate_unspaced_characters,
)
from staffroom.prepared_statements import start_custom_plan_transaction

SEARCHED_CONVERSATIONS = (
    select(
        Membership.conversation_id,
        Conversation.kind.label("conversation_kind"),
        TITLE.label("conversation_title"),
    )
    .join_from(Membership, Conversation)
    .outerjoin(OtherUser, IS_OTHER_USER)
    .where(Membership.user_id == USER_ID)
)

ALL_WORDS = cast(func.plainto_tsquery(TEXT_SEARCH_CONFIGURATION, SEARCH_TEXT), Text)
# Matches every word, the last one as a prefix. Text with no word matches nothing.
PREFIX_QUERY = cast(func.nullif(ALL_WORDS, "", type_=Text) + ":*", TSQUERY)

MATCHING_MESSAGES = SELECT_MESSAGES.where(
    # A list of IDs lets the planner use each conversation's own size. With a join it assumes the
    # average size, and scans every message of a large channel.
    Message.conversation_id == any_(bindparam("conversation_ids", type_=ARRAY(Uuid))),
    Message.search_vector.bool_op("@@")(PREFIX_QUERY),
    # The index matches the characters of an unspaced word in any order.
    Message.body.like(all_(bindparam("unspaced_word_patterns", type_=ARRAY(Text)))),
)
RESULT_PAGER = Pager(MATCHING_MESSAGES, order_by=[Message.sent_at, Message.id], descending=True)


def search_messages(query: MessageSearchQuery, *, user: User) -> MessageSearchPage:
    conversations = get_searched_conversations(query.conversation_id, user)
    start_custom_plan_transaction()
    page = RESULT_PAGER.fetch_dicts(
        query.cursor,
        conversation_ids=list(conversations),
        text=separate_unspaced_characters(query.query),
        unspaced_word_patterns=[f"%{word}%" for word in list_unspaced_words(query.query)],
    )
    items = [{**item, **conversations[item["conversation_id"]]} for item in page.items]
    return MessageSearchPage(items=items, next_cursor=page.next_cursor)


def get_searched_conversations(conversation_id: UUID | None, user: User) -> dict[UUID, RowMapping]:
    """Return the conversation fields of `MessageSearchResult` for each conversation in scope."""
    statement = SEARCHED_CONVERSATIONS
    if conversation_id:
        statement = statement.where(Membership.conversation_id == conversation_id)
    rows = db.session.execute(statement, {"user_id": user.id}).mappings()
    return {row["conversation_id"]: row for row in rows}
