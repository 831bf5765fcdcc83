from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Integer, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from staffroom.accounts.models import User
from staffroom.errors import ValidationFailedError
from staffroom.extensions import db
from staffroom.messaging.channels.administration import create_channel
from staffroom.messaging.channels.schemas import ChannelInput
from staffroom.messaging.conversations.events import commit_and_publish_conversation
from staffroom.messaging.conversations.queries import get_conversation
from staffroom.messaging.conversations.schemas import ConversationInput, ConversationResponse
from staffroom.messaging.memberships import check_members_active, insert_memberships
from staffroom.messaging.models import Conversation, ConversationKind, Membership, NotificationLevel

MARK_READ = (
    update(Membership)
    .filter_by(conversation_id=bindparam("read_conversation_id"), user_id=bindparam("reader_id"))
    .where(Conversation.id == Membership.conversation_id)
    .values(
        last_read_sequence_number=func.greatest(
            Membership.last_read_sequence_number,
            func.least(
                bindparam("sequence_number", type_=Integer), Conversation.last_sequence_number
            ),
        )
    )
    .execution_options(synchronize_session=False)
)


def create_conversation(
    conversation_input: ConversationInput, *, creator: User
) -> ConversationResponse:
    if conversation_input.kind is ConversationKind.DM:
        return open_dm(conversation_input.member_ids, creator=creator)
    if conversation_input.title is None:
        raise ValidationFailedError(
            "kind=channel requires a title", field="title", reason="title_required"
        )

    channel_input = ChannelInput.model_validate(conversation_input)
    channel = create_channel(channel_input, conversation_input.member_ids, actor=creator)
    return get_conversation(channel.id, user=creator)


def open_dm(member_ids: Collection[UUID], *, creator: User) -> ConversationResponse:
    user_ids = sorted({creator.id, *member_ids})
    if len(user_ids) != 2:
        raise ValidationFailedError(
            "kind=dm requires exactly one other user in memberIds",
            field="memberIds",
            reason="dm_member_count",
        )

    user_pair = {"dm_first_user_id": user_ids[0], "dm_second_user_id": user_ids[1]}
    id_statement = select(Conversation.id).filter_by(**user_pair)
    conversation_id = db.session.scalar(id_statement)
    if conversation_id is None:
        check_members_active(user_ids)
        db.session.execute(
            insert(Conversation)
            .values(kind=ConversationKind.DM, is_private=True, creator_id=creator.id, **user_pair)
            .on_conflict_do_nothing()
        )
        conversation_id = db.session.scalars(id_statement).one()
        insert_memberships([conversation_id], User.id.in_(user_ids))
    return commit_and_publish_conversation(conversation_id, creator)


def mark_conversation_read(
    conversation_id: UUID, sequence_number: int, *, user: User
) -> ConversationResponse:
    db.session.execute(
        MARK_READ,
        {
            "read_conversation_id": conversation_id,
            "reader_id": user.id,
            "sequence_number": sequence_number,
        },
    )
    return commit_and_publish_conversation(conversation_id, user)


def set_notification_level(
    conversation_id: UUID, notification_level: NotificationLevel, *, user: User
) -> ConversationResponse:
    db.session.execute(
        update(Membership)
        .filter_by(conversation_id=conversation_id, user_id=user.id)
        .values(notification_level=notification_level)
    )
    return commit_and_publish_conversation(conversation_id, user)
