"""A conversation as the user of a `Membership` row sees it. Built once, at import."""

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.orm import aliased

from staffroom.accounts.models import User
from staffroom.attachments.models import Attachment
from staffroom.database import inline_constant
from staffroom.json_queries import build_json_object
from staffroom.messaging.models import Conversation, Membership, Message, ThreadSubscription
from staffroom.messaging.parameters import USER_ID

# The app shows 99+, so counting further would only slow the list down.
MAX_UNREAD_MESSAGE_COUNT = 100
MAX_PREVIEW_LENGTH = 200

OtherUser = aliased(User, name="other_user")

IS_OTHER_USER = OtherUser.id == case(
    (Conversation.dm_first_user_id == Membership.user_id, Conversation.dm_second_user_id),
    else_=Conversation.dm_first_user_id,
)
TITLE = func.coalesce(Conversation.title, OtherUser.display_name)
LAST_ACTIVITY_AT = func.greatest(
    Conversation.last_message_at,
    Membership.last_activity_at,
    type_=Membership.last_activity_at.type,
)

IS_UNDELETED_TOP_LEVEL_MESSAGE = and_(
    Message.conversation_id == Membership.conversation_id,
    Message.thread_root_id.is_(None),
    Message.deleted_at.is_(None),
)

UNREAD_MESSAGES = (
    select(Message.sequence_number)
    .where(
        IS_UNDELETED_TOP_LEVEL_MESSAGE,
        Message.sequence_number > Membership.last_read_sequence_number,
        Message.author_id != Membership.user_id,
    )
    .order_by(Message.sequence_number)
    .limit(inline_constant(MAX_UNREAD_MESSAGE_COUNT))
    .correlate(Membership)
    .subquery()
)
# Most conversations are fully read, and need no index lookup.
UNREAD_MESSAGE_COUNT = case(
    (Membership.last_read_sequence_number == Conversation.last_sequence_number, inline_constant(0)),
    else_=select(func.count()).select_from(UNREAD_MESSAGES).scalar_subquery(),
)
UNREAD_REPLY_COUNT = (
    select(func.coalesce(func.sum(ThreadSubscription.unread_count), 0))
    .where(
        ThreadSubscription.conversation_id == Membership.conversation_id,
        ThreadSubscription.user_id == Membership.user_id,
        ThreadSubscription.unread_count > 0,
    )
    .correlate(Membership)
    .scalar_subquery()
)
UNREAD_COUNT: ColumnElement[int] = UNREAD_MESSAGE_COUNT + UNREAD_REPLY_COUNT

FIRST_ATTACHMENT_KIND = (
    select(Attachment.kind)
    .where(Attachment.message_id == Message.id, Attachment.sort_index == 0)
    .scalar_subquery()
)
LAST_MESSAGE = (
    select(
        build_json_object(
            id=Message.id,
            sequence_number=Message.sequence_number,
            author=build_json_object(id=User.id, display_name=User.display_name),
            body=func.left(Message.body, MAX_PREVIEW_LENGTH),
            attachment_kind=FIRST_ATTACHMENT_KIND,
            sent_at=Message.sent_at,
        )
    )
    .join_from(Message, User)
    .where(IS_UNDELETED_TOP_LEVEL_MESSAGE)
    .order_by(Message.sequence_number.desc())
    .limit(inline_constant(1))
    .correlate(Membership)
    .scalar_subquery()
)

OTHER_USER = build_json_object(
    id=OtherUser.id,
    display_name=OtherUser.display_name,
    job_title=OtherUser.job_title,
    department=OtherUser.department,
    is_active=OtherUser.is_active,
)

SELECT_CONVERSATIONS = (
    select(
        Conversation.id,
        Conversation.kind,
        TITLE.label("title"),
        Conversation.description,
        case((OtherUser.id.is_not(None), OTHER_USER)).label("other_user"),
        Conversation.is_private,
        Conversation.is_announcement,
        Conversation.is_default,
        Conversation.is_archived,
        Conversation.member_count,
        Membership.notification_level,
        UNREAD_COUNT.label("unread_count"),
        UNREAD_REPLY_COUNT.label("unread_reply_count"),
        Membership.last_read_sequence_number,
        Conversation.last_sequence_number,
        Conversation.revision,
        LAST_MESSAGE.label("last_message"),
        Conversation.last_message_at,
        LAST_ACTIVITY_AT.label("last_activity_at"),
    )
    .join_from(Membership, Conversation)
    .outerjoin(OtherUser, IS_OTHER_USER)
    .where(Membership.user_id == USER_ID)
)
