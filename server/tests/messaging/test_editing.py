import pytest

from tests.support.messaging import add_reaction, get_display_names, get_refusal


@pytest.fixture
def message_url(message):
    return f"/messages/{message['id']}"


def test_edit_reaches_the_members(manager_client, employee_client, message_url):
    socket = employee_client.connect_socket()

    manager_client.patch(message_url, json={"body": "The plan has changed"})

    [payload] = socket.get_payloads("message.updated")
    assert (payload["body"], payload["revision"]) == ("The plan has changed", 2)
    assert payload["editedAt"] is not None


def test_unchanged_text_is_not_an_edit(manager_client, message, message_url):
    assert manager_client.patch(message_url, json={"body": message["body"]}).json == message


def test_edit_updates_the_mentions(manager_client, message_url):
    response = manager_client.patch(message_url, json={"body": "For @Omar Haddad"})

    assert get_display_names(response.json["mentions"]) == ["Omar Haddad"]


def test_edit_to_an_empty_body_is_refused(manager_client, message_url):
    response = manager_client.patch(message_url, json={"body": " "})

    assert get_refusal(response) == (422, "message_empty")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_only_the_author_changes_a_message(employee_client, message_url, method):
    assert employee_client.send_request(method, message_url, {"body": "Mine"}).status_code == 403


def test_deletion_erases_the_text_and_reactions(
    manager_client, employee_client, message, message_url
):
    add_reaction(employee_client, message)

    manager_client.delete(message_url)

    deleted_message = employee_client.get(message_url).json
    assert (deleted_message["body"], deleted_message["reactions"]) == ("", [])
    assert deleted_message["deletedAt"] is not None


def test_repeated_deletion_changes_nothing(manager_client, message_url):
    deleted_message = manager_client.delete(message_url).json

    assert manager_client.delete(message_url).json == deleted_message


def test_deleted_message_cannot_be_edited(manager_client, message_url):
    manager_client.delete(message_url)

    assert manager_client.patch(message_url, json={"body": "Back"}).status_code == 404
