from uuid import UUID

from staffroom.devices.request_guards import create_signed_blueprint, get_current_user
from staffroom.messaging.messages.schemas import MessageResponse
from staffroom.messaging.reactions import service
from staffroom.messaging.reactions.schemas import ReactionInput

blueprint = create_signed_blueprint("reactions", __name__)


@blueprint.post("/messages/<uuid:message_id>/reactions")
@blueprint.input(ReactionInput, arg_name="body")
@blueprint.output(MessageResponse)
def add_reaction(message_id: UUID, body: ReactionInput) -> MessageResponse:
    """Add the user's reaction. Repeating the call changes nothing."""
    return service.add_reaction(message_id, body.emoji, user=get_current_user())


@blueprint.delete("/messages/<uuid:message_id>/reactions")
@blueprint.input(ReactionInput, location="query", arg_name="query")
@blueprint.output(MessageResponse)
def remove_reaction(message_id: UUID, query: ReactionInput) -> MessageResponse:
    """Remove the user's reaction. Repeating the call changes nothing."""
    return service.remove_reaction(message_id, query.emoji, user=get_current_user())
