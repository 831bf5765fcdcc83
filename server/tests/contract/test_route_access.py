import pytest
from pydantic_core import to_jsonable_python

from staffroom.devices.models import DeviceStatus, UsedNonce
from staffroom.extensions import db
from tests.contract.routes import (
    ALL_ROUTES,
    DEVICE_ROUTES,
    EMPLOYEE_ROUTES,
    ENROLLMENT_ROUTE,
    RESOURCE_ROUTES,
    build_call,
    list_registered_routes,
)
from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory


@pytest.fixture
def unrelated_client():
    return DeviceClient(UserFactory())


@pytest.fixture
def former_member_client(unrelated_client, employee_client, resource_ids):
    path = f"/conversations/{resource_ids['conversation_id']}"
    employee_client.post(f"{path}/members", {"memberIds": [unrelated_client.user.id]})
    assert unrelated_client.post(f"{path}/leave").status_code == 204
    return unrelated_client


def call_route(route, client, resource_ids):
    return client.send_request(*build_call(route, client, resource_ids))


def get_error(response):
    return response.status_code, (response.get_json(silent=True) or {}).get("code")


def dump_tables():
    return {
        table.name: sorted(map(repr, map(tuple, db.session.execute(table.select()))))
        for table in db.metadata.sorted_tables
        if table is not UsedNonce.__table__
    }


def test_every_registered_route_is_covered(app):
    assert sorted(list_registered_routes(app)) == sorted(ALL_ROUTES)


def test_access_token_without_a_signature_is_refused(client, employee_client, resource_ids):
    headers = {
        "X-Device-Id": str(employee_client.device_id),
        "Authorization": f"Bearer {employee_client.access_token}",
    }
    routes = [ENROLLMENT_ROUTE, *DEVICE_ROUTES]

    errors = {}
    for route in routes:
        method, target, body = build_call(route, employee_client, resource_ids)
        json = to_jsonable_python(body)
        errors[route] = get_error(client.open(target, method=method, json=json, headers=headers))

    assert errors == dict.fromkeys(routes, (401, "signature_invalid"))


@pytest.mark.parametrize("status", [DeviceStatus.REVOKED, DeviceStatus.SIGNED_OUT])
def test_removed_device_is_refused(employee, resource_ids, status):
    client = DeviceClient(employee, status)

    errors = {route: get_error(call_route(route, client, resource_ids)) for route in DEVICE_ROUTES}

    assert errors == dict.fromkeys(DEVICE_ROUTES, (401, "device_revoked"))


@pytest.mark.parametrize("status", [DeviceStatus.PENDING, DeviceStatus.REJECTED])
def test_unapproved_device_can_only_poll_and_sign_out(employee, resource_ids, status):
    client = DeviceClient(employee, status)
    routes = set(DEVICE_ROUTES) - {"GET /enroll/status", "DELETE /device"}

    errors = {route: get_error(call_route(route, client, resource_ids)) for route in routes}

    assert errors == dict.fromkeys(routes, (401, f"device_{status}"))


@pytest.mark.parametrize("client_name", ["unrelated_client", "former_member_client"])
def test_user_without_access_gets_404_and_changes_nothing(request, resource_ids, client_name):
    client = request.getfixturevalue(client_name)
    expected_tables = dump_tables()

    errors = {
        route: get_error(call_route(route, client, resource_ids)) for route in RESOURCE_ROUTES
    }

    assert errors == dict.fromkeys(RESOURCE_ROUTES, (404, "not_found"))
    assert dump_tables() == expected_tables


@pytest.mark.parametrize("route", RESOURCE_ROUTES)
def test_user_with_access_succeeds(authorized_client, resource_ids, route):
    assert call_route(route, authorized_client, resource_ids).status_code in (200, 204)


@pytest.mark.parametrize("route", EMPLOYEE_ROUTES)
def test_response_names_no_resource_of_other_users(unrelated_client, resource_ids, route):
    private_ids = [value for name, value in resource_ids.items() if name != "user_id"]

    response = call_route(route, unrelated_client, resource_ids)

    assert response.status_code in (200, 204)
    assert [value for value in private_ids if value in response.text] == []
