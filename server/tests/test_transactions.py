import pytest
from sqlalchemy import event, text

from staffroom.extensions import db
from staffroom.prepared_statements import start_custom_plan_transaction
from staffroom.transactions import start_autocommit


@pytest.fixture
def autocommitted_statements():
    statements = []

    def record_statement(cursor, statement, **_):
        if cursor.connection.autocommit:
            statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(db.engine, "before_cursor_execute", record_statement)


def test_get_call_opens_no_transaction(employee_client, autocommitted_statements):
    employee_client.get("/me")

    assert [statement.split()[0] for statement in autocommitted_statements] == ["SELECT", "SELECT"]


def test_write_call_uses_a_transaction_after_its_nonce(employee_client, autocommitted_statements):
    employee_client.patch("/me/leave-settings", {"pausesNotifications": False})

    assert autocommitted_statements[-1].startswith("INSERT INTO used_nonces")


def test_successful_write_ends_without_a_rollback(employee_client):
    rolled_back_connections = []
    record_rollback = rolled_back_connections.append
    event.listen(db.engine, "rollback", record_rollback)

    employee_client.patch("/me/leave-settings", {"pausesNotifications": False})

    event.remove(db.engine, "rollback", record_rollback)
    assert rolled_back_connections == []


def test_start_custom_plan_transaction_takes_effect_during_autocommit():
    db.session.commit()
    start_autocommit()

    start_custom_plan_transaction()

    assert db.session.scalar(text("SHOW plan_cache_mode")) == "force_custom_plan"
