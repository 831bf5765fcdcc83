from uuid import UUID

from sqlalchemy import exists, select

from staffroom.accounts.models import User
from staffroom.accounts.queries import list_active_users
from staffroom.accounts.schemas import ColleagueQuery, UserPage
from staffroom.api.pagination import fetch_page
from staffroom.database import contains_text
from staffroom.errors import NotFoundError
from staffroom.extensions import db
from staffroom.messaging.access import can_leave, get_joined_conversation, select_member_ids
from staffroom.messaging.channels.schemas import ChannelPage, ChannelQuery, ChannelResponse
from staffroom.messaging.models import Conversation, ConversationKind, Membership
from staffroom.prepared_statements import start_custom_plan_transaction


def list_public_channels(query: ChannelQuery, *, user: User) -> ChannelPage:
    is_member = exists().where(
        Membership.conversation_id == Conversation.id, Membership.user_id == user.id
    )
    statement = select(
        Conversation.id,
        Conversation.title,
        Conversation.description,
        Conversation.is_announcement,
        Conversation.is_default,
        Conversation.member_count,
        is_member.label("is_member"),
    ).where(~Conversation.is_private, ~Conversation.is_archived)
    if query.query:
        statement = statement.where(contains_text(Conversation.title, query.query.lstrip("#")))

    page = fetch_page(statement, order_by=[Conversation.title], cursor=query.cursor)
    items = [
        ChannelResponse(
            **row._asdict(),
            can_leave=can_leave(
                ConversationKind.CHANNEL,
                is_announcement=row.is_announcement,
                is_default=row.is_default,
            ),
        )
        for row in page.rows
    ]
    return ChannelPage(items=items, next_cursor=page.next_cursor)


def list_members(conversation_id: UUID, query: ColleagueQuery, *, user: User) -> UserPage:
    conversation = get_joined_conversation(conversation_id, user)
    start_custom_plan_transaction()
    return list_active_users(query, User.id.in_(select_member_ids(conversation.id)))


def list_non_members(conversation_id: UUID, query: ColleagueQuery, *, user: User) -> UserPage:
    conversation = get_joined_conversation(conversation_id, user)
    return list_active_users(query, User.id.not_in(select_member_ids(conversation.id)))


def get_channel_for_update(channel_id: UUID) -> Conversation:
    """Lock any channel, whoever its members are."""
    channel = db.session.get(
        Conversation, channel_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if channel is None or channel.kind is not ConversationKind.CHANNEL:
        raise NotFoundError(f"No channel has channel_id={channel_id}")
    return channel
