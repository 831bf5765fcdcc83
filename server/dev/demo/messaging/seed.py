from sqlalchemy import select

from dev.demo.messaging.dispatch_history import generate_dispatch_history
from dev.demo.messaging.messages import add_message
from dev.demo.messaging.schemas import DemoConversation, load_conversations
from staffroom.accounts.models import User
from staffroom.extensions import db
from staffroom.messaging.channels.administration import create_channel
from staffroom.messaging.conversations.service import open_dm
from staffroom.messaging.models import Conversation, Membership, Message, NotificationLevel

LIVE_SERVER_FILES = ["channels.toml", "direct_messages.toml"]
TEST_SERVER_FILES = ["test_server.toml"]


def seed_messaging(users: dict[str, User], *, is_live: bool) -> None:
    for file_name in LIVE_SERVER_FILES if is_live else TEST_SERVER_FILES:
        for demo in load_conversations(file_name):
            conversation = get_or_create_conversation(demo, users)
            history = generate_dispatch_history() if demo.has_dispatch_history else []
            messages = [add_message(conversation, item, users) for item in history + demo.messages]
            set_member_states(demo, messages, users)
            db.session.commit()


def get_or_create_conversation(demo: DemoConversation, users: dict[str, User]) -> Conversation:
    members = [users[username] for username in demo.members]
    member_ids = [member.id for member in members]
    if demo.channel is None:
        return db.session.get_one(Conversation, open_dm(member_ids, creator=members[0]).id)
    existing_channel = db.session.scalar(select(Conversation).filter_by(title=demo.channel.title))
    return existing_channel or create_channel(demo.channel, member_ids, actor=members[0])


def set_member_states(
    demo: DemoConversation, messages: list[Message], users: dict[str, User]
) -> None:
    usernames_by_id = {user.id: username for username, user in users.items()}
    statement = select(Membership).filter_by(conversation_id=messages[0].conversation_id)
    for membership in db.session.scalars(statement):
        username = usernames_by_id[membership.user_id]
        last_read_message = messages[-1 - demo.unread_counts.get(username, 0)]
        membership.last_read_sequence_number = last_read_message.sequence_number
        membership.last_activity_at = messages[0].sent_at
        if username in demo.muted_by:
            membership.notification_level = NotificationLevel.NONE
