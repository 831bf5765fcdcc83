"""Chooses who is notified of a new message."""

from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam

from staffroom.absences.expressions import has_paused_notifications
from staffroom.devices.recipients import select_active_device_ids
from staffroom.messaging.access import select_member_ids
from staffroom.messaging.messages.mentions import get_mentioned_user_ids
from staffroom.messaging.models import Membership, Message, NotificationLevel
from staffroom.messaging.parameters import CONVERSATION_ID
from staffroom.messaging.threads.queries import SUBSCRIBER_IDS
from staffroom.notifications.models import PendingNotification
from staffroom.notifications.service import Audience

UNMUTED_MEMBER_IDS = select_member_ids(CONVERSATION_ID).where(
    Membership.user_id != bindparam("author_id"),
    Membership.notification_level != NotificationLevel.NONE,
    ~has_paused_notifications(Membership.user_id),
)
MESSAGE_RECIPIENT_IDS = UNMUTED_MEMBER_IDS.where(
    (Membership.notification_level == NotificationLevel.ALL)
    | (Membership.user_id == any_(bindparam("mentioned_user_ids", type_=ARRAY(Uuid))))
)
REPLY_RECIPIENT_IDS = UNMUTED_MEMBER_IDS.where(Membership.user_id.in_(SUBSCRIBER_IDS))

MESSAGE_AUDIENCE = Audience(
    select_active_device_ids(MESSAGE_RECIPIENT_IDS), content_column=PendingNotification.message_id
)
REPLY_AUDIENCE = Audience(
    select_active_device_ids(REPLY_RECIPIENT_IDS), content_column=PendingNotification.message_id
)


def queue_message_notification(message: Message) -> UUID | None:
    audience = REPLY_AUDIENCE if message.thread_root_id else MESSAGE_AUDIENCE
    return audience.queue_notification(
        message_id=message.id,
        conversation_id=message.conversation_id,
        thread_root_id=message.thread_root_id,
        author_id=message.author_id,
        mentioned_user_ids=get_mentioned_user_ids(message),
    )
