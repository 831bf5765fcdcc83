from staffroom.calendars import queries
from staffroom.calendars.schemas import CalendarResponse
from staffroom.devices.request_guards import create_signed_blueprint, get_current_user

blueprint = create_signed_blueprint("calendars", __name__)


@blueprint.get("/calendar")
@blueprint.output(CalendarResponse)
def get_calendar() -> CalendarResponse:
    """Get the current user's working week and holidays, and the company's date."""
    return queries.get_user_calendar(get_current_user())
