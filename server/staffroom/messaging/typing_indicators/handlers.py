from typing import Any

from flask import session
from pydantic import ValidationError

from staffroom.api.schemas import ErrorResponse
from staffroom.errors import ErrorCode
from staffroom.messaging.typing_indicators.schemas import TypingInput
from staffroom.messaging.typing_indicators.service import publish_typing
from staffroom.transactions import start_autocommit


def relay_typing(payload: object = None) -> dict[str, Any] | None:
    """Handle an inbound `typing` event. A malformed `payload` is acknowledged with an error."""
    try:
        typing_input = TypingInput.model_validate(payload)
    except ValidationError:
        return ErrorResponse(
            code=ErrorCode.VALIDATION_FAILED,
            message="typing takes {conversationId, threadRootId?} with UUID values",
            details={},
        ).model_dump(mode="json")
    start_autocommit()
    publish_typing(typing_input, device_id=session["device_id"])
    return None
