from uuid import UUID

from apiflask import EmptySchema
from flask import Response

from staffroom.accounts.schemas import ColleagueQuery, UserPage
from staffroom.devices.request_guards import create_signed_blueprint, get_current_user
from staffroom.messaging.channels import queries, service
from staffroom.messaging.channels.schemas import ChannelPage, ChannelQuery, MembersInput
from staffroom.messaging.conversations.schemas import ConversationResponse

blueprint = create_signed_blueprint("channels", __name__)


@blueprint.get("/channels")
@blueprint.input(ChannelQuery, location="query", arg_name="query")
@blueprint.output(ChannelPage)
def list_public_channels(query: ChannelQuery) -> ChannelPage:
    """List the public, unarchived channels by title, including those that the user has joined."""
    return queries.list_public_channels(query, user=get_current_user())


@blueprint.post("/conversations/<uuid:conversation_id>/join")
@blueprint.output(ConversationResponse)
def join_channel(conversation_id: UUID) -> ConversationResponse:
    """Join a public channel. Its existing messages count as read."""
    return service.join_channel(conversation_id, user=get_current_user())


@blueprint.post("/conversations/<uuid:conversation_id>/leave")
@blueprint.output(EmptySchema, status_code=204)
def leave_channel(conversation_id: UUID) -> Response:
    """Leave a channel that has `canLeave`."""
    service.leave_channel(conversation_id, user=get_current_user())
    return Response(status=204)


@blueprint.get("/conversations/<uuid:conversation_id>/members")
@blueprint.input(ColleagueQuery, location="query", arg_name="query")
@blueprint.output(UserPage)
def list_members(conversation_id: UUID, query: ColleagueQuery) -> UserPage:
    """List the active members by name, including the user. `query` ignores case and accents."""
    return queries.list_members(conversation_id, query, user=get_current_user())


@blueprint.get("/conversations/<uuid:conversation_id>/non-members")
@blueprint.input(ColleagueQuery, location="query", arg_name="query")
@blueprint.output(UserPage)
def list_non_members(conversation_id: UUID, query: ColleagueQuery) -> UserPage:
    """List the active colleagues who are not members, by name."""
    return queries.list_non_members(conversation_id, query, user=get_current_user())


@blueprint.post("/conversations/<uuid:conversation_id>/members")
@blueprint.input(MembersInput, arg_name="body")
@blueprint.output(ConversationResponse)
def add_members(conversation_id: UUID, body: MembersInput) -> ConversationResponse:
    """Add colleagues to one of the user's channels. Existing members are ignored."""
    return service.add_members(conversation_id, body.member_ids, user=get_current_user())
