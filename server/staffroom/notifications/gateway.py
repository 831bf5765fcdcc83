"""A client for `POST /api/push` of the open-source push gateway appleboy/gorush."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from uuid import UUID

import httpx
from pydantic import BaseModel, ValidationError

from staffroom.context import get_settings
from staffroom.devices.models import DevicePlatform
from staffroom.notifications.schemas import NotificationEnvelope

PUSH_PATH = "/api/push"
TIMEOUT_SECONDS = 10
PLATFORM_CODES = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
INVALID_TOKEN_ERRORS = {
    # APNs
    "BadDeviceToken",
    "ExpiredToken",
    "Unregistered",
    # FCM
    "NotRegistered",
    "Requested entity was not found.",
    "The registration token is not a valid FCM registration token",
}

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Push:
    token: str
    platform: DevicePlatform
    envelope: NotificationEnvelope
    is_revocation: bool


class FailedPush(BaseModel):
    notif_id: UUID
    error: str


class GatewayResponse(BaseModel):
    logs: list[FailedPush] = []


def send_pushes(pushes: Sequence[Push]) -> dict[UUID, str]:
    """Post `pushes` in one request, and return the error of each failed one by device ID."""
    base_url = str(get_settings().push_gateway_url).rstrip("/").removesuffix(PUSH_PATH)
    body = {"notifications": [serialize_push(push) for push in pushes]}
    try:
        response = get_http_client().post(base_url + PUSH_PATH, json=body, timeout=TIMEOUT_SECONDS)
        result = GatewayResponse.model_validate_json(response.raise_for_status().content)
        errors = {failure.notif_id: failure.error for failure in result.logs}
    except (httpx.HTTPError, ValidationError) as error:
        errors = {push.envelope.device_id: str(error) for push in pushes}
    if errors:
        logger.warning("%d of %d pushes failed: %s", len(errors), len(pushes), set(errors.values()))
    return errors


def serialize_push(push: Push) -> dict[str, object]:
    envelope = push.envelope.model_dump(mode="json")
    notification = {
        # The gateway masks the token in a failure report, so this ID identifies the device.
        "notif_id": str(push.envelope.device_id),
        "tokens": [push.token],
        "platform": PLATFORM_CODES[push.platform],
        "priority": "high",
    }
    if push.platform is DevicePlatform.ANDROID:
        # With a `message` or `sound`, Android would show the push without starting the app's task.
        return {**notification, "data": envelope}
    return {
        **notification,
        "topic": get_settings().push_ios_bundle_id,
        "push_type": "alert",
        "message": "New message",
        "sound": "default",
        "mutable_content": True,
        # The extension cannot wipe the app's data, so a revocation also wakes the app.
        "content_available": push.is_revocation,
        # expo-notifications exposes only this key of a remote notification's payload.
        "data": {"body": envelope},
    }


@cache
def get_http_client() -> httpx.Client:
    return httpx.Client()
