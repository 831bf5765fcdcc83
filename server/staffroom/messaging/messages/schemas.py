from datetime import datetime
from uuid import UUID

from pydantic import Field

from staffroom.accounts.schemas import UserSummary
from staffroom.api.schemas import ApiInput, ApiModel, Page, PageQuery
from staffroom.attachments.schemas import AttachmentIds, AttachmentResponse
from staffroom.messaging.conversations.schemas import SequenceNumber
from staffroom.messaging.models import ConversationKind

MAX_BODY_LENGTH = 10_000
MAX_SEARCH_QUERY_LENGTH = 200


class MessageInput(ApiInput):
    idempotency_key: UUID
    body: str = Field(default="", max_length=MAX_BODY_LENGTH)
    thread_root_id: UUID | None = None
    attachment_ids: AttachmentIds = Field(default_factory=list)


class MessageEditInput(ApiInput):
    body: str = Field(max_length=MAX_BODY_LENGTH)


class HistoryQuery(PageQuery):
    around: SequenceNumber | None = Field(
        default=None, description="A sequence number to center the page on. `cursor` overrides it."
    )


class MessageSearchQuery(PageQuery):
    query: str = Field(min_length=1, max_length=MAX_SEARCH_QUERY_LENGTH)
    conversation_id: UUID | None = None


class ReactionResponse(ApiModel):
    emoji: str
    user_ids: list[UUID]
    users: list[UserSummary]


class MessageResponse(ApiModel):
    """A message. It is the same for every member, so events carry it whole."""

    id: UUID
    conversation_id: UUID
    thread_root_id: UUID | None
    idempotency_key: UUID
    sequence_number: int = Field(description="Ascending in a conversation, replies included.")
    revision: int = Field(description="Of two copies of a message, the higher revision is newer.")
    author_id: UUID
    author: UserSummary
    body: str
    mentions: list[UserSummary] = Field(description="`body` contains `@displayName` for each.")
    attachments: list[AttachmentResponse]
    reactions: list[ReactionResponse]
    sent_at: datetime
    edited_at: datetime | None
    deleted_at: datetime | None
    reply_count: int
    last_reply_at: datetime | None
    recent_repliers: list[UserSummary] = Field(description="At most 3, the most recent first.")


class MessagePage(Page[MessageResponse]):
    """Messages, newest first. `nextCursor` leads to older ones and `previousCursor` to newer."""

    previous_cursor: str | None


class MessageSearchResult(MessageResponse):
    conversation_kind: ConversationKind
    conversation_title: str


class MessageSearchPage(Page[MessageSearchResult]):
    pass
