from flask import request
from wtforms import RadioField, SelectField, SelectMultipleField, StringField
from wtforms.fields.choices import SelectChoice
from wtforms.widgets import CheckboxInput

from staffroom.calendars.models import CalendarExceptionKind
from staffroom.calendars.public_holidays import get_region_names
from staffroom.calendars.schemas import CalendarExceptionInput, CalendarInput, RegionInput
from staffroom.portal.forms.base import PortalForm
from staffroom.portal.forms.fields import DateTextField, build_choices
from staffroom.portal.labels import WEEKDAY_LABELS

KIND_DESCRIPTIONS: dict[str, str] = {
    CalendarExceptionKind.HOLIDAY: "Holiday: nobody works",
    CalendarExceptionKind.HALF_DAY: "Half day: only the morning is worked",
    CalendarExceptionKind.WORKING_DAY: "Working day: worked, even on a weekend",
}


def list_region_choices() -> list[SelectChoice]:
    return build_choices(get_region_names(), "Search countries and regions")


class CalendarForm(PortalForm[CalendarInput]):
    input_model = CalendarInput

    name = StringField("Name")
    working_weekdays = SelectMultipleField(
        "Working days",
        choices=build_choices({str(number): label for number, label in WEEKDAY_LABELS.items()}),
        default=[1, 2, 3, 4, 5],
        option_widget=CheckboxInput(),
    )


class CalendarExceptionForm(PortalForm[CalendarExceptionInput]):
    input_model = CalendarExceptionInput

    date = DateTextField("Date", description="Replaces what the calendar has for this date.")
    name = StringField("Name", description="People see it when they request leave.")
    kind = RadioField(
        "Counts as", choices=build_choices(KIND_DESCRIPTIONS), default=CalendarExceptionKind.HOLIDAY
    )


class RegionForm(PortalForm[RegionInput]):
    input_model = RegionInput

    region_code = SelectField(
        "Country or region",
        choices=list_region_choices,
        description="Choose your region if it is listed. A country has only nationwide holidays.",
        render_kw={"data-searchable": True},
    )


def parse_selected_exceptions() -> list[CalendarExceptionInput]:
    """Read the rows of a submitted preview, without the ignored ones."""
    return [
        CalendarExceptionInput(date=day, kind=kind, name=request.form[f"name-{day}"])
        for day in request.form.getlist("date")
        if (kind := request.form.get(f"kind-{day}"))
    ]
