from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Text,
    UniqueConstraint,
    Uuid,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from staffroom.database import UNICODE_COLLATION, CreatedAt, Model, UuidPrimaryKey
from staffroom.messaging.text_search import SEARCH_VECTOR


class ConversationKind(StrEnum):
    CHANNEL = auto()
    DM = auto()


class NotificationLevel(StrEnum):
    ALL = auto()
    MENTIONS = auto()
    NONE = auto()


class Conversation(Model):
    """Every change to a conversation's messages or members first locks this row."""

    __tablename__ = "conversations"
    __table_args__ = (
        CheckConstraint("(kind = 'channel') = (title IS NOT NULL)", name="channel_has_title"),
        CheckConstraint("(kind = 'dm') = (dm_first_user_id IS NOT NULL)", name="dm_has_users"),
        CheckConstraint("dm_first_user_id < dm_second_user_id", name="dm_users_sorted"),
        UniqueConstraint("dm_first_user_id", "dm_second_user_id"),
        Index("uq_conversations_title", text("lower(title)"), unique=True),
        Index(None, "title", postgresql_where=text("NOT is_private")),
    )

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[ConversationKind]
    title: Mapped[str | None] = mapped_column(Text(collation=UNICODE_COLLATION))
    description: Mapped[str] = mapped_column(default="")
    is_private: Mapped[bool] = mapped_column(default=False)
    is_announcement: Mapped[bool] = mapped_column(default=False)
    # Every new user joins a default channel.
    is_default: Mapped[bool] = mapped_column(default=False)
    is_archived: Mapped[bool] = mapped_column(default=False)
    dm_first_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    dm_second_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    creator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreatedAt]
    # Counts active users only.
    member_count: Mapped[int] = mapped_column(default=0)
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    # The highest `Message.revision`.
    revision: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime | None]

    def allocate_revision(self) -> int:
        """Return the next revision. The row lock makes revisions commit in ascending order."""
        self.revision += 1
        return self.revision


class Membership(Model):
    __tablename__ = "memberships"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    notification_level: Mapped[NotificationLevel] = mapped_column(default=NotificationLevel.ALL)
    last_read_sequence_number: Mapped[int] = mapped_column(default=0)
    # When the user joined, or last received a reply in a subscribed thread.
    last_activity_at: Mapped[CreatedAt]


class Message(Model):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("author_id", "idempotency_key"),
        UniqueConstraint("conversation_id", "sequence_number"),
        Index(
            "ix_messages_undeleted_top_level",
            "conversation_id",
            "sequence_number",
            postgresql_include=["author_id"],
            postgresql_where=text("thread_root_id IS NULL AND deleted_at IS NULL"),
        ),
        Index(
            None,
            "thread_root_id",
            "sequence_number",
            postgresql_where=text("thread_root_id IS NOT NULL"),
        ),
        # A search for a rare word uses the first index, and for a frequent word the second.
        Index(None, "search_vector", postgresql_using="gin"),
        Index(None, "sent_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    thread_root_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[UUID]
    sequence_number: Mapped[int]
    # The conversation's revision at the last change of this message.
    revision: Mapped[int]
    body: Mapped[str]
    # The `id` and `display_name` of each mentioned user, as `body` spells the name.
    mentions: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed(SEARCH_VECTOR, persisted=True), deferred=True
    )
    sent_at: Mapped[CreatedAt]
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    reply_count: Mapped[int] = mapped_column(default=0)
    last_reply_at: Mapped[datetime | None]
    recent_replier_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)


class Reaction(Model):
    __tablename__ = "reactions"

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    emoji: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[CreatedAt]


class ThreadSubscription(Model):
    """The read state of a thread for one of its participants."""

    __tablename__ = "thread_subscriptions"
    __table_args__ = (
        ForeignKeyConstraint(
            ["conversation_id", "user_id"],
            ["memberships.conversation_id", "memberships.user_id"],
            ondelete="CASCADE",
        ),
        Index(None, "conversation_id", "user_id", "unread_count"),
    )

    thread_root_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    conversation_id: Mapped[UUID]
    last_read_sequence_number: Mapped[int]
    unread_count: Mapped[int] = mapped_column(default=0)
