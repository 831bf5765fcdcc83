from uuid import UUID

from sqlalchemy import ColumnElement, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from staffroom.accounts.models import User
from staffroom.errors import ValidationFailedError
from staffroom.extensions import db
from staffroom.messaging.access import get_conversation_of_message, select_member_ids
from staffroom.messaging.conversations.events import publish_conversation
from staffroom.messaging.conversations.schemas import ConversationResponse
from staffroom.messaging.messages.mentions import get_mentioned_user_ids
from staffroom.messaging.models import (
    Conversation,
    ConversationKind,
    Membership,
    Message,
    ThreadSubscription,
)
from staffroom.messaging.threads.queries import select_subscriber_ids

MAX_RECENT_REPLIER_COUNT = 3


def mark_thread_read(
    thread_root_id: UUID, sequence_number: int, *, user: User
) -> ConversationResponse:
    conversation = get_conversation_of_message(thread_root_id, user, for_update=True)
    is_own_subscription = (ThreadSubscription.thread_root_id == thread_root_id) & (
        ThreadSubscription.user_id == user.id
    )
    last_read_sequence_number = func.greatest(
        ThreadSubscription.last_read_sequence_number,
        min(sequence_number, conversation.last_sequence_number),
    )
    db.session.execute(
        update(ThreadSubscription)
        .where(is_own_subscription)
        .values(last_read_sequence_number=last_read_sequence_number)
    )
    update_unread_counts(is_own_subscription)
    db.session.commit()
    return publish_conversation(conversation.id, user)


def get_thread_root(conversation: Conversation, thread_root_id: UUID) -> Message:
    root = db.session.get(Message, thread_root_id)
    if root is None or root.conversation_id != conversation.id or root.thread_root_id:
        raise ValidationFailedError(
            f"threadRootId={thread_root_id} is not a top-level message of this conversation",
            field="threadRootId",
            reason="thread_root_invalid",
        )
    return root


def record_reply(conversation: Conversation, root: Message, reply: Message) -> None:
    """Make a new `reply` unread for the thread's participants, in the caller's transaction."""
    subscribe_participants(conversation, root, reply)
    update_thread_summary(conversation, root)
    db.session.execute(
        update(Membership)
        .where(
            Membership.conversation_id == conversation.id,
            Membership.user_id.in_(select_subscriber_ids(root.id)),
        )
        .values(last_activity_at=reply.sent_at)
    )


def update_thread_summary(conversation: Conversation, root: Message) -> None:
    """Derive the reply fields of `root` and the unread counts from its undeleted replies."""
    last_sent_at = func.max(Message.sent_at).label("last_sent_at")
    repliers = db.session.execute(
        select(Message.author_id, func.count().label("reply_count"), last_sent_at)
        .where(Message.thread_root_id == root.id, Message.deleted_at.is_(None))
        .group_by(Message.author_id)
        .order_by(last_sent_at.desc())
    ).all()
    root.reply_count = sum(replier.reply_count for replier in repliers)
    root.last_reply_at = repliers[0].last_sent_at if repliers else None
    root.recent_replier_ids = [replier.author_id for replier in repliers[:MAX_RECENT_REPLIER_COUNT]]
    root.revision = conversation.allocate_revision()
    update_unread_counts(ThreadSubscription.thread_root_id == root.id)


def subscribe_participants(conversation: Conversation, root: Message, reply: Message) -> None:
    """Subscribe both users of a DM, or the members who wrote or are mentioned in the thread."""
    participants = select_member_ids(conversation.id).add_columns(
        Membership.conversation_id, literal(root.id), literal(reply.sequence_number - 1)
    )
    if conversation.kind is ConversationKind.CHANNEL:
        mentioned_user_ids = get_mentioned_user_ids(root) + get_mentioned_user_ids(reply)
        participants = participants.where(
            Membership.user_id.in_([root.author_id, reply.author_id, *mentioned_user_ids])
        )
    columns = ["user_id", "conversation_id", "thread_root_id", "last_read_sequence_number"]
    db.session.execute(
        insert(ThreadSubscription).from_select(columns, participants).on_conflict_do_nothing()
    )


def update_unread_counts(subscription_condition: ColumnElement[bool]) -> None:
    unread_count = select(func.count()).where(
        Message.thread_root_id == ThreadSubscription.thread_root_id,
        Message.sequence_number > ThreadSubscription.last_read_sequence_number,
        Message.author_id != ThreadSubscription.user_id,
        Message.deleted_at.is_(None),
    )
    db.session.execute(
        update(ThreadSubscription)
        .where(subscription_condition)
        .values(unread_count=unread_count.scalar_subquery())
    )
