from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, or_, select, true

from staffroom.accounts.models import User
from staffroom.api.pagination import fetch_page
from staffroom.database import contains_text
from staffroom.errors import NotFoundError
from staffroom.extensions import db
from staffroom.messaging.access import can_leave, can_post
from staffroom.messaging.conversations.schemas import (
    ConversationFilter,
    ConversationPage,
    ConversationQuery,
    ConversationResponse,
)
from staffroom.messaging.conversations.statements import (
    LAST_ACTIVITY_AT,
    SELECT_CONVERSATIONS,
    TITLE,
    UNREAD_COUNT,
)
from staffroom.messaging.models import Conversation, ConversationKind, Membership, NotificationLevel

CONDITIONS_BY_FILTER = {
    ConversationFilter.ALL: true(),
    ConversationFilter.UNREAD: UNREAD_COUNT > 0,
    ConversationFilter.CHANNELS: Conversation.kind == ConversationKind.CHANNEL,
    ConversationFilter.DIRECT: Conversation.kind == ConversationKind.DM,
}


def list_conversations(query: ConversationQuery, *, user: User) -> ConversationPage:
    statement = SELECT_CONVERSATIONS.where(
        Membership.user_id == user.id,
        CONDITIONS_BY_FILTER[query.filter],
        contains_text(TITLE, query.query.lstrip("#")) if query.query else ~Conversation.is_archived,
        # Opening a DM shows nothing to the other user until its first message.
        or_(
            Conversation.kind == ConversationKind.CHANNEL,
            Conversation.last_message_at.is_not(None),
            Conversation.creator_id == user.id,
        ),
    )
    page = fetch_page(
        statement,
        order_by=[LAST_ACTIVITY_AT, Conversation.id],
        cursor=query.cursor,
        descending=True,
    )
    items = [build_conversation_response(row, user) for row in page.rows]
    return ConversationPage(items=items, next_cursor=page.next_cursor)


def get_conversation(conversation_id: UUID, *, user: User) -> ConversationResponse:
    row = db.session.execute(
        SELECT_CONVERSATIONS.where(
            Conversation.id == conversation_id, Membership.user_id == user.id
        )
    ).one_or_none()
    if row is None:
        raise NotFoundError(f"No conversation has conversation_id={conversation_id}")
    return build_conversation_response(row, user)


def count_unread_messages(user: User) -> int:
    return db.session.execute(
        select(func.coalesce(func.sum(UNREAD_COUNT), 0))
        .join_from(Membership, Conversation)
        .where(
            Membership.user_id == user.id,
            Membership.notification_level != NotificationLevel.NONE,
            ~Conversation.is_archived,
        )
    ).scalar_one()


def build_conversation_response(row: Row[*tuple[Any, ...]], user: User) -> ConversationResponse:
    return ConversationResponse(
        **row._asdict(),
        can_post=not row.is_archived and can_post(user.role, is_announcement=row.is_announcement),
        can_leave=can_leave(
            row.kind, is_announcement=row.is_announcement, is_default=row.is_default
        ),
    )
