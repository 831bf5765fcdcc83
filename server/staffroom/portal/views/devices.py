from uuid import UUID

from flask import render_template, request
from flask.typing import ResponseReturnValue

from staffroom.devices import queries, service
from staffroom.portal.access import ADMIN_ROLES, PortalBlueprint, get_portal_user
from staffroom.portal.formatting import format_count
from staffroom.portal.forms.devices import DeviceFilterForm
from staffroom.portal.responses import redirect_with_message

blueprint = PortalBlueprint("devices", __name__, roles=ADMIN_ROLES)


@blueprint.get("/devices")
def list_devices() -> ResponseReturnValue:
    filters = DeviceFilterForm()
    return render_template(
        "devices/list.html",
        filters=filters,
        page=queries.list_devices(filters.parse_input()),
        pending_count=queries.count_pending_devices(),
    )


@blueprint.post("/devices/approve")
def approve_devices() -> ResponseReturnValue:
    """Approve the devices that the page listed, and none that enrolled since."""
    device_ids = request.form.getlist("device_id", type=UUID)
    devices = service.approve_pending_devices(device_ids, actor=get_portal_user())
    return redirect_with_message(f"Approved {format_count(len(devices), 'phone')}.")


@blueprint.post("/devices/<uuid:device_id>/approve")
def approve_device(device_id: UUID) -> ResponseReturnValue:
    device = service.approve_device(device_id, actor=get_portal_user())
    return redirect_with_message(f"Approved {device.user.display_name}’s phone.")


@blueprint.post("/devices/<uuid:device_id>/reject")
def reject_device(device_id: UUID) -> ResponseReturnValue:
    device = service.reject_device(device_id, actor=get_portal_user())
    return redirect_with_message(f"Rejected {device.user.display_name}’s phone.")


@blueprint.post("/devices/<uuid:device_id>/revoke")
def revoke_device(device_id: UUID) -> ResponseReturnValue:
    device = service.revoke_device(device_id, actor=get_portal_user())
    return redirect_with_message(f"Revoked {device.user.display_name}’s phone.")
