import pytest

from staffroom.accounts.models import Role
from staffroom.accounts.service import deactivate_user
from staffroom.approvals.reassignment import reassign_step
from staffroom.approvals.tasks import reassign_outdated_steps
from staffroom.errors import AlreadyDecidedError, ForbiddenError, ValidationFailedError
from staffroom.extensions import db
from tests.support.audit import list_audit_events
from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory
from tests.support.leave import (
    approve_pending_step,
    change_request_type,
    change_user,
    create_pending_request,
)

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")


@pytest.fixture
def employee_request(employee):
    return create_pending_request(employee)


@pytest.fixture
def new_approver():
    return UserFactory()


def test_manager_change_moves_the_open_step(employee, employee_request, new_approver):
    change_user(employee, manager_id=new_approver.id)

    assert employee_request.pending_step.candidate_ids == [new_approver.id]


def test_manager_change_keeps_a_decided_step(employee, manager, employee_request, new_approver):
    approve_pending_step(employee_request)

    change_user(employee, manager_id=new_approver.id)

    assert employee_request.steps[0].candidate_ids == [manager.id]


def test_manager_change_moves_the_second_manager_step_of_a_report(employee, manager, new_approver):
    change_request_type("annual", route=[{"role": "second_manager"}])
    employee_request = create_pending_request(employee)

    change_user(manager, manager_id=new_approver.id)

    assert employee_request.pending_step.candidate_ids == [new_approver.id]


def test_former_manager_loses_access(employee, employee_request, manager_client, new_approver):
    change_user(employee, manager_id=new_approver.id)

    assert manager_client.get(f"/requests/{employee_request.id}").status_code == 404


def test_former_manager_gets_an_event_to_refresh(employee, manager_client, new_approver):
    create_pending_request(employee)
    socket = manager_client.connect_socket()

    change_user(employee, manager_id=new_approver.id)

    assert len(socket.get_payloads("request.updated")) == 1


def test_deactivation_moves_the_step_to_hr(manager, hr_user, employee_request):
    deactivate_user(manager.id, actor=None)

    step = employee_request.pending_step
    assert (step.order, step.role, step.candidate_ids) == (1, "hr", [hr_user.id])


def test_role_change_moves_a_waiting_step(hr_user, admin, employee_request):
    change_user(hr_user, role=Role.EMPLOYEE)

    assert employee_request.steps[1].candidate_ids == [admin.id]


def test_step_left_without_a_candidate_is_never_approved(hr_user, employee_request):
    deactivate_user(hr_user.id, actor=None)

    approve_pending_step(employee_request)

    assert (employee_request.status, employee_request.pending_step.candidate_ids) == ("pending", [])


def test_new_hr_user_gets_a_step_that_had_no_candidate(hr_user, employee_request):
    deactivate_user(hr_user.id, actor=None)

    new_hr_user = UserFactory(role=Role.HR)

    assert employee_request.steps[1].candidate_ids == [new_hr_user.id]


def test_job_reassigns_once_when_it_runs_twice(employee, employee_request, new_approver):
    employee.manager_id = new_approver.id
    db.session.commit()

    for _ in range(2):
        reassign_outdated_steps()

    [event] = list_audit_events("request.reassigned")
    assert event.details["request_id"] == str(employee_request.id)


def test_reassigned_step_makes_its_user_an_approver(employee_request, new_approver, hr_user):
    reassign_step(employee_request.id, 1, new_approver.id, actor=hr_user)

    client = DeviceClient(new_approver)
    assert client.get("/me").json["isApprover"]
    assert client.get("/approvals").json["totalCount"] == 1


def test_reassigned_step_survives_a_manager_change(employee, employee_request, new_approver):
    reassign_step(employee_request.id, 1, new_approver.id, actor=None)

    change_user(employee, manager_id=UserFactory().id)

    assert employee_request.pending_step.candidate_ids == [new_approver.id]


@pytest.mark.parametrize(
    ("user_fixture", "expected_reason"),
    [
        ("employee", "approver_is_requester"),
        ("manager", "approver_already_asked"),
        ("new_approver", "approver_inactive"),
    ],
)
def test_unsuitable_approver_is_refused(
    request, employee_request, new_approver, user_fixture, expected_reason
):
    approve_pending_step(employee_request)
    deactivate_user(new_approver.id, actor=None)

    with pytest.raises(ValidationFailedError) as error:
        reassign_step(employee_request.id, 2, request.getfixturevalue(user_fixture).id, actor=None)

    assert error.value.reason == expected_reason


def test_decided_step_cannot_be_reassigned(employee_request, new_approver):
    approve_pending_step(employee_request)

    with pytest.raises(AlreadyDecidedError):
        reassign_step(employee_request.id, 1, new_approver.id, actor=None)


@pytest.mark.usefixtures("admin")
def test_hr_user_cannot_choose_their_own_approver(hr_user, new_approver):
    own_request = create_pending_request(hr_user)

    with pytest.raises(ForbiddenError):
        reassign_step(own_request.id, 1, new_approver.id, actor=hr_user)
