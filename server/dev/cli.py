import json
import logging
import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import click
import flask_migrate
import gevent
from gevent.pywsgi import WSGIServer

from dev.app import create_app, create_settings
from dev.databases import create_missing_database, create_temporary_database, get_database_url
from dev.demo.people import ADMIN_EMAIL, DEMO_PASSWORD
from dev.demo.seed import seed_demo_company
from staffroom.config import Settings
from staffroom.request_logging import configure_logging

SERVER_DIRECTORY = Path(__file__).parent.parent


@click.group()
def cli() -> None:
    """Development commands."""


@cli.command("serve")
@click.argument("server_name", type=click.Choice(["live", "test"]))
@click.option("--port", type=int, required=True)
@click.option("--host", default="127.0.0.1", help="0.0.0.0 lets phones on this network connect.")
@click.option("--temporary", is_flag=True, help="Start with new data and delete it on exit.")
def serve_demo_company(server_name: str, port: int, host: str, temporary: bool) -> None:
    """Create, migrate, seed and serve one of the demo company's servers."""
    configure_logging(logging.WARNING)
    # SystemExit unwinds the stack below, which deletes the temporary data.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, sys.exit)
    with ExitStack() as stack:
        if temporary:
            database_url = stack.enter_context(create_temporary_database())
            upload_directory = Path(stack.enter_context(TemporaryDirectory()))
        else:
            database_url = get_database_url(server_name)
            upload_directory = SERVER_DIRECTORY / "instance" / server_name
            create_missing_database(database_url)
        run_server(create_settings(database_url, upload_directory, port), server_name, (host, port))


@cli.command("write-openapi")
def write_openapi() -> None:
    """Write openapi.json."""
    document = json.dumps(create_app().spec, indent=2, sort_keys=True)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n")


def run_server(settings: Settings, server_name: str, address: tuple[str, int]) -> None:
    app = create_app(settings)
    with app.app_context():
        flask_migrate.upgrade()
        seed_demo_company(server_name)

    server = WSGIServer(address, app, log=None)
    server.start()
    click.echo(f"The {server_name} server is ready at {settings.base_url}")
    click.echo(f"Portal: {settings.base_url}/portal")
    click.echo(f"Login: {ADMIN_EMAIL}  Password: {DEMO_PASSWORD}")
    server.serve_forever()
