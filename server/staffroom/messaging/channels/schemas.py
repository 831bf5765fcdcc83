from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from staffroom.api.schemas import ApiInput, ApiModel, Page, PageQuery

MAX_TITLE_LENGTH = 80
MAX_DESCRIPTION_LENGTH = 250
MAX_ADDED_MEMBER_COUNT = 1000


def normalize_title(title: str) -> str:
    """Drop the `#` that clients draw before a title, and collapse whitespace."""
    normalized_title = " ".join(title.lstrip("# ").split())
    if not normalized_title:
        raise ValueError("title must have a character other than # and whitespace")
    return normalized_title


ChannelTitle = Annotated[
    str, Field(min_length=1, max_length=MAX_TITLE_LENGTH), AfterValidator(normalize_title)
]
ChannelDescription = Annotated[str, Field(max_length=MAX_DESCRIPTION_LENGTH)]
MemberIds = Annotated[list[UUID], Field(max_length=MAX_ADDED_MEMBER_COUNT)]


class ChannelInput(ApiInput):
    title: ChannelTitle
    description: ChannelDescription = ""
    is_private: bool = False
    is_announcement: bool = False
    is_default: bool = False


class MembersInput(ApiInput):
    member_ids: MemberIds


class ChannelQuery(PageQuery):
    query: str = Field(default="", max_length=MAX_TITLE_LENGTH)


class ChannelDirectoryQuery(ChannelQuery):
    is_archived: bool = False


class ChannelResponse(ApiModel):
    id: UUID
    title: str
    description: str
    is_announcement: bool
    member_count: int
    is_member: bool
    can_leave: bool


class ChannelPage(Page[ChannelResponse]):
    pass
