from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from staffroom.accounts.schemas import MAX_NAME_LENGTH, UserResponse, UserSummary
from staffroom.api.schemas import ApiInput, ApiModel, Page, PageQuery
from staffroom.attachments.models import AttachmentKind
from staffroom.messaging.channels.schemas import ChannelDescription, ChannelTitle, MemberIds
from staffroom.messaging.models import ConversationKind, NotificationLevel

# Within the range of PostgreSQL's `integer`.
SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class ConversationFilter(StrEnum):
    ALL = auto()
    UNREAD = auto()
    CHANNELS = auto()
    DIRECT = auto()


class ConversationQuery(PageQuery):
    query: str = Field(default="", max_length=MAX_NAME_LENGTH)
    filter: ConversationFilter = ConversationFilter.ALL


class ConversationInput(ApiInput):
    """A DM takes the other user in `memberIds`. The remaining fields describe a channel."""

    kind: ConversationKind
    member_ids: MemberIds = Field(default_factory=list)
    title: ChannelTitle | None = None
    description: ChannelDescription = ""
    is_private: bool = False
    is_announcement: bool = False


class ReadInput(ApiInput):
    sequence_number: SequenceNumber


class NotificationLevelInput(ApiInput):
    notification_level: NotificationLevel


class MessagePreview(ApiModel):
    """The newest undeleted message outside threads, with the start of its body."""

    id: UUID
    sequence_number: int
    author: UserSummary
    body: str
    attachment_kind: AttachmentKind | None
    sent_at: datetime


class OtherUserResponse(UserResponse):
    is_active: bool


class ConversationResponse(ApiModel):
    id: UUID
    kind: ConversationKind
    title: str = Field(description="The channel's name, or the name of `otherUser`.")
    description: str
    other_user: OtherUserResponse | None
    is_private: bool
    is_announcement: bool
    is_archived: bool
    member_count: int
    can_post: bool = Field(description="An announcement channel accepts thread replies without it.")
    can_leave: bool
    notification_level: NotificationLevel
    unread_count: int = Field(description="Up to 100 messages, plus `unreadReplyCount`.")
    unread_reply_count: int = Field(description="Replies in threads that the user takes part in.")
    last_read_sequence_number: int
    last_sequence_number: int
    revision: int = Field(description="The highest message revision that these fields reflect.")
    last_message: MessagePreview | None
    last_message_at: datetime | None
    last_activity_at: datetime = Field(description="The sort key of the conversation list.")


class ConversationPage(Page[ConversationResponse]):
    pass


class UnreadCountResponse(ApiModel):
    total_unread_count: int


class ConversationUpdatedEvent(ApiModel):
    """The user read, joined, left or changed a conversation, or its settings changed.

    Remove it when `isMember` is false. Otherwise store `conversation`, or fetch it when null.
    """

    conversation_id: UUID
    is_member: bool
    conversation: ConversationResponse | None
