"""The changes that an author makes to a sent message."""

from uuid import UUID

from sqlalchemy import delete, exists, select

from staffroom.accounts.models import User
from staffroom.attachments.models import Attachment
from staffroom.attachments.storage import delete_files
from staffroom.clock import get_utc_now
from staffroom.errors import ForbiddenError
from staffroom.extensions import db
from staffroom.messaging.access import check_not_deleted, get_message_for_update
from staffroom.messaging.messages.events import build_message_event
from staffroom.messaging.messages.mentions import find_mentions
from staffroom.messaging.messages.queries import load_message_response
from staffroom.messaging.messages.schemas import MessageResponse
from staffroom.messaging.messages.sending import check_not_empty
from staffroom.messaging.models import Message, Reaction
from staffroom.messaging.threads.events import build_thread_events
from staffroom.messaging.threads.service import get_thread_root, update_thread_summary
from staffroom.realtime.publisher import publish_events


def edit_message(message_id: UUID, body: str, *, author: User) -> MessageResponse:
    conversation, message = get_message_for_update(message_id, author)
    check_author(message, author)
    check_not_deleted(message)
    has_attachments = db.session.scalar(select(exists().where(Attachment.message_id == message.id)))
    check_not_empty(body, has_attachments=bool(has_attachments))
    if body == message.body:
        return load_message_response(message.id)

    message.mentions = find_mentions(conversation.id, body)
    message.body = body
    message.edited_at = get_utc_now()
    message.revision = conversation.allocate_revision()
    event = build_message_event("message.updated", message)
    db.session.commit()
    publish_events(event)
    return event.payload


def delete_message(message_id: UUID, *, author: User) -> MessageResponse:
    """Erase a message's content. The row stays, so that offline devices learn of the deletion."""
    conversation, message = get_message_for_update(message_id, author)
    check_author(message, author)
    if message.deleted_at:
        return load_message_response(message.id)

    db.session.execute(delete(Reaction).filter_by(message_id=message.id))
    storage_keys = db.session.scalars(
        delete(Attachment).filter_by(message_id=message.id).returning(Attachment.storage_key)
    ).all()
    message.body = ""
    message.mentions = []
    message.deleted_at = get_utc_now()
    message.revision = conversation.allocate_revision()
    root_id = message.thread_root_id
    thread_root = get_thread_root(conversation, root_id) if root_id else None
    if thread_root:
        update_thread_summary(conversation, thread_root)
    event = build_message_event("message.updated", message)
    thread_events = build_thread_events(thread_root) if thread_root else []
    db.session.commit()

    delete_files(storage_keys)
    publish_events(event, *thread_events)
    return event.payload


def check_author(message: Message, user: User) -> None:
    if message.author_id != user.id:
        raise ForbiddenError(f"user_id={user.id} is not the author of message_id={message.id}")
