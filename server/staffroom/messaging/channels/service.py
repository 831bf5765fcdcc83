"""The membership changes that an employee makes in the app."""

from collections.abc import Collection
from uuid import UUID

from staffroom.accounts.models import User
from staffroom.errors import ForbiddenError, NotFoundError
from staffroom.extensions import db
from staffroom.messaging.access import can_leave, check_not_archived, get_joined_conversation
from staffroom.messaging.channels.administration import add_channel_members
from staffroom.messaging.channels.queries import get_channel_for_update
from staffroom.messaging.conversations.events import (
    commit_and_publish_conversation,
    publish_invalidation,
)
from staffroom.messaging.conversations.schemas import ConversationResponse
from staffroom.messaging.memberships import add_memberships, delete_membership


def join_channel(channel_id: UUID, *, user: User) -> ConversationResponse:
    channel = get_channel_for_update(channel_id)
    if channel.is_private:
        raise NotFoundError(f"No channel has channel_id={channel_id}")
    check_not_archived(channel)

    add_memberships(channel.id, [user.id])
    return commit_and_publish_conversation(channel.id, user)


def leave_channel(channel_id: UUID, *, user: User) -> None:
    channel = get_joined_conversation(channel_id, user, for_update=True)
    if not can_leave(
        channel.kind, is_announcement=channel.is_announcement, is_default=channel.is_default
    ):
        raise ForbiddenError(f"Members cannot leave conversation_id={channel_id}")

    delete_membership(channel.id, user.id)
    db.session.commit()
    publish_invalidation(channel.id, [user.id], is_member=False)


def add_members(
    channel_id: UUID, member_ids: Collection[UUID], *, user: User
) -> ConversationResponse:
    channel = get_joined_conversation(channel_id, user)
    add_channel_members(channel.id, member_ids, actor=user)
    return commit_and_publish_conversation(channel.id, user)
