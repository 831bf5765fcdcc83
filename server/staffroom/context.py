"""Typed access to what `create_app` stored on the current application."""

from typing import cast

from flask import current_app

from staffroom.config import Settings
from staffroom.infrastructure import Infrastructure


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])


def get_infrastructure() -> Infrastructure:
    return cast(Infrastructure, current_app.extensions["infrastructure"])
