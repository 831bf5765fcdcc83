from uuid import UUID

from flask import render_template, request, url_for
from flask.typing import ResponseReturnValue

from staffroom.accounts.permissions import can_change_leave
from staffroom.approvals import reassignment
from staffroom.approvals.permissions import can_view_request
from staffroom.attachments.queries import get_attachment
from staffroom.attachments.storage import get_content_path
from staffroom.balances.queries import list_balances
from staffroom.employee_requests import directory, service
from staffroom.employee_requests.redaction import load_redacted_response
from staffroom.errors import NotFoundError
from staffroom.portal.access import HR_ROLES, PortalBlueprint, get_portal_user
from staffroom.portal.forms import employee_requests as forms
from staffroom.portal.responses import redirect_with_message, render_form_page, send_download

blueprint = PortalBlueprint("employee_requests", __name__, roles=HR_ROLES)


@blueprint.get("/requests")
def list_requests() -> ResponseReturnValue:
    filters = forms.RequestFilterForm()
    return render_template(
        "requests/list.html",
        filters=filters,
        page=directory.list_all_requests(filters.parse_input(), viewer=get_portal_user()),
        no_approver_count=directory.count_requests_without_approver(),
    )


@blueprint.route("/requests/new", methods=["GET", "POST"])
def record_request() -> ResponseReturnValue:
    form = forms.RecordingForm(user_id=request.args.get("user_id", type=UUID))
    if form.is_submitted():
        with form.capture_errors():
            recording = form.parse_input()
            employee_request = service.record_request(
                recording.user_id, recording.build_request_input(), actor=get_portal_user()
            )
            return redirect_to_request("Request recorded and approved.", employee_request.id)
    return render_form_page("requests/new.html", form)


@blueprint.get("/requests/<uuid:request_id>")
def show_request(request_id: UUID) -> ResponseReturnValue:
    viewer = get_portal_user()
    employee_request = load_redacted_response(request_id, viewer=viewer)
    requester_id, year = employee_request.requester_id, employee_request.start.year
    is_redacted = not can_view_request(request_id, viewer)
    return render_template(
        "requests/detail.html",
        employee_request=employee_request,
        # The pending days of a balance would reveal the redacted type.
        balances=[] if is_redacted else list_balances([requester_id], [year]),
        is_redacted=is_redacted,
        is_editable=can_change_leave([requester_id], actor=viewer),
    )


@blueprint.get("/requests/<uuid:request_id>/attachments/<uuid:attachment_id>")
def download_attachment(request_id: UUID, attachment_id: UUID) -> ResponseReturnValue:
    attachment = get_attachment(attachment_id, user=get_portal_user())
    if attachment.request_id != request_id:
        raise NotFoundError(f"request_id={request_id} has no attachment_id={attachment_id}")
    return send_download(get_content_path(attachment.storage_key), attachment.file_name)


@blueprint.route("/requests/<uuid:request_id>/steps/<int:step_order>", methods=["GET", "POST"])
def reassign_step(request_id: UUID, step_order: int) -> ResponseReturnValue:
    actor, form = get_portal_user(), forms.ReassignmentForm()
    if form.is_submitted():
        with form.capture_errors():
            approver_id = form.parse_input().approver_id
            reassignment.reassign_step(request_id, step_order, approver_id, actor=actor)
            return redirect_to_request("Step reassigned.", request_id)
    employee_request = load_redacted_response(request_id, viewer=actor)
    return render_form_page(
        "requests/reassign.html", form, employee_request=employee_request, step_order=step_order
    )


@blueprint.route("/requests/<uuid:request_id>/cancel", methods=["GET", "POST"])
def cancel_request(request_id: UUID) -> ResponseReturnValue:
    actor, form = get_portal_user(), forms.CancellationForm()
    if form.is_submitted():
        with form.capture_errors():
            service.cancel_approved_request(request_id, form.parse_input().reason, actor=actor)
            return redirect_to_request("Request cancelled.", request_id)
    employee_request = load_redacted_response(request_id, viewer=actor)
    return render_form_page("requests/cancel.html", form, employee_request=employee_request)


def redirect_to_request(message: str, request_id: UUID) -> ResponseReturnValue:
    return redirect_with_message(message, url_for(".show_request", request_id=request_id))
