"""Short-lived JWTs, each valid for one device."""

from datetime import timedelta
from functools import cache

import jwt

from staffroom.clock import get_utc_now
from staffroom.context import get_settings
from staffroom.devices.models import Device
from staffroom.devices.schemas import SessionResponse
from staffroom.errors import AuthenticationError, ErrorCode

TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"
AUDIENCE = "staffroom-api"


def create_access_token(device: Device) -> SessionResponse:
    expires_at = get_utc_now() + TOKEN_LIFETIME
    claims = {"sub": str(device.id), "aud": AUDIENCE, "exp": expires_at}
    access_token = jwt.encode(claims, load_token_key(), ALGORITHM)
    return SessionResponse(access_token=access_token, expires_at=expires_at)


def verify_access_token(access_token: str, device: Device) -> None:
    key = load_token_key()
    try:
        jwt.decode(access_token, key, [ALGORITHM], audience=AUDIENCE, subject=str(device.id))
    except jwt.InvalidTokenError as error:
        raise AuthenticationError(
            ErrorCode.TOKEN_INVALID, f"Invalid access token for device_id={device.id}: {error}"
        ) from error


def load_token_key() -> jwt.Key:
    return parse_secret_key(get_settings().secret_key)


@cache
def parse_secret_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, ALGORITHM)
