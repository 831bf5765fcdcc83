import pytest

from tests.support.push import PushClient


def test_registered_device_decrypts_the_preview(push_client, send_notification):
    send_notification(conversation_id="0a3f5d52-8f0e-4d0b-9f55-0c8f4c1f6a11")

    assert push_client.get_previews() == [
        {
            "type": "message",
            "title": "Maya Chen",
            "body": "Lunch at noon?",
            "conversationId": "0a3f5d52-8f0e-4d0b-9f55-0c8f4c1f6a11",
        }
    ]


def test_second_registration_replaces_the_keys(employee_client, push_client, send_notification):
    second_push_client = PushClient(employee_client)

    send_notification()

    assert len(second_push_client.get_previews()) == 1


def test_unregistered_device_receives_nothing(employee_client, push_client, send_notification):
    employee_client.post("/push/unregister")

    send_notification()

    assert push_client.get_previews() == []


def test_unregister_succeeds_without_a_registration(employee_client):
    assert employee_client.post("/push/unregister").status_code == 204


@pytest.mark.parametrize(
    ("field", "value"),
    [
        pytest.param("publicKey", "B" + "A" * 86, id="point off the curve"),
        pytest.param("publicKey", "A" * 44, id="33-byte key"),
        pytest.param("publicKey", "+" * 87, id="standard base64"),
        pytest.param("authSecret", "A" * 20, id="15-byte secret"),
        pytest.param("token", "", id="empty token"),
        pytest.param("platform", "web", id="unknown platform"),
    ],
)
def test_invalid_registration_names_the_field(employee_client, push_client, field, value):
    response = employee_client.post("/push/register", {**push_client.registration, field: value})

    assert response.status_code == 422
    assert list(response.json["details"]["fields"]) == [field]


@pytest.mark.usefixtures("gateway")
@pytest.mark.parametrize(("token", "expected"), [("push-token", True), (None, False)])
def test_only_a_device_with_a_token_uses_the_gateway(employee_client, push_client, token, expected):
    response = employee_client.post("/push/register", {**push_client.registration, "token": token})

    assert response.json == {"usesGateway": expected}


def test_no_device_uses_a_gateway_that_is_not_configured(employee_client, push_client):
    registration = {**push_client.registration, "token": "push-token"}

    assert employee_client.post("/push/register", registration).json == {"usesGateway": False}
