import pytest

from staffroom.accounts.service import deactivate_user
from tests.support.factories import UserFactory
from tests.support.messaging import create_channel, get_display_names, send_message


@pytest.mark.parametrize(
    ("body", "expected_names"),
    [
        ("@Maya Chen, dock 4 is open", ["Maya Chen"]),
        ("(@Lena Fischer and @Maya Chen)", ["Lena Fischer", "Maya Chen"]),
        ("@Maya Cheney", []),
        ("ops@Maya Chen", []),
        ("Meet @ 5", []),
    ],
)
def test_whole_display_name_is_a_mention(employee_client, channel_id, body, expected_names):
    response = send_message(employee_client, channel_id, body)

    assert get_display_names(response.json["mentions"]) == expected_names


def test_mention_takes_the_longest_name(manager_client):
    members = [UserFactory(display_name="Ann"), UserFactory(display_name="Ann Lee")]
    channel_id = create_channel(manager_client, members=members).json["id"]

    response = send_message(manager_client, channel_id, "@Ann Lee hello")

    assert get_display_names(response.json["mentions"]) == ["Ann Lee"]


def test_non_member_is_not_mentioned(employee_client, channel_id, non_member_client):
    assert send_message(employee_client, channel_id, "@Daniel Mensah").json["mentions"] == []


def test_name_mentions_each_active_member_who_has_it(manager_client):
    members = UserFactory.create_batch(3, display_name="Ann Lee")
    channel_id = create_channel(manager_client, members=members).json["id"]
    deactivate_user(members[2].id, actor=None)

    mentions = send_message(manager_client, channel_id, "@Ann Lee hello").json["mentions"]

    assert {mention["id"] for mention in mentions} == {str(members[0].id), str(members[1].id)}


def test_job_title_selects_among_members_with_the_same_name(manager_client):
    driver = UserFactory(display_name="Ann Lee", job_title="Driver")
    planner = UserFactory(display_name="Ann Lee", job_title="Planner")
    channel_id = create_channel(manager_client, members=[driver, planner]).json["id"]

    response = send_message(manager_client, channel_id, "@Ann Lee (Driver) hello")

    assert response.json["mentions"] == [{"id": str(driver.id), "displayName": "Ann Lee (Driver)"}]
