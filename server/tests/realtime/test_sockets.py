import pytest

from staffroom.devices.models import DeviceStatus
from staffroom.devices.service import revoke_device
from staffroom.health.routes import HealthResponse
from staffroom.realtime.publisher import publish_to_users
from tests.support.clients import DeviceClient, SocketClient

PAYLOAD = HealthResponse(status="ok")


@pytest.mark.parametrize("auth", [None, {}, "token"])
def test_unsigned_socket_is_refused(auth):
    assert not SocketClient(auth).is_connected()


def test_socket_of_a_pending_device_is_refused(employee):
    assert not DeviceClient(employee, DeviceStatus.PENDING).connect_socket().is_connected()


def test_replayed_handshake_is_refused(employee_client):
    auth = employee_client.create_headers("POST", "/socket.io/")

    assert [SocketClient(auth).is_connected() for _ in range(2)] == [True, False]


def test_event_reaches_only_its_recipients(employee, employee_client, manager_client):
    employee_socket = employee_client.connect_socket()
    manager_socket = manager_client.connect_socket()

    publish_to_users("example", PAYLOAD, [employee.id])

    assert employee_socket.get_payloads("example") == [{"status": "ok"}]
    assert manager_socket.get_payloads("example") == []


def test_event_without_recipients_reaches_nobody(employee_client):
    socket = employee_client.connect_socket()

    publish_to_users("example", PAYLOAD, [])

    assert socket.get_payloads("example") == []


def test_revocation_reaches_the_open_socket(employee_client):
    socket = employee_client.connect_socket()

    revoke_device(employee_client.device_id, actor=None)

    assert socket.get_payloads("device.revoked") == [{"deviceId": str(employee_client.device_id)}]


def test_open_socket_of_a_revoked_device_receives_no_further_event(employee, employee_client):
    socket = employee_client.connect_socket()
    revoke_device(employee_client.device_id, actor=None)

    publish_to_users("example", PAYLOAD, [employee.id])

    assert socket.get_payloads("example") == []
