from urllib.parse import quote

import pytest

from tests.support.messaging import (
    add_reaction,
    get_item_values,
    get_refusal,
    send_message,
    send_numbered_messages,
)


@pytest.fixture
def get_page(employee_client, channel_id):
    def get(query_string=""):
        return employee_client.get(f"/conversations/{channel_id}/messages{query_string}")

    return get


@pytest.fixture
def sixty_messages(manager_client, channel_id):
    return send_numbered_messages(manager_client, channel_id, 60)


def get_sequence_numbers(response):
    return get_item_values(response, "sequenceNumber")


def test_first_page_has_the_newest_50_messages(get_page, sixty_messages):
    response = get_page()

    assert get_sequence_numbers(response) == list(range(60, 10, -1))
    assert response.json["previousCursor"] is None


def test_new_message_does_not_shift_the_next_page(
    get_page, sixty_messages, manager_client, channel_id
):
    cursor = get_page().json["nextCursor"]
    send_message(manager_client, channel_id)

    response = get_page(f"?cursor={quote(cursor)}")

    assert get_sequence_numbers(response) == list(range(10, 0, -1))
    assert response.json["nextCursor"] is None


def test_page_is_centered_on_around(get_page, sixty_messages):
    assert get_sequence_numbers(get_page("?around=30")) == list(range(55, 5, -1))


@pytest.mark.parametrize(
    ("cursor_name", "expected"),
    [("nextCursor", [5, 4, 3, 2, 1]), ("previousCursor", [60, 59, 58, 57, 56])],
)
def test_centered_page_continues_both_ways(get_page, sixty_messages, cursor_name, expected):
    cursor = get_page("?around=30").json[cursor_name]

    response = get_page(f"?around=30&cursor={quote(cursor)}")

    assert get_sequence_numbers(response) == expected
    assert response.json[cursor_name] is None


def test_newer_page_leads_back_to_older_messages(get_page, sixty_messages):
    newer_page = get_page(f"?cursor={quote(get_page('?around=30').json['previousCursor'])}")

    response = get_page(f"?cursor={quote(newer_page.json['nextCursor'])}")

    assert get_sequence_numbers(response) == list(range(55, 5, -1))


@pytest.mark.parametrize("cursor", ["abc", "newer.abc"])
def test_malformed_cursor_is_refused(get_page, cursor):
    assert get_refusal(get_page(f"?cursor={cursor}")) == (422, "cursor_invalid")


def test_each_change_gives_the_message_a_higher_revision(manager_client, message):
    path = f"/messages/{message['id']}"

    responses = [
        manager_client.patch(path, {"body": "Updated"}),
        add_reaction(manager_client, message),
        manager_client.delete(path),
    ]

    assert [response.json["revision"] for response in responses] == [2, 3, 4]
