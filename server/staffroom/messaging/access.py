"""Loads a conversation or a message for one of its members, and says what that member may do."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, select

from staffroom.accounts.models import Role, User
from staffroom.errors import ForbiddenError, NotFoundError
from staffroom.extensions import db
from staffroom.messaging.models import Conversation, ConversationKind, Membership, Message
from staffroom.messaging.parameters import CONVERSATION_ID, MESSAGE_ID, USER_ID

CONVERSATION_ID_OF_MESSAGE = (
    select(Message.conversation_id).where(Message.id == MESSAGE_ID).scalar_subquery()
)
IS_MEMBER = exists().where(
    Membership.conversation_id == CONVERSATION_ID, Membership.user_id == USER_ID
)


def get_joined_conversation(
    conversation_id: UUID, user: User, *, for_update: bool = False
) -> Conversation:
    conversation = find_joined_conversation(conversation_id, user, for_update=for_update)
    if conversation is None:
        raise NotFoundError(f"No conversation has conversation_id={conversation_id}")
    return conversation


def get_conversation_of_message(
    message_id: UUID, user: User, *, for_update: bool = False
) -> Conversation:
    conversation = find_conversation_of_message(message_id, user, for_update=for_update)
    if conversation is None:
        raise NotFoundError(f"No message has message_id={message_id}")
    return conversation


def get_message_for_update(message_id: UUID, user: User) -> tuple[Conversation, Message]:
    conversation = get_conversation_of_message(message_id, user, for_update=True)
    check_not_archived(conversation)
    return conversation, db.session.get_one(Message, message_id, populate_existing=True)


def find_joined_conversation(
    conversation_id: UUID, user: User, *, for_update: bool = False
) -> Conversation | None:
    statement = select_joined_conversation(CONVERSATION_ID, for_update=for_update)
    return db.session.scalar(statement, {"conversation_id": conversation_id, "user_id": user.id})


def find_conversation_of_message(
    message_id: UUID, user: User, *, for_update: bool = False
) -> Conversation | None:
    statement = select_joined_conversation(CONVERSATION_ID_OF_MESSAGE, for_update=for_update)
    return db.session.scalar(statement, {"message_id": message_id, "user_id": user.id})


@cache
def select_joined_conversation(
    conversation_id: ColumnElement[UUID], *, for_update: bool
) -> Select[Conversation]:
    statement = (
        select(Conversation)
        .join(Membership)
        .where(Conversation.id == conversation_id, Membership.user_id == USER_ID)
        .execution_options(populate_existing=True)
    )
    if for_update:
        statement = statement.with_for_update(of=Conversation, key_share=True)
    return statement


def select_member_ids(conversation_id: UUID | ColumnElement[UUID]) -> Select[UUID]:
    return select(Membership.user_id).where(Membership.conversation_id == conversation_id)


def can_read_message(message_id: UUID, user: User) -> bool:
    return find_conversation_of_message(message_id, user) is not None


def can_post(role: Role, *, is_announcement: bool) -> bool:
    """Return whether a member with `role` may send a message outside a thread."""
    return not is_announcement or role is not Role.EMPLOYEE


def has_deactivated_recipient(kind: ConversationKind, active_member_count: int) -> bool:
    return kind is ConversationKind.DM and active_member_count < 2


def can_leave(kind: ConversationKind, *, is_announcement: bool, is_default: bool) -> bool:
    """Return whether a member may leave. A default announcement channel must reach everyone."""
    return kind is ConversationKind.CHANNEL and not (is_announcement and is_default)


def check_not_deleted(message: Message) -> None:
    if message.deleted_at:
        raise NotFoundError(f"message_id={message.id} is deleted")


def check_not_archived(conversation: Conversation) -> None:
    if conversation.is_archived:
        raise ForbiddenError(
            f"conversation_id={conversation.id} is archived", {"reason": "channel_archived"}
        )
