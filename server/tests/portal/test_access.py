"""Walks every portal route in the URL map."""

import re
from uuid import uuid4

import pytest
from flask import current_app

from tests.support.factories import UserFactory
from tests.support.portal import PortalClient

ROLES = ["anonymous", "employee", "hr", "admin"]

MINIMUM_ROLES_BY_BLUEPRINT = {
    "audit": "admin",
    "authentication": "anonymous",
    "balances": "hr",
    "calendar_import": "hr",
    "calendars": "hr",
    "channels": "admin",
    "company": "admin",
    "devices": "admin",
    "employee_requests": "hr",
    "enrollment_codes": "admin",
    "home": "employee",
    "invitations": "hr",
    "overview": "hr",
    "payroll": "hr",
    "request_types": "hr",
    "security": "employee",
    "user_import": "hr",
    "users": "hr",
}


def list_routes():
    """Return (blueprint name, method, path) of each route, with unknown IDs in the path."""
    return [
        (rule.endpoint.split(".")[1], method, build_path(rule.rule))
        for rule in current_app.url_map.iter_rules()
        if rule.endpoint.startswith("portal.") and rule.endpoint != "portal.reject_unknown_path"
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]


def build_path(pattern):
    return re.sub(r"<.+?>", str(uuid4()), re.sub(r"<int:.+?>", "1", pattern))


def is_refused(user, method, path):
    portal = PortalClient(user)
    response = portal.get(path) if method == "GET" else portal.post(path)
    if user:
        return response.status_code == 403
    return response.status_code == 302 and response.location.startswith("/portal/sign-in")


@pytest.mark.parametrize("role", ROLES)
def test_each_route_admits_only_its_roles(role):
    user = None if role == "anonymous" else UserFactory(role=role)
    routes = list_routes()

    refused_routes = [
        (method, path) for _, method, path in routes if is_refused(user, method, path)
    ]

    assert refused_routes == [
        (method, path)
        for blueprint_name, method, path in routes
        if ROLES.index(role) < ROLES.index(MINIMUM_ROLES_BY_BLUEPRINT[blueprint_name])
    ]


def test_each_post_route_requires_the_csrf_token(admin_portal):
    paths = [path for _, method, path in list_routes() if method == "POST"]

    assert {admin_portal.client.post(path).status_code for path in paths} == {400}


def test_portal_cookie_does_not_authenticate_the_api(admin_portal, client):
    client.set_cookie("session", admin_portal.client.get_cookie("session", path="/portal").value)

    assert client.get("/portal/people").status_code == 200
    assert client.get("/me").status_code == 401


def test_device_signature_does_not_authenticate_the_portal(employee_client):
    assert employee_client.get("/portal/security/devices").status_code == 302


def test_sidebar_omits_the_pages_of_other_roles(hr_portal):
    page = hr_portal.get("/portal/people").text

    assert "/portal/security/devices" in page
    assert "/portal/audit-log" not in page


def test_employee_starts_on_their_devices(employee_portal):
    assert employee_portal.get("/portal/").location == "/portal/security/devices"
