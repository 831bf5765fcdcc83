from staffroom.accounts import queries
from staffroom.accounts.schemas import ColleagueQuery, CurrentUserResponse, UserPage
from staffroom.devices.request_guards import create_signed_blueprint, get_current_user

blueprint = create_signed_blueprint("accounts", __name__)


@blueprint.get("/me")
@blueprint.output(CurrentUserResponse)
def get_profile() -> CurrentUserResponse:
    """Get the current user."""
    return queries.get_profile(get_current_user())


@blueprint.get("/users")
@blueprint.input(ColleagueQuery, location="query", arg_name="query")
@blueprint.output(UserPage)
def list_colleagues(query: ColleagueQuery) -> UserPage:
    """List active colleagues by name. `query` ignores case and accents."""
    return queries.list_colleagues(query, user=get_current_user())
