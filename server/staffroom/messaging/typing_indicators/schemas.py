from uuid import UUID

from staffroom.accounts.schemas import UserSummary
from staffroom.api.schemas import ApiInput, ApiModel


class TypingInput(ApiInput):
    conversation_id: UUID
    thread_root_id: UUID | None = None


class TypingEvent(ApiModel):
    """Another member emitted `typing` with `{conversationId, threadRootId?}`. No event ends it."""

    conversation_id: UUID
    thread_root_id: UUID | None
    user: UserSummary
