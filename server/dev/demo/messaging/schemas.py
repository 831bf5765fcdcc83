"""The format of the TOML files. People are named by username."""

import tomllib
from pathlib import Path

from pydantic import BaseModel, TypeAdapter

from staffroom.messaging.channels.schemas import ChannelInput


class DemoMessage(BaseModel, extra="forbid"):
    # Minutes before now, or a number of weekdays before today and a local time.
    at: int | tuple[int, str]
    author: str
    body: str = ""
    # A key of `CONTENT_RENDERERS`.
    file: str | None = None
    reactions: dict[str, list[str]] = {}
    replies: list["DemoMessage"] = []
    # The participants who have not read the replies.
    replies_unread_by: list[str] = []


class DemoConversation(BaseModel, extra="forbid"):
    # None for a DM.
    channel: ChannelInput | None = None
    # The first member is the creator.
    members: list[str] = []
    muted_by: list[str] = []
    unread_counts: dict[str, int] = {}
    has_dispatch_history: bool = False
    messages: list[DemoMessage]


def load_conversations(file_name: str) -> list[DemoConversation]:
    with Path(__file__).with_name(file_name).open("rb") as file:
        document = tomllib.load(file)
    return TypeAdapter(list[DemoConversation]).validate_python(document["conversations"])
