"""Stores backdated messages, which `send_message` cannot do."""

import mimetypes
from datetime import datetime, time, timedelta
from uuid import uuid4

from dev.demo.messaging.files import CONTENT_RENDERERS
from dev.demo.messaging.schemas import DemoMessage
from staffroom.accounts.models import User
from staffroom.attachments.service import create_upload
from staffroom.clock import get_utc_now
from staffroom.company.queries import get_company_now
from staffroom.extensions import db
from staffroom.messaging.messages.insertion import allocate_message
from staffroom.messaging.messages.mentions import find_mentions
from staffroom.messaging.models import Conversation, Message, Reaction
from staffroom.messaging.threads.queries import SUBSCRIBER_IDS
from staffroom.messaging.threads.service import mark_thread_read, record_reply

FRIDAY = 5


def add_message(
    conversation: Conversation,
    demo: DemoMessage,
    users: dict[str, User],
    thread_root: Message | None = None,
) -> Message:
    mentions = find_mentions(conversation.id, demo.body)
    sent_at = resolve_time(demo.at)
    allocate_message(conversation.id, users[demo.author], None if thread_root else sent_at)
    message = Message(
        id=uuid4(),
        conversation_id=conversation.id,
        thread_root_id=thread_root.id if thread_root else None,
        author_id=users[demo.author].id,
        idempotency_key=uuid4(),
        sequence_number=conversation.last_sequence_number,
        revision=conversation.revision,
        body=demo.body,
        mentions=mentions,
        sent_at=sent_at,
    )
    db.session.add(message)
    if demo.file:
        attach_file(message, demo.file, users[demo.author])
    if demo.reactions:
        add_reactions(message, demo, users)
    if demo.replies:
        add_replies(conversation, message, demo, users)
    return message


def attach_file(message: Message, file_name: str, uploader: User) -> None:
    mime, _ = mimetypes.guess_type(file_name)
    content = CONTENT_RENDERERS[file_name]()
    attachment = create_upload([content], file_name=file_name, mime=str(mime), uploader=uploader)
    attachment.message_id = message.id
    attachment.attached_at = message.sent_at


def add_reactions(message: Message, demo: DemoMessage, users: dict[str, User]) -> None:
    db.session.flush()
    db.session.add_all(
        Reaction(message_id=message.id, emoji=emoji, user_id=users[username].id)
        for emoji, usernames in demo.reactions.items()
        for username in usernames
    )


def add_replies(
    conversation: Conversation, root: Message, demo: DemoMessage, users: dict[str, User]
) -> None:
    for demo_reply in demo.replies:
        record_reply(conversation, root, add_message(conversation, demo_reply, users, root))

    subscriber_ids = db.session.scalars(SUBSCRIBER_IDS, {"thread_root_id": root.id}).all()
    for username, user in users.items():
        if user.id in subscriber_ids and username not in demo.replies_unread_by:
            mark_thread_read(root.id, conversation.last_sequence_number, user=user)


def resolve_time(relative_time: int | tuple[int, str]) -> datetime:
    if isinstance(relative_time, int):
        return get_utc_now() - timedelta(minutes=relative_time)

    weekday_count, local_time = relative_time
    day = get_company_now()
    while weekday_count > 0:
        day -= timedelta(days=1)
        if day.isoweekday() <= FRIDAY:
            weekday_count -= 1
    return datetime.combine(day, time.fromisoformat(local_time), day.tzinfo)
