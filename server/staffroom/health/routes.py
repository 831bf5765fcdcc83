from typing import Literal

from apiflask import APIBlueprint
from celery import current_app as celery
from kombu.exceptions import OperationalError
from sqlalchemy import select

from staffroom.api.schemas import ApiModel
from staffroom.attachments.storage import check_directory_writable
from staffroom.errors import ServiceUnavailableError
from staffroom.extensions import db
from staffroom.redis_calls import REDIS_OUTAGE_MESSAGE

blueprint = APIBlueprint("health", __name__)


class HealthResponse(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def check_liveness() -> HealthResponse:
    """Check that the process serves requests."""
    return HealthResponse(status="ok")


@blueprint.get("/health/ready")
@blueprint.output(HealthResponse)
def check_readiness() -> HealthResponse:
    """Check that PostgreSQL and Redis are reachable, and that the upload directory is writable."""
    db.session.execute(select(1))
    try:
        with celery.connection_for_write() as connection:
            connection.ensure_connection(max_retries=0)
    except OperationalError as error:
        raise ServiceUnavailableError(REDIS_OUTAGE_MESSAGE) from error
    check_directory_writable()
    return HealthResponse(status="ok")
