import pytest

from staffroom.devices.enrollment import issue_enrollment_code
from staffroom.extensions import db
from staffroom.messaging.models import Conversation
from tests.support.leave import create_pending_request
from tests.support.messaging import add_reaction, create_channel, send_message, send_reply
from tests.support.uploads import upload_image


@pytest.fixture
def resource_ids(fixed_clock, employee, employee_client, manager, manager_client, hr_user):
    """The IDs that valid calls need, of resources that the employee shares with their manager."""
    channel = create_channel(employee_client, members=[manager], isPrivate=True).json
    attachment = upload_image(employee_client).json
    message = send_message(employee_client, channel["id"], attachmentIds=[attachment["id"]]).json
    send_reply(manager_client, message)
    add_reaction(manager_client, message)
    employee_request = create_pending_request(employee)
    return {
        "attachment_id": attachment["id"],
        "conversation_id": channel["id"],
        "enrollment_code": issue_enrollment_code(employee, actor=None).code,
        "message_id": message["id"],
        "request_id": str(employee_request.id),
        "user_id": str(manager.id),
    }


@pytest.fixture
def authorized_client(route, resource_ids, employee_client, manager_client):
    """A client for which a valid call of `route` succeeds."""
    if route.endswith("/join"):
        db.session.get(Conversation, resource_ids["conversation_id"]).is_private = False
    return manager_client if " /approvals" in route else employee_client
