from urllib.parse import urlencode

import pytest

from tests.support.messaging import (
    create_channel,
    get_item_values,
    open_dm,
    send_message,
    send_reply,
)


def search_messages(client, query, **parameters):
    return client.get(f"/messages/search?{urlencode({'query': query, **parameters})}")


@pytest.mark.parametrize(
    ("body", "query"),
    [
        ("The shift plan is ready", "PLAN shift"),
        ("The shift plan is ready", "shift pl"),
        ("Truck to Zürich", "zurich"),
        ("İzin formu hazır", "izin hazir"),
        ("Отчёт готов", "ОТЧЕТ"),
        ("Ask O'Brien (dock 4)", "o'brien & (dock"),
        ("Container MSKU1234567 is here", "msku123"),
        ("明天的会议改到下午三点", "会议 下午"),
        ("请看一下PDF文件", "pdf"),
        ("明日のミーティングは東京です", "ミーティング"),
        ("พรุ่งนี้มีประชุมที่ท่าเรือ", "ท่าเรือ"),
        ("내일 회의는 세 시입니다", "회의 내일"),
    ],
)
def test_query_finds_the_message(employee_client, channel_id, body, query):
    send_message(employee_client, channel_id, body)

    assert get_item_values(search_messages(employee_client, query), "body") == [body]


@pytest.mark.parametrize("query", ["shift truck", "!&|:*", "'", "\\"])
def test_query_without_a_match_finds_nothing(employee_client, message, query):
    assert search_messages(employee_client, query).json["items"] == []


def test_characters_of_an_unspaced_word_match_only_in_order(employee_client, channel_id):
    send_message(employee_client, channel_id, "京都の東")

    assert search_messages(employee_client, "東京").json["items"] == []


def test_search_omits_conversations_of_others(non_member_client, message):
    assert search_messages(non_member_client, "plan").json["items"] == []


def test_search_omits_a_deleted_message(manager_client, message):
    manager_client.delete(f"/messages/{message['id']}")

    assert search_messages(manager_client, "plan").json["items"] == []


def test_search_finds_a_reply(employee_client, message):
    send_reply(employee_client, message, "Can I swap Thursday?")

    response = search_messages(employee_client, "swap")

    assert get_item_values(response, "threadRootId") == [message["id"]]


def test_results_name_their_conversation(employee_client, manager, message):
    send_message(employee_client, open_dm(employee_client, manager).json["id"], "Which plan?")

    response = search_messages(employee_client, "plan")

    assert get_item_values(response, "conversationTitle") == ["Maya Chen", "operations"]


def test_search_within_one_conversation(employee_client, message):
    lunch_id = create_channel(employee_client, "lunch").json["id"]
    send_message(employee_client, lunch_id, "Lunch plan")

    response = search_messages(employee_client, "plan", conversationId=lunch_id)

    assert get_item_values(response, "body") == ["Lunch plan"]
