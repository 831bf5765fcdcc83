from typing import BinaryIO

import click

from staffroom.calendars import service
from staffroom.calendars.ics_files import read_ics_dates
from staffroom.calendars.models import CalendarExceptionKind
from staffroom.calendars.queries import get_calendar_by_name, get_import_years
from staffroom.calendars.schemas import CalendarInput
from staffroom.cli import ServiceCommandGroup
from staffroom.company.queries import get_company
from staffroom.import_files import read_import_file

group = ServiceCommandGroup("calendars", help="Manage working weeks and holidays.")


@group.command("create")
@click.argument("name")
@click.option("--weekdays", required=True, metavar="1,2,3,4,5", help="ISO weekdays: Monday is 1.")
def create_calendar(name: str, weekdays: str) -> None:
    """Create a calendar."""
    calendar_input = CalendarInput(name=name, working_weekdays=weekdays.split(","))
    calendar = service.create_calendar(calendar_input, actor=None)
    click.echo(f"Created {calendar.name}.")


@group.command("import")
@click.argument("name")
@click.argument("file", type=click.File("rb"))
@click.option(
    "--kind",
    type=click.Choice(CalendarExceptionKind, case_sensitive=False),
    help="Store every date as this kind. Without it, the dates are only listed.",
)
def import_dates(name: str, file: BinaryIO, kind: CalendarExceptionKind | None) -> None:
    """List or store this year's and next year's dates of an .ics file."""
    calendar = get_calendar_by_name(name)
    exceptions = read_ics_dates(read_import_file(file), get_import_years(), get_company().time_zone)
    for exception in exceptions:
        click.echo(f"{exception.date}  {exception.name}")
    if kind is None:
        click.echo("Nothing was stored. Add --kind holiday to store these dates.")
        return

    exceptions = [exception.model_copy(update={"kind": kind}) for exception in exceptions]
    service.set_calendar_exceptions(calendar.id, exceptions, actor=None)
    click.echo(f"Stored these dates in {calendar.name} as {kind}.")
