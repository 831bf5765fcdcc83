import re
from datetime import timedelta

import pytest

from dev.processes import wait_until
from staffroom.company.queries import get_company_now
from staffroom.devices.enrollment import issue_enrollment_code
from staffroom.infrastructure import create_infrastructure
from staffroom.notifications.tasks import retry_notifications
from tests.faults.support.jobs import (
    NOTICE_SUBJECT,
    enqueue_enrollment_notice,
    skip_retry_delay,
    wait_for_mails,
    wait_for_notifications,
)
from tests.support.leave import build_request_body, set_working_weekdays
from tests.support.messaging import get_item_values, send_message, send_reply
from tests.support.push import PushClient

for_each_outage = pytest.mark.parametrize("outage", ["stopped", "hung"])


@pytest.fixture
def redis_proxy(installation):
    return installation.redis_proxy


@for_each_outage
def test_readiness_check_names_redis_url(installation, redis_proxy, outage):
    redis_proxy.set_state(outage)

    assert installation.get_readiness() == (503, "Redis is unreachable at REDIS_URL")


@for_each_outage
def test_socket_that_connects_in_an_outage_is_told_to_refetch(redis_proxy, manager_client, outage):
    redis_proxy.set_state(outage)

    socket = manager_client.connect_socket()

    assert wait_until(lambda: socket.get_payloads("connection.ready")) == [{}]


@for_each_outage
def test_message_sent_in_an_outage_arrives_by_refetch(
    redis_proxy, employee_client, manager_client, dm_id, outage
):
    redis_proxy.set_state(outage)

    response = send_message(employee_client, dm_id, "Dock 4 is open")

    history = manager_client.get(f"/conversations/{dm_id}/messages")
    assert response.status_code == 200
    assert get_item_values(history, "body") == ["Dock 4 is open"]


def test_write_waits_for_a_hung_redis_only_once(installation, redis_proxy, employee_client, dm_id):
    root = send_message(employee_client, dm_id).json
    redis_proxy.set_state("hung")

    request_id = send_reply(employee_client, root).headers["X-Request-Id"]

    log = installation.log_path.read_text()
    assert len(re.findall(f"{request_id} .* Redis is unreachable at REDIS_URL", log)) == 1


@for_each_outage
def test_request_is_submitted_and_approved_in_an_outage(
    redis_proxy, employee_client, manager_client, hr_user, outage
):
    set_working_weekdays(range(1, 8))
    body = build_request_body(get_company_now().date() + timedelta(7), code="unpaid")
    redis_proxy.set_state(outage)

    request_id = employee_client.post("/requests", body).json["id"]
    response = manager_client.post(f"/approvals/{request_id}/approve", {})

    assert response.json["steps"][0]["state"] == "approved"


@for_each_outage
def test_rate_limited_route_works_in_an_outage(redis_proxy, employee, employee_client, outage):
    code = issue_enrollment_code(employee, actor=None).code
    redis_proxy.set_state(outage)

    assert employee_client.enroll_new_key("WRONG").json["code"] == "enrollment_code_invalid"
    assert employee_client.enroll_new_key(code).json["status"] == "pending"


@for_each_outage
def test_notification_and_mail_are_delivered_after_an_outage(
    installation, redis_proxy, start_celery, employee_client, manager_client, dm_id, outage
):
    push_client = PushClient(manager_client)
    start_celery()
    installation.wait_for_log(r"celery@\S+ ready")
    redis_proxy.set_state(outage)
    send_message(employee_client, dm_id, "Dock 4 is open")
    enqueue_enrollment_notice(employee_client)
    # The outage lasts until the scheduler has met it too.
    installation.wait_for_log("ERROR .* celery.beat")
    skip_retry_delay()

    redis_proxy.set_state("running")

    assert wait_for_notifications(push_client) == ["Dock 4 is open"]
    assert wait_for_mails(installation) == [NOTICE_SUBJECT]


def test_notification_is_retried_when_redis_stops_during_its_job(
    app, installation, redis_proxy, employee_client, manager_client, dm_id, monkeypatch
):
    push_client = PushClient(manager_client)
    send_message(employee_client, dm_id, "Dock 4 is open")
    # The jobs run in this process, so that they can start while Redis is stopped.
    infrastructure = create_infrastructure(installation.settings)
    monkeypatch.setitem(app.extensions, "infrastructure", infrastructure)
    redis_proxy.set_state("stopped")
    skip_retry_delay()
    retry_notifications()

    redis_proxy.set_state("running")
    installation.wait_for_subscribers()
    skip_retry_delay()
    retry_notifications()

    assert wait_for_notifications(push_client) == ["Dock 4 is open"]


def test_subscriber_is_back_before_the_retry_after_a_long_outage(
    redis_proxy, start_celery, employee_client, manager_client, dm_id
):
    push_client = PushClient(manager_client)
    redis_proxy.set_state("resetting")
    send_message(employee_client, dm_id, "Dock 4 is open")
    # After this many attempts, an exponential backoff would be at its longest delay.
    wait_until(lambda: redis_proxy.reset_count >= 30)

    redis_proxy.set_state("running")
    skip_retry_delay()
    start_celery()

    assert wait_for_notifications(push_client) == ["Dock 4 is open"]
