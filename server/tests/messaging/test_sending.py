from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.messaging import create_channel, get_item_values, get_refusal, send_message


def test_members_receive_the_sent_message(manager_client, employee_client, channel_id):
    socket = employee_client.connect_socket()

    response = send_message(manager_client, channel_id)

    assert socket.get_payloads("message.created") == [response.json]


def test_event_carries_the_idempotency_key_to_the_author(employee_client, channel_id):
    socket = employee_client.connect_socket()
    idempotency_key = str(uuid4())

    send_message(employee_client, channel_id, idempotencyKey=idempotency_key)

    assert socket.get_payloads("message.created")[0]["idempotencyKey"] == idempotency_key


def test_retry_returns_the_stored_message(manager_client, channel_id, message):
    response = send_message(manager_client, channel_id, idempotencyKey=message["idempotencyKey"])

    assert response.json == message


def test_retry_publishes_the_stored_message(manager_client, employee_client, channel_id, message):
    socket = employee_client.connect_socket()

    send_message(manager_client, channel_id, idempotencyKey=message["idempotencyKey"])

    assert socket.get_payloads("message.created") == [message]


def test_retry_uses_no_sequence_number(manager_client, channel_id, message):
    send_message(manager_client, channel_id, idempotencyKey=message["idempotencyKey"])

    assert send_message(manager_client, channel_id).json["sequenceNumber"] == 2


def test_concurrent_retries_store_one_message(employee_client, channel_id):
    send_retry = partial(send_message, employee_client, channel_id, idempotencyKey=uuid4())

    first, second = run_concurrently(send_retry, send_retry)

    history = employee_client.get(f"/conversations/{channel_id}/messages")
    assert get_item_values(history, "id") == [first.json["id"]] == [second.json["id"]]


def test_concurrent_messages_get_consecutive_sequence_numbers(employee_client, channel_id):
    responses = run_concurrently(*[partial(send_message, employee_client, channel_id)] * 4)

    assert sorted(response.json["sequenceNumber"] for response in responses) == [1, 2, 3, 4]


def test_idempotency_key_is_scoped_to_its_author(employee_client, channel_id, message):
    idempotency_key = message["idempotencyKey"]

    response = send_message(employee_client, channel_id, "Thanks", idempotencyKey=idempotency_key)

    assert response.json["body"] == "Thanks"


def test_idempotency_key_of_another_conversation_is_refused(manager_client, message):
    lunch_id = create_channel(manager_client, "lunch").json["id"]

    response = send_message(manager_client, lunch_id, idempotencyKey=message["idempotencyKey"])

    assert get_refusal(response) == (422, "idempotency_key_reused")


@pytest.mark.parametrize("body", ["", " \n\t"])
def test_empty_body_is_refused(employee_client, channel_id, body):
    assert get_refusal(send_message(employee_client, channel_id, body)) == (422, "message_empty")


@pytest.mark.parametrize("body", ["x" * 10_001, "a\x00b"], ids=["oversized", "nul_character"])
def test_invalid_body_is_refused(employee_client, channel_id, body):
    response = send_message(employee_client, channel_id, body)

    assert response.status_code == 422
    assert list(response.json["details"]["fields"]) == ["body"]


def test_body_with_half_a_surrogate_pair_is_refused(employee_client, channel_id):
    data = f'{{"idempotencyKey": "{uuid4()}", "body": "\\ud83d"}}'.encode()

    response = employee_client.post(f"/conversations/{channel_id}/messages", data=data)

    assert response.status_code == 422


def test_body_of_10000_characters_is_stored(employee_client, channel_id):
    assert send_message(employee_client, channel_id, "🚚" * 10_000).json["body"] == "🚚" * 10_000
