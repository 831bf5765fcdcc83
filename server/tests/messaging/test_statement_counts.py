from functools import partial

import pytest

from staffroom.messaging.memberships import join_default_channels
from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory
from tests.support.messaging import add_reaction, create_channel, open_dm, send_message, send_reply
from tests.support.statements import count_statements
from tests.support.uploads import upload_file


def add_active_member(root, other_user):
    """Add a member who contributes a row, with every kind of related data, to each list."""
    client = DeviceClient(UserFactory())
    channel_id = root["conversationId"]
    client.post(f"/conversations/{channel_id}/join")
    attachment_ids = [upload_file(client).json["id"]]
    message = send_message(client, channel_id, "@Maya Chen plan", attachmentIds=attachment_ids).json
    add_reaction(client, message)
    send_reply(client, message)
    send_reply(client, root)
    send_message(client, open_dm(client, other_user).json["id"])
    create_channel(client, client.user.display_name)


@pytest.mark.parametrize(
    "path",
    [
        "/conversations",
        "/conversations/unread-count",
        "/channels",
        "/conversations/{conversationId}/messages",
        "/conversations/{conversationId}/members",
        "/conversations/{conversationId}/unread-threads",
        "/messages/{id}/replies",
        "/messages/search?query=plan",
    ],
)
def test_statement_count_does_not_grow_with_the_page(manager, manager_client, message, path):
    get_page = partial(manager_client.get, path.format(**message))
    initial_count = count_statements(get_page)

    for _ in range(3):
        add_active_member(message, manager)

    assert count_statements(get_page) == initial_count


def test_statement_count_of_a_send_does_not_grow_with_the_members(manager, manager_client, message):
    send = partial(send_message, manager_client, message["conversationId"])
    initial_count = count_statements(send)

    for _ in range(3):
        add_active_member(message, manager)

    assert count_statements(send) == initial_count


def test_many_users_join_the_default_channels_in_three_statements():
    user_ids = [user.id for user in UserFactory.create_batch(5)]

    assert count_statements(partial(join_default_channels, user_ids)) == 3
