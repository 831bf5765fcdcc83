"""An administrator's actions without a sign-in, for the scanner stand-in and the app's tests."""

from datetime import timedelta
from typing import Literal
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, request
from sqlalchemy import select

from dev.infrastructure import latest_mail_by_recipient
from staffroom.accounts.queries import get_user_by_email
from staffroom.accounts.schemas import UserInput
from staffroom.accounts.service import create_user
from staffroom.api.schemas import ApiInput
from staffroom.devices.enrollment import CODE_LIFETIME, issue_enrollment_code
from staffroom.devices.models import Device
from staffroom.devices.service import approve_device, reject_device, revoke_device
from staffroom.errors import NotFoundError
from staffroom.extensions import db

DEVICE_ACTIONS = {"approve": approve_device, "reject": reject_device, "revoke": revoke_device}

blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)
preapproved_codes: set[str] = set()


class EnrollmentCodeInput(ApiInput):
    email: str
    is_preapproved: bool = False
    is_expired: bool = False


class DeviceActionInput(ApiInput):
    email: str
    action: Literal["approve", "reject", "revoke"]


@blueprint.post("/users")
@blueprint.input(UserInput, arg_name="body")
def add_user(body: UserInput) -> dict[str, UUID]:
    return {"id": create_user(body, actor=None).id}


@blueprint.post("/enrollment-codes")
@blueprint.input(EnrollmentCodeInput, arg_name="body")
def issue_code(body: EnrollmentCodeInput) -> dict[str, str]:
    lifetime = timedelta(0) if body.is_expired else CODE_LIFETIME
    issued = issue_enrollment_code(get_user_by_email(body.email), actor=None, lifetime=lifetime)
    if body.is_preapproved:
        preapproved_codes.add(issued.code)
    return {"code": issued.code}


@blueprint.post("/device-actions")
@blueprint.input(DeviceActionInput, arg_name="body")
def apply_device_action(body: DeviceActionInput) -> dict[str, UUID]:
    """Apply `action` to the newest device of the user with `email`."""
    device_id = db.session.scalars(
        select(Device.id)
        .where(Device.user_id == get_user_by_email(body.email).id)
        .order_by(Device.created_at.desc())
        .limit(1)
    ).one()
    return {"id": DEVICE_ACTIONS[body.action](device_id, actor=None).id}


@blueprint.get("/mail/<email>")
def get_latest_mail(email: str) -> dict[str, str | None]:
    if email not in latest_mail_by_recipient:
        raise NotFoundError(f"No mail was sent to email={email!r}")
    return {"body": latest_mail_by_recipient[email].body}


@blueprint.after_app_request
def approve_preapproved_enrollment(response: Response) -> Response:
    is_enrollment = request.endpoint == "devices.enroll_device" and response.status_code == 200
    if is_enrollment and (code := request.get_json()["code"]) in preapproved_codes:
        preapproved_codes.remove(code)
        approve_device(UUID(response.get_json()["deviceId"]), actor=None)
    return response
