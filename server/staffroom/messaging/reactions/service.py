from uuid import UUID

from staffroom.accounts.models import User
from staffroom.extensions import db
from staffroom.messaging.access import check_not_deleted, get_message_for_update
from staffroom.messaging.messages.events import build_message_event
from staffroom.messaging.messages.queries import load_message_response
from staffroom.messaging.messages.schemas import MessageResponse
from staffroom.messaging.models import Conversation, Message, Reaction
from staffroom.realtime.publisher import publish_events


def add_reaction(message_id: UUID, emoji: str, *, user: User) -> MessageResponse:
    conversation, message = get_message_for_update(message_id, user)
    check_not_deleted(message)
    if db.session.get(Reaction, (message.id, emoji, user.id)):
        return load_message_response(message.id)

    db.session.add(Reaction(message_id=message.id, emoji=emoji, user_id=user.id))
    return commit_reaction_change(conversation, message)


def remove_reaction(message_id: UUID, emoji: str, *, user: User) -> MessageResponse:
    conversation, message = get_message_for_update(message_id, user)
    reaction = db.session.get(Reaction, (message.id, emoji, user.id))
    if reaction is None:
        return load_message_response(message.id)

    db.session.delete(reaction)
    return commit_reaction_change(conversation, message)


def commit_reaction_change(conversation: Conversation, message: Message) -> MessageResponse:
    message.revision = conversation.allocate_revision()
    event = build_message_event("reaction.changed", message)
    db.session.commit()
    publish_events(event)
    return event.payload
