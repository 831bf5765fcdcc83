from staffroom.api.schemas import ApiModel


class ConnectionReadyEvent(ApiModel):
    """The server has the capacity for the client to refetch what it missed while disconnected."""
