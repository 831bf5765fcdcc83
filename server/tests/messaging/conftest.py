import pytest

from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory
from tests.support.messaging import create_channel, send_message


@pytest.fixture
def colleague_client():
    return DeviceClient(UserFactory(display_name="Lena Fischer"))


@pytest.fixture
def non_member_client():
    return DeviceClient(UserFactory(display_name="Daniel Mensah"))


@pytest.fixture
def channel_id(manager_client, employee, colleague_client):
    """The public channel #operations, with Maya, Omar and Lena."""
    return create_channel(manager_client, members=[employee, colleague_client.user]).json["id"]


@pytest.fixture
def message(manager_client, channel_id):
    """Maya's first message in #operations."""
    return send_message(manager_client, channel_id, "The shift plan is ready").json
