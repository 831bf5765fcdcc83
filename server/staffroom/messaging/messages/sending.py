from uuid import UUID

from sqlalchemy import select

from staffroom.accounts.models import User
from staffroom.attachments.service import claim_uploads
from staffroom.clock import get_utc_now
from staffroom.errors import ForbiddenError, ValidationFailedError
from staffroom.extensions import db
from staffroom.messaging.access import (
    can_post,
    check_not_archived,
    has_deactivated_recipient,
)
from staffroom.messaging.messages.events import build_message_event
from staffroom.messaging.messages.insertion import allocate_message, insert_message
from staffroom.messaging.messages.notifications import queue_message_notification
from staffroom.messaging.messages.schemas import MessageInput, MessageResponse
from staffroom.messaging.models import Conversation, Message
from staffroom.messaging.threads.events import build_thread_events
from staffroom.messaging.threads.service import get_thread_root, record_reply
from staffroom.notifications.service import dispatch_notification
from staffroom.realtime.publisher import publish_events


def send_message(
    conversation_id: UUID, message_input: MessageInput, *, author: User
) -> MessageResponse:
    check_not_empty(message_input.body, has_attachments=bool(message_input.attachment_ids))
    root_id = message_input.thread_root_id
    conversation = allocate_message(conversation_id, author, None if root_id else get_utc_now())
    thread_root = get_thread_root(conversation, root_id) if root_id else None

    message = insert_message(conversation, message_input, author)
    if message is None:
        db.session.rollback()
        # Published again, because the first call can have failed between its commit and its event.
        stored_message = get_stored_message(conversation_id, message_input.idempotency_key, author)
        event = build_message_event("message.created", stored_message)
        publish_events(event)
        return event.payload
    # After the insert, so that a retry succeeds in a conversation that has become read-only.
    check_can_send(conversation, message, author)

    for attachment in claim_uploads(message_input.attachment_ids, uploader=author):
        attachment.message_id = message.id
    if thread_root:
        record_reply(conversation, thread_root, message)
    notification_id = queue_message_notification(message)
    event = build_message_event("message.created", message)
    thread_events = build_thread_events(thread_root) if thread_root else []
    db.session.commit()

    publish_events(event, *thread_events)
    dispatch_notification(notification_id)
    return event.payload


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
