"""Set-based membership changes. Each one runs in the caller's transaction."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, true, update
from sqlalchemy.dialects.postgresql import insert

from staffroom.accounts.models import User
from staffroom.accounts.validation import find_active_user_ids
from staffroom.errors import ValidationFailedError
from staffroom.extensions import db
from staffroom.messaging.models import Conversation, Membership


def join_default_channels(user_ids: Collection[UUID]) -> None:
    """Add flushed users to every default channel, in three statements for any number of users."""
    channel_ids = lock_conversations(Conversation.is_default.is_(True))
    insert_memberships(channel_ids, User.id.in_(user_ids))


def recount_conversations_of_user(user_id: UUID) -> None:
    """Update `member_count` after a change of the user's `is_active`."""
    conversation_ids = select(Membership.conversation_id).where(Membership.user_id == user_id)
    update_member_counts(lock_conversations(Conversation.id.in_(conversation_ids)))


def add_memberships(conversation_id: UUID, user_ids: Collection[UUID]) -> Sequence[UUID]:
    """Add users to a locked conversation, and return the IDs of those who were not members."""
    check_members_active(user_ids)
    return insert_memberships([conversation_id], User.id.in_(user_ids))


def check_members_active(user_ids: Collection[UUID]) -> None:
    if unavailable_ids := set(user_ids) - find_active_user_ids(user_ids):
        raise ValidationFailedError(
            f"No active user has user_id={min(unavailable_ids)}",
            field="memberIds",
            reason="member_unavailable",
        )


def delete_membership(conversation_id: UUID, user_id: UUID) -> bool:
    """Remove a user from a locked conversation, and return whether the user was a member."""
    deleted_user_id = db.session.scalar(
        delete(Membership)
        .filter_by(conversation_id=conversation_id, user_id=user_id)
        .returning(Membership.user_id)
    )
    update_member_counts([conversation_id])
    return deleted_user_id is not None


def insert_memberships(
    conversation_ids: Collection[UUID], user_condition: ColumnElement[bool]
) -> Sequence[UUID]:
    """Add the matching users to locked conversations, with the existing messages marked read."""
    new_rows = (
        select(Conversation.id, User.id, Conversation.last_sequence_number)
        .join_from(Conversation, User, true())
        .where(Conversation.id.in_(conversation_ids), user_condition)
    )
    added_user_ids = db.session.scalars(
        insert(Membership)
        .from_select(["conversation_id", "user_id", "last_read_sequence_number"], new_rows)
        .on_conflict_do_nothing()
        .returning(Membership.user_id)
    ).all()
    update_member_counts(conversation_ids)
    return added_user_ids


def update_member_counts(conversation_ids: Collection[UUID]) -> None:
    member_count = (
        select(func.count())
        .join_from(Membership, User)
        .where(Membership.conversation_id == Conversation.id, User.is_active)
    )
    db.session.execute(
        update(Conversation)
        .where(Conversation.id.in_(conversation_ids))
        .values(member_count=member_count.scalar_subquery())
    )


def lock_conversations(condition: ColumnElement[bool]) -> Sequence[UUID]:
    # A fixed order keeps two transactions that lock several rows from deadlocking.
    statement = select(Conversation.id).where(condition).order_by(Conversation.id)
    return db.session.scalars(statement.with_for_update(key_share=True)).all()
