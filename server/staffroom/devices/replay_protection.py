"""Refuses a captured request: by its timestamp when it is old, by its nonce until then."""

from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from staffroom.clock import get_utc_now
from staffroom.devices.models import UsedNonce
from staffroom.devices.signatures import SignedRequest
from staffroom.errors import AuthenticationError, ErrorCode
from staffroom.extensions import db

MAX_CLOCK_SKEW_SECONDS = 300
# A request that is stamped the maximum skew ahead stays acceptable for twice the skew.
NONCE_LIFETIME = timedelta(seconds=2 * MAX_CLOCK_SKEW_SECONDS + 1)

INSERT_NONCE = insert(UsedNonce).on_conflict_do_nothing().returning(UsedNonce.nonce)


def reject_replay(signed: SignedRequest) -> None:
    check_timestamp(signed.timestamp)
    if signed.method != "GET":
        consume_nonce(signed.nonce)


def check_timestamp(timestamp: int) -> None:
    now = get_utc_now()
    if abs(int(now.timestamp()) - timestamp) > MAX_CLOCK_SKEW_SECONDS:
        raise AuthenticationError(
            ErrorCode.CLOCK_SKEW,
            f"X-Timestamp={timestamp} is more than {MAX_CLOCK_SKEW_SECONDS} s from the server time",
            {"serverTime": now},
        )


def consume_nonce(nonce: str) -> None:
    values = {"nonce": nonce, "expires_at": get_utc_now() + NONCE_LIFETIME}
    inserted_nonce = db.session.connection().scalar(INSERT_NONCE, values)
    # Committed on its own, so that a request that is refused now cannot be replayed later.
    db.session.commit()
    if inserted_nonce is None:
        raise AuthenticationError(ErrorCode.NONCE_REUSED, f"X-Nonce={nonce} was already used")


def delete_expired_nonces() -> None:
    db.session.execute(delete(UsedNonce).where(UsedNonce.expires_at < get_utc_now()))
    db.session.commit()
