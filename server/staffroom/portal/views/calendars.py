from datetime import date
from uuid import UUID

from flask import render_template, request, url_for
from flask.typing import ResponseReturnValue
from pydantic import TypeAdapter

from staffroom.calendars import queries, service
from staffroom.company.queries import get_company_today
from staffroom.portal.access import HR_ROLES, PortalBlueprint, get_portal_user
from staffroom.portal.formatting import format_date
from staffroom.portal.forms.calendars import CalendarExceptionForm, CalendarForm
from staffroom.portal.responses import redirect_with_message, render_form_page

DATE_ADAPTER = TypeAdapter(date)

blueprint = PortalBlueprint("calendars", __name__, roles=HR_ROLES)


@blueprint.get("/calendars")
def list_calendars() -> ResponseReturnValue:
    year = get_company_today().year
    return render_template(
        "calendars/list.html",
        calendars=queries.list_calendars(),
        user_counts=queries.count_users_by_calendar(),
        holiday_counts=queries.count_holidays_by_calendar(year),
        year=year,
    )


@blueprint.route("/calendars/new", methods=["GET", "POST"])
def create_calendar() -> ResponseReturnValue:
    form = CalendarForm()
    if form.is_submitted():
        with form.capture_errors():
            calendar = service.create_calendar(form.parse_input(), actor=get_portal_user())
            location = url_for(".edit_calendar", calendar_id=calendar.id)
            return redirect_with_message(f"Created {calendar.name}.", location)
    return render_form_page("calendars/new.html", form)


@blueprint.route("/calendars/<uuid:calendar_id>", methods=["GET", "POST"])
def edit_calendar(calendar_id: UUID) -> ResponseReturnValue:
    calendar = queries.get_calendar(calendar_id)
    form = CalendarForm(calendar)
    if form.is_submitted():
        with form.capture_errors():
            service.update_calendar(calendar_id, form.parse_input(), actor=get_portal_user())
            return redirect_with_message("Changes saved.", request.path)

    year = request.args.get("year", get_company_today().year, type=int)
    years = {year, *queries.get_import_years(), *(item.date.year for item in calendar.exceptions)}
    return render_form_page(
        "calendars/edit.html",
        form,
        calendar=calendar,
        user_count=queries.count_users_by_calendar()[calendar.id],
        year=year,
        year_tabs={str(item): item for item in sorted(years)},
        exceptions=[item for item in calendar.exceptions if item.date.year == year],
    )


@blueprint.post("/calendars/<uuid:calendar_id>/default")
def set_default_calendar(calendar_id: UUID) -> ResponseReturnValue:
    calendar = service.set_default_calendar(calendar_id, actor=get_portal_user())
    return redirect_with_message(f"{calendar.name} is now the company default.")


@blueprint.post("/calendars/<uuid:calendar_id>/delete")
def delete_calendar(calendar_id: UUID) -> ResponseReturnValue:
    calendar = service.delete_calendar(calendar_id, actor=get_portal_user())
    return redirect_with_message(f"Deleted {calendar.name}.", url_for(".list_calendars"))


@blueprint.route("/calendars/<uuid:calendar_id>/dates/new", methods=["GET", "POST"])
def add_date(calendar_id: UUID) -> ResponseReturnValue:
    calendar = queries.get_calendar(calendar_id)
    form = CalendarExceptionForm()
    if form.is_submitted():
        with form.capture_errors():
            exception = form.parse_input()
            service.set_calendar_exceptions(calendar_id, [exception], actor=get_portal_user())
            location = url_for(".edit_calendar", calendar_id=calendar_id, year=exception.date.year)
            return redirect_with_message(f"Added {format_date(exception.date)}.", location)
    return render_form_page("calendars/add_date.html", form, calendar=calendar)


@blueprint.post("/calendars/<uuid:calendar_id>/dates/remove")
def remove_date(calendar_id: UUID) -> ResponseReturnValue:
    day = DATE_ADAPTER.validate_python(request.form["date"])
    service.remove_calendar_exceptions(calendar_id, [day], actor=get_portal_user())
    return redirect_with_message(f"Removed {format_date(day)}.")
