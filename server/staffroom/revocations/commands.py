import click

from staffroom.cli import ServiceCommandGroup
from staffroom.revocations import service

group = ServiceCommandGroup("revocations", help="Keep revocations in force after a restore.")


@group.command("reapply")
def reapply_revocations() -> None:
    """Revoke the devices and deactivate the users whose access ended after the backup."""
    click.echo(f"Devices revoked again: {len(service.revoke_recorded_devices())}")
    click.echo(f"Users deactivated again: {len(service.deactivate_recorded_users())}")
