from typing import BinaryIO

import click
from flask.cli import with_appcontext

from staffroom.import_files import read_import_file
from staffroom.user_import import service
from staffroom.user_import.columns import COLUMNS
from staffroom.user_import.plan import PlannedRow, RowAction


@click.command("import")
@click.argument("file", type=click.File("rb"))
@click.option("--dry-run", is_flag=True, help="List the changes without storing them.")
@with_appcontext
def import_users(file: BinaryIO, dry_run: bool) -> None:
    """Create and update users from a CSV or XLSX file: all of its rows, or none."""
    run_import = service.preview_import if dry_run else service.import_users
    plan = run_import(read_import_file(file), actor=None)
    for warning in plan.warnings:
        click.echo(warning, err=True)
    for error in plan.errors:
        click.echo(f"Row {error.row_number}, {error.heading}: {error.message}", err=True)
    if plan.errors:
        raise click.ClickException("Nothing was imported. Correct these cells and try again.")

    summary = (
        f"{len(plan.list_rows(RowAction.CREATE))} created, "
        f"{len(plan.list_rows(RowAction.UPDATE))} updated, "
        f"{len(plan.list_rows(RowAction.KEEP))} unchanged"
    )
    if not dry_run:
        click.echo(f"Imported: {summary}.")
        return
    for row in plan.rows:
        if row.changes:
            click.echo(describe_changes(row))
    click.echo(f"Dry run, nothing stored: {summary}.")


def describe_changes(row: PlannedRow) -> str:
    changes = "; ".join(f"{COLUMNS[name].heading}: {value}" for name, value in row.changes.items())
    return f"{row.action.capitalize()} {row.email} ({changes})"
