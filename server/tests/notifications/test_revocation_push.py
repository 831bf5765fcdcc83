import pytest

from tests.support.clients import DeviceClient
from tests.support.push import PushClient


@pytest.mark.parametrize("command_line", ["devices revoke {device_id}", "users deactivate {email}"])
def test_revocation_is_inside_the_ciphertext(
    gateway, employee, employee_client, android_client, run_command, command_line
):
    run_command(command_line.format(device_id=employee_client.device_id, email=employee.email))

    [notification] = gateway.get_notifications()
    assert android_client.decrypt_envelope(notification["data"]) == {
        "type": "revocation",
        "title": "Acme",
        "body": "This device was removed by your administrator.",
    }


def test_revocation_wakes_the_ios_app(gateway, employee_client, run_command):
    PushClient(employee_client, platform="ios", token="ios-token")

    run_command(f"devices revoke {employee_client.device_id}")

    assert gateway.get_notifications()[0]["content_available"] is True


def test_other_phone_of_the_user_receives_no_revocation(employee, push_client, run_command):
    revoked_client = DeviceClient(employee)
    PushClient(revoked_client)

    run_command(f"devices revoke {revoked_client.device_id}")

    assert push_client.get_previews() == []


def test_revoked_device_receives_no_earlier_notification(
    employee_client, push_client, store_notification, run_command, run_retry_task
):
    store_notification()
    run_command(f"devices revoke {employee_client.device_id}")

    run_retry_task(after_minutes=1)

    assert [preview["type"] for preview in push_client.get_previews()] == ["revocation"]
