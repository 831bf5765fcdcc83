from collections.abc import Collection
from uuid import UUID

from flask import render_template, url_for
from flask.typing import ResponseReturnValue

from staffroom.calendars.ics_files import read_ics_dates
from staffroom.calendars.models import Calendar
from staffroom.calendars.public_holidays import list_public_holidays
from staffroom.calendars.queries import get_calendar, get_import_years
from staffroom.calendars.schemas import CalendarExceptionInput
from staffroom.calendars.service import set_calendar_exceptions
from staffroom.company.queries import get_company
from staffroom.portal.access import get_portal_user
from staffroom.portal.formatting import format_count
from staffroom.portal.forms.calendars import RegionForm, parse_selected_exceptions
from staffroom.portal.forms.import_files import CalendarFileForm
from staffroom.portal.responses import redirect_with_message, render_form_page
from staffroom.portal.uploads import create_import_blueprint

blueprint = create_import_blueprint("calendar_import", __name__)


@blueprint.route("/calendars/<uuid:calendar_id>/public-holidays", methods=["GET", "POST"])
def preview_public_holidays(calendar_id: UUID) -> ResponseReturnValue:
    calendar, form, years = get_calendar(calendar_id), RegionForm(), get_import_years()
    if form.is_submitted():
        with form.capture_errors():
            exceptions = list_public_holidays(form.parse_input().region_code, years)
            return render_preview(calendar, exceptions)
    return render_form_page("calendar_import/region.html", form, calendar=calendar, years=years)


@blueprint.route("/calendars/<uuid:calendar_id>/import", methods=["GET", "POST"])
def preview_file(calendar_id: UUID) -> ResponseReturnValue:
    calendar, form, years = get_calendar(calendar_id), CalendarFileForm(), get_import_years()
    if form.is_submitted():
        with form.capture_errors():
            exceptions = read_ics_dates(form.read_file(), years, get_company().time_zone)
            return render_preview(calendar, exceptions)
    return render_form_page("calendar_import/upload.html", form, calendar=calendar, years=years)


@blueprint.post("/calendars/<uuid:calendar_id>/import/confirm")
def import_dates(calendar_id: UUID) -> ResponseReturnValue:
    exceptions = parse_selected_exceptions()
    set_calendar_exceptions(calendar_id, exceptions, actor=get_portal_user())
    first_year = min((exception.date.year for exception in exceptions), default=None)
    return redirect_with_message(
        f"Saved {format_count(len(exceptions), 'date')}.",
        url_for("portal.calendars.edit_calendar", calendar_id=calendar_id, year=first_year),
    )


def render_preview(
    calendar: Calendar, exceptions: Collection[CalendarExceptionInput]
) -> ResponseReturnValue:
    return render_template(
        "calendar_import/preview.html",
        calendar=calendar,
        exceptions=exceptions,
        stored_kinds={exception.date: exception.kind for exception in calendar.exceptions},
    )
