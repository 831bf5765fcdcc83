from datetime import timedelta

import pytest
import time_machine

from staffroom.context import get_settings
from staffroom.extensions import db
from staffroom.notifications.schemas import NotificationPreview
from staffroom.notifications.service import dispatch_notification, queue_notification
from staffroom.notifications.tasks import retry_notifications
from tests.support.push import PushClient
from tests.support.push_gateway import FakePushGateway


@pytest.fixture
def push_client(employee_client):
    return PushClient(employee_client)


@pytest.fixture
def android_client(employee_client):
    return PushClient(employee_client, platform="android", token="android-token")


@pytest.fixture
def gateway(monkeypatch):
    gateway = FakePushGateway()
    monkeypatch.setattr(get_settings(), "push_gateway_url", gateway.url)
    yield gateway
    gateway.stop_server()


@pytest.fixture
def store_notification(employee):
    """Commit a notification for `employee`, without dispatching it."""

    def store(**fields):
        defaults = {"type": "message", "title": "Maya Chen", "body": "Lunch at noon?"}
        notification_id = queue_notification(
            NotificationPreview(**defaults | fields), [employee.id]
        )
        db.session.commit()
        return notification_id

    return store


@pytest.fixture
def send_notification(store_notification):
    return lambda **fields: dispatch_notification(store_notification(**fields))


@pytest.fixture
def run_retry_task():
    def run(*, after_minutes):
        with time_machine.travel(timedelta(minutes=after_minutes)):
            retry_notifications()

    return run
