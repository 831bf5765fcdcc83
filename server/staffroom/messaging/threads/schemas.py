from staffroom.api.schemas import ApiModel, Page
from staffroom.messaging.messages.schemas import MessageResponse


class UnreadThreadResponse(ApiModel):
    root: MessageResponse
    unread_count: int
    last_read_sequence_number: int


class UnreadThreadPage(Page[UnreadThreadResponse]):
    pass
