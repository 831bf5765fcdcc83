"""The calls that need no access token. Each one states the device statuses that it accepts."""

from apiflask import APIBlueprint, EmptySchema
from flask import Response

from staffroom.company.queries import get_company
from staffroom.devices import enrollment, service
from staffroom.devices.models import DeviceStatus
from staffroom.devices.request_guards import (
    end_successful_call,
    require_device,
    require_key_possession,
)
from staffroom.devices.schemas import (
    EnrollmentInput,
    EnrollmentResponse,
    EnrollmentStatusResponse,
    SessionResponse,
)
from staffroom.extensions import limiter

ENROLLMENT_STATUSES = [DeviceStatus.PENDING, DeviceStatus.ACTIVE, DeviceStatus.REJECTED]

blueprint = APIBlueprint("devices", __name__)
blueprint.after_request(end_successful_call)


def is_failed_enrollment(response: Response) -> bool:
    return response.status_code == 422


@blueprint.post("/enroll")
@limiter.limit("30 per 10 minutes", deduct_when=is_failed_enrollment)
@blueprint.input(EnrollmentInput, arg_name="body")
@blueprint.output(EnrollmentResponse)
def enroll_device(body: EnrollmentInput) -> EnrollmentResponse:
    """Exchange an enrollment code for a pending device. Signed with the submitted key."""
    require_key_possession(body.public_key_pem)
    device = enrollment.enroll_device(body)
    return EnrollmentResponse(
        device_id=device.id,
        user_id=device.user_id,
        status=device.status,
        server_name=get_company().name,
        verification_code=device.verification_code,
    )


@blueprint.get("/enroll/status")
@blueprint.output(EnrollmentStatusResponse)
def get_enrollment_status() -> EnrollmentStatusResponse:
    """Get the company's decision on this device."""
    return EnrollmentStatusResponse(status=require_device(ENROLLMENT_STATUSES).status)


@blueprint.post("/session")
@blueprint.output(SessionResponse)
def start_session() -> SessionResponse:
    """Issue an access token that is valid only for this device."""
    return service.start_session(require_device([DeviceStatus.ACTIVE]))


@blueprint.delete("/device")
@blueprint.output(EmptySchema, status_code=204)
def sign_out_device() -> Response:
    """Sign this device out permanently."""
    service.sign_out_device(require_device(ENROLLMENT_STATUSES))
    return Response(status=204)
