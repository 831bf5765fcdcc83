from functools import partial
from urllib.parse import quote

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.messaging import add_reaction, get_display_names

SCOTLAND_FLAG = "🏴\U000e0067\U000e0062\U000e0073\U000e0063\U000e0074\U000e007f"


def remove_reaction(client, message, emoji="👍"):
    return client.delete(f"/messages/{message['id']}/reactions?emoji={quote(emoji)}")


def summarize_reactions(message):
    return [(item["emoji"], get_display_names(item["users"])) for item in message["reactions"]]


def test_reactions_name_their_users_in_order(employee_client, manager_client, message):
    add_reaction(employee_client, message, "👍")
    add_reaction(manager_client, message, "🎉")

    response = add_reaction(manager_client, message, "👍")

    assert summarize_reactions(response.json) == [
        ("👍", ["Omar Haddad", "Maya Chen"]),
        ("🎉", ["Maya Chen"]),
    ]


def test_reaction_reaches_the_members(employee_client, manager_client, message):
    socket = manager_client.connect_socket()

    response = add_reaction(employee_client, message)

    assert socket.get_payloads("reaction.changed") == [response.json]


def test_repeated_reaction_changes_nothing(employee_client, message):
    first_response = add_reaction(employee_client, message)

    assert add_reaction(employee_client, message).json == first_response.json


def test_removal_keeps_the_reactions_of_others(employee_client, manager_client, message):
    add_reaction(employee_client, message)
    add_reaction(manager_client, message)

    response = remove_reaction(employee_client, message)

    assert summarize_reactions(response.json) == [("👍", ["Maya Chen"])]


def test_removing_an_absent_reaction_changes_nothing(employee_client, message):
    assert remove_reaction(employee_client, message).json == message


def test_highest_revision_has_both_concurrent_reactions(employee_client, manager_client, message):
    responses = run_concurrently(
        partial(add_reaction, employee_client, message),
        partial(add_reaction, manager_client, message),
    )

    newest = max((response.json for response in responses), key=lambda copy: copy["revision"])
    assert sorted(get_display_names(newest["reactions"][0]["users"])) == [
        "Maya Chen",
        "Omar Haddad",
    ]


@pytest.mark.parametrize("emoji", ["❤️", "👍🏽", "🇹🇷", "1️⃣", "👩‍👩‍👧‍👦", "🏳️‍🌈", SCOTLAND_FLAG])
def test_emoji_sequence_is_accepted(employee_client, message, emoji):
    assert add_reaction(employee_client, message, emoji).json["reactions"][0]["emoji"] == emoji


@pytest.mark.parametrize("emoji", ["", "ok", "1", "👍👍", "👍\x00"])
def test_text_that_is_not_one_emoji_is_refused(employee_client, message, emoji):
    assert add_reaction(employee_client, message, emoji).status_code == 422


def test_reaction_to_a_deleted_message_is_refused(employee_client, manager_client, message):
    manager_client.delete(f"/messages/{message['id']}")

    assert add_reaction(employee_client, message).status_code == 404
