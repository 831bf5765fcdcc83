"""Every API route, by who may call it, with an input that the route accepts."""

import re
from urllib.parse import urlencode
from uuid import uuid4

from dev.signing import export_public_key_pem
from tests.support.leave import build_request_body
from tests.support.push import create_registration

PUBLIC_ROUTES = ["GET /health", "GET /health/ready"]
# Signed with the key in its body, by a phone that is not yet a device.
ENROLLMENT_ROUTE = "POST /enroll"
# Each answers any employee, with their own data or the company's.
EMPLOYEE_ROUTES = [
    "GET /absences",
    "GET /absences/statuses",
    "GET /annual-ledger",
    "GET /approvals",
    "GET /balance",
    "GET /calendar",
    "GET /channels",
    "GET /conversations",
    "POST /conversations",
    "GET /conversations/unread-count",
    "DELETE /device",
    "GET /enroll/status",
    "GET /me",
    "GET /me/leave-settings",
    "PATCH /me/leave-settings",
    "GET /messages/search",
    "POST /push/register",
    "POST /push/unregister",
    "GET /request-form",
    "GET /request-types",
    "GET /requests",
    "POST /requests",
    "POST /session",
    "POST /uploads",
    "GET /users",
    "GET /users/{user_id}",
]
# Each answers only the users who have access to the resource in its path.
RESOURCE_ROUTES = [
    "POST /approvals/{request_id}/approve",
    "POST /approvals/{request_id}/reject",
    "GET /attachments/{attachment_id}",
    "GET /attachments/{attachment_id}/thumbnail",
    "GET /conversations/{conversation_id}",
    "POST /conversations/{conversation_id}/join",
    "POST /conversations/{conversation_id}/leave",
    "GET /conversations/{conversation_id}/members",
    "POST /conversations/{conversation_id}/members",
    "GET /conversations/{conversation_id}/messages",
    "POST /conversations/{conversation_id}/messages",
    "GET /conversations/{conversation_id}/non-members",
    "PUT /conversations/{conversation_id}/notification-level",
    "POST /conversations/{conversation_id}/read",
    "GET /conversations/{conversation_id}/unread-threads",
    "GET /messages/{message_id}",
    "PATCH /messages/{message_id}",
    "DELETE /messages/{message_id}",
    "POST /messages/{message_id}/reactions",
    "DELETE /messages/{message_id}/reactions",
    "GET /messages/{message_id}/replies",
    "POST /messages/{message_id}/replies/read",
    "GET /requests/{request_id}",
    "POST /requests/{request_id}/cancel",
]
DEVICE_ROUTES = [*EMPLOYEE_ROUTES, *RESOURCE_ROUTES]
ALL_ROUTES = [*PUBLIC_ROUTES, ENROLLMENT_ROUTE, *DEVICE_ROUTES]

QUERIES = {
    "GET /absences": {"startDate": "2027-06-01", "endDate": "2027-06-30"},
    "GET /messages/search": {"query": "Dock"},
    "DELETE /messages/{message_id}/reactions": {"emoji": "👍"},
    "POST /uploads": {"fileName": "Plan.json"},
}


def list_registered_routes(app):
    return [
        f"{method} {convert_to_openapi_path(rule)}"
        for rule in app.url_map.iter_rules()
        if not rule.rule.startswith("/portal") and rule.endpoint != "bootstrap.static"
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]


def convert_to_openapi_path(rule):
    return re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)


def build_body(route, client, resource_ids):
    member_ids = [resource_ids["user_id"]]
    bodies = {
        "POST /approvals/{request_id}/approve": {"stepOrder": 1},
        "POST /approvals/{request_id}/reject": {"stepOrder": 1},
        "POST /conversations": {"kind": "dm", "memberIds": member_ids},
        "POST /conversations/{conversation_id}/members": {"memberIds": [client.user.id]},
        "POST /conversations/{conversation_id}/messages": {"idempotencyKey": uuid4(), "body": "Hi"},
        "PUT /conversations/{conversation_id}/notification-level": {"notificationLevel": "none"},
        "POST /conversations/{conversation_id}/read": {"sequenceNumber": 1},
        "POST /enroll": {
            "code": resource_ids["enrollment_code"],
            "publicKeyPem": export_public_key_pem(client.private_key),
        },
        "PATCH /me/leave-settings": {"delegateId": resource_ids["user_id"]},
        "PATCH /messages/{message_id}": {"body": "Dock 5 is open"},
        "POST /messages/{message_id}/reactions": {"emoji": "🎉"},
        "POST /messages/{message_id}/replies/read": {"sequenceNumber": 2},
        "POST /push/register": create_registration(client.private_key, bytes(16)),
        "POST /requests": build_request_body("2027-07-05"),
        "POST /uploads": {"dock": 4},
    }
    return bodies.get(route)


def build_call(route, client, resource_ids):
    """Return the method, target and JSON body of a valid call of `route` by `client`."""
    method, path = route.format(**resource_ids).split()
    target = f"{path}?{urlencode(QUERIES[route])}" if route in QUERIES else path
    return method, target, build_body(route, client, resource_ids)
