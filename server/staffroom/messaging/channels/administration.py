"""Audited changes to any channel. The caller authorizes `actor`, who need not be a member."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import true
from sqlalchemy.exc import IntegrityError

from staffroom.accounts.models import User
from staffroom.accounts.queries import get_user
from staffroom.audit.service import record_audit_event
from staffroom.errors import ForbiddenError, ValidationFailedError
from staffroom.extensions import db
from staffroom.messaging.access import can_post, check_not_archived, select_member_ids
from staffroom.messaging.channels.queries import get_channel_for_update
from staffroom.messaging.channels.schemas import ChannelInput
from staffroom.messaging.conversations.events import publish_invalidation
from staffroom.messaging.memberships import add_memberships, delete_membership, insert_memberships
from staffroom.messaging.models import Conversation, ConversationKind


def add_general_channel() -> None:
    """Add a new company's first default channel to the caller's transaction."""
    channel = Conversation(
        kind=ConversationKind.CHANNEL,
        title="general",
        description="Everyone in the company",
        is_default=True,
    )
    db.session.add(channel)
    db.session.flush()
    # `users create` can run before `company init`.
    insert_memberships([channel.id], user_condition=true())


def create_channel(
    channel_input: ChannelInput, member_ids: Collection[UUID] = (), *, actor: User
) -> Conversation:
    """Create a channel with `actor` and `member_ids`, or with every user if it is a default."""
    if not can_post(actor.role, is_announcement=channel_input.is_announcement):
        raise ForbiddenError(f"role={actor.role} cannot create an announcement channel")

    channel = Conversation(kind=ConversationKind.CHANNEL, creator_id=actor.id)
    apply_channel_input(channel, channel_input)
    add_memberships(channel.id, [actor.id, *member_ids])
    record_channel_event("channel.created", channel, actor)
    db.session.commit()
    publish_invalidation(channel.id, select_member_ids(channel.id))
    return channel


def update_channel(channel_id: UUID, channel_input: ChannelInput, *, actor: User) -> Conversation:
    """Rename a channel and set its flags. Every user joins a channel that becomes a default."""
    channel = get_channel_for_update(channel_id)
    changed_fields = [name for name, value in channel_input if value != getattr(channel, name)]
    if changed_fields:
        apply_channel_input(channel, channel_input)
        record_channel_event("channel.updated", channel, actor, fields=changed_fields)
    db.session.commit()
    publish_invalidation(channel.id, select_member_ids(channel.id))
    return channel


def set_channel_archived(channel_id: UUID, *, is_archived: bool, actor: User) -> Conversation:
    """Archive or restore a channel. An archived channel stays readable and searchable."""
    channel = get_channel_for_update(channel_id)
    if channel.is_archived != is_archived:
        channel.is_archived = is_archived
        action = "channel.archived" if is_archived else "channel.restored"
        record_channel_event(action, channel, actor)
    db.session.commit()
    publish_invalidation(channel.id, select_member_ids(channel.id))
    return channel


def add_channel_members(channel_id: UUID, user_ids: Collection[UUID], *, actor: User) -> None:
    channel = get_channel_for_update(channel_id)
    check_not_archived(channel)
    added_user_ids = add_memberships(channel.id, user_ids)
    if added_user_ids:
        record_channel_event("channel.members_added", channel, actor, user_ids=added_user_ids)
    db.session.commit()
    publish_invalidation(channel.id, added_user_ids)


def remove_channel_member(channel_id: UUID, user_id: UUID, *, actor: User) -> None:
    channel = get_channel_for_update(channel_id)
    if delete_membership(channel.id, user_id):
        record_channel_event("channel.member_removed", channel, actor, subject=get_user(user_id))
    db.session.commit()
    publish_invalidation(channel.id, [user_id], is_member=False)


def apply_channel_input(channel: Conversation, channel_input: ChannelInput) -> None:
    if channel_input.is_default and channel_input.is_private:
        raise ValidationFailedError(
            "A channel cannot have both isDefault and isPrivate",
            field="isDefault",
            reason="default_channel_private",
        )

    becomes_default = channel_input.is_default and not channel.is_default
    for name, value in channel_input:
        setattr(channel, name, value)
    db.session.add(channel)
    try:
        db.session.flush()
    except IntegrityError as error:
        db.session.rollback()
        message = f"A channel with title={channel_input.title!r} exists"
        raise ValidationFailedError(message, field="title", reason="title_taken") from error
    if becomes_default:
        insert_memberships([channel.id], user_condition=true())


def record_channel_event(
    action: str, channel: Conversation, actor: User, subject: User | None = None, **details: object
) -> None:
    record_audit_event(
        action, actor=actor, subject=subject, channel_id=channel.id, title=channel.title, **details
    )
