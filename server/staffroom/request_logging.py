"""Log records with a request ID. They omit paths and query strings, which can hold secrets."""

import logging
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

LOG_FORMAT = "%(asctime)s %(levelname)s request_id=%(request_id)s %(name)s: %(message)s"

logger = logging.getLogger(__name__)


def configure_logging(level: int) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    logging.basicConfig(format=LOG_FORMAT, handlers=[handler])
    logging.getLogger("staffroom").setLevel(level)


def register_request_logging(app: Flask) -> None:
    app.before_request(assign_request_id)
    app.after_request(log_response)


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_app_context() else "-"
    return True


def assign_request_id() -> None:
    g.request_id = uuid4().hex


def log_response(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    logger.info("%s %s status=%d", request.method, request.url_rule, response.status_code)
    return response
