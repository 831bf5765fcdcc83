"""Creates development and test databases on the PostgreSQL server of DATABASE_URL."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import URL, make_url

DEFAULT_DATABASE_URL = "postgresql:///postgres"


def get_server_url() -> URL:
    return make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)).set("postgresql")


def get_database_url(suffix: str) -> URL:
    return get_server_url().set(database=f"staffroom_dev_{suffix}")


@contextmanager
def create_temporary_database(template_url: URL | None = None) -> Iterator[URL]:
    url = get_database_url(f"temporary_{secrets.token_hex(4)}")
    create_missing_database(url, template_url)
    try:
        yield url
    finally:
        drop_database(url)


def drop_database(url: URL) -> None:
    with connect_to_server() as connection:
        # WITH (FORCE) would fail for an ordinary role while autovacuum works on the database.
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [url.database],
        )
        connection.execute(SQL("DROP DATABASE {}").format(Identifier(str(url.database))))


def create_missing_database(url: URL, template_url: URL | None = None) -> None:
    template = Identifier(str(template_url.database) if template_url else "template0")
    with connect_to_server() as connection:
        result = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [url.database])
        if result.fetchone() is None:
            statement = SQL("CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8'")
            connection.execute(statement.format(Identifier(str(url.database)), template))


def connect_to_server() -> psycopg.Connection:
    url = get_server_url().set(database="postgres")
    try:
        return psycopg.connect(
            url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(f"Cannot reach PostgreSQL at DATABASE_URL={url}: {reason}") from None
