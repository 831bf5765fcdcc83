from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from dev.signing import generate_private_key
from staffroom.devices.models import DeviceStatus, UsedNonce
from staffroom.devices.tasks import prune_nonces
from staffroom.extensions import db
from tests.support.clients import DeviceClient


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    time_machine.move_to("2027-03-01T09:00:00Z", tick=False)


def get_error(response):
    return response.status_code, response.json["code"]


def test_signed_request_identifies_the_user(employee_client):
    assert employee_client.get("/me").json["displayName"] == "Omar Haddad"


def test_unsigned_request_is_refused(client):
    assert get_error(client.get("/me")) == (401, "signature_invalid")


def test_wrong_key_is_refused(employee_client):
    employee_client.private_key = generate_private_key()

    assert get_error(employee_client.get("/me")) == (401, "signature_invalid")


@pytest.mark.parametrize("altered_target", ["/me", "/users", "/users?query=b"])
def test_altered_target_is_refused(client, employee_client, altered_target):
    headers = employee_client.create_headers("GET", "/users?query=a")

    assert get_error(client.get(altered_target, headers=headers)) == (401, "signature_invalid")


@pytest.mark.parametrize(("method", "target"), [("POST", "/session"), ("GET", "/me")])
def test_altered_body_is_refused(client, employee_client, method, target):
    headers = employee_client.create_headers(method, target, b"{}")

    response = client.open(target, method=method, headers=headers, data=b"[]")

    assert get_error(response) == (401, "signature_invalid")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/session"),
        ("PATCH", "/me/leave-settings"),
        ("PUT", f"/conversations/{UUID(int=0)}/notification-level"),
        ("DELETE", f"/messages/{UUID(int=0)}"),
    ],
)
def test_reused_nonce_is_refused(client, employee_client, method, path):
    headers = employee_client.create_headers(method, path)
    client.open(path, method=method, headers=headers)

    assert get_error(client.open(path, method=method, headers=headers)) == (401, "nonce_reused")


def test_pruning_keeps_a_nonce_while_its_timestamp_is_valid(client, employee_client, time_machine):
    employee_client.clock_offset_seconds = 300
    headers = employee_client.create_headers("POST", "/session")
    client.post("/session", headers=headers)
    time_machine.shift(600)

    prune_nonces()

    assert get_error(client.post("/session", headers=headers)) == (401, "nonce_reused")


def test_pruning_deletes_an_expired_nonce(employee_client, time_machine):
    employee_client.post("/session")
    time_machine.shift(timedelta(minutes=11))

    prune_nonces()

    assert db.session.query(UsedNonce).count() == 0


@pytest.mark.parametrize("offset_seconds", [-300, 300])
def test_five_minutes_of_skew_are_accepted(employee_client, offset_seconds):
    employee_client.clock_offset_seconds = offset_seconds

    assert employee_client.get("/me").status_code == 200


@pytest.mark.parametrize("offset_seconds", [-301, 301])
def test_more_than_five_minutes_of_skew_are_refused(employee_client, offset_seconds):
    employee_client.clock_offset_seconds = offset_seconds

    response = employee_client.get("/me")

    assert get_error(response) == (401, "clock_skew")
    assert response.json["details"] == {"serverTime": "2027-03-01T09:00:00Z"}


def test_token_of_another_device_is_refused(employee, employee_client):
    employee_client.access_token = DeviceClient(employee).access_token

    assert get_error(employee_client.get("/me")) == (401, "token_invalid")


def test_token_expires_after_15_minutes(employee_client, time_machine):
    time_machine.shift(timedelta(minutes=15))

    assert get_error(employee_client.get("/me")) == (401, "token_invalid")


def test_new_session_replaces_an_expired_token(employee_client, time_machine):
    time_machine.shift(timedelta(days=1))

    employee_client.access_token = employee_client.post("/session").json["accessToken"]

    assert employee_client.get("/me").status_code == 200


@pytest.mark.parametrize(("method", "target"), [("POST", "/session"), ("GET", "/me")])
@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (DeviceStatus.PENDING, "device_pending"),
        (DeviceStatus.REJECTED, "device_rejected"),
        (DeviceStatus.REVOKED, "device_revoked"),
    ],
)
def test_inactive_device_is_refused(employee, method, target, status, expected_code):
    response = DeviceClient(employee, status).send_request(method, target)

    assert get_error(response) == (401, expected_code)


def test_unknown_device_is_refused(employee_client):
    employee_client.device_id = uuid4()

    assert get_error(employee_client.get("/me")) == (401, "device_unknown")


def test_revocation_precedes_the_clock_and_token_checks(employee):
    device_client = DeviceClient(employee, DeviceStatus.REVOKED)
    device_client.clock_offset_seconds = 3600
    device_client.access_token = "expired"

    assert get_error(device_client.get("/me")) == (401, "device_revoked")
