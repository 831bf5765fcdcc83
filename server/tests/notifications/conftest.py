import pytest

from staffroom.extensions import db
from staffroom.notifications.schemas import NotificationPreview
from staffroom.notifications.service import dispatch_notification, queue_notification
from tests.support.push import PushClient


@pytest.fixture
def push_client(employee_client):
    return PushClient(employee_client)


@pytest.fixture
def store_notification(employee):
    """Commit a notification for `employee`, without dispatching it."""

    def store(**fields):
        defaults = {"type": "message", "title": "Maya Chen", "body": "Lunch at noon?"}
        pending = queue_notification(NotificationPreview(**defaults | fields), [employee.id])
        db.session.commit()
        db.session.expunge(pending)
        return pending

    return store


@pytest.fixture
def send_notification(store_notification):
    return lambda **fields: dispatch_notification(store_notification(**fields))
