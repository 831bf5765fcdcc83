from functools import partial
from unittest.mock import Mock
from uuid import uuid4

import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import select

from staffroom.extensions import db
from staffroom.notifications import delivery, tasks
from staffroom.notifications.models import PendingNotification
from staffroom.notifications.schemas import NotificationPreview
from staffroom.notifications.service import queue_notification
from tests.support.clients import DeviceClient
from tests.support.concurrency import run_concurrently
from tests.support.push import PushClient

PREVIEW = NotificationPreview(type="message", title="Maya Chen", body="Lunch at noon?")


def test_each_phone_of_the_recipient_is_notified(employee, push_client, send_notification):
    second_push_client = PushClient(DeviceClient(employee))

    send_notification()

    assert len(push_client.get_previews()) == len(second_push_client.get_previews()) == 1


def test_other_user_is_not_notified(manager_client, send_notification):
    manager_push_client = PushClient(manager_client)

    send_notification()

    assert manager_push_client.get_previews() == []


def test_device_with_a_token_uses_its_socket_without_a_gateway(employee_client, send_notification):
    push_client = PushClient(employee_client, token="android-token")

    send_notification()

    assert len(push_client.get_previews()) == 1


def test_nothing_is_queued_without_recipients():
    assert queue_notification(PREVIEW, []) is None


def test_nothing_is_queued_for_a_user_without_a_phone(employee):
    assert queue_notification(PREVIEW, [employee.id]) is None


def test_rollback_discards_the_notification(employee, push_client, run_retry_task):
    queue_notification(PREVIEW, [employee.id])
    db.session.rollback()

    run_retry_task(after_minutes=1)

    assert push_client.get_previews() == []


def test_delivered_notification_is_deleted(push_client, send_notification):
    send_notification()

    assert db.session.scalars(select(PendingNotification)).all() == []


def test_long_body_ends_with_an_ellipsis(push_client, send_notification):
    send_notification(body="a" * 10_000)

    assert push_client.get_previews()[0]["body"] == "a" * 199 + "…"


@pytest.mark.parametrize("character", ["a", '"', "語", "🎉", "\x01"])
@pytest.mark.usefixtures("push_client")
def test_plaintext_has_at_most_2000_bytes(store_notification, character):
    ids = {"conversation_id": uuid4(), "thread_root_id": uuid4(), "request_id": uuid4()}

    notification_id = store_notification(title=character * 10_000, body=character * 10_000, **ids)

    pending = db.session.get(PendingNotification, notification_id)
    assert len(pending.plaintext.encode()) <= 2000


def test_retry_task_delivers_after_a_broker_failure(
    push_client, send_notification, run_retry_task, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(tasks.deliver_notification, "apply_async", Mock(side_effect=OperationalError))
        send_notification()
    assert push_client.get_previews() == []

    run_retry_task(after_minutes=1)

    assert len(push_client.get_previews()) == 1


def test_concurrent_workers_deliver_once(employee, store_notification, monkeypatch):
    monkeypatch.setattr(delivery, "BATCH_SIZE", 1)
    push_clients = [PushClient(DeviceClient(employee)) for _ in range(3)]
    deliver = partial(delivery.deliver_notification, store_notification())

    run_concurrently(deliver, deliver, deliver)

    assert [len(push_client.get_previews()) for push_client in push_clients] == [1, 1, 1]
