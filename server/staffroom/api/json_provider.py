from flask.json.provider import DefaultJSONProvider
from pydantic_core import to_json


class PydanticJsonProvider(DefaultJSONProvider):
    """Encodes with Pydantic's compiled serializer, which is several times as fast as `json`."""

    def dumps(self, obj: object, **_: object) -> str:
        return to_json(obj).decode()
