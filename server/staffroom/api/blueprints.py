from collections.abc import Callable
from functools import wraps
from typing import Any, cast

from apiflask import APIBlueprint
from flask import Response
from pydantic import BaseModel
from pydantic_core import to_json

View = Callable[..., Any]


class PydanticBlueprint(APIBlueprint):
    """Serializes a view's model in one pass. APIFlask would first convert it to a dictionary."""

    def output(self, *args: object, **kwargs: object) -> Callable[[Any], Any]:
        declare_output: Callable[..., Callable[[View], View]] = super().output
        status_code = cast(int, kwargs.get("status_code", 200))
        return lambda view: declare_output(*args, **kwargs)(serialize_result(view, status_code))


def serialize_result(view: View, status_code: int) -> View:
    @wraps(view)
    def call_view(**arguments: object) -> object:
        result = view(**arguments)
        if isinstance(result, BaseModel):
            return Response(to_json(result), status_code, mimetype="application/json")
        return result

    return call_view
