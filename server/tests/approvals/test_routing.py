import pytest

from staffroom.accounts.models import Role
from staffroom.accounts.service import deactivate_user
from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory
from tests.support.leave import (
    approve_pending_step,
    build_request_body,
    change_request_type,
    change_user,
    create_pending_request,
)

pytestmark = pytest.mark.usefixtures("fixed_clock")


def list_assignments(employee_request):
    return [(step.role, set(step.candidate_ids)) for step in employee_request.steps]


@pytest.mark.usefixtures("hr_user")
def test_first_step_is_pending_and_later_ones_wait(employee):
    assert [step.state for step in create_pending_request(employee).steps] == ["pending", "waiting"]


def test_each_role_resolves_to_its_users(employee, manager, hr_user):
    director, named_user, other_hr_user = UserFactory(), UserFactory(), UserFactory(role=Role.HR)
    change_user(manager, manager_id=director.id)
    named_step = {"role": "named_user", "named_user_id": named_user.id}
    route = [{"role": "manager"}, {"role": "second_manager"}, {"role": "hr"}, named_step]
    change_request_type("annual", route=route)

    assert list_assignments(create_pending_request(employee)) == [
        ("manager", {manager.id}),
        ("second_manager", {director.id}),
        ("hr", {hr_user.id, other_hr_user.id}),
        ("named_user", {named_user.id}),
    ]


def test_empty_route_approves_at_once(employee):
    change_request_type("sick", route=[])

    assert create_pending_request(employee, code="sick").status == "approved"


@pytest.mark.usefixtures("admin")
def test_step_without_an_approver_goes_to_hr(manager, hr_user):
    assert list_assignments(create_pending_request(manager, code="sick")) == [("hr", {hr_user.id})]


def test_step_of_the_only_hr_user_goes_to_administrators(hr_user, admin):
    assert list_assignments(create_pending_request(hr_user, code="sick")) == [("admin", {admin.id})]


def test_request_that_nobody_else_can_decide_is_refused(admin):
    response = DeviceClient(admin).post("/requests", build_request_body())

    assert (response.status_code, response.json["code"]) == (422, "no_approver")


def test_only_candidate_is_not_asked_twice(hr_user):
    employee_request = create_pending_request(UserFactory(manager_id=hr_user.id))

    approve_pending_step(employee_request)

    assert employee_request.status == "approved"
    assert [step.approver_id for step in employee_request.steps] == [hr_user.id, hr_user.id]


def test_step_with_other_candidates_goes_to_them(hr_user):
    other_hr_user = UserFactory(role=Role.HR)
    employee_request = create_pending_request(UserFactory(manager_id=hr_user.id))

    approve_pending_step(employee_request)

    assert employee_request.pending_step.candidate_ids == [other_hr_user.id]


def get_is_approver(user):
    return DeviceClient(user).get("/me").json["isApprover"]


def test_managers_hr_and_administrators_are_approvers(employee, manager, hr_user, admin):
    users = [employee, manager, hr_user, admin]

    assert [get_is_approver(user) for user in users] == [False, True, True, True]


def test_user_named_in_a_route_is_an_approver(employee):
    change_request_type("sick", route=[{"role": "named_user", "named_user_id": employee.id}])

    assert get_is_approver(employee)


@pytest.mark.usefixtures("employee")
def test_second_manager_above_a_deactivated_manager_is_an_approver(manager):
    director = UserFactory()
    change_user(manager, manager_id=director.id)

    deactivate_user(manager.id, actor=None)

    assert get_is_approver(director)


def test_manager_of_only_deactivated_users_is_no_approver(employee, manager):
    UserFactory(manager_id=UserFactory().id)

    deactivate_user(employee.id, actor=None)

    assert not get_is_approver(manager)


def test_former_manager_with_a_decision_stays_an_approver(employee, manager):
    approve_pending_step(create_pending_request(employee, code="sick"))

    change_user(employee, manager_id=None)

    assert get_is_approver(manager)
