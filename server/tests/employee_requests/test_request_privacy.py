import pytest

from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory
from tests.support.leave import approve_pending_step, change_user, create_pending_request
from tests.support.uploads import upload_file

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")

VIEWERS = [
    ("employee", True),
    ("manager", True),
    ("hr_user", True),
    ("colleague", False),
    ("admin", False),
]


@pytest.fixture
def colleague(manager):
    return UserFactory(manager_id=manager.id)


@pytest.fixture
def viewer_client(request):
    return DeviceClient(request.getfixturevalue(request.param))


@pytest.mark.parametrize(("viewer_client", "is_visible"), VIEWERS, indirect=["viewer_client"])
def test_request_is_visible_to_its_requester_approvers_and_hr(employee, viewer_client, is_visible):
    employee_request = create_pending_request(employee, code="sick")

    response = viewer_client.get(f"/requests/{employee_request.id}")

    assert response.status_code == (200 if is_visible else 404)


@pytest.mark.parametrize(("viewer_client", "is_visible"), VIEWERS, indirect=["viewer_client"])
def test_attachment_is_as_visible_as_its_request(employee_client, viewer_client, is_visible):
    attachment = upload_file(employee_client).json
    create_pending_request(employee_client.user, code="sick", attachmentIds=[attachment["id"]])

    assert viewer_client.get(attachment["url"]).status_code == (200 if is_visible else 404)


@pytest.mark.parametrize(("viewer_client", "is_visible"), VIEWERS, indirect=["viewer_client"])
def test_event_reaches_only_those_who_may_see_the_request(employee, viewer_client, is_visible):
    socket = viewer_client.connect_socket()

    create_pending_request(employee, code="sick")

    assert len(socket.get_payloads("request.updated")) == (1 if is_visible else 0)


@pytest.mark.parametrize(
    "path", ["/requests/{}/cancel", "/approvals/{}/approve", "/approvals/{}/reject"]
)
def test_action_of_a_colleague_gets_404(employee, colleague, path):
    employee_request = create_pending_request(employee)

    assert DeviceClient(colleague).post(path.format(employee_request.id), {}).status_code == 404


@pytest.mark.parametrize("path", ["/requests", "/approvals"])
def test_lists_of_a_colleague_omit_the_request(employee, colleague, path):
    create_pending_request(employee)

    assert DeviceClient(colleague).get(path).json["items"] == []


def test_former_hr_user_cannot_read_what_a_colleague_decided(employee, hr_user):
    former_hr_user = UserFactory(role="hr")
    employee_request = approve_pending_step(create_pending_request(employee))
    DeviceClient(hr_user).post(f"/approvals/{employee_request.id}/approve", {})

    change_user(former_hr_user, role="employee")

    assert DeviceClient(former_hr_user).get(f"/requests/{employee_request.id}").status_code == 404
