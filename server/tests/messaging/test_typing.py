import pytest

from staffroom.devices.service import revoke_device


@pytest.fixture
def manager_socket(manager_client):
    return manager_client.connect_socket()


def test_typing_reaches_the_other_members(employee, employee_client, manager_socket, channel_id):
    employee_client.connect_socket().emit_event("typing", {"conversationId": channel_id})

    assert manager_socket.get_payloads("typing") == [
        {
            "conversationId": channel_id,
            "threadRootId": None,
            "user": {"id": str(employee.id), "displayName": "Omar Haddad"},
        }
    ]


def test_typing_does_not_return_to_its_user(manager_socket, channel_id):
    manager_socket.emit_event("typing", {"conversationId": channel_id})

    assert manager_socket.get_payloads("typing") == []


def test_typing_of_a_non_member_is_ignored(non_member_client, manager_socket, channel_id):
    non_member_client.connect_socket().emit_event("typing", {"conversationId": channel_id})

    assert manager_socket.get_payloads("typing") == []


def test_typing_of_a_revoked_device_is_ignored(employee_client, manager_socket, channel_id):
    socket = employee_client.connect_socket()
    revoke_device(employee_client.device_id, actor=None)

    socket.emit_event("typing", {"conversationId": channel_id})

    assert manager_socket.get_payloads("typing") == []


@pytest.mark.parametrize("payload", [None, "text", {"conversationId": "1"}])
def test_malformed_payload_leaves_the_socket_connected(manager_socket, payload):
    manager_socket.emit_event("typing", payload)

    assert manager_socket.is_connected()
