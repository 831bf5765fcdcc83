import pytest

from staffroom.accounts.service import deactivate_user, reactivate_user
from staffroom.context import get_settings
from staffroom.devices.models import DeviceStatus
from staffroom.devices.service import reject_device, revoke_device
from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory
from tests.support.portal import PortalClient


@pytest.fixture
def device(employee_client):
    return employee_client.device


@pytest.fixture
def restore_and_reapply(run_command):
    """Return a device and its user to their state in a backup, then run the command."""

    def restore(device, status=DeviceStatus.ACTIVE):
        device.status, device.revoked_at, device.user.is_active = status, None, True
        return run_command("revocations reapply")

    return restore


def test_revocation_by_an_administrator_is_reapplied(admin, device, restore_and_reapply):
    PortalClient(admin).post(f"/portal/devices/{device.id}/revoke")

    restore_and_reapply(device)

    assert device.status is DeviceStatus.REVOKED


def test_removal_by_the_owner_is_reapplied(employee, device, restore_and_reapply):
    PortalClient(employee).post(f"/portal/security/devices/{device.id}/remove")

    restore_and_reapply(device)

    assert device.status is DeviceStatus.REVOKED


def test_revocation_from_the_command_line_is_reapplied(run_command, device, restore_and_reapply):
    run_command(f"devices revoke {device.id}")

    result = restore_and_reapply(device)

    assert result.stdout == "Devices revoked again: 1\nUsers deactivated again: 0\n"


def test_sign_out_is_reapplied(employee_client, device, restore_and_reapply):
    employee_client.delete("/device")

    restore_and_reapply(device)

    assert employee_client.get("/me").json["code"] == "device_revoked"


def test_rejected_device_does_not_wait_for_approval_again(employee, restore_and_reapply):
    device = reject_device(DeviceClient(employee, DeviceStatus.PENDING).device_id, actor=None)

    restore_and_reapply(device, DeviceStatus.PENDING)

    assert device.status is DeviceStatus.REVOKED


def test_deactivation_is_reapplied(run_command, employee, device, restore_and_reapply):
    run_command(f"users deactivate {employee.email}")

    restore_and_reapply(device)

    assert (employee.is_active, device.status) == (False, DeviceStatus.REVOKED)


def test_reactivated_user_stays_active(run_command, employee):
    deactivate_user(employee.id, actor=None)
    reactivate_user(employee.id, actor=None)

    run_command("revocations reapply")

    assert employee.is_active


def test_other_device_of_the_user_stays_active(employee, device, restore_and_reapply):
    other_device = DeviceClient(employee).device
    revoke_device(device.id, actor=None)

    restore_and_reapply(device)

    assert other_device.status is DeviceStatus.ACTIVE


def test_only_administrator_is_reported_after_the_others(run_command, admin, employee):
    successor = UserFactory(role="admin")
    deactivate_user(admin.id, actor=None)
    deactivate_user(employee.id, actor=None)
    admin.is_active, employee.is_active, successor.role = True, True, "employee"

    result = run_command("revocations reapply")

    assert "is the last administrator" in result.stderr
    assert not employee.is_active


def test_storage_failure_does_not_prevent_a_revocation(device, monkeypatch, tmp_path, caplog):
    (tmp_path / "revocations").write_text("A file in place of the directory")
    monkeypatch.setattr(get_settings(), "upload_directory", tmp_path)

    revoke_device(device.id, actor=None)

    assert device.status is DeviceStatus.REVOKED
    assert f"Could not record the revocation of device_id={device.id}" in caplog.text
