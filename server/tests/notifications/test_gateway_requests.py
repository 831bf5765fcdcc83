from unittest.mock import ANY
from uuid import uuid4

import pytest

from staffroom.context import get_settings
from tests.support.clients import DeviceClient
from tests.support.push import PushClient


@pytest.mark.parametrize("path", ["", "/", "/api/push"])
def test_push_is_posted_to_api_push(gateway, android_client, send_notification, monkeypatch, path):
    monkeypatch.setattr(get_settings(), "push_gateway_url", gateway.url + path)

    send_notification()

    assert [(item.method, item.path) for item in gateway.requests] == [("POST", "/api/push")]


def test_android_push_is_data_only(gateway, employee_client, android_client, send_notification):
    send_notification()

    assert gateway.get_notifications() == [
        {
            "notif_id": str(employee_client.device_id),
            "tokens": ["android-token"],
            "platform": 2,
            "priority": "high",
            "data": {"deviceId": str(employee_client.device_id), "ciphertext": ANY},
        }
    ]


def test_ios_push_is_a_mutable_alert(gateway, employee_client, send_notification):
    PushClient(employee_client, platform="ios", token="ios-token")

    send_notification()

    assert gateway.get_notifications() == [
        {
            "notif_id": str(employee_client.device_id),
            "tokens": ["ios-token"],
            "platform": 1,
            "priority": "high",
            "topic": "com.staffroom.mobile",
            "push_type": "alert",
            "message": "New message",
            "sound": "default",
            "mutable_content": True,
            "content_available": False,
            "data": {"body": {"deviceId": str(employee_client.device_id), "ciphertext": ANY}},
        }
    ]


def test_phone_decrypts_the_pushed_envelope(gateway, android_client, send_notification):
    send_notification()

    [notification] = gateway.get_notifications()
    assert android_client.decrypt_envelope(notification["data"])["body"] == "Lunch at noon?"


def test_request_holds_no_name_text_or_conversation(gateway, android_client, send_notification):
    conversation_id = str(uuid4())

    send_notification(conversation_id=conversation_id)

    request_body = gateway.requests[0].get_data(as_text=True)
    private_values = ["Maya Chen", "Omar Haddad", "Lunch at noon?", conversation_id]
    assert "ciphertext" in request_body
    assert [value for value in private_values if value in request_body] == []


def test_pushed_notification_skips_the_socket(gateway, android_client, send_notification):
    send_notification()

    assert android_client.get_previews() == []


def test_device_without_a_token_uses_its_socket(gateway, push_client, send_notification):
    send_notification()

    assert len(push_client.get_previews()) == 1
    assert gateway.requests == []


def test_request_has_at_most_100_notifications(gateway, employee, send_notification):
    for index in range(101):
        PushClient(DeviceClient(employee), token=f"token-{index}")

    send_notification()

    assert [len(request.json["notifications"]) for request in gateway.requests] == [100, 1]
