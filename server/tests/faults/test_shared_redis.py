"""Two installations share one database here, so only their Redis prefixes keep them apart."""

from contextlib import closing

import pytest

from dev.processes import wait_until
from tests.faults.support.clients import RemoteClient
from tests.faults.support.installation import Installation
from tests.faults.support.jobs import enqueue_enrollment_notice, wait_for_notifications
from tests.support.messaging import send_message
from tests.support.push import PushClient


@pytest.fixture(scope="module")
def other_installation(app, redis_url):
    with closing(Installation(app.config["SETTINGS"], redis_url)) as installation:
        yield installation


@pytest.fixture
def other_client(employee, other_installation):
    return RemoteClient(employee, other_installation)


def test_events_stay_in_their_installation(
    installation, employee_client, manager_client, other_client, dm_id
):
    manager_socket = manager_client.connect_socket()

    send_message(other_client, dm_id, "On the other installation")
    send_message(employee_client, dm_id, "On this installation")

    assert manager_socket.wait_for_messages(1) == ["On this installation"]


def test_jobs_stay_in_their_installation(
    installation, start_celery, employee_client, manager_client, other_client, dm_id
):
    push_client = PushClient(manager_client)
    enqueue_enrollment_notice(other_client)
    send_message(employee_client, dm_id, "Dock 4 is open")

    # One process takes the jobs in order, so it would send the mail first.
    start_celery("--concurrency=1")

    assert wait_for_notifications(push_client) == ["Dock 4 is open"]
    assert installation.mail_server.subjects == []


def test_rate_limits_stay_in_their_installation(employee_client, other_client):
    wait_until(lambda: other_client.enroll_new_key("WRONG").status_code == 429)

    assert employee_client.enroll_new_key("WRONG").status_code == 422
