from functools import partial

import pytest

from staffroom.accounts.models import Role
from tests.support.clients import DeviceClient
from tests.support.concurrency import run_concurrently
from tests.support.factories import UserFactory
from tests.support.leave import approve_pending_step, build_request_body, create_pending_request

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")


def list_outcomes(responses):
    return sorted(response.json.get("code", "accepted") for response in responses)


def submit_concurrently(client, *bodies):
    return run_concurrently(*(partial(client.post, "/requests", body) for body in bodies))


def test_one_of_two_requests_that_together_exceed_the_balance_wins(employee_client):
    responses = submit_concurrently(
        employee_client,
        build_request_body("2027-06-07", "2027-06-25"),
        build_request_body("2027-08-02", "2027-08-20"),
    )

    assert list_outcomes(responses) == ["accepted", "insufficient_balance"]


def test_one_of_two_overlapping_requests_wins(employee_client):
    responses = submit_concurrently(employee_client, build_request_body(), build_request_body())

    assert list_outcomes(responses) == ["accepted", "request_overlap"]


def test_concurrent_retries_create_one_request(employee_client):
    body = build_request_body()

    first_response, second_response = submit_concurrently(employee_client, body, body)

    assert first_response.json["id"] == second_response.json["id"]


@pytest.mark.parametrize("second_action", ["approve", "reject"])
def test_one_of_two_approvers_wins(employee, hr_user, second_action):
    other_hr_client = DeviceClient(UserFactory(role=Role.HR))
    request_id = approve_pending_step(create_pending_request(employee)).id

    responses = run_concurrently(
        partial(DeviceClient(hr_user).post, f"/approvals/{request_id}/approve", {}),
        partial(other_hr_client.post, f"/approvals/{request_id}/{second_action}", {}),
    )

    assert list_outcomes(responses) == ["accepted", "already_decided"]


def test_one_of_cancellation_and_approval_wins(employee, employee_client, manager_client):
    request_id = create_pending_request(employee, code="excused").id

    responses = run_concurrently(
        partial(employee_client.post, f"/requests/{request_id}/cancel"),
        partial(manager_client.post, f"/approvals/{request_id}/approve", {}),
    )

    assert list_outcomes(responses) == ["accepted", "already_decided"]
