import logging
from io import StringIO
from uuid import uuid4

import pytest
from celery import shared_task
from sqlalchemy import text

from staffroom.accounts.password_links import create_password_link
from staffroom.devices.enrollment import issue_enrollment_code
from staffroom.extensions import db
from staffroom.jobs import enqueue_task
from staffroom.portal.views import authentication
from staffroom.request_logging import RequestLogFormatter
from tests.support.portal import PASSWORD, PortalClient, find_password_path

REQUEST_ID = "0123456789abcdef0123456789abcdef"
PRIVATE_TEXT = "confidential"


@shared_task
def log_from_task():
    logging.getLogger("staffroom.tests").info("Task ran")


@pytest.fixture
def log_stream(app, caplog, monkeypatch):
    """What production writes to its log, unhandled exceptions included."""
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    caplog.set_level(logging.INFO, "staffroom")
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(RequestLogFormatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def send_private_text(client):
    conversation_id = client.get("/conversations").json["items"][0]["id"]
    body = {"idempotencyKey": uuid4(), "body": PRIVATE_TEXT}
    return client.post(f"/conversations/{conversation_id}/messages", body)


def test_record_has_the_request_id_of_the_response(client, log_stream):
    request_id = client.get("/health").headers["X-Request-Id"]

    assert f"request_id={request_id} staffroom.request_logging: GET" in log_stream.getvalue()


def test_request_id_of_the_proxy_is_kept(client, log_stream):
    client.get("/health", headers={"X-Request-Id": REQUEST_ID})

    assert f"request_id={REQUEST_ID}" in log_stream.getvalue()


def test_malformed_request_id_is_replaced(client):
    response = client.get("/health", headers={"X-Request-Id": "status=200"})

    assert len(response.headers["X-Request-Id"]) == 32


def test_task_logs_the_id_of_the_request_that_enqueued_it(app, log_stream, monkeypatch):
    task_options = {}
    monkeypatch.setattr(
        log_from_task, "apply_async", lambda _, **options: task_options.update(options)
    )
    with app.test_request_context(headers={"X-Request-Id": REQUEST_ID}):
        enqueue_task(log_from_task)

    log_from_task.apply(**task_options)

    assert f"request_id={REQUEST_ID} staffroom.tests: Task ran" in log_stream.getvalue()


def test_message_text_is_not_logged(employee_client, log_stream):
    send_private_text(employee_client)

    assert "/messages status=200" in log_stream.getvalue()
    assert PRIVATE_TEXT not in log_stream.getvalue()


def test_search_query_is_not_logged(employee_client, log_stream):
    employee_client.get(f"/messages/search?query={PRIVATE_TEXT}")

    assert "/messages/search status=200" in log_stream.getvalue()
    assert PRIVATE_TEXT not in log_stream.getvalue()


def test_access_token_is_not_logged(employee_client, log_stream):
    employee_client.get("/me")
    employee_client.connect_socket()

    assert "/me status=200" in log_stream.getvalue()
    assert employee_client.access_token not in log_stream.getvalue()


def test_enrollment_code_is_not_logged(employee, employee_client, log_stream):
    code = issue_enrollment_code(employee, actor=None).code

    employee_client.post(
        "/enroll", {"code": code, "publicKeyPem": employee_client.device.public_key_pem}
    )

    assert "/enroll status=200" in log_stream.getvalue()
    assert code not in log_stream.getvalue()


def test_password_and_its_link_are_not_logged(employee, log_stream):
    path = find_password_path(create_password_link(employee).url)

    PortalClient().post(path, {"new_password": PASSWORD})

    assert "POST /portal/set-password/<token> status=302" in log_stream.getvalue()
    assert path not in log_stream.getvalue()
    assert PASSWORD not in log_stream.getvalue()


def test_unhandled_exception_is_logged_without_the_path(client, log_stream, monkeypatch):
    monkeypatch.setattr(authentication, "get_link_user_for_update", int)

    client.get(f"/portal/set-password/{PRIVATE_TEXT}")

    assert "Exception on /portal/set-password/<token> [GET]" in log_stream.getvalue()
    assert PRIVATE_TEXT not in log_stream.getvalue()


def test_database_error_is_logged_without_the_failing_row(employee_client, log_stream):
    db.session.execute(text("ALTER TABLE messages ADD CONSTRAINT refuse_all CHECK (false)"))
    send_private_text(employee_client)
    db.session.execute(text("ALTER TABLE messages DROP CONSTRAINT refuse_all"))
    db.session.commit()

    assert "psycopg.errors.CheckViolation" in log_stream.getvalue()
    assert PRIVATE_TEXT not in log_stream.getvalue()
