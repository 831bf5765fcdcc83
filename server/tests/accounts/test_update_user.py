from datetime import date

import pytest

from staffroom.accounts.models import Role
from staffroom.accounts.schemas import UserInput
from staffroom.accounts.service import create_user, update_user
from staffroom.errors import ForbiddenError, ValidationFailedError
from tests.support.factories import UserFactory


def update_fields(user, actor=None, **fields):
    user_input = UserInput(**{"email": user.email, "display_name": user.display_name, **fields})
    return update_user(user.id, user_input, actor=actor)


def test_update_keeps_the_fields_that_are_not_set(employee, manager):
    update_fields(employee, department="Fleet")

    assert (employee.department, employee.manager_id) == ("Fleet", manager.id)


def test_email_of_another_user_is_refused(employee, manager):
    with pytest.raises(ValidationFailedError, match="exists"):
        update_fields(employee, email=manager.email)


def test_user_cannot_be_their_own_manager(employee):
    with pytest.raises(ValidationFailedError, match="is or reports to"):
        update_fields(employee, manager_id=employee.id)


def test_indirect_manager_cycle_is_refused(employee, manager):
    trainee = UserFactory(manager_id=employee.id)

    with pytest.raises(ValidationFailedError, match="is or reports to"):
        update_fields(manager, manager_id=trainee.id)


def test_admin_grants_a_role(employee, admin):
    assert update_fields(employee, admin, role=Role.HR).role is Role.HR


def test_hr_cannot_grant_a_role(employee, hr_user):
    with pytest.raises(ForbiddenError, match="role"):
        update_fields(employee, hr_user, role=Role.HR)


def test_hr_cannot_create_an_admin(hr_user):
    user_input = UserInput(email="ada@acme.example", display_name="Ada", role=Role.ADMIN)

    with pytest.raises(ForbiddenError, match="role"):
        create_user(user_input, actor=hr_user)


def test_hr_cannot_change_the_email_of_an_admin(admin, hr_user):
    with pytest.raises(ForbiddenError, match="email"):
        update_fields(admin, hr_user, email="other@acme.example")


def test_hr_cannot_change_their_own_manager(hr_user, manager):
    with pytest.raises(ForbiddenError, match="manager_id"):
        update_fields(hr_user, hr_user, manager_id=manager.id)


def test_hr_cannot_change_their_own_hire_date(hr_user):
    with pytest.raises(ForbiddenError, match="hire_date"):
        update_fields(hr_user, hr_user, hire_date=date(2020, 1, 1))


def test_admin_changes_their_own_manager(admin, manager):
    assert update_fields(admin, admin, manager_id=manager.id).manager_id == manager.id


def test_last_admin_keeps_the_role(admin):
    with pytest.raises(ValidationFailedError, match="last administrator"):
        update_fields(admin, admin, role=Role.EMPLOYEE)
