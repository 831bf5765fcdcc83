import socket

from tests.faults.support.installation import WORKER_COUNT
from tests.support.messaging import send_message


def connect_to_each_worker(installation, client):
    sockets = []
    for worker_index in range(WORKER_COUNT):
        with installation.select_worker(worker_index):
            sockets.append(client.connect_socket())
    return sockets


def test_socket_receives_the_events_of_both_workers(
    installation, employee_client, manager_client, dm_id
):
    first_socket, second_socket = connect_to_each_worker(installation, manager_client)

    for worker_index in range(WORKER_COUNT):
        with installation.select_worker(worker_index):
            send_message(employee_client, dm_id, f"From worker {worker_index}")

    assert first_socket.wait_for_messages(2) == ["From worker 0", "From worker 1"]
    assert second_socket.wait_for_messages(2) == ["From worker 0", "From worker 1"]


def test_slow_reader_stalls_nobody_and_receives_every_frame(
    installation, employee_client, manager_client, dm_id
):
    # Each frame has 120 kB. Connections inherit this buffer size, so a few frames fill it.
    installation.listener.setsockopt(socket.SOL_SOCKET, socket.SO_SNDBUF, 32 * 1024)
    bodies = [f"{index} {'🚚' * 9990}" for index in range(10)]
    first_socket, second_socket = connect_to_each_worker(installation, manager_client)
    slow_socket = manager_client.connect_idle_socket()

    for body in bodies:
        send_message(employee_client, dm_id, body)

    assert first_socket.wait_for_messages(10) == bodies
    assert second_socket.wait_for_messages(10) == bodies
    slow_socket.start_reading()
    assert slow_socket.wait_for_messages(10) == bodies
