from uuid import UUID

from staffroom.accounts.models import User
from staffroom.errors import ValidationFailedError
from staffroom.extensions import db
from staffroom.messaging.access import get_conversation_of_message
from staffroom.messaging.conversations.events import commit_and_publish_conversation
from staffroom.messaging.conversations.schemas import ConversationResponse
from staffroom.messaging.messages.mentions import get_mentioned_user_ids
from staffroom.messaging.models import Conversation, ConversationKind, Message
from staffroom.messaging.threads import statements

MAX_RECENT_REPLIER_COUNT = 3


def mark_thread_read(
    thread_root_id: UUID, sequence_number: int, *, user: User
) -> ConversationResponse:
    conversation = get_conversation_of_message(thread_root_id, user, for_update=True)
    subscription = {"root_id": thread_root_id, "reader_id": user.id}
    sequence_number = min(sequence_number, conversation.last_sequence_number)
    connection = db.session.connection()
    connection.execute(statements.MARK_READ, {**subscription, "sequence_number": sequence_number})
    connection.execute(statements.UPDATE_READER_UNREAD_COUNT, subscription)
    return commit_and_publish_conversation(conversation.id, user)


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
    parameters = {"root_id": root.id, "sent_at": reply.sent_at}
    db.session.connection().execute(statements.UPDATE_SUBSCRIBER_ACTIVITY, parameters)


def update_thread_summary(conversation: Conversation, root: Message) -> None:
    """Derive the reply fields of `root` and the unread counts from its undeleted replies."""
    repliers = db.session.execute(statements.REPLIERS, {"root_id": root.id}).all()
    root.reply_count = sum(replier.reply_count for replier in repliers)
    root.last_reply_at = repliers[0].last_sent_at if repliers else None
    root.recent_replier_ids = [replier.author_id for replier in repliers[:MAX_RECENT_REPLIER_COUNT]]
    root.revision = conversation.allocate_revision()
    db.session.connection().execute(statements.UPDATE_UNREAD_COUNTS, {"root_id": root.id})


def subscribe_participants(conversation: Conversation, root: Message, reply: Message) -> None:
    """Subscribe both users of a DM, or the members who wrote or are mentioned in the thread."""
    mentioned_user_ids = get_mentioned_user_ids(root) + get_mentioned_user_ids(reply)
    parameters = {
        "root_id": root.id,
        "root_conversation_id": conversation.id,
        "sequence_number": reply.sequence_number - 1,
        "includes_all_members": conversation.kind is ConversationKind.DM,
        "user_ids": [root.author_id, reply.author_id, *mentioned_user_ids],
    }
    db.session.connection().execute(statements.SUBSCRIBE_MEMBERS, parameters)
