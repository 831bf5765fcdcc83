import pytest

from staffroom.context import get_infrastructure
from tests.faults.support.database_faults import (
    drop_connections,
    drop_session_connection,
    refuse_connections,
)
from tests.faults.support.jobs import (
    NOTICE_SUBJECT,
    enqueue_enrollment_notice,
    skip_retry_delay,
    wait_for_mails,
    wait_for_notifications,
)
from tests.support.clients import DeviceClient
from tests.support.messaging import send_message
from tests.support.push import PushClient


def test_dropped_connections_give_one_503(installation, employee_client):
    with installation.select_worker(0):
        drop_connections()

        responses = [employee_client.get("/me") for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 200]


def test_write_fails_in_an_outage_and_succeeds_afterwards(installation, employee_client, dm_id):
    with refuse_connections():
        assert send_message(employee_client, dm_id).json["code"] == "service_unavailable"

    installation.wait_until_ready()

    assert send_message(employee_client, dm_id).json["sequenceNumber"] == 1


def test_connection_dropped_after_the_last_statement_fails_no_write(employee, dm_id, monkeypatch):
    # The call runs in this process, so that its publish can drop the connection.
    monkeypatch.setattr(
        get_infrastructure().event_publisher, "emit", lambda *_, **__: drop_session_connection()
    )

    assert send_message(DeviceClient(employee), dm_id).status_code == 200


def test_readiness_check_names_the_database(installation):
    with refuse_connections():
        assert installation.get_readiness() == (503, "The database is unavailable")


def test_liveness_check_passes_in_an_outage(installation):
    with refuse_connections():
        assert installation.http_client.get("/health").status_code == 200


def test_handshake_is_refused_in_an_outage_and_accepted_afterwards(
    installation, employee_client, manager_client, dm_id
):
    with installation.select_worker(0):
        with refuse_connections(), pytest.raises(ConnectionError, match="service_unavailable"):
            manager_client.connect_socket()

        manager_socket = manager_client.connect_socket()
        send_message(employee_client, dm_id, "Dock 4 is open")

    assert manager_socket.wait_for_messages(1) == ["Dock 4 is open"]


def test_celery_finishes_its_jobs_after_an_outage(
    installation, start_celery, employee_client, manager_client, dm_id
):
    push_client = PushClient(manager_client)
    send_message(employee_client, dm_id, "Dock 4 is open")
    enqueue_enrollment_notice(employee_client)
    skip_retry_delay()

    with refuse_connections():
        start_celery()
        installation.wait_for_log(r"deliver_notification\S+ raised")
        installation.wait_for_log(r"mail_enrollment_notice\S+ raised")

    assert wait_for_notifications(push_client) == ["Dock 4 is open"]
    assert wait_for_mails(installation) == [NOTICE_SUBJECT]
