from staffroom.messaging.conversations.events import publish_invalidation
from staffroom.messaging.messages.events import publish_message
from staffroom.messaging.models import Message
from staffroom.messaging.threads.queries import select_subscriber_ids


def publish_thread_change(root: Message) -> None:
    publish_message("message.updated", root)
    # A device cannot derive its unread reply count, because it does not know who is subscribed.
    publish_invalidation(root.conversation_id, select_subscriber_ids(root.id))
