from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json, to_json


class PydanticJsonProvider(DefaultJSONProvider):
    """Uses Pydantic's compiled JSON codec, which is several times as fast as `json`."""

    def dumps(self, obj: object, **_: object) -> str:
        return to_json(obj).decode()

    def loads(self, s: str | bytes, **_: object) -> object:
        """Parse a request body. An empty one is an object with no fields."""
        # For deep nesting, `json` would raise RecursionError instead of ValueError.
        return from_json(s or "{}")
