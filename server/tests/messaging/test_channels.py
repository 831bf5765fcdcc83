from functools import partial
from uuid import uuid4

import pytest

from staffroom.accounts.service import deactivate_user
from tests.support.concurrency import run_concurrently
from tests.support.messaging import create_channel, get_conversation, get_item_values, get_refusal


@pytest.fixture
def private_channel_id(manager_client):
    return create_channel(manager_client, "team-leads", isPrivate=True).json["id"]


def test_title_is_normalized(employee_client):
    assert create_channel(employee_client, " #night \n shift").json["title"] == "night shift"


@pytest.mark.parametrize("title", [None, "", "#", "x" * 81, "a\x00"])
def test_invalid_title_is_refused(employee_client, title):
    response = create_channel(employee_client, title)

    assert response.status_code == 422
    assert list(response.json["details"]["fields"]) == ["title"]


def test_title_that_differs_only_in_case_is_refused(employee_client):
    assert get_refusal(create_channel(employee_client, "General")) == (422, "title_taken")


def test_concurrent_calls_create_one_channel(employee_client):
    responses = run_concurrently(*[partial(create_channel, employee_client)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_employee_cannot_create_an_announcement_channel(employee_client):
    assert create_channel(employee_client, isAnnouncement=True).status_code == 403


def test_browse_lists_only_public_channels(non_member_client, channel_id, private_channel_id):
    response = non_member_client.get("/channels")

    assert get_item_values(response, "title") == ["general", "operations"]
    assert get_item_values(response, "isMember") == [True, False]


def test_browse_filters_by_title(non_member_client, channel_id):
    assert get_item_values(non_member_client.get("/channels?query=OPER"), "id") == [channel_id]


def test_joined_channel_starts_read(non_member_client, channel_id, message):
    assert non_member_client.post(f"/conversations/{channel_id}/join").json["unreadCount"] == 0


def test_repeated_join_keeps_the_read_position(employee_client, channel_id, message):
    assert employee_client.post(f"/conversations/{channel_id}/join").json["unreadCount"] == 1


def test_concurrent_joins_are_all_counted(manager_client, employee_client, colleague_client):
    lunch_id = create_channel(manager_client, "lunch").json["id"]
    path = f"/conversations/{lunch_id}/join"

    run_concurrently(partial(employee_client.post, path), partial(colleague_client.post, path))

    assert get_conversation(manager_client, lunch_id)["memberCount"] == 3


def test_private_channel_cannot_be_joined(employee_client, private_channel_id):
    assert employee_client.post(f"/conversations/{private_channel_id}/join").status_code == 404


def test_devices_learn_of_leaving_and_joining(employee_client, channel_id):
    socket = employee_client.connect_socket()

    employee_client.post(f"/conversations/{channel_id}/leave")
    employee_client.post(f"/conversations/{channel_id}/join")

    payloads = socket.get_payloads("conversation.updated")
    assert [payload["isMember"] for payload in payloads] == [False, True]


def test_added_member_is_told(manager_client, employee, employee_client, private_channel_id):
    socket = employee_client.connect_socket()

    manager_client.post(
        f"/conversations/{private_channel_id}/members", {"memberIds": [employee.id]}
    )

    assert socket.get_payloads("conversation.updated") == [
        {"conversationId": private_channel_id, "isMember": True, "conversation": None}
    ]


def test_unknown_member_is_refused(manager_client, channel_id):
    response = manager_client.post(f"/conversations/{channel_id}/members", {"memberIds": [uuid4()]})

    assert get_refusal(response) == (422, "member_unavailable")


def test_members_are_listed_by_name(employee_client, non_member_client, channel_id):
    response = employee_client.get(f"/conversations/{channel_id}/members")

    assert get_item_values(response, "displayName") == ["Lena Fischer", "Maya Chen", "Omar Haddad"]


def test_non_members_exclude_members(employee_client, non_member_client, channel_id):
    response = employee_client.get(f"/conversations/{channel_id}/non-members")

    assert get_item_values(response, "id") == [str(non_member_client.user.id)]


def test_deactivated_user_is_not_counted(manager_client, employee, channel_id):
    deactivate_user(employee.id, actor=None)

    assert get_conversation(manager_client, channel_id)["memberCount"] == 2
