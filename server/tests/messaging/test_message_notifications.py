import pytest

from tests.support.messaging import open_dm, send_message, send_reply, set_notification_level
from tests.support.push import PushClient
from tests.support.uploads import upload_file, upload_image


@pytest.fixture
def push_client(employee_client):
    return PushClient(employee_client)


def get_preview_values(push_client, field_name):
    return [preview[field_name] for preview in push_client.get_previews()]


def test_channel_message_notifies_a_member(push_client, channel_id, message):
    assert push_client.get_previews() == [
        {
            "type": "message",
            "title": "Maya Chen in #operations",
            "body": "The shift plan is ready",
            "conversationId": channel_id,
        }
    ]


def test_dm_notification_is_titled_with_the_author(push_client, manager_client, employee):
    send_message(manager_client, open_dm(manager_client, employee).json["id"])

    assert get_preview_values(push_client, "title") == ["Maya Chen"]


def test_author_is_never_notified(push_client, employee_client, channel_id):
    send_message(employee_client, channel_id, "Note for @Omar Haddad")

    assert push_client.get_previews() == []


def test_retry_does_not_notify_again(push_client, manager_client, channel_id, message):
    send_message(manager_client, channel_id, idempotencyKey=message["idempotencyKey"])

    assert len(push_client.get_previews()) == 1


@pytest.mark.parametrize(
    ("level", "expected_bodies"),
    [("all", ["Hello", "@Omar Haddad"]), ("mentions", ["@Omar Haddad"]), ("none", [])],
)
def test_level_selects_the_notifications(
    push_client, employee_client, manager_client, channel_id, level, expected_bodies
):
    set_notification_level(employee_client, channel_id, level)

    send_message(manager_client, channel_id, "Hello")
    send_message(manager_client, channel_id, "@Omar Haddad")

    assert get_preview_values(push_client, "body") == expected_bodies


def test_level_change_reaches_the_devices(employee_client, channel_id):
    socket = employee_client.connect_socket()

    set_notification_level(employee_client, channel_id, "none")

    [payload] = socket.get_payloads("conversation.updated")
    assert payload["conversation"]["notificationLevel"] == "none"


def test_reply_notifies_only_participants(message, push_client, manager_client, colleague_client):
    root_author_push_client = PushClient(manager_client)

    send_reply(colleague_client, message)

    assert get_preview_values(root_author_push_client, "threadRootId") == [message["id"]]
    assert push_client.get_previews() == []


@pytest.mark.parametrize(("upload", "body"), [(upload_image, "Photo"), (upload_file, "Plan.pdf")])
def test_attachment_without_text_is_described(
    push_client, manager_client, channel_id, upload, body
):
    send_message(manager_client, channel_id, "", attachmentIds=[upload(manager_client).json["id"]])

    assert get_preview_values(push_client, "body") == [body]
