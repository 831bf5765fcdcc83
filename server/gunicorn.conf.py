"""Lets `gunicorn` run from this directory with no argument."""

from staffroom.gunicorn_config import *
