from urllib.parse import quote

import pytest

from tests.support.factories import UserFactory
from tests.support.messaging import (
    create_channel,
    get_conversation,
    get_item_values,
    open_dm,
    send_message,
)
from tests.support.uploads import upload_file, upload_image


def list_titles(client, query_string=""):
    return get_item_values(client.get(f"/conversations{query_string}"), "title")


def test_new_user_is_in_general(employee_client):
    assert list_titles(employee_client) == ["general"]


def test_newest_message_sorts_first(manager_client, employee, channel_id):
    send_message(manager_client, open_dm(manager_client, employee).json["id"])

    send_message(manager_client, channel_id)

    assert list_titles(manager_client) == ["operations", "Omar Haddad", "general"]


def test_preview_has_the_author_and_text(employee_client, channel_id, message):
    preview = get_conversation(employee_client, channel_id)["lastMessage"]

    assert preview["author"]["displayName"] == "Maya Chen"
    assert preview["body"] == "The shift plan is ready"


@pytest.mark.parametrize(("upload", "kind"), [(upload_image, "image"), (upload_file, "file")])
def test_preview_has_the_attachment_kind(employee_client, channel_id, upload, kind):
    attachment_id = upload(employee_client).json["id"]

    send_message(employee_client, channel_id, "", attachmentIds=[attachment_id])

    assert get_conversation(employee_client, channel_id)["lastMessage"]["attachmentKind"] == kind


def test_preview_skips_a_deleted_message(employee_client, channel_id, message):
    deleted_id = send_message(employee_client, channel_id).json["id"]

    employee_client.delete(f"/messages/{deleted_id}")

    assert get_conversation(employee_client, channel_id)["lastMessage"]["id"] == message["id"]


@pytest.mark.parametrize(
    ("filter_name", "expected_titles"),
    [
        ("unread", ["operations"]),
        ("channels", ["operations", "general"]),
        ("direct", ["Maya Chen"]),
    ],
)
def test_filter(employee_client, manager, message, filter_name, expected_titles):
    open_dm(employee_client, manager)

    assert list_titles(employee_client, f"?filter={filter_name}") == expected_titles


@pytest.mark.parametrize(("query", "title"), [("jose", "José Álvarez"), ("#ZURICH", "zürich")])
def test_search_ignores_case_and_accents(employee_client, query, title):
    open_dm(employee_client, UserFactory(display_name="José Álvarez"))
    create_channel(employee_client, "zürich")

    assert list_titles(employee_client, f"?query={quote(query)}") == [title]


@pytest.fixture
def full_first_page(employee_client):
    for index in range(50):
        create_channel(employee_client, f"route-{index}")
    return employee_client.get("/conversations").json


def test_cursor_continues_after_the_first_page(employee_client, full_first_page):
    cursor = quote(full_first_page["nextCursor"])

    assert list_titles(employee_client, f"?cursor={cursor}") == ["general"]


def test_search_finds_a_conversation_beyond_the_first_page(employee_client, full_first_page):
    assert list_titles(employee_client, "?query=gen") == ["general"]
