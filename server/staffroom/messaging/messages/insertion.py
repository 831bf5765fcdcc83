"""The two writes that append a message to a conversation. The caller commits."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, update
from sqlalchemy.dialects.postgresql import insert

from staffroom.accounts.models import User
from staffroom.clock import get_utc_now
from staffroom.errors import NotFoundError
from staffroom.extensions import db
from staffroom.messaging.access import IS_MEMBER
from staffroom.messaging.messages.mentions import find_mentions
from staffroom.messaging.messages.schemas import MessageInput
from staffroom.messaging.models import Conversation, Message
from staffroom.messaging.parameters import CONVERSATION_ID

SENT_AT = bindparam("sent_at", type_=Message.sent_at.type)

ALLOCATE_MESSAGE = (
    update(Conversation)
    .where(Conversation.id == CONVERSATION_ID, IS_MEMBER)
    .values(
        last_sequence_number=Conversation.last_sequence_number + 1,
        revision=Conversation.revision + 1,
        last_message_at=func.greatest(Conversation.last_message_at, SENT_AT),
    )
    .returning(Conversation)
    .execution_options(synchronize_session=False, populate_existing=True)
)

INSERT_MESSAGE = (
    insert(Message)
    .on_conflict_do_nothing(index_elements=[Message.author_id, Message.idempotency_key])
    .returning(Message)
    # Skips the ORM's bulk insert, which would rebuild the statement for each call.
    .execution_options(dml_strategy="orm")
)


def allocate_message(
    conversation_id: UUID, author: User, last_message_at: datetime | None
) -> Conversation:
    """Lock a conversation of `author`, and increment its sequence number and revision.

    `last_message_at` is None for a thread reply, which leaves the stored value.
    """
    conversation = db.session.scalar(
        ALLOCATE_MESSAGE,
        {"conversation_id": conversation_id, "user_id": author.id, "sent_at": last_message_at},
    )
    if conversation is None:
        raise NotFoundError(f"No conversation has conversation_id={conversation_id}")
    return conversation


def insert_message(
    conversation: Conversation, message_input: MessageInput, author: User
) -> Message | None:
    """Store the message that was last allocated. Return None for a used idempotency key."""
    # `last_message_at` never decreases, so the times keep the order of the sequence numbers.
    sent_at = get_utc_now() if message_input.thread_root_id else conversation.last_message_at
    values = {
        "conversation_id": conversation.id,
        "thread_root_id": message_input.thread_root_id,
        "author_id": author.id,
        "idempotency_key": message_input.idempotency_key,
        "sequence_number": conversation.last_sequence_number,
        "revision": conversation.revision,
        "body": message_input.body,
        "mentions": find_mentions(conversation.id, message_input.body),
        "sent_at": sent_at,
    }
    return db.session.scalar(INSERT_MESSAGE, values)
