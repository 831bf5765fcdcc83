"""Chooses who is notified of a new message, and with which text."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select

from staffroom.absences.expressions import has_paused_notifications
from staffroom.accounts.models import User
from staffroom.attachments.models import Attachment, AttachmentKind
from staffroom.messaging.access import select_member_ids
from staffroom.messaging.messages.mentions import get_mentioned_user_ids
from staffroom.messaging.models import (
    Conversation,
    Membership,
    Message,
    NotificationLevel,
)
from staffroom.messaging.threads.queries import select_subscriber_ids
from staffroom.notifications.models import PendingNotification
from staffroom.notifications.schemas import NotificationPreview
from staffroom.notifications.service import queue_notification


def queue_message_notification(
    conversation: Conversation, message: Message, attachments: Sequence[Attachment], author: User
) -> PendingNotification | None:
    channel_suffix = f" in #{conversation.title}" if conversation.title else ""
    preview = NotificationPreview(
        type="message",
        title=f"{author.display_name}{channel_suffix}",
        body=message.body or describe_attachment(attachments[0]),
        conversation_id=conversation.id,
        thread_root_id=message.thread_root_id,
    )
    return queue_notification(preview, select_recipient_ids(message))


def select_recipient_ids(message: Message) -> Select[UUID]:
    unmuted_member_ids = select_member_ids(message.conversation_id).where(
        Membership.user_id != message.author_id,
        Membership.notification_level != NotificationLevel.NONE,
        ~has_paused_notifications(Membership.user_id),
    )
    if message.thread_root_id:
        subscriber_ids = select_subscriber_ids(message.thread_root_id)
        return unmuted_member_ids.where(Membership.user_id.in_(subscriber_ids))
    return unmuted_member_ids.where(
        (Membership.notification_level == NotificationLevel.ALL)
        | Membership.user_id.in_(get_mentioned_user_ids(message))
    )


def describe_attachment(attachment: Attachment) -> str:
    return "Photo" if attachment.kind is AttachmentKind.IMAGE else attachment.file_name
