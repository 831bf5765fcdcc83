"""Turns every failure of an API call into `{code, message, details}`."""

import logging
from typing import Any

from apiflask import APIFlask, HTTPError
from sqlalchemy import exc as database_errors
from werkzeug.exceptions import HTTPException

from staffroom.api.schemas import ErrorResponse
from staffroom.errors import ErrorCode, ServiceError

ERROR_CODES_BY_STATUS = {
    403: ErrorCode.FORBIDDEN,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}

# The second is the timeout of the connection pool.
DATABASE_OUTAGE_ERRORS = (database_errors.OperationalError, database_errors.TimeoutError)

JsonResponse = tuple[dict[str, Any], int]

logger = logging.getLogger(__name__)


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ServiceError, handle_service_error)
    app.register_error_handler(HTTPError, handle_schema_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(database_errors.DataError, handle_unstorable_value)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_class, handle_database_outage)


def handle_service_error(error: ServiceError) -> JsonResponse:
    return build_error_response(error.status_code, error.code, error.message, error.details)


def handle_schema_error(error: HTTPError) -> JsonResponse:
    [(location, fields)] = error.detail.items()
    message = f"Invalid {location} fields: {', '.join(fields)}"
    return build_error_response(422, ErrorCode.VALIDATION_FAILED, message, {"fields": fields})


def handle_http_error(error: HTTPException) -> JsonResponse:
    message = error.description or error.name
    if error.code in ERROR_CODES_BY_STATUS:
        return build_error_response(error.code, ERROR_CODES_BY_STATUS[error.code], message)
    return build_error_response(422, ErrorCode.VALIDATION_FAILED, message)


def handle_unstorable_value(error: database_errors.DataError) -> JsonResponse:
    message = f"The database refused a value: {type(error.orig).__name__}"
    return build_error_response(422, ErrorCode.VALIDATION_FAILED, message)


def handle_database_outage(error: database_errors.SQLAlchemyError) -> JsonResponse:
    logger.error("Database unavailable: %s", error)
    return build_error_response(503, ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")


def build_error_response(
    status_code: int, code: ErrorCode, message: str, details: dict[str, Any] | None = None
) -> JsonResponse:
    body = ErrorResponse(code=code, message=message, details=details or {})
    return body.model_dump(mode="json"), status_code
