from functools import partial
from uuid import uuid4

import pytest

from staffroom.accounts.service import deactivate_user, reactivate_user
from tests.support.concurrency import run_concurrently
from tests.support.messaging import (
    get_conversation,
    get_item_values,
    get_refusal,
    open_dm,
    send_message,
)


@pytest.fixture
def dm_id(employee_client, manager):
    return open_dm(employee_client, manager).json["id"]


def test_each_user_sees_the_other(employee_client, manager_client, dm_id):
    assert get_conversation(employee_client, dm_id)["otherUser"]["displayName"] == "Maya Chen"
    assert get_conversation(manager_client, dm_id)["otherUser"]["displayName"] == "Omar Haddad"


def test_existing_dm_is_returned(manager_client, employee, dm_id):
    assert open_dm(manager_client, employee).json["id"] == dm_id


def test_concurrent_calls_create_one_dm(employee_client, manager_client, employee, manager):
    body = {"kind": "dm", "memberIds": [employee.id, manager.id]}

    first, second = run_concurrently(
        partial(employee_client.post, "/conversations", body),
        partial(manager_client.post, "/conversations", body),
    )

    assert first.json["id"] == second.json["id"]


def test_empty_dm_is_not_listed_for_the_other_user(manager_client, dm_id):
    assert get_item_values(manager_client.get("/conversations"), "title") == ["general"]


def test_dm_with_oneself_is_refused(employee_client, employee):
    assert get_refusal(open_dm(employee_client, employee)) == (422, "dm_member_count")


def test_dm_with_a_deactivated_user_is_refused(manager_client, employee):
    deactivate_user(employee.id, actor=None)

    assert get_refusal(open_dm(manager_client, employee)) == (422, "member_unavailable")


def test_dm_with_an_unknown_user_is_refused(manager_client):
    response = manager_client.post("/conversations", {"kind": "dm", "memberIds": [uuid4()]})

    assert get_refusal(response) == (422, "member_unavailable")


def test_message_to_a_deactivated_user_is_refused(manager_client, employee, dm_id):
    deactivate_user(employee.id, actor=None)

    assert get_refusal(send_message(manager_client, dm_id)) == (403, "recipient_deactivated")


def test_dm_with_a_deactivated_user_is_read_only(manager_client, employee, dm_id):
    deactivate_user(employee.id, actor=None)

    assert open_dm(manager_client, employee).json["canPost"] is False


def test_message_to_a_reactivated_user_is_accepted(manager_client, employee, dm_id):
    deactivate_user(employee.id, actor=None)
    reactivate_user(employee.id, actor=None)

    assert send_message(manager_client, dm_id).status_code == 200


def test_dm_cannot_be_joined(non_member_client, dm_id):
    assert non_member_client.post(f"/conversations/{dm_id}/join").status_code == 404


def test_dm_cannot_be_left(employee_client, dm_id):
    assert employee_client.post(f"/conversations/{dm_id}/leave").status_code == 403


def test_dm_takes_no_third_member(employee_client, non_member_client, dm_id):
    body = {"memberIds": [non_member_client.user.id]}

    assert employee_client.post(f"/conversations/{dm_id}/members", body).status_code == 404
