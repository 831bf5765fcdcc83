from tests.support.clients import DeviceClient
from tests.support.messaging import (
    get_conversation,
    mark_read,
    open_dm,
    send_message,
    send_numbered_messages,
    set_notification_level,
)


def get_total_unread_count(client):
    return client.get("/conversations/unread-count").json["totalUnreadCount"]


def test_messages_after_the_read_position_are_unread(employee_client, manager_client, channel_id):
    send_numbered_messages(manager_client, channel_id, 3)

    conversation = mark_read(employee_client, channel_id, 1).json

    assert (conversation["unreadCount"], conversation["lastReadSequenceNumber"]) == (2, 1)


def test_own_message_is_never_unread(manager_client, channel_id, message):
    assert get_conversation(manager_client, channel_id)["unreadCount"] == 0


def test_deleted_message_is_never_unread(employee_client, manager_client, channel_id, message):
    manager_client.delete(f"/messages/{message['id']}")

    assert get_conversation(employee_client, channel_id)["unreadCount"] == 0


def test_reading_clears_the_count_on_another_device(employee, employee_client, channel_id, message):
    socket = DeviceClient(employee).connect_socket()

    mark_read(employee_client, channel_id, 1)

    [payload] = socket.get_payloads("conversation.updated")
    assert payload["conversation"]["unreadCount"] == 0


def test_reading_does_not_affect_other_members(
    employee_client, colleague_client, channel_id, message
):
    mark_read(employee_client, channel_id, 1)

    assert get_conversation(colleague_client, channel_id)["unreadCount"] == 1


def test_read_position_never_moves_back(employee_client, manager_client, channel_id):
    send_numbered_messages(manager_client, channel_id, 2)
    mark_read(employee_client, channel_id, 2)

    assert mark_read(employee_client, channel_id, 1).json["lastReadSequenceNumber"] == 2


def test_read_position_stops_at_the_last_message(employee_client, channel_id, message):
    assert mark_read(employee_client, channel_id, 999).json["lastReadSequenceNumber"] == 1


def test_unread_count_stops_at_100(employee_client, manager_client, channel_id):
    send_numbered_messages(manager_client, channel_id, 101)

    assert get_conversation(employee_client, channel_id)["unreadCount"] == 100


def test_total_sums_the_conversations(employee, employee_client, manager_client, message):
    send_message(manager_client, open_dm(manager_client, employee).json["id"])

    assert get_total_unread_count(employee_client) == 2


def test_total_omits_a_muted_conversation(employee_client, channel_id, message):
    set_notification_level(employee_client, channel_id, "none")

    assert get_total_unread_count(employee_client) == 0
