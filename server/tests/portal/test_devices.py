import pytest

from staffroom.devices.models import DeviceStatus
from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory
from tests.support.statements import count_statements


@pytest.fixture
def pending_device(employee):
    return DeviceClient(employee, DeviceStatus.PENDING).device


@pytest.mark.parametrize(
    ("action", "expected_status"), [("approve", "active"), ("reject", "rejected")]
)
def test_admin_decides_a_pending_device(admin_portal, pending_device, action, expected_status):
    admin_portal.post(f"/portal/devices/{pending_device.id}/{action}")

    assert pending_device.status == expected_status


def test_second_decision_is_explained(admin_portal, employee_client):
    path = f"/portal/devices/{employee_client.device_id}/reject"

    assert "Already decided by someone else." in admin_portal.post(path, follow_redirects=True).text


def test_bulk_approval_changes_only_the_listed_pending_devices(admin_portal, employee):
    statuses = [DeviceStatus.PENDING, DeviceStatus.REVOKED, DeviceStatus.PENDING]
    devices = [DeviceClient(employee, status).device for status in statuses]

    admin_portal.post("/portal/devices/approve", {"device_id": [devices[0].id, devices[1].id]})

    assert [device.status for device in devices] == ["active", "revoked", "pending"]


def test_revocation_is_shown_as_delivered_after_the_next_call(admin_portal, employee_client):
    admin_portal.post(f"/portal/devices/{employee_client.device_id}/revoke")
    assert "Phone not told yet" in admin_portal.get("/portal/devices").text

    employee_client.get("/me")

    assert "Phone told" in admin_portal.get("/portal/devices").text


def test_status_filter_omits_other_devices(admin_portal, pending_device, manager_client):
    page = admin_portal.get("/portal/devices?status=pending").text

    assert "Omar Haddad" in page
    assert "Maya Chen" not in page


def test_search_finds_a_verification_code(admin_portal, pending_device, manager_client):
    page = admin_portal.get(f"/portal/devices?query={pending_device.verification_code}").text

    assert "Omar Haddad" in page
    assert "Maya Chen" not in page


def test_list_uses_a_constant_number_of_statements(admin_portal, pending_device):
    expected_count = count_statements(lambda: admin_portal.get("/portal/devices"))
    for user in UserFactory.create_batch(5):
        DeviceClient(user)

    assert count_statements(lambda: admin_portal.get("/portal/devices")) == expected_count


def test_user_removes_their_own_device(employee_portal, employee_client):
    employee_portal.post(f"/portal/security/devices/{employee_client.device_id}/remove")

    assert employee_client.get("/me").json["code"] == "device_revoked"


def test_user_cannot_remove_another_users_device(employee_portal, manager_client):
    response = employee_portal.post(f"/portal/security/devices/{manager_client.device_id}/remove")

    assert (response.status_code, manager_client.device.status) == (404, "active")


def test_user_sees_only_their_own_devices(employee_portal, manager_client):
    assert "No phone yet" in employee_portal.get("/portal/security/devices").text
