"""The fields of `MessageResponse` as one statement. Built once, at import."""

from sqlalchemy import any_, func, select

from staffroom.accounts.models import User
from staffroom.attachments.models import Attachment
from staffroom.attachments.schemas import AttachmentResponse
from staffroom.json_queries import aggregate_json_array, build_json_object
from staffroom.messaging.models import Message, Reaction
from staffroom.messaging.parameters import MESSAGE_ID

USER_SUMMARY = build_json_object(id=User.id, display_name=User.display_name)
AUTHOR = select(USER_SUMMARY).where(User.id == Message.author_id)

ATTACHMENT = build_json_object(
    **{name: getattr(Attachment, name) for name in AttachmentResponse.model_fields}
)
ATTACHMENTS = select(aggregate_json_array(ATTACHMENT, order_by=Attachment.sort_index)).where(
    Attachment.message_id == Message.id
)

REACTIONS_BY_EMOJI = (
    select(
        build_json_object(
            emoji=Reaction.emoji,
            user_ids=aggregate_json_array(User.id, order_by=Reaction.created_at),
            users=aggregate_json_array(USER_SUMMARY, order_by=Reaction.created_at),
        ).label("reaction"),
        func.min(Reaction.created_at).label("created_at"),
    )
    .join_from(Reaction, User)
    .where(Reaction.message_id == Message.id)
    .group_by(Reaction.emoji)
    .correlate(Message)
    .subquery()
)
REACTIONS = select(
    aggregate_json_array(REACTIONS_BY_EMOJI.c.reaction, order_by=REACTIONS_BY_EMOJI.c.created_at)
)

RECENT_REPLIERS = select(
    aggregate_json_array(
        USER_SUMMARY, order_by=func.array_position(Message.recent_replier_ids, User.id)
    )
).where(Message.reply_count > 0, User.id == any_(Message.recent_replier_ids))

SELECT_MESSAGES = select(
    Message.id,
    Message.conversation_id,
    Message.thread_root_id,
    Message.idempotency_key,
    Message.sequence_number,
    Message.revision,
    Message.author_id,
    AUTHOR.label("author"),
    Message.body,
    Message.mentions,
    ATTACHMENTS.label("attachments"),
    REACTIONS.label("reactions"),
    Message.sent_at,
    Message.edited_at,
    Message.deleted_at,
    Message.reply_count,
    Message.last_reply_at,
    RECENT_REPLIERS.label("recent_repliers"),
)

MESSAGE_BY_ID = SELECT_MESSAGES.where(Message.id == MESSAGE_ID)
