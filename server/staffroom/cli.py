import click
from flask.cli import AppGroup
from pydantic import ValidationError

from staffroom.errors import ServiceError


class ServiceCommandGroup(AppGroup):
    """A command group that prints a refused operation as one line instead of a traceback."""

    def invoke(self, ctx: click.Context) -> object:
        try:
            return super().invoke(ctx)
        except ServiceError as error:
            raise click.ClickException(error.message) from error
        except ValidationError as error:
            problems = [
                f"{item['loc'][0]}={item['input']!r}: {item['msg']}" for item in error.errors()
            ]
            raise click.ClickException("; ".join(problems)) from error
