import re
from uuid import uuid4

from staffroom.devices.models import DeviceStatus
from tests.support.clients import DeviceClient


def test_issue_code_prints_the_code_last(run_command, employee):
    result = run_command(f"devices issue-code {employee.email}")

    assert re.fullmatch(r"[A-Z2-9]{10}", result.output.splitlines()[-1])


def test_approve_activates_the_device(run_command, employee):
    device = DeviceClient(employee, DeviceStatus.PENDING).device

    run_command(f"devices approve {device.id}")

    assert device.status is DeviceStatus.ACTIVE


def test_revoke_revokes_the_device(run_command, employee_client):
    run_command(f"devices revoke {employee_client.device_id}")

    assert employee_client.device.status is DeviceStatus.REVOKED


def test_unknown_device_gives_a_one_line_error(run_command):
    device_id = uuid4()

    result = run_command(f"devices approve {device_id}")

    assert result.exit_code == 1
    assert result.output == f"Error: No device has device_id={device_id}\n"
