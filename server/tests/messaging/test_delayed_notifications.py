from unittest.mock import Mock

import pytest
from sqlalchemy import select

from staffroom.extensions import db
from staffroom.notifications import delivery, tasks
from staffroom.notifications.models import PendingNotification
from tests.support.messaging import send_message
from tests.support.push import PushClient


@pytest.fixture
def push_client(employee_client):
    return PushClient(employee_client)


@pytest.fixture
def message_path(push_client, manager_client, channel_id, monkeypatch):
    """The path of a message whose notification to `push_client` is not delivered yet."""
    monkeypatch.setattr(tasks.deliver_notification, "apply_async", Mock())
    message = send_message(manager_client, channel_id, "The gate code is 4711").json
    return f"/messages/{message['id']}"


def get_pending_notification():
    return db.session.scalars(select(PendingNotification)).one()


def test_pending_notification_stores_no_text(message_path):
    assert get_pending_notification().plaintext is None


def test_deleted_message_is_not_delivered(push_client, manager_client, message_path):
    manager_client.delete(message_path)

    delivery.deliver_notification(get_pending_notification().id)

    assert push_client.get_previews() == []


def test_edited_message_is_delivered_with_its_new_text(push_client, manager_client, message_path):
    manager_client.patch(message_path, {"body": "Ask me for the code"})

    delivery.deliver_notification(get_pending_notification().id)

    assert [preview["body"] for preview in push_client.get_previews()] == ["Ask me for the code"]


def test_former_member_is_not_notified(push_client, employee_client, channel_id, message_path):
    employee_client.post(f"/conversations/{channel_id}/leave")

    delivery.deliver_notification(get_pending_notification().id)

    assert push_client.get_previews() == []
