import pytest

from dev.processes import kill_process_tree, wait_until
from tests.faults.support.jobs import (
    NOTICE_SUBJECT,
    enqueue_enrollment_notice,
    skip_retry_delay,
    wait_for_delivery,
    wait_for_mails,
)
from tests.support.messaging import send_message
from tests.support.push import PushClient
from tests.support.push_gateway import FakePushGateway


@pytest.fixture
def gateway(installation, monkeypatch):
    gateway = FakePushGateway()
    monkeypatch.setitem(installation.environment, "PUSH_GATEWAY_URL", gateway.url)
    yield gateway
    gateway.stop_server()


@pytest.fixture
def blocked_celery(installation, start_celery, employee_client):
    """A worker whose only process waits on an SMTP connection that never answers."""
    installation.mail_server.is_hung = True
    enqueue_enrollment_notice(employee_client)
    celery = start_celery("--concurrency=1")
    wait_until(lambda: installation.mail_server.hung_connection_count)
    installation.mail_server.is_hung = False
    return celery


def test_push_is_sent_again_after_celery_is_killed(
    gateway, start_celery, employee_client, manager_client, dm_id
):
    push_client = PushClient(manager_client, token="android-token")
    gateway.is_responsive.clear()
    send_message(employee_client, dm_id, "Dock 4 is open")
    celery = start_celery()
    wait_until(lambda: gateway.requests)

    kill_process_tree(celery)
    gateway.requests.clear()
    gateway.is_responsive.set()
    skip_retry_delay()
    start_celery()
    wait_for_delivery()

    [push] = gateway.get_notifications()
    assert push_client.decrypt_envelope(push["data"])["body"] == "Dock 4 is open"


def test_mail_is_sent_after_celery_is_killed(installation, start_celery, blocked_celery):
    kill_process_tree(blocked_celery)

    skip_retry_delay()
    start_celery()

    assert wait_for_mails(installation) == [NOTICE_SUBJECT]


def test_mail_is_sent_after_its_smtp_connection_times_out(installation, blocked_celery):
    skip_retry_delay()

    assert wait_for_mails(installation) == [NOTICE_SUBJECT]
