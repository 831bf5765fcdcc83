from uuid import uuid4

from tests.support.messaging import (
    create_channel,
    get_conversation,
    get_display_names,
    get_item_values,
    get_refusal,
    mark_read,
    open_dm,
    send_message,
    send_reply,
)


def get_unread_reply_count(client, root):
    return get_conversation(client, root["conversationId"])["unreadReplyCount"]


def test_reply_updates_the_root_for_the_members(employee_client, manager_client, message):
    socket = manager_client.connect_socket()

    reply = send_reply(employee_client, message).json

    [root] = socket.get_payloads("message.updated")
    assert (root["replyCount"], root["lastReplyAt"]) == (1, reply["sentAt"])


def test_root_names_each_replier_once(employee_client, colleague_client, message):
    for client in (employee_client, colleague_client, employee_client):
        send_reply(client, message)

    root = employee_client.get(f"/messages/{message['id']}").json

    assert get_display_names(root["recentRepliers"]) == ["Omar Haddad", "Lena Fischer"]


def test_reply_is_listed_only_in_its_thread(employee_client, channel_id, message):
    reply = send_reply(employee_client, message).json

    history = employee_client.get(f"/conversations/{channel_id}/messages")
    replies = employee_client.get(f"/messages/{message['id']}/replies")

    assert get_item_values(history, "id") == [message["id"]]
    assert get_item_values(replies, "id") == [reply["id"]]


def test_deleted_reply_leaves_the_counts(employee_client, manager_client, message):
    reply = send_reply(employee_client, message).json

    employee_client.delete(f"/messages/{reply['id']}")

    assert manager_client.get(f"/messages/{message['id']}").json["replyCount"] == 0
    assert get_unread_reply_count(manager_client, message) == 0


def test_reply_is_unread_only_for_other_participants(
    manager_client, employee_client, colleague_client, message
):
    send_reply(employee_client, message)

    assert get_unread_reply_count(manager_client, message) == 1
    assert get_unread_reply_count(employee_client, message) == 0
    assert get_unread_reply_count(colleague_client, message) == 0


def test_mentioned_member_takes_part_from_the_mention(employee_client, colleague_client, message):
    for body in ("Before", "@Lena Fischer can you check?", "After"):
        send_reply(employee_client, message, body)

    assert get_unread_reply_count(colleague_client, message) == 2


def test_both_users_take_part_in_a_dm_thread(manager_client, employee, employee_client):
    root = send_message(manager_client, open_dm(manager_client, employee).json["id"]).json

    send_reply(manager_client, root)

    assert get_unread_reply_count(employee_client, root) == 1


def test_reading_the_conversation_leaves_replies_unread(
    employee_client, manager_client, channel_id, message
):
    send_reply(employee_client, message)
    send_message(employee_client, channel_id)

    assert mark_read(manager_client, channel_id, 3).json["unreadCount"] == 1


def test_unread_thread_is_listed(employee_client, manager_client, channel_id, message):
    send_reply(employee_client, message)

    [thread] = manager_client.get(f"/conversations/{channel_id}/unread-threads").json["items"]

    assert (thread["root"]["id"], thread["unreadCount"]) == (message["id"], 1)


def test_reply_moves_the_conversation_up_for_participants(employee_client, manager_client, message):
    create_channel(manager_client, "lunch")

    send_reply(employee_client, message)

    assert get_item_values(manager_client.get("/conversations"), "title")[0] == "operations"


def test_reading_a_thread_leaves_later_replies_unread(employee_client, manager_client, message):
    first_reply = send_reply(employee_client, message).json
    send_reply(employee_client, message)

    response = manager_client.post(
        f"/messages/{message['id']}/replies/read",
        json={"sequenceNumber": first_reply["sequenceNumber"]},
    )

    assert response.json["unreadReplyCount"] == 1


def test_root_from_another_conversation_is_refused(employee_client, message):
    lunch_id = create_channel(employee_client, "lunch").json["id"]

    response = send_message(employee_client, lunch_id, threadRootId=message["id"])

    assert get_refusal(response) == (422, "thread_root_invalid")


def test_unknown_root_is_refused(employee_client, channel_id):
    response = send_message(employee_client, channel_id, threadRootId=uuid4())

    assert get_refusal(response) == (422, "thread_root_invalid")


def test_reply_to_a_reply_is_refused(employee_client, message):
    reply = send_reply(employee_client, message).json

    assert get_refusal(send_reply(employee_client, reply)) == (422, "thread_root_invalid")
