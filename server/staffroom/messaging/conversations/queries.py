from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import func, or_, select, true

from staffroom.accounts.models import User
from staffroom.api.pagination import Pager
from staffroom.database import contains_text
from staffroom.errors import NotFoundError
from staffroom.extensions import db
from staffroom.messaging.access import can_leave, can_post, has_deactivated_recipient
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
from staffroom.messaging.parameters import CONVERSATION_ID, SEARCH_TEXT, USER_ID

CONDITIONS_BY_FILTER = {
    ConversationFilter.ALL: true(),
    ConversationFilter.UNREAD: UNREAD_COUNT > 0,
    ConversationFilter.CHANNELS: Conversation.kind == ConversationKind.CHANNEL,
    ConversationFilter.DIRECT: Conversation.kind == ConversationKind.DM,
}

CONVERSATION_BY_ID = SELECT_CONVERSATIONS.where(Conversation.id == CONVERSATION_ID)

TOTAL_UNREAD_COUNT = (
    select(func.coalesce(func.sum(UNREAD_COUNT), 0))
    .join_from(Membership, Conversation)
    .where(
        Membership.user_id == USER_ID,
        Membership.notification_level != NotificationLevel.NONE,
        ~Conversation.is_archived,
    )
)


def list_conversations(query: ConversationQuery, *, user: User) -> ConversationPage:
    pager = build_pager(query.filter, is_search=bool(query.query))
    page = pager.fetch_dicts(query.cursor, user_id=user.id, text=query.query.lstrip("#"))
    items = [add_permissions(fields, user) for fields in page.items]
    return ConversationPage(items=items, next_cursor=page.next_cursor)


@cache
def build_pager(conversation_filter: ConversationFilter, *, is_search: bool) -> Pager:
    statement = SELECT_CONVERSATIONS.where(
        CONDITIONS_BY_FILTER[conversation_filter],
        contains_text(TITLE, SEARCH_TEXT) if is_search else ~Conversation.is_archived,
        # Opening a DM shows nothing to the other user until its first message.
        or_(
            Conversation.kind == ConversationKind.CHANNEL,
            Conversation.last_message_at.is_not(None),
            Conversation.creator_id == USER_ID,
        ),
    )
    return Pager(statement, order_by=[LAST_ACTIVITY_AT, Conversation.id], descending=True)


def get_conversation(conversation_id: UUID, *, user: User) -> ConversationResponse:
    parameters = {"conversation_id": conversation_id, "user_id": user.id}
    row = db.session.execute(CONVERSATION_BY_ID, parameters).one_or_none()
    if row is None:
        raise NotFoundError(f"No conversation has conversation_id={conversation_id}")
    return ConversationResponse.model_validate(add_permissions(row._asdict(), user))


def count_unread_messages(user: User) -> int:
    return db.session.execute(TOTAL_UNREAD_COUNT, {"user_id": user.id}).scalar_one()


def add_permissions(fields: dict[str, Any], user: User) -> dict[str, Any]:
    kind, is_announcement = fields["kind"], fields["is_announcement"]
    is_read_only = fields["is_archived"] or has_deactivated_recipient(kind, fields["member_count"])
    return {
        **fields,
        "can_post": not is_read_only and can_post(user.role, is_announcement=is_announcement),
        "can_leave": can_leave(
            kind, is_announcement=is_announcement, is_default=fields["is_default"]
        ),
    }
