import gevent
import pytest
from gevent.event import Event
from gevent.lock import Semaphore

from staffroom.realtime import pacing


@pytest.fixture(autouse=True)
def separate_pacing_lock(monkeypatch):
    """A lock of its own, after the sockets of earlier tests have queued for the previous one."""
    gevent.idle()
    monkeypatch.setattr(pacing, "pacing_lock", Semaphore())


def wait_for_ready_event(socket):
    with gevent.Timeout(60):
        while not socket.get_payloads("connection.ready"):
            gevent.sleep(0.001)


def test_socket_receives_one_ready_event(employee_client):
    socket = employee_client.connect_socket()

    wait_for_ready_event(socket)

    assert socket.get_payloads("connection.ready") == [{}]


def test_worker_that_is_never_idle_still_sends_the_event(employee_client, monkeypatch):
    socket = employee_client.connect_socket()
    monkeypatch.setattr(gevent, "idle", Event().wait)

    wait_for_ready_event(socket)

    assert socket.get_payloads("connection.ready") == [{}]


def test_sockets_that_connect_together_are_released_in_turn(employee_client, manager_client):
    first_socket, second_socket = employee_client.connect_socket(), manager_client.connect_socket()

    wait_for_ready_event(first_socket)

    assert second_socket.get_payloads("connection.ready") == []
