from urllib.parse import quote

import pytest

from tests.support.factories import UserFactory


def get_names(response):
    return [user["displayName"] for user in response.json["items"]]


def test_list_omits_the_caller(employee_client):
    assert get_names(employee_client.get("/users")) == ["Maya Chen"]


def test_list_omits_deactivated_users(employee_client, manager):
    manager.is_active = False

    assert get_names(employee_client.get("/users")) == []


@pytest.mark.parametrize(
    ("display_name", "query"),
    [("José Álvarez", "jose alv"), ("İpek Yıldız", "ipek yildiz"), ("Ольга Ким", "ОЛЬГА")],
)
def test_search_ignores_case_and_accents(employee_client, display_name, query):
    UserFactory(display_name=display_name)

    assert get_names(employee_client.get(f"/users?query={quote(query)}")) == [display_name]


def test_search_treats_a_percent_sign_as_text(employee_client):
    assert get_names(employee_client.get("/users?query=%25")) == []


def test_cursor_continues_after_the_first_page(employee_client):
    for index in range(51):
        UserFactory(display_name=f"Driver {index:02d}")
    cursor = employee_client.get("/users").json["nextCursor"]

    response = employee_client.get(f"/users?cursor={quote(cursor)}")

    assert get_names(response) == ["Driver 50", "Maya Chen"]
    assert response.json["nextCursor"] is None


def test_malformed_cursor_is_refused(employee_client):
    assert employee_client.get("/users?cursor=abc").json["details"]["reason"] == "cursor_invalid"
