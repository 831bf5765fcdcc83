import click

from staffroom.accounts import service
from staffroom.accounts.invitations import issue_password_links
from staffroom.accounts.models import Role
from staffroom.accounts.queries import get_user_by_email
from staffroom.accounts.schemas import UserInput
from staffroom.calendars.queries import get_calendar_by_name
from staffroom.cli import ServiceCommandGroup
from staffroom.user_import.commands import import_users

group = ServiceCommandGroup("users", help="Manage user accounts.")
group.add_command(import_users)


@group.command("create")
@click.argument("email")
@click.option("--name", required=True)
@click.option("--role", type=click.Choice(Role, case_sensitive=False), default=Role.EMPLOYEE)
@click.option("--manager", "manager_email", metavar="EMAIL")
@click.option("--department", metavar="NAME")
@click.option("--calendar", "calendar_name", metavar="NAME")
@click.option("--hire-date", metavar="YYYY-MM-DD")
@click.option("--annual-days", metavar="N", help="Replaces the company's annual leave allowance.")
def create_user(
    email: str,
    name: str,
    role: Role,
    manager_email: str | None,
    department: str | None,
    calendar_name: str | None,
    hire_date: str | None,
    annual_days: str | None,
) -> None:
    """Create a user."""
    user_input = UserInput(
        email=email,
        display_name=name,
        role=role,
        department=department,
        manager_id=get_user_by_email(manager_email).id if manager_email else None,
        calendar_id=get_calendar_by_name(calendar_name).id if calendar_name else None,
        hire_date=hire_date,
        annual_days=annual_days,
    )
    user = service.create_user(user_input, actor=None)
    click.echo(f"Created {user.display_name}. This link sets their portal password:")
    click.echo(issue_password_links([user], actor=None)[0].url)


@group.command("reset-password")
@click.argument("email")
def reset_password(email: str) -> None:
    """Print a link that sets the user's portal password."""
    click.echo(issue_password_links([get_user_by_email(email)], actor=None)[0].url)


@group.command("deactivate")
@click.argument("email")
def deactivate_user(email: str) -> None:
    """Deactivate a user, revoke their devices and end their portal sessions."""
    user = service.deactivate_user(get_user_by_email(email).id, actor=None)
    click.echo(f"Deactivated {user.display_name}.")
