from uuid import UUID

import click

from staffroom.accounts.queries import get_user_by_email
from staffroom.cli import ServiceCommandGroup
from staffroom.context import get_settings
from staffroom.devices import service
from staffroom.devices.enrollment import issue_enrollment_code

group = ServiceCommandGroup("devices", help="Enroll, approve and revoke phones.")


@group.command("issue-code")
@click.argument("email")
def issue_code(email: str) -> None:
    """Issue an enrollment code, and print it as the last line."""
    issued = issue_enrollment_code(get_user_by_email(email), actor=None)
    click.echo(f"Server address: {get_settings().base_url}")
    click.echo(f"Code, valid until {issued.expires_at:%Y-%m-%d %H:%M} UTC:")
    click.echo(issued.code)


@group.command("approve")
@click.argument("device_id", type=click.UUID)
def approve_device(device_id: UUID) -> None:
    """Approve a pending device."""
    device = service.approve_device(device_id, actor=None)
    click.echo(f"Approved the device of {device.user.display_name}.")


@group.command("revoke")
@click.argument("device_id", type=click.UUID)
def revoke_device(device_id: UUID) -> None:
    """Revoke a device. The app erases its data when it next reaches the server."""
    device = service.revoke_device(device_id, actor=None)
    click.echo(f"Revoked the device of {device.user.display_name}.")
