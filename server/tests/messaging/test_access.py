from uuid import uuid4

import pytest

from tests.support.messaging import send_message

ROUTES = [
    ("GET", "/conversations/{conversationId}"),
    ("GET", "/conversations/{conversationId}/messages"),
    ("POST", "/conversations/{conversationId}/messages"),
    ("GET", "/conversations/{conversationId}/members"),
    ("GET", "/conversations/{conversationId}/non-members"),
    ("POST", "/conversations/{conversationId}/members"),
    ("GET", "/conversations/{conversationId}/unread-threads"),
    ("POST", "/conversations/{conversationId}/read"),
    ("POST", "/conversations/{conversationId}/leave"),
    ("PUT", "/conversations/{conversationId}/notification-level"),
    ("GET", "/messages/{id}"),
    ("PATCH", "/messages/{id}"),
    ("DELETE", "/messages/{id}"),
    ("GET", "/messages/{id}/replies"),
    ("POST", "/messages/{id}/replies/read"),
    ("POST", "/messages/{id}/reactions"),
    ("DELETE", "/messages/{id}/reactions?emoji=%F0%9F%91%8D"),
]
BODY_FOR_EVERY_ROUTE = {
    "idempotencyKey": uuid4(),
    "body": "Hello",
    "emoji": "👍",
    "memberIds": [],
    "notificationLevel": "all",
    "sequenceNumber": 1,
}


@pytest.mark.parametrize(("method", "path"), ROUTES)
def test_route_is_hidden_from_a_non_member(
    manager_client, non_member_client, message, method, path
):
    arguments = (method, path.format(**message), BODY_FOR_EVERY_ROUTE)

    assert non_member_client.send_request(*arguments).status_code == 404
    assert manager_client.send_request(*arguments).status_code in (200, 204)


def test_non_member_receives_no_event(manager_client, non_member_client, channel_id):
    socket = non_member_client.connect_socket()

    send_message(manager_client, channel_id)

    assert socket.get_payloads("message.created") == []


def test_former_member_receives_no_event(manager_client, employee_client, channel_id):
    socket = employee_client.connect_socket()
    employee_client.post(f"/conversations/{channel_id}/leave")

    send_message(manager_client, channel_id)

    assert socket.get_payloads("message.created") == []
