"""The pages that receive an import file."""

from flask import flash, redirect, request
from flask.typing import ResponseReturnValue
from werkzeug.exceptions import RequestEntityTooLarge

from staffroom.import_files import FILE_TOO_LARGE_MESSAGE, MAX_IMPORT_BYTES
from staffroom.portal.access import HR_ROLES, PortalBlueprint

# A preview sends its file back in base64, which is a third larger.
MAX_BODY_BYTES = MAX_IMPORT_BYTES * 3 // 2


def create_import_blueprint(name: str, import_name: str) -> PortalBlueprint:
    blueprint = PortalBlueprint(name, import_name, roles=HR_ROLES)
    # Unlike `before_request`, this runs before the CSRF check reads the body.
    blueprint.url_value_preprocessor(lambda _endpoint, _values: set_body_limit())
    blueprint.register_error_handler(RequestEntityTooLarge, lambda _: handle_oversized_body())
    return blueprint


def set_body_limit() -> None:
    request.max_content_length = request.max_form_memory_size = MAX_BODY_BYTES


def handle_oversized_body() -> ResponseReturnValue:
    flash(FILE_TOO_LARGE_MESSAGE, "danger")
    return redirect(request.path)
