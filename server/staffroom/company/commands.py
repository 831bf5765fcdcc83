import click

from staffroom.cli import ServiceCommandGroup
from staffroom.company import service
from staffroom.company.schemas import CompanyInput

group = ServiceCommandGroup("company", help="Set up the company.")


@group.command("init")
@click.option("--name", required=True, help="The name that the app shows for this server.")
@click.option("--time-zone", required=True, help="An IANA time zone, such as Europe/Berlin.")
def initialize_company(name: str, time_zone: str) -> None:
    """Create the company with its default calendar, request types and #general."""
    company = service.initialize_company(CompanyInput(name=name, time_zone=time_zone))
    click.echo(f"Created {company.name}.")
