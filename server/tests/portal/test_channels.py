import re
from uuid import uuid4

import pytest

from staffroom.messaging.channels.administration import create_channel
from staffroom.messaging.channels.schemas import ChannelInput
from tests.support.portal import read_text


@pytest.fixture
def channel(manager):
    return create_channel(ChannelInput(title="treasury", is_private=True), actor=manager)


def list_conversation_titles(device_client):
    return sorted(item["title"] for item in device_client.get("/conversations").json["items"])


def test_every_user_joins_a_new_default_channel(admin_portal, employee_client):
    admin_portal.post("/portal/channels/new", {"title": "#news", "is_default": "y"})

    assert list_conversation_titles(employee_client) == ["general", "news"]


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"title": "General"}, "A channel with this name already exists."),
        ({"title": "#"}, "Enter a name after the #."),
        ({"title": "a", "is_default": "y", "is_private": "y"}, "can’t also be private"),
    ],
)
def test_invalid_channel_is_explained(admin_portal, values, expected_message):
    assert expected_message in admin_portal.post("/portal/channels/new", values).text


def test_unchecked_flag_is_cleared(admin_portal, channel):
    admin_portal.post(f"/portal/channels/{channel.id}", {"title": "treasury"})

    assert not channel.is_private


def test_admin_adds_a_member(admin_portal, channel, employee, employee_client):
    admin_portal.post(f"/portal/channels/{channel.id}/members", {"member_ids": [employee.id]})

    assert list_conversation_titles(employee_client) == ["general", "treasury"]


def test_empty_member_list_is_refused(admin_portal, channel):
    assert admin_portal.post(f"/portal/channels/{channel.id}/members").status_code == 422


def test_admin_removes_a_member(admin_portal, channel, manager, manager_client):
    admin_portal.post(f"/portal/channels/{channel.id}/members/{manager.id}/remove")

    assert list_conversation_titles(manager_client) == ["general"]


def test_archived_channel_is_listed_separately(admin_portal, channel):
    admin_portal.post(f"/portal/channels/{channel.id}/archive", follow_redirects=True)

    assert "treasury" not in admin_portal.get("/portal/channels").text
    assert "treasury" in admin_portal.get("/portal/channels?is_archived=true").text


def test_channel_page_shows_members_but_no_message(admin_portal, channel, manager_client):
    message = {"idempotencyKey": uuid4(), "body": "Confidential"}
    body = manager_client.post(f"/conversations/{channel.id}/messages", message).json["body"]

    page = admin_portal.get(f"/portal/channels/{channel.id}").text

    assert "Maya Chen" in page
    assert body not in page


def test_dm_has_no_page(admin_portal, employee, manager_client):
    dm = manager_client.post("/conversations", {"kind": "dm", "memberIds": [employee.id]}).json

    assert admin_portal.get(f"/portal/channels/{dm['id']}").status_code == 404


def test_form_shows_the_stored_flags(admin_portal, channel):
    page = admin_portal.get(f"/portal/channels/{channel.id}").text

    assert re.findall(r'<input checked[^>]* name="(\w+)"', page) == ["is_private"]


def test_audit_log_names_an_admin_who_joins_a_private_channel(admin_portal, admin, channel):
    admin_portal.post(f"/portal/channels/{channel.id}/members", {"member_ids": [admin.id]})

    assert "treasury · Noah Weber" in read_text(admin_portal.get("/portal/audit-log").text)
