from uuid import UUID

import pytest
from sqlalchemy import select

from staffroom.audit.models import AuditEvent
from staffroom.errors import ValidationFailedError
from staffroom.extensions import db
from staffroom.messaging.channels import administration
from staffroom.messaging.channels.schemas import ChannelInput
from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory
from tests.support.messaging import (
    add_reaction,
    get_conversation,
    get_item_values,
    get_refusal,
    send_message,
    send_reply,
)


@pytest.fixture
def announcements_id(admin, employee):
    channel_input = ChannelInput(title="announcements", is_announcement=True, is_default=True)
    return administration.create_channel(channel_input, actor=admin).id


@pytest.fixture
def archived_id(admin, channel_id, message):
    administration.set_channel_archived(UUID(channel_id), is_archived=True, actor=admin)
    return UUID(channel_id)


def test_new_user_joins_every_default_channel(announcements_id):
    response = DeviceClient(UserFactory()).get("/conversations")

    assert sorted(get_item_values(response, "title")) == ["announcements", "general"]


def test_existing_users_join_a_channel_that_becomes_a_default(admin, non_member_client, channel_id):
    channel_input = ChannelInput(title="operations", is_default=True)

    administration.update_channel(UUID(channel_id), channel_input, actor=admin)

    assert get_conversation(non_member_client, channel_id)["memberCount"] == 5


def test_private_default_channel_is_refused(admin):
    channel_input = ChannelInput(title="leads", is_private=True, is_default=True)

    with pytest.raises(ValidationFailedError, match="isDefault and isPrivate"):
        administration.create_channel(channel_input, actor=admin)


def test_employee_cannot_post_an_announcement(employee_client, announcements_id):
    response = send_message(employee_client, announcements_id)

    assert get_refusal(response) == (403, "announcement_channel")
    assert get_conversation(employee_client, announcements_id)["canPost"] is False


def test_employee_can_reply_to_an_announcement(admin, employee_client, announcements_id):
    announcement = send_message(DeviceClient(admin), announcements_id).json

    assert send_reply(employee_client, announcement).status_code == 200


def test_default_announcement_channel_cannot_be_left(employee_client, announcements_id):
    assert employee_client.post(f"/conversations/{announcements_id}/leave").status_code == 403


def test_rename_reaches_the_members(admin, employee_client, channel_id):
    socket = employee_client.connect_socket()

    administration.update_channel(UUID(channel_id), ChannelInput(title="ops"), actor=admin)

    [payload] = socket.get_payloads("conversation.updated")
    assert get_conversation(employee_client, payload["conversationId"])["title"] == "ops"


def test_rename_to_a_taken_title_is_refused(admin, channel_id):
    channel_input = ChannelInput(title="general")

    with pytest.raises(ValidationFailedError, match="title='general' exists"):
        administration.update_channel(UUID(channel_id), channel_input, actor=admin)


def test_archived_channel_is_read_only(employee_client, archived_id, message):
    assert get_refusal(send_message(employee_client, archived_id)) == (403, "channel_archived")
    assert get_refusal(add_reaction(employee_client, message)) == (403, "channel_archived")


def test_retry_after_archiving_returns_the_stored_message(manager_client, archived_id, message):
    response = send_message(manager_client, archived_id, idempotencyKey=message["idempotencyKey"])

    assert response.json == message


@pytest.mark.parametrize(
    ("path", "expected_titles"),
    [
        ("/conversations", ["general"]),
        ("/channels", ["general"]),
        ("/conversations?query=oper", ["operations"]),
    ],
)
def test_only_search_lists_an_archived_channel(employee_client, archived_id, path, expected_titles):
    assert get_item_values(employee_client.get(path), "title") == expected_titles


def test_restored_channel_accepts_messages(admin, employee_client, archived_id):
    administration.set_channel_archived(archived_id, is_archived=False, actor=admin)

    assert send_message(employee_client, archived_id).status_code == 200


def test_restored_default_channel_has_users_created_meanwhile(admin, announcements_id):
    administration.set_channel_archived(announcements_id, is_archived=True, actor=admin)
    client = DeviceClient(UserFactory())

    administration.set_channel_archived(announcements_id, is_archived=False, actor=admin)

    assert "announcements" in get_item_values(client.get("/conversations"), "title")


def test_removed_member_loses_access(admin, employee, employee_client, channel_id):
    administration.remove_channel_member(UUID(channel_id), employee.id, actor=admin)

    assert employee_client.get(f"/conversations/{channel_id}/messages").status_code == 404


def test_each_change_is_audited(admin, employee):
    channel_id = administration.create_channel(ChannelInput(title="a"), actor=admin).id
    administration.update_channel(channel_id, ChannelInput(title="b"), actor=admin)
    administration.add_channel_members(channel_id, [employee.id], actor=admin)
    administration.remove_channel_member(channel_id, employee.id, actor=admin)
    administration.set_channel_archived(channel_id, is_archived=True, actor=admin)

    actions = select(AuditEvent.action).filter_by(actor_id=admin.id).order_by(AuditEvent.id)

    assert db.session.scalars(actions).all() == [
        "channel.created",
        "channel.updated",
        "channel.members_added",
        "channel.member_removed",
        "channel.archived",
    ]
