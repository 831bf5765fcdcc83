from uuid import UUID

from flask import Response

from staffroom.absences import queries, service
from staffroom.absences.schemas import (
    AbsencePage,
    AbsenceQuery,
    LeaveSettingsInput,
    LeaveSettingsResponse,
    ProfileResponse,
    StatusPage,
)
from staffroom.devices.request_guards import create_signed_blueprint, get_current_user

blueprint = create_signed_blueprint("absences", __name__)


@blueprint.get("/absences")
@blueprint.input(AbsenceQuery, location="query", arg_name="query")
@blueprint.output(AbsencePage)
def list_team_absences(query: AbsenceQuery) -> AbsencePage:
    """List the approved leave and duty of the current user and their team, earliest first."""
    return queries.list_team_absences(query, user=get_current_user())


@blueprint.get("/absences/statuses")
@blueprint.output(StatusPage)
def list_statuses() -> Response:
    """List the company's absences that are in effect or start within 7 days, in one page."""
    return Response(queries.get_status_page_json(), mimetype="application/json")


@blueprint.get("/users/<uuid:user_id>")
@blueprint.output(ProfileResponse)
def get_colleague_profile(user_id: UUID) -> ProfileResponse:
    """Get a user with their delegate and next absences."""
    return queries.get_colleague_profile(user_id)


@blueprint.get("/me/leave-settings")
@blueprint.output(LeaveSettingsResponse)
def get_leave_settings() -> LeaveSettingsResponse:
    """Get what applies while the current user is on leave."""
    return queries.get_leave_settings(get_current_user())


@blueprint.patch("/me/leave-settings")
@blueprint.input(LeaveSettingsInput, arg_name="body")
@blueprint.output(LeaveSettingsResponse)
def update_leave_settings(body: LeaveSettingsInput) -> LeaveSettingsResponse:
    """Change the notification pause or the delegate."""
    service.update_leave_settings(body, user=get_current_user())
    return queries.get_leave_settings(get_current_user())
