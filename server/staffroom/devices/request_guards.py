"""Applies device authentication to the current HTTP request."""

import hashlib
from collections.abc import Collection
from typing import cast

from apiflask import APIBlueprint
from flask import Response, g, request

from staffroom.accounts.models import User
from staffroom.api.blueprints import PydanticBlueprint
from staffroom.devices.authentication import authenticate_device, authenticate_session
from staffroom.devices.models import Device, DeviceStatus
from staffroom.devices.replay_protection import reject_replay
from staffroom.devices.signatures import SignedRequest, parse_signed_request, verify_signature
from staffroom.errors import AuthenticationError, ErrorCode
from staffroom.transactions import end_read_transaction


def create_signed_blueprint(name: str, import_name: str) -> APIBlueprint:
    """Create a blueprint whose routes all require an active device with an access token."""
    blueprint = PydanticBlueprint(name, import_name)
    blueprint.before_request(require_session)
    blueprint.before_request(require_signed_body)
    blueprint.after_request(end_successful_call)
    return blueprint


def end_successful_call(response: Response) -> Response:
    # A service that succeeds has committed its changes. One that fails needs the rollback.
    if response.status_code < 400:
        end_read_transaction()
    return response


def get_current_device() -> Device:
    return cast(Device, g.device)


def get_current_user() -> User:
    return get_current_device().user


def require_session() -> None:
    """Authenticate the headers. A route that streams its body then calls `verify_body_digest`."""
    g.device = authenticate_session(read_signed_request())


def require_device(allowed_statuses: Collection[DeviceStatus]) -> Device:
    """Authenticate a call that needs no access token."""
    device = authenticate_device(read_signed_request(), allowed_statuses=allowed_statuses)
    require_signed_body()
    return device


def require_key_possession(public_key_pem: str) -> None:
    """Authenticate a call from a phone that has no device ID yet."""
    signed = read_signed_request()
    verify_signature(signed, public_key_pem)
    require_signed_body()
    reject_replay(signed)


def require_signed_body() -> None:
    verify_body_digest(hashlib.sha256(request.get_data()).hexdigest())


def verify_body_digest(body_digest: str) -> None:
    if body_digest != request.headers["X-Content-SHA256"]:
        raise AuthenticationError(
            ErrorCode.SIGNATURE_INVALID, "X-Content-SHA256 is not the digest of the body"
        )


def read_signed_request() -> SignedRequest:
    query_string = request.query_string.decode("latin-1")
    target = f"{request.path}?{query_string}" if query_string else request.path
    return parse_signed_request(request.method, target, dict(request.headers.items()))
