import pytest
from sqlalchemy import select
from werkzeug import Response

from staffroom.extensions import db
from staffroom.notifications.models import PendingNotification
from tests.support.clients import DeviceClient
from tests.support.messaging import open_dm, send_message
from tests.support.push import PushClient

pytestmark = pytest.mark.usefixtures("android_client")


def list_pending_device_ids():
    return db.session.scalars(select(PendingNotification.device_ids)).all()


@pytest.mark.parametrize("status_code", [200, 302, 400, 503])
def test_unexpected_response_is_retried_until_success(
    gateway, send_notification, run_retry_task, status_code
):
    gateway.response_override = Response("<html></html>", status_code)
    send_notification()
    gateway.response_override = None

    run_retry_task(after_minutes=1)
    run_retry_task(after_minutes=60)

    assert len(gateway.requests) == 2


def test_timeout_keeps_the_notification(gateway, employee_client, send_notification, monkeypatch):
    monkeypatch.setattr("staffroom.notifications.gateway.TIMEOUT_SECONDS", 0.05)
    gateway.is_responsive.clear()

    send_notification()

    assert list_pending_device_ids() == [[employee_client.device_id]]


def test_refused_connection_keeps_the_notification(gateway, employee_client, send_notification):
    gateway.stop_server()

    send_notification()

    assert list_pending_device_ids() == [[employee_client.device_id]]


def test_only_the_failed_push_is_retried(gateway, employee, send_notification, run_retry_task):
    PushClient(DeviceClient(employee), platform="ios", token="ios-token")
    gateway.errors_by_token = {"ios-token": "ServiceUnavailable"}
    send_notification()
    gateway.requests.clear()

    run_retry_task(after_minutes=1)

    assert [item["tokens"] for item in gateway.get_notifications()] == [["ios-token"]]


def test_retry_does_not_repeat_a_socket_event(gateway, employee, send_notification, run_retry_task):
    tokenless_client = PushClient(DeviceClient(employee))
    gateway.response_override = Response(status=503)
    send_notification()

    run_retry_task(after_minutes=1)

    assert len(tokenless_client.get_previews()) == 1


def test_retry_delay_grows_with_the_age(gateway, send_notification, run_retry_task):
    gateway.response_override = Response(status=503)
    send_notification()
    run_retry_task(after_minutes=4)
    gateway.requests.clear()

    run_retry_task(after_minutes=7)

    assert gateway.requests == []


def test_retries_end_after_24_hours(gateway, send_notification, run_retry_task):
    gateway.response_override = Response(status=503)
    send_notification()

    run_retry_task(after_minutes=24 * 60)

    assert list_pending_device_ids() == []


@pytest.mark.parametrize("error", ["Unregistered", "Requested entity was not found."])
def test_invalid_token_is_not_used_again(gateway, send_notification, run_retry_task, error):
    gateway.errors_by_token = {"android-token": error}
    send_notification()

    send_notification()
    run_retry_task(after_minutes=1)

    assert len(gateway.requests) == 1


def test_invalid_token_falls_back_to_the_socket(gateway, android_client, send_notification):
    gateway.errors_by_token = {"android-token": "NotRegistered"}

    send_notification()

    assert len(android_client.get_previews()) == 1


def test_notification_of_a_message_is_retried(
    gateway, android_client, manager_client, employee, run_retry_task
):
    gateway.errors_by_token["android-token"] = "Unavailable"
    send_message(manager_client, open_dm(manager_client, employee).json["id"], "Dock 4 is open")

    run_retry_task(after_minutes=1)

    _, retried_push = gateway.get_notifications()
    assert android_client.decrypt_envelope(retried_push["data"])["body"] == "Dock 4 is open"
