from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event

import pytest

from dev.processes import wait_until
from staffroom.company.queries import get_company_now
from staffroom.extensions import db
from staffroom.messaging.models import Message
from tests.faults.support.clients import RetryingClient
from tests.faults.support.database_faults import block_transactions, wait_for_blocked_transaction
from tests.support.audit import list_audit_events
from tests.support.leave import change_request_type, create_pending_request, set_working_weekdays
from tests.support.messaging import get_item_values, send_message

# The first write is lost with its worker, and the second is stored but never acknowledged.
BLOCKED_STATEMENTS = ["insert", "commit"]


@pytest.fixture
def two_step_request(employee, hr_user):
    set_working_weekdays(range(1, 8))
    change_request_type("unpaid", route=[{"role": "manager"}, {"role": "hr"}])
    return create_pending_request(employee, get_company_now().date() + timedelta(7), code="unpaid")


def kill_workers_during(installation, send_call, table_name, statement_name):
    db.session.commit()
    with ThreadPoolExecutor() as executor:
        with block_transactions(table_name, statement_name):
            future = executor.submit(send_call)
            wait_for_blocked_transaction()
            installation.kill_workers()
        return future.result()


@pytest.mark.parametrize("statement_name", BLOCKED_STATEMENTS)
def test_retried_message_is_stored_once(installation, employee, dm_id, statement_name):
    client = RetryingClient(employee, installation)

    response = kill_workers_during(
        installation, lambda: send_message(client, dm_id), "messages", statement_name
    )

    history = client.get(f"/conversations/{dm_id}/messages")
    assert client.retry_count == 1
    assert get_item_values(history, "id") == [response.json["id"]]


@pytest.mark.parametrize("statement_name", BLOCKED_STATEMENTS)
def test_retried_approval_decides_one_step(installation, manager, two_step_request, statement_name):
    client = RetryingClient(manager, installation)
    path = f"/approvals/{two_step_request.id}/approve"

    response = kill_workers_during(
        installation, lambda: client.post(path, {"stepOrder": 1}), "audit_events", statement_name
    )

    assert client.retry_count == 1
    assert [step["state"] for step in response.json["steps"]] == ["approved", "pending"]
    assert len(list_audit_events("request.approved")) == 1


def test_concurrent_senders_lose_and_duplicate_nothing(installation, employee, dm_id):
    clients = [RetryingClient(employee, installation) for _ in range(4)]
    acknowledged_ids = []
    is_finished = Event()

    def send_messages(client):
        while not is_finished.is_set():
            acknowledged_ids.append(send_message(client, dm_id).json["id"])

    with ThreadPoolExecutor(len(clients)) as executor:
        results = executor.map(send_messages, clients)
        try:
            wait_until(lambda: len(acknowledged_ids) >= 20)
            installation.kill_workers()
        finally:
            is_finished.set()
        list(results)

    stored_ids = [str(message.id) for message in db.session.query(Message)]
    assert sorted(stored_ids) == sorted(acknowledged_ids)
