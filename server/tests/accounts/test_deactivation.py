import pytest

from staffroom.accounts.models import Role
from staffroom.accounts.service import deactivate_user, reactivate_user
from staffroom.errors import ForbiddenError, ValidationFailedError
from tests.support.concurrency import run_concurrently
from tests.support.factories import UserFactory


def try_deactivation(user_id):
    try:
        deactivate_user(user_id, actor=None)
    except ValidationFailedError as error:
        return error.reason
    return "deactivated"


def test_deactivation_revokes_the_devices(run_command, employee, employee_client):
    run_command(f"users deactivate {employee.email}")

    assert employee_client.get("/me").json["code"] == "device_revoked"


def test_deactivation_tells_a_connected_device(employee, employee_client):
    socket = employee_client.connect_socket()

    deactivate_user(employee.id, actor=None)

    assert socket.get_payloads("device.revoked") == [{"deviceId": str(employee_client.device_id)}]


def test_reactivation_leaves_the_devices_revoked(employee, employee_client):
    deactivate_user(employee.id, actor=None)

    assert reactivate_user(employee.id, actor=None).is_active
    assert employee_client.get("/me").json["code"] == "device_revoked"


@pytest.mark.parametrize("change_status", [deactivate_user, reactivate_user])
def test_hr_cannot_change_the_status_of_an_admin(change_status, admin, hr_user):
    with pytest.raises(ForbiddenError):
        change_status(admin.id, actor=hr_user)


def test_last_admin_cannot_be_deactivated(admin):
    assert try_deactivation(admin.id) == "last_admin"


def test_concurrent_deactivations_leave_one_admin():
    first_id, second_id = (user.id for user in UserFactory.create_batch(2, role=Role.ADMIN))

    results = run_concurrently(
        lambda: try_deactivation(first_id), lambda: try_deactivation(second_id)
    )

    assert sorted(results) == ["deactivated", "last_admin"]


def test_deactivated_user_cannot_become_a_manager(manager):
    deactivate_user(manager.id, actor=None)

    with pytest.raises(ValidationFailedError, match="not an active user"):
        UserFactory(manager_id=manager.id)
