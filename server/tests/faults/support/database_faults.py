"""Faults of the test's own temporary database."""

from contextlib import contextmanager

from psycopg.sql import SQL, Identifier
from sqlalchemy import func, select

from dev.databases import connect_to_server
from dev.processes import wait_until
from staffroom.extensions import db

SERVER_BACKENDS = (
    "pg_stat_activity WHERE datname = %s AND application_name IN ('gunicorn', 'celery')"
)
CREATE_BLOCKING_TRIGGER = """
CREATE FUNCTION wait_for_test() RETURNS trigger LANGUAGE plpgsql AS
    'BEGIN PERFORM pg_advisory_xact_lock_shared(0); RETURN NULL; END';
CREATE CONSTRAINT TRIGGER wait_for_test AFTER INSERT ON {table_name}
    DEFERRABLE INITIALLY {timing} FOR EACH ROW EXECUTE FUNCTION wait_for_test();
SELECT pg_advisory_lock(0);
"""
TRIGGER_TIMINGS = {"insert": "IMMEDIATE", "commit": "DEFERRED"}


def drop_connections():
    """Terminate the connections of gunicorn and Celery, and wait until they are gone."""
    statement = f"SELECT pg_terminate_backend(pid) FROM {SERVER_BACKENDS}"
    wait_until(lambda: count_rows(statement) == 0)


def drop_session_connection():
    backend_pid = db.session.scalar(select(func.pg_backend_pid()))
    with connect_to_server() as connection:
        connection.execute("SELECT pg_terminate_backend(%s, timeout => 60000)", [backend_pid])


@contextmanager
def refuse_connections():
    statement = SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    database_name = Identifier(db.engine.url.database)
    with connect_to_server() as connection:
        connection.execute(statement.format(database_name, False))
        try:
            drop_connections()
            yield
        finally:
            connection.execute(statement.format(database_name, True))


@contextmanager
def block_transactions(table_name, statement_name):
    """Block each transaction that inserts into `table_name`, at its `insert` or its `commit`.

    PostgreSQL completes a blocked commit even if its client has died meanwhile.
    """
    timing = TRIGGER_TIMINGS[statement_name]
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        execute = connection.exec_driver_sql
        execute(CREATE_BLOCKING_TRIGGER.format(table_name=table_name, timing=timing))
        try:
            yield
        finally:
            execute("SELECT pg_advisory_unlock(0)")
            execute("DROP FUNCTION wait_for_test CASCADE")


def wait_for_blocked_transaction():
    wait_until(lambda: count_rows(f"SELECT FROM {SERVER_BACKENDS} AND wait_event = 'advisory'"))


def count_rows(statement):
    with connect_to_server() as connection:
        return connection.execute(statement, [db.engine.url.database]).rowcount
