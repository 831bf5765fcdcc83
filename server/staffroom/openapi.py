"""Completes the OpenAPI document from which the app's types are generated."""

import json
import re
from typing import Any, cast

from apiflask import APIFlask
from pydantic import BaseModel, Field
from pydantic.json_schema import models_json_schema

from staffroom.absences.schemas import AbsenceUpdatedEvent, StatusesUpdatedEvent
from staffroom.api.schemas import ErrorResponse
from staffroom.devices.schemas import DeviceRevokedEvent
from staffroom.employee_requests.schemas import RequestsInvalidatedEvent, RequestUpdatedEvent
from staffroom.messaging.conversations.schemas import ConversationUpdatedEvent
from staffroom.messaging.messages.schemas import MessageResponse
from staffroom.messaging.typing_indicators.schemas import TypingEvent
from staffroom.notifications.schemas import NotificationEnvelope, NotificationPreview
from staffroom.realtime.schemas import ConnectionReadyEvent

SCHEMA_REFERENCE = "#/components/schemas/{model}"
ERROR_RESPONSE = {
    "description": "Error",
    "content": {
        "application/json": {"schema": {"$ref": SCHEMA_REFERENCE.format(model="ErrorResponse")}}
    },
}
# APIFlask documents only the bodies that it parses.
UPLOAD_BODY = {
    "required": True,
    "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
}


class ServerEvents(BaseModel):
    """The payload of each Socket.IO event that the server sends, by event name."""

    connection_ready: ConnectionReadyEvent = Field(alias="connection.ready")
    conversation_updated: ConversationUpdatedEvent = Field(alias="conversation.updated")
    message_created: MessageResponse = Field(alias="message.created")
    message_updated: MessageResponse = Field(alias="message.updated")
    reaction_changed: MessageResponse = Field(alias="reaction.changed")
    typing: TypingEvent
    device_revoked: DeviceRevokedEvent = Field(alias="device.revoked")
    notification_created: NotificationEnvelope = Field(alias="notification.created")
    request_updated: RequestUpdatedEvent = Field(alias="request.updated")
    requests_invalidated: RequestsInvalidatedEvent = Field(alias="requests.invalidated")
    absence_updated: AbsenceUpdatedEvent = Field(alias="absence.updated")
    statuses_updated: StatusesUpdatedEvent = Field(alias="statuses.updated")


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    # APIFlask types the document as `dict | str`; it is a string only in YAML format.
    app.spec_processor(lambda document: complete_document(cast(dict[str, Any], document)))


def complete_document(document: dict[str, Any]) -> dict[str, Any]:
    document = merge_nested_schemas(document)
    _, definitions = models_json_schema(
        [(model, "serialization") for model in (ErrorResponse, NotificationPreview, ServerEvents)],
        ref_template=SCHEMA_REFERENCE,
    )
    document["components"]["schemas"].update(definitions["$defs"])
    document["paths"]["/uploads"]["post"]["requestBody"] = UPLOAD_BODY
    for operations in document["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = ERROR_RESPONSE
    return document


def merge_nested_schemas(document: dict[str, Any]) -> dict[str, Any]:
    """Replace APIFlask's copies of a nested model, each named `Parent.Child`, by one `Child`."""
    serialized = re.sub(r'(?<=["/])[A-Z]\w+\.([A-Z]\w+")', r"\1", json.dumps(document))
    return dict(json.loads(serialized))
