from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from staffroom.accounts.models import User
from staffroom.attachments.service import claim_uploads
from staffroom.clock import get_utc_now
from staffroom.errors import ForbiddenError, ValidationFailedError
from staffroom.extensions import db
from staffroom.messaging.access import (
    can_post,
    check_not_archived,
    get_joined_conversation,
    has_deactivated_recipient,
)
from staffroom.messaging.messages.events import publish_message
from staffroom.messaging.messages.mentions import find_mentions
from staffroom.messaging.messages.notifications import queue_message_notification
from staffroom.messaging.messages.schemas import MessageInput, MessageResponse
from staffroom.messaging.models import Conversation, Message
from staffroom.messaging.threads.events import publish_thread_change
from staffroom.messaging.threads.service import get_thread_root, record_reply
from staffroom.notifications.service import dispatch_notification

INSERT_MESSAGE = (
    insert(Message)
    .on_conflict_do_nothing(index_elements=[Message.author_id, Message.idempotency_key])
    .returning(Message)
    # Skips the ORM's bulk insert, which would rebuild the statement for each call.
    .execution_options(dml_strategy="orm")
)


def send_message(
    conversation_id: UUID, message_input: MessageInput, *, author: User
) -> MessageResponse:
    check_not_empty(message_input.body, has_attachments=bool(message_input.attachment_ids))
    conversation = get_joined_conversation(conversation_id, author, for_update=True)
    root_id = message_input.thread_root_id
    thread_root = get_thread_root(conversation, root_id) if root_id else None

    message = insert_message(conversation, message_input, author)
    if message is None:
        db.session.rollback()
        # Published again, because the first call can have failed between its commit and its event.
        stored_message = get_stored_message(conversation_id, message_input.idempotency_key, author)
        return publish_message("message.created", stored_message)
    # After the insert, so that a retry succeeds in a conversation that has become read-only.
    check_can_send(conversation, message, author)

    for attachment in claim_uploads(message_input.attachment_ids, uploader=author):
        attachment.message_id = message.id
    if thread_root:
        record_reply(conversation, thread_root, message)
    notification_id = queue_message_notification(message)
    db.session.commit()

    response = publish_message("message.created", message)
    if thread_root:
        publish_thread_change(thread_root)
    dispatch_notification(notification_id)
    return response


def insert_message(
    conversation: Conversation, message_input: MessageInput, author: User
) -> Message | None:
    """Append a message to the locked `conversation`. Return None for a used idempotency key."""
    mentions = find_mentions(conversation.id, message_input.body)
    sent_at = get_utc_now()
    if message_input.thread_root_id is None:
        conversation.last_message_at = sent_at
    values = {
        "conversation_id": conversation.id,
        "thread_root_id": message_input.thread_root_id,
        "author_id": author.id,
        "idempotency_key": message_input.idempotency_key,
        "sequence_number": conversation.allocate_sequence_number(),
        "revision": conversation.allocate_revision(),
        "body": message_input.body,
        "mentions": mentions,
        "sent_at": sent_at,
    }
    return db.session.scalar(INSERT_MESSAGE, values)


def get_stored_message(conversation_id: UUID, idempotency_key: UUID, author: User) -> Message:
    message = db.session.scalar(
        select(Message).filter_by(
            conversation_id=conversation_id, author_id=author.id, idempotency_key=idempotency_key
        )
    )
    if message is None:
        raise ValidationFailedError(
            f"idempotencyKey={idempotency_key} was used in another conversation",
            field="idempotencyKey",
            reason="idempotency_key_reused",
        )
    return message


def check_can_send(conversation: Conversation, message: Message, author: User) -> None:
    check_not_archived(conversation)
    if has_deactivated_recipient(conversation.kind, conversation.member_count):
        raise ForbiddenError(
            f"The other user of conversation_id={conversation.id} is deactivated",
            {"reason": "recipient_deactivated"},
        )
    if message.thread_root_id is None and not can_post(
        author.role, is_announcement=conversation.is_announcement
    ):
        raise ForbiddenError(
            f"role={author.role} cannot post in an announcement channel",
            {"reason": "announcement_channel"},
        )


def check_not_empty(body: str, *, has_attachments: bool) -> None:
    if not body and not has_attachments:
        raise ValidationFailedError(
            "body must not be empty in a message without attachments",
            field="body",
            reason="message_empty",
        )
