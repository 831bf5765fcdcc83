"""Log records with a request ID.

They omit paths, query strings and exception messages, which can hold secrets and users' text.
"""

import logging
import re
import traceback
from uuid import uuid4

from celery import current_task
from flask import Flask, Response, g, has_request_context, request

LOG_FORMAT = "%(asctime)s %(levelname)s request_id=%(request_id)s %(name)s: %(message)s"
REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f]{32}")

logger = logging.getLogger(__name__)


class RequestLogFormatter(logging.Formatter):
    def __init__(self) -> None:
        super().__init__(LOG_FORMAT)

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = get_request_id()
        if record.exc_info:
            record.exc_text = format_traceback(record.exc_info[1]).rstrip()
        return super().format(record)


def configure_logging(level: int) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RequestLogFormatter())
    logging.basicConfig(handlers=[handler])
    logging.getLogger("staffroom").setLevel(level)


def register_request_logging(app: Flask) -> None:
    app.after_request(log_response)
    # This is `app.logger`, whose first use would add Flask's own handler.
    logging.getLogger(app.name).addFilter(replace_path_with_route)


def get_request_id() -> str:
    """Return the ID of the current request, or of the one that enqueued the current task."""
    if has_request_context():
        if "request_id" not in g:
            proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
            g.request_id = proxy_id if REQUEST_ID_PATTERN.fullmatch(proxy_id) else uuid4().hex
        return str(g.request_id)
    task_headers = current_task.request.headers if current_task else None
    return str((task_headers or {}).get(REQUEST_ID_HEADER, "-"))


def log_response(response: Response) -> Response:
    response.headers.set(REQUEST_ID_HEADER, get_request_id())
    logger.info("%s %s status=%d", request.method, request.url_rule, response.status_code)
    return response


def replace_path_with_route(record: logging.LogRecord) -> bool:
    """Rewrite Flask's record of an unhandled exception, which names the request's path."""
    if has_request_context():
        record.msg = str(record.msg).replace(request.path, str(request.url_rule))
    return True


def format_traceback(error: BaseException | None) -> str:
    """Format the frames and the type of `error`, after those of its causes."""
    if error is None:
        return ""
    causes = format_traceback(error.__cause__ or error.__context__)
    frames = "".join(traceback.format_tb(error.__traceback__))
    type_name = f"{type(error).__module__}.{type(error).__qualname__}"
    return f"{causes}Traceback (most recent call last):\n{frames}{type_name}\n"
