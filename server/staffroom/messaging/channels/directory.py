"""Queries over all channels, for administrators. None of them reads a message or a DM."""

from uuid import UUID

from sqlalchemy import select

from staffroom.accounts.models import User
from staffroom.accounts.queries import list_active_users
from staffroom.accounts.schemas import ColleagueQuery, UserPage
from staffroom.api.pagination import RowPage, fetch_page
from staffroom.database import contains_text
from staffroom.errors import NotFoundError
from staffroom.extensions import db
from staffroom.messaging.access import select_member_ids
from staffroom.messaging.channels.schemas import ChannelDirectoryQuery
from staffroom.messaging.models import Conversation, ConversationKind


def list_channels(query: ChannelDirectoryQuery) -> RowPage:
    statement = select(Conversation).where(
        Conversation.kind == ConversationKind.CHANNEL, Conversation.is_archived == query.is_archived
    )
    if query.query:
        statement = statement.where(contains_text(Conversation.title, query.query.lstrip("#")))
    return fetch_page(statement, order_by=[Conversation.title], cursor=query.cursor)


def get_channel(channel_id: UUID) -> Conversation:
    channel = db.session.get(Conversation, channel_id)
    if channel is None or channel.kind is not ConversationKind.CHANNEL:
        raise NotFoundError(f"No channel has channel_id={channel_id}")
    return channel


def list_channel_members(channel: Conversation, query: ColleagueQuery) -> UserPage:
    return list_active_users(query, User.id.in_(select_member_ids(channel.id)))
