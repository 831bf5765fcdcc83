from urllib.parse import quote

import pytest

from staffroom.employee_requests.service import cancel_request
from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory
from tests.support.leave import (
    approve_pending_step,
    create_approved_request,
    create_pending_request,
    reject_pending_step,
)
from tests.support.statements import count_statements

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")


def test_pending_row_has_the_own_step_and_the_balance_afterwards(employee, manager_client):
    create_pending_request(employee, "2027-01-18", "2027-01-22")

    [row] = manager_client.get("/approvals").json["items"]

    assert row["ownStep"] == {"order": 1, "state": "pending"}
    assert row["balancesAfter"] == [{"year": 2027, "remaining": 15}]


def test_waiting_step_is_not_listed(employee, hr_user):
    create_pending_request(employee)

    assert DeviceClient(hr_user).get("/approvals").json["totalCount"] == 0


def test_cancelled_request_is_not_listed(employee, manager_client):
    cancel_request(create_pending_request(employee).id, requester=employee)

    assert manager_client.get("/approvals").json["totalCount"] == 0


def test_status_filter_reads_the_own_step(employee, manager_client):
    approve_pending_step(create_pending_request(employee))

    [row] = manager_client.get("/approvals?status=approved").json["items"]

    assert (row["ownStep"]["state"], row["status"]) == ("approved", "pending")


def test_filters_combine(employee, manager_client):
    reject_pending_step(create_pending_request(employee, code="sick"))
    reject_pending_step(create_pending_request(employee, code="remote"))
    create_approved_request(employee, code="excused")

    rows = manager_client.get("/approvals?category=leave&status=rejected").json["items"]

    assert [row["type"]["code"] for row in rows] == ["sick"]


def test_request_with_two_own_steps_is_listed_once(hr_user):
    create_approved_request(UserFactory(manager_id=hr_user.id))

    assert DeviceClient(hr_user).get("/approvals?status=approved").json["totalCount"] == 1


def test_pending_requests_are_paged_oldest_first_with_the_total(employee, manager_client):
    for index in range(21):
        create_pending_request(employee, code="remote", reason=str(index))
    first_page = manager_client.get("/approvals").json

    last_page = manager_client.get(f"/approvals?cursor={quote(first_page['nextCursor'])}").json

    assert [row["reason"] for row in last_page["items"]] == ["20"]
    assert (first_page["totalCount"], last_page["totalCount"]) == (21, 21)


def test_newest_first_reverses_the_pending_list(employee, manager_client):
    for reason in ["First", "Second"]:
        create_pending_request(employee, code="remote", reason=reason)

    page = manager_client.get("/approvals?newestFirst=true").json

    assert [row["reason"] for row in page["items"]] == ["Second", "First"]


def test_statement_count_does_not_grow_with_the_rows(employee, manager, manager_client):
    create_pending_request(employee)
    expected_count = count_statements(lambda: manager_client.get("/approvals"))

    for requester in UserFactory.create_batch(5, manager_id=manager.id):
        create_pending_request(requester, code="excused")

    assert count_statements(lambda: manager_client.get("/approvals")) == expected_count
