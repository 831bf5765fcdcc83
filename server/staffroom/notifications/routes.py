from apiflask import EmptySchema
from flask import Response

from staffroom.devices.request_guards import create_signed_blueprint, get_current_device
from staffroom.notifications import service
from staffroom.notifications.schemas import PushRegistrationInput, PushRegistrationResponse

blueprint = create_signed_blueprint("notifications", __name__)


@blueprint.post("/push/register")
@blueprint.input(PushRegistrationInput, arg_name="body")
@blueprint.output(PushRegistrationResponse)
def register_push(body: PushRegistrationInput) -> PushRegistrationResponse:
    """Start this device's notifications, or replace its token and keys."""
    return service.register_push(get_current_device(), body)


@blueprint.post("/push/unregister")
@blueprint.output(EmptySchema, status_code=204)
def unregister_push() -> Response:
    """Stop this device's notifications. Repeating the call changes nothing."""
    service.unregister_push(get_current_device())
    return Response(status=204)
