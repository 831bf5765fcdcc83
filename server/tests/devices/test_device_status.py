import pytest

from staffroom.devices.models import DeviceStatus
from staffroom.devices.service import approve_device, reject_device, revoke_device
from staffroom.errors import AlreadyDecidedError
from tests.support.clients import DeviceClient


@pytest.fixture
def pending_client(employee):
    return DeviceClient(employee, DeviceStatus.PENDING)


def test_status_is_pending_before_a_decision(pending_client):
    assert pending_client.get("/enroll/status").json == {"status": "pending"}


def test_status_is_active_after_approval(pending_client):
    approve_device(pending_client.device_id, actor=None)

    assert pending_client.get("/enroll/status").json == {"status": "active"}


def test_status_is_rejected_after_rejection(pending_client):
    reject_device(pending_client.device_id, actor=None)

    assert pending_client.get("/enroll/status").json == {"status": "rejected"}


def test_revoked_device_cannot_be_approved(pending_client):
    revoke_device(pending_client.device_id, actor=None)

    with pytest.raises(AlreadyDecidedError):
        approve_device(pending_client.device_id, actor=None)


def test_revocation_is_recorded_as_delivered_at_the_next_call(employee_client):
    revoke_device(employee_client.device_id, actor=None)
    assert employee_client.device.revocation_delivered_at is None

    employee_client.get("/me")

    assert employee_client.device.revocation_delivered_at is not None


def test_signed_out_device_is_refused(employee_client):
    employee_client.delete("/device")

    assert employee_client.get("/me").json["code"] == "device_revoked"


def test_pending_device_can_sign_out(pending_client):
    assert pending_client.delete("/device").status_code == 204
